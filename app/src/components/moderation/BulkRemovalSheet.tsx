import { t } from '@lingui/core/macro';
import type { Person, PublicKind } from '@rpg/contract/moderation';
import { BULK_REMOVAL_LIMIT } from '@rpg/contract/sanctions';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { wordsFor } from '@/lib/moderation/labels';
import { useBulkRemovalForm } from '@/lib/moderation/use-sanction-forms';

import { BulkRemovalPeriod } from './BulkRemovalPeriod';

interface BulkRemovalSheetProps {
  member: Person;
  kind: PublicKind;
  onClose: () => void;
}

export function BulkRemovalSheet({ member, kind, onClose }: BulkRemovalSheetProps) {
  const { values, edit, preview, problem, sending, send } = useBulkRemovalForm(
    member.id,
    kind,
    onClose,
  );
  const words = wordsFor(kind);
  const { name } = member;
  const limit = BULK_REMOVAL_LIMIT;
  return (
    <Sheet visible onClose={onClose} title={words.hideRecent}>
      <AppText variant="small" tone="muted">
        {t`What ${name} wrote in this period, up to ${limit} at a time. You can undo it under Record.`}
      </AppText>
      <BulkRemovalPeriod hours={values.hours} onChange={(hours) => edit({ hours })} />
      {problem && <Notice tone="danger" message={problem} />}
      <QueryView query={preview} compact>
        {({ count }) => (
          <PillButton
            variant="danger"
            label={count === 0 ? t`Nothing in this period` : words.hideCount(count)}
            disabled={count === 0}
            busy={sending}
            onPress={send}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
