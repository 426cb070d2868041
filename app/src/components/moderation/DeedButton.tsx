import type { ComponentProps } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import { type Deed, useDeed } from '@/lib/moderation/use-deed';

type DeedButtonProps = { deed: Deed } & Pick<
  ComponentProps<typeof PillButton>,
  'label' | 'variant' | 'style'
>;

export function DeedButton({ deed, variant = 'quiet', ...button }: DeedButtonProps) {
  return <PillButton variant={variant} {...button} {...useDeed(deed)} />;
}
