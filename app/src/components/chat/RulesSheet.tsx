import { t } from '@lingui/core/macro';
import type { CallInput } from '@rpg/contract/call';
import { changeChatbox, type ChatboxRules } from '@rpg/contract/chatboxes';
import { TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { useMutation } from '@tanstack/react-query';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { Wrap } from '@/components/ui/Wrap';
import { request } from '@/lib/api/client';
import { toastFailure } from '@/lib/api/toast-failure';
import { chatStates } from '@/lib/chat/chatboxes';
import { formatPause } from '@/lib/chat/format-pause';
import { useDraft } from '@/lib/drafts/use-draft';

const PAUSES = [0, 5, 15, 30, 60, 300];

type Change = CallInput<typeof changeChatbox>['body'];

/** Where a moderator sets a chatbox's slow mode and its notice. */
export function RulesSheet({ rules, onClose }: { rules: ChatboxRules; onClose: () => void }) {
  const { channel, slowModeSeconds, notice } = rules;
  const draft = useDraft(
    `chat-notice/${channel}`,
    { text: notice?.text ?? '' },
    { memoryOnly: true },
  );
  const { text } = draft.values;
  const problem = textProblem(text, TEXT_LIMITS.chat);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (body: Change) => request(changeChatbox, { params: { channel }, body }),
    onSuccess(values, change) {
      chatStates.apply({ kind: 'settled', channel, values });
      if (change.notice === undefined) return;
      draft.discard();
      onClose();
    },
    onError: (error, change): void => toastFailure(error, () => mutate(change)),
  });
  const saving = isPending ? variables : {};

  return (
    <Sheet visible title={t`Slow mode and notice`} onClose={onClose}>
      <AppText variant="small" bold>{t`Time between a member’s messages`}</AppText>
      <Wrap label={t`Slow mode`}>
        {[...new Set([...PAUSES, slowModeSeconds])].map((seconds) => (
          <Chip
            key={seconds}
            label={seconds === 0 ? t`Off` : formatPause(seconds)}
            selected={seconds === (saving.slowModeSeconds ?? slowModeSeconds)}
            disabled={isPending}
            onPress={() => mutate({ slowModeSeconds: seconds })}
          />
        ))}
      </Wrap>
      <Field
        label={t`Notice`}
        hint={t`It stays above the messages until it is replaced or removed.`}
        multiline
        value={text}
        limit={TEXT_LIMITS.chat}
        error={text ? problem : null}
        editable={!isPending}
        onChangeText={(typed) => draft.edit({ text: typed })}
      />
      <PillButton
        label={t`Pin the notice`}
        icon="pin-outline"
        busy={!!saving.notice}
        disabled={!!problem || text.trim() === notice?.text}
        onPress={() => mutate({ notice: text })}
      />
      {notice && (
        <PillButton
          variant="quiet"
          label={t`Remove the notice`}
          busy={saving.notice === null}
          onPress={() => mutate({ notice: null })}
        />
      )}
    </Sheet>
  );
}
