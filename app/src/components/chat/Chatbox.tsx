import type { Channel, ChatMessage } from '@rpg/contract/chat';
import type { Person } from '@rpg/contract/moderation';
import { TEXT_LIMITS } from '@rpg/contract/text';
import { useState } from 'react';

import { MemberSheet } from '@/components/members/MemberSheet';
import { MessageMenu } from '@/components/messaging/MessageMenu';
import { Transcript } from '@/components/messaging/Transcript';
import { useChat } from '@/lib/chat/use-chat';
import { useIsAdmin, useMe } from '@/lib/session/use-me';

import { BlockDialog } from './BlockDialog';
import { ChatRow } from './ChatRow';
import { ConnectionBadge } from './ConnectionBadge';

const WORDING = {
  public: { title: 'Chatbox', placeholder: 'Write to everyone', hint: 'Say hello below.' },
  admin: {
    title: 'Admin chatbox',
    placeholder: 'Write to the admins',
    hint: 'Only admins can read what you write here.',
  },
};

export function Chatbox({ channel }: { channel: Channel }) {
  const me = useMe();
  const isAdmin = useIsAdmin();
  const { query, messages, send, setReadingBack } = useChat(channel);
  const [tapped, setTapped] = useState<ChatMessage | null>(null);
  const [author, setAuthor] = useState<Person | null>(null);

  const { title, placeholder, hint } = WORDING[channel];
  const isOwn = ({ authorId }: ChatMessage) => authorId === me.id;
  const isTappable = (message: ChatMessage) =>
    channel === 'public' && (isAdmin || (message.status === 'visible' && !isOwn(message)));
  const untap = () => setTapped(null);

  return (
    <>
      <Transcript
        title={title}
        aside={<ConnectionBadge />}
        query={query}
        items={messages}
        isOwn={isOwn}
        onAway={setReadingBack}
        empty={{ icon: 'chatbubbles-outline', title: 'No messages yet', hint }}
        renderItem={(message, justAfter) => (
          <ChatRow
            message={message}
            own={isOwn(message)}
            continues={justAfter?.authorId === message.authorId}
            onAuthor={setAuthor}
            onPress={isTappable(message) ? setTapped : undefined}
          />
        )}
        composer={{
          draftName: `chat/${channel}`,
          memoryOnly: channel === 'admin',
          limit: TEXT_LIMITS.chat,
          placeholder,
          send,
        }}
      />
      {tapped && isAdmin && <BlockDialog message={tapped} onClose={untap} />}
      <MessageMenu kind="chat" message={isAdmin ? null : tapped} onClose={untap} />
      <MemberSheet member={author} onClose={() => setAuthor(null)} />
    </>
  );
}
