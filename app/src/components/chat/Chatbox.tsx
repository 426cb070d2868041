import { plural, t } from '@lingui/core/macro';
import { type Channel, chatboxPath, type ChatMessage, quoteOf } from '@rpg/contract/chat';
import type { Person } from '@rpg/contract/moderation';
import { TEXT_LIMITS } from '@rpg/contract/text';
import { useCallback, useMemo, useState } from 'react';

import { MemberSheet } from '@/components/members/MemberSheet';
import type { Typing } from '@/components/messaging/Composer';
import { Transcript } from '@/components/messaging/Transcript';
import type { IconButtonProps } from '@/components/ui/IconButton';
import { firstUnreadIn, speakersIn } from '@/lib/chat/history';
import { useChat } from '@/lib/chat/use-chat';
import { useLinkedMessage } from '@/lib/chat/use-linked-message';
import { useReading } from '@/lib/chat/use-reading';
import { useSlowModeWait } from '@/lib/chat/use-slow-mode';
import { setReplyTo } from '@/lib/messaging/use-outbox';
import { useSilenced } from '@/lib/notifications/use-silenced';
import { useCan, useMe } from '@/lib/session/use-me';
import { useStableCallback } from '@/lib/use-stable-callback';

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

const CONNECTION_BADGE = <ConnectionBadge />;

const headerAction = (moderates: boolean, open: (sheet: ChatboxSheet) => void): IconButtonProps =>
  moderates
    ? { icon: 'options-outline', label: t`Chatbox options`, onPress: () => open('options') }
    : { icon: 'people-outline', label: t`Who is online`, onPress: () => open('online') };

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

  // These keep their identity, so that an incoming message draws its own row and little else.
  const action = useMemo(() => headerAction(moderates, setSheet), [moderates]);
  const renderItem = useCallback(
    (message: ChatMessage, justAfter: ChatMessage | undefined) => (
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
    ),
    [me.id, ignored, jumpTo, onBlock],
  );
  const speakers = useStableCallback(() => speakersIn(messages, me.id));
  const renderSuggestions = useCallback(
    (typing: Typing) => <MentionSuggestions {...typing} channel={channel} speakers={speakers} />,
    [channel, speakers],
  );
  const replyTo = useCallback((id: string) => setReplyTo(outbox, id), [outbox]);
  const closeMenu = useCallback(() => setMenuId(null), []);

  const online = state?.online;
  return (
    <>
      <Transcript
        {...list}
        title={title}
        subtitle={online ? plural(online, { other: '# online' }) : ' '}
        aside={CONNECTION_BADGE}
        action={action}
        banner={state?.notice && <PinnedNotice notice={state.notice} />}
        floating={missedChip}
        isOwn={({ authorId }) => authorId === me.id}
        firstUnreadId={
          missed && firstUnreadIn(messages, missed.afterId, me.id, !!list.query.hasNextPage)
        }
        unreadCount={unreadCount}
        empty={{ icon: 'chatbubbles-outline', title: t`No messages yet`, hint }}
        renderItem={renderItem}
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
          renderSuggestions,
        }}
      />
      {toBlock && <BlockDialog message={toBlock} onClose={() => setBlockId(null)} />}
      <ChatMenu message={inMenu} onReply={replyTo} onBlock={onBlock} onClose={closeMenu} />
      <ChatboxSheets channel={channel} rules={state} open={sheet} onOpen={setSheet} />
      <MemberSheet member={author} onClose={() => setAuthor(null)} />
    </>
  );
}
