import type { Conversation } from '@rpg/contract/messages';
import { TEXT_LIMITS } from '@rpg/contract/text';

import { Composer } from '@/components/talk/Composer';
import { Notice } from '@/components/ui/Notice';
import { setIgnored, useIgnoredIds } from '@/lib/ignores/use-ignored';
import { replyIn } from '@/lib/messages/writes';

export function ConversationFooter({ conversation }: { conversation: Conversation }) {
  const { id, counterpartId: userId, counterpartName: username } = conversation;
  const ignored = useIgnoredIds().has(userId);
  return (
    <>
      {ignored && (
        <Notice
          icon="eye-off-outline"
          message={`${username} cannot answer while you ignore them.`}
          action={{
            label: 'Stop ignoring',
            onPress: () => void setIgnored({ userId, username }, false),
          }}
        />
      )}
      <Composer
        draftName={`conversation:${id}`}
        limit={TEXT_LIMITS.privateMessage}
        send={(body) => replyIn(id, body)}
      />
    </>
  );
}
