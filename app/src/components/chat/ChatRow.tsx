import type { ChatMessage } from '@rpg/contract/chat';
import { memo } from 'react';

import { Bubble } from '@/components/talk/Bubble';

interface ChatRowProps {
  message: ChatMessage;
  own: boolean;
  onAuthor: (member: { id: string; name: string }) => void;
  onPress?: (message: ChatMessage) => void;
}

export const ChatRow = memo(function ChatRow({ message, own, onAuthor, onPress }: ChatRowProps) {
  const { authorId: id, authorName: name, blockedByName } = message;
  return (
    <Bubble
      text={message.text || 'Message removed'}
      at={message.createdAt}
      own={own}
      author={{ name, onPress: () => onAuthor({ id, name }) }}
      removed={message.status === 'blocked'}
      note={blockedByName && `Blocked by ${blockedByName}`}
      onPress={onPress && (() => onPress(message))}
    />
  );
});
