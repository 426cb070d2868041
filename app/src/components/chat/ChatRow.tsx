import { t } from '@lingui/core/macro';
import type { ChatMessage } from '@rpg/contract/chat';
import type { Person } from '@rpg/contract/moderation';
import { isErased } from '@rpg/contract/user';
import { memo } from 'react';

import { Bubble } from '@/components/messaging/Bubble';

interface ChatRowProps {
  message: ChatMessage;
  own: boolean;
  continues: boolean;
  onAuthor: (member: Person) => void;
  onPress?: (message: ChatMessage) => void;
}

export const ChatRow = memo(function ChatRow(props: ChatRowProps) {
  const { message, own, continues, onAuthor, onPress } = props;
  const { authorId: id, authorName: name, blockedByName } = message;
  return (
    <Bubble
      text={message.text || t`Message removed`}
      at={message.createdAt}
      own={own}
      continues={continues}
      author={{ name, onPress: isErased(name) ? undefined : () => onAuthor({ id, name }) }}
      removed={message.status === 'blocked'}
      note={blockedByName && t`Blocked by ${blockedByName}`}
      onPress={onPress && (() => onPress(message))}
    />
  );
});
