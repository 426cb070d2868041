import type { Conversation } from '@rpg/contract/messages';

import { Notice } from '@/components/ui/Notice';
import { setIgnored, useIgnoredIds } from '@/lib/ignores/use-ignored';

export function IgnoredNote({ conversation }: { conversation: Conversation }) {
  const { counterpartId: userId, counterpartName: username } = conversation;
  if (!useIgnoredIds().has(userId)) return null;
  return (
    <Notice
      icon="eye-off-outline"
      message={`${username} cannot answer while you ignore them.`}
      action={{
        label: 'Stop ignoring',
        onPress: () => void setIgnored({ userId, username }, false),
      }}
    />
  );
}
