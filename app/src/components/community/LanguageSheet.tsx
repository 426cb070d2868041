import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';

import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Wrap } from '@/components/ui/Wrap';
import { failureMessage } from '@/lib/api/failure';
import { useCommunity } from '@/lib/community/use-community';
import { chooseLanguage, useLanguageChoice } from '@/lib/language/current';

export function LanguageSheet({ visible, onClose }: Pick<SheetProps, 'visible' | 'onClose'>) {
  const community = useCommunity();
  const choice = useLanguageChoice();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (code: string | null) => chooseLanguage(community, code),
    onSuccess: onClose,
  });
  const options = [{ code: null, name: t`Automatic` }, ...community.languages];
  return (
    <Sheet visible={visible} onClose={onClose} title={t`Language`}>
      <Wrap>
        {options.map(({ code, name }) => (
          <Chip
            key={code}
            label={name}
            selected={code === (isPending ? variables : choice)}
            disabled={isPending}
            onPress={() => mutate(code)}
          />
        ))}
      </Wrap>
      {error && <Notice tone="danger" message={failureMessage(error)} />}
    </Sheet>
  );
}
