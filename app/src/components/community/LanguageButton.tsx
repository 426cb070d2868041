import { t } from '@lingui/core/macro';
import { type ReactNode, useState } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import { useCommunity } from '@/lib/community/use-community';
import { useLanguage } from '@/lib/language/current';

import { LanguageSheet } from './LanguageSheet';

interface LanguageButtonProps {
  /** Draws the control, where the plain button does not fit in. */
  children?: (open: () => void) => ReactNode;
}

/** Draws nothing when there is only one language. */
export function LanguageButton({ children }: LanguageButtonProps) {
  const { languages } = useCommunity();
  const inUse = useLanguage();
  const [choosing, setChoosing] = useState(false);
  if (languages.length < 2) return null;
  const open = () => setChoosing(true);
  const label = languages.find(({ code }) => code === inUse)?.name ?? t`Language`;
  return (
    <>
      {children?.(open) ?? (
        <PillButton variant="quiet" icon="language-outline" label={label} onPress={open} />
      )}
      <LanguageSheet visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
