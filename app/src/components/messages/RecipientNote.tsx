import { t } from '@lingui/core/macro';
import type { IgnoredMember } from '@rpg/contract/ignores';
import { type Conversation, youIgnoreRecipient } from '@rpg/contract/messages';

import { Notice } from '@/components/ui/Notice';
import { setIgnored, useIgnoredIds } from '@/lib/ignores/use-ignored';

export function IgnoredNote({
  userId,
  username,
  onStopped,
}: IgnoredMember & { onStopped?: () => void }) {
  return (
    <Notice
      icon="eye-off-outline"
      message={youIgnoreRecipient({ name: username }).message}
      action={{
        label: t`Stop ignoring`,
        onPress: () => void setIgnored({ userId, username }, false).then(onStopped),
      }}
    />
  );
}

/** Says why a message to this conversation would not be sent, or not be read. */
export function RecipientNote({
  conversation,
  canRead,
}: {
  conversation: Conversation;
  canRead: boolean;
}) {
  const { counterpartId: userId, counterpartName: username } = conversation;
  if (useIgnoredIds().has(userId)) return <IgnoredNote userId={userId} username={username} />;
  if (canRead) return null;
  return (
    <Notice
      tone="warning"
      message={t`${username} cannot read messages now. Yours wait until they can.`}
    />
  );
}
