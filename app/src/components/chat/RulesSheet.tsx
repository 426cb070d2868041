import { t } from '@lingui/core/macro';
import type { ChatboxRules } from '@rpg/contract/chatboxes';
import { TEXT_LIMITS } from '@rpg/contract/text';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { Wrap } from '@/components/ui/Wrap';
import { formatPause } from '@/lib/chat/format-pause';
import { useRulesForm } from '@/lib/chat/use-rules-form';

const PAUSES = [0, 5, 15, 30, 60, 300];

/** Where a moderator sets a chatbox's slow mode and its notice. */
export function RulesSheet({ rules, onClose }: { rules: ChatboxRules; onClose: () => void }) {
  const { slowModeSeconds, notice } = rules;
  const { draft, problem, change, isPending, saving } = useRulesForm(rules, onClose);
  const { text } = draft.values;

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
            onPress={() => change({ slowModeSeconds: seconds })}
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
        onPress={() => change({ notice: text })}
      />
      {notice && (
        <PillButton
          variant="quiet"
          label={t`Remove the notice`}
          busy={saving.notice === null}
          onPress={() => change({ notice: null })}
        />
      )}
    </Sheet>
  );
}
