import { t } from '@lingui/core/macro';
import type { Channel, ChatMessage } from '@rpg/contract/chat';
import type { Person } from '@rpg/contract/moderation';
import { TEXT_LIMITS } from '@rpg/contract/text';
import { useCallback, useState } from 'react';

import { MemberSheet } from '@/components/members/MemberSheet';
import { MessageMenu } from '@/components/messaging/MessageMenu';
import { Transcript } from '@/components/messaging/Transcript';
import { useChat } from '@/lib/chat/use-chat';
import { useCan, useMe } from '@/lib/session/use-me';

import { BlockDialog } from './BlockDialog';
import { ChatRow } from './ChatRow';
import { ConnectionBadge } from './ConnectionBadge';

const wording = () => ({
  public: { title: t`Chatbox`, placeholder: t`Write to everyone`, hint: t`Say hello below.` },
  admin: {
    title: t`Admin chatbox`,
    placeholder: t`Write to the staff`,
    hint: t`Only staff can read what you write here.`,
  },
});

export function Chatbox({ channel }: { channel: Channel }) {
  const me = useMe();
  const moderates = useCan('moderate');
  const { query, messages, outbox, setReadingBack } = useChat(channel);
  const [tappedId, setTappedId] = useState<string | null>(null);
  const [author, setAuthor] = useState<Person | null>(null);

  const { title, placeholder, hint } = wording()[channel];
  const isOwn = ({ authorId }: ChatMessage) => authorId === me.id;
  const isTappable = (message: ChatMessage) =>
    channel === 'public' && (moderates || (message.status === 'visible' && !isOwn(message)));
  // Looked up at each draw, so that an open menu follows a block.
  const tapped = messages.find((message) => message.id === tappedId && isTappable(message));
  if (tappedId && !tapped) setTappedId(null);
  const tap = useCallback(({ id }: ChatMessage) => setTappedId(id), []);
  const untap = () => setTappedId(null);

  return (
    <>
      <Transcript
        title={title}
        aside={<ConnectionBadge />}
        query={query}
        items={messages}
        isOwn={isOwn}
        onAway={setReadingBack}
        empty={{ icon: 'chatbubbles-outline', title: t`No messages yet`, hint }}
        renderItem={(message, justAfter) => (
          <ChatRow
            message={message}
            own={isOwn(message)}
            continues={justAfter?.authorId === message.authorId}
            onAuthor={setAuthor}
            onPress={isTappable(message) ? tap : undefined}
          />
        )}
        composer={{
          outbox,
          limit: TEXT_LIMITS.chat,
          placeholder,
        }}
      />
      {tapped && moderates && <BlockDialog message={tapped} onClose={untap} />}
      <MessageMenu kind="chat" message={(!moderates && tapped) || null} onClose={untap} />
      <MemberSheet member={author} onClose={() => setAuthor(null)} />
    </>
  );
}
