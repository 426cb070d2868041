import { t } from '@lingui/core/macro';
import type { ChatMessage } from '@rpg/contract/chat';
import type { Person } from '@rpg/contract/moderation';
import { isErased } from '@rpg/contract/user';
import { memo } from 'react';

import { Bubble } from '@/components/messaging/Bubble';

import { MentionedText } from './MentionedText';
import { QuotedMessage } from './QuotedMessage';

interface ChatRowProps {
  message: ChatMessage;
  readerId: string;
  ignored: ReadonlySet<string>;
  continues: boolean;
  onAuthor: (member: Person) => void;
  onJump: (id: string) => void;
  onMenu: (id: string) => void;
  /** For a moderator, whose tap asks to block. Anyone else's opens the menu. */
  onBlock?: (id: string) => void;
}

export const ChatRow = memo(function ChatRow(props: ChatRowProps) {
  const { message, readerId, ignored, continues, onAuthor, onJump, onMenu, onBlock } = props;
  const { authorId: id, authorName: name, blockedByName, replyTo, mentions } = message;
  const own = id === readerId;
  const removed = message.status === 'blocked';
  const openMenu = message.text ? () => onMenu(message.id) : undefined;
  return (
    <Bubble
      text={message.text || t`Message removed`}
      at={message.createdAt}
      own={own}
      continues={continues && !replyTo}
      author={{ name, onPress: isErased(name) ? undefined : () => onAuthor({ id, name }) }}
      removed={removed}
      highlighted={!removed && mentions?.some(({ userId }) => userId === readerId)}
      note={blockedByName && t`Blocked by ${blockedByName}`}
      quote={
        replyTo && (
          <QuotedMessage
            id={replyTo.id}
            quote={replyTo}
            ignored={ignored.has(replyTo.authorId)}
            onJump={onJump}
          />
        )
      }
      renderText={
        mentions && ((text) => <MentionedText text={text} mentions={mentions} onBrand={own} />)
      }
      onPress={onBlock ? () => onBlock(message.id) : openMenu}
      onMenu={openMenu}
    />
  );
});
