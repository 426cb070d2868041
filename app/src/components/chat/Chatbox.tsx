import { plural, t } from '@lingui/core/macro';
import { type Channel, chatboxPath, quoteOf } from '@rpg/contract/chat';
import type { Person } from '@rpg/contract/moderation';
import { TEXT_LIMITS } from '@rpg/contract/text';
import { useState } from 'react';

import { MemberSheet } from '@/components/members/MemberSheet';
import { Transcript } from '@/components/messaging/Transcript';
import { firstUnreadIn, speakersIn } from '@/lib/chat/history';
import { useChat } from '@/lib/chat/use-chat';
import { useLinkedMessage } from '@/lib/chat/use-linked-message';
import { useReading } from '@/lib/chat/use-reading';
import { useSlowModeWait } from '@/lib/chat/use-slow-mode';
import { setReplyTo } from '@/lib/messaging/use-outbox';
import { useSilenced } from '@/lib/notifications/use-silenced';
import { useCan, useMe } from '@/lib/session/use-me';

import { BlockDialog } from './BlockDialog';
import { type ChatboxSheet, ChatboxSheets } from './ChatboxSheets';
import { ChatMenu } from './ChatMenu';
import { ChatRow } from './ChatRow';
import { ReplyNote, SlowModeNote } from './ComposerNotes';
import { ConnectionBadge } from './ConnectionBadge';
import { MentionSuggestions } from './MentionSuggestions';
import { PinnedNotice } from './PinnedNotice';
import { QuotedMessage } from './QuotedMessage';
import { useMissedChip } from './use-missed-chip';

interface ChatboxProps {
  channel: Channel;
  title: string;
  placeholder: string;
  /** Shown while it is empty. */
  hint: string;
}

export function Chatbox({ channel, title, placeholder, hint }: ChatboxProps) {
  const me = useMe();
  const moderates = useCan('moderate');
  const { list, messages, latest, outbox, ignored, atEnd, jumpTo } = useChat(channel);
  const { state, missed, unreadCount } = useReading(channel, latest?.[0]?.id, atEnd);
  const missedChip = useMissedChip({ missed, atEnd, onJump: jumpTo });
  useLinkedMessage(jumpTo);
  useSilenced(chatboxPath(channel));

  const pause = state?.slowModeSeconds ?? 0;
  const lastSentAt = latest?.find(({ authorId }) => authorId === me.id)?.createdAt;
  const wait = useSlowModeWait(moderates ? 0 : pause, lastSentAt);

  const [sheet, setSheet] = useState<ChatboxSheet>(null);
  const [author, setAuthor] = useState<Person | null>(null);
  const [menuId, setMenuId] = useState<string | null>(null);
  const [blockId, setBlockId] = useState<string | null>(null);
  const onBlock = moderates && channel !== 'admin' ? setBlockId : undefined;
  // Looked up at each draw, so that what is open follows a block.
  const inMenu = messages.find(({ id, text }) => id === menuId && text);
  const toBlock = onBlock && messages.find(({ id }) => id === blockId);
  if (menuId && !inMenu) setMenuId(null);
  if (blockId && !toBlock) setBlockId(null);

  function renderQuote(quotedId: string) {
    const quoted = [...messages, ...(latest ?? [])].find(({ id }) => id === quotedId);
    return <QuotedMessage id={quotedId} quote={quoted && quoteOf(quoted)} onJump={jumpTo} />;
  }

  const online = state?.online;
  return (
    <>
      <Transcript
        {...list}
        title={title}
        subtitle={online ? plural(online, { other: '# online' }) : ' '}
        aside={<ConnectionBadge />}
        action={
          moderates
            ? {
                icon: 'options-outline',
                label: t`Chatbox options`,
                onPress: () => setSheet('options'),
              }
            : { icon: 'people-outline', label: t`Who is online`, onPress: () => setSheet('online') }
        }
        banner={state?.notice && <PinnedNotice notice={state.notice} />}
        floating={missedChip}
        isOwn={({ authorId }) => authorId === me.id}
        firstUnreadId={
          missed && firstUnreadIn(messages, missed.afterId, me.id, !!list.query.hasNextPage)
        }
        unreadCount={unreadCount}
        empty={{ icon: 'chatbubbles-outline', title: t`No messages yet`, hint }}
        renderItem={(message, justAfter) => (
          <ChatRow
            message={message}
            readerId={me.id}
            ignored={ignored}
            continues={justAfter?.authorId === message.authorId}
            onAuthor={setAuthor}
            onJump={jumpTo}
            onMenu={setMenuId}
            onBlock={onBlock}
          />
        )}
        renderQuote={renderQuote}
        note={
          <>
            <SlowModeNote seconds={pause} wait={wait} />
            <ReplyNote outbox={outbox} renderQuote={renderQuote} />
          </>
        }
        composer={{
          outbox,
          restriction: 'postInApp',
          limit: TEXT_LIMITS.chat,
          placeholder,
          waiting: wait > 0,
          newestId: latest?.[0]?.id,
          renderSuggestions: (typing) => (
            <MentionSuggestions
              {...typing}
              channel={channel}
              speakers={() => speakersIn(messages, me.id)}
            />
          ),
        }}
      />
      {toBlock && <BlockDialog message={toBlock} onClose={() => setBlockId(null)} />}
      <ChatMenu
        message={inMenu}
        onReply={(id) => setReplyTo(outbox, id)}
        onBlock={onBlock}
        onClose={() => setMenuId(null)}
      />
      <ChatboxSheets channel={channel} rules={state} open={sheet} onOpen={setSheet} />
      <MemberSheet member={author} onClose={() => setAuthor(null)} />
    </>
  );
}
