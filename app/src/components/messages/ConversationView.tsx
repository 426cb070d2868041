import { t } from '@lingui/core/macro';
import type { Conversation, PrivateMessage } from '@rpg/contract/messages';
import { TEXT_LIMITS } from '@rpg/contract/text';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { Transcript } from '@/components/messaging/Transcript';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useIgnoredIds } from '@/lib/ignores/use-ignored';
import { newSubjects } from '@/lib/messages/subjects';
import { useIsTyping, useTypingSignal } from '@/lib/messages/typing';
import { useConversation } from '@/lib/messages/use-conversation';
import { useReadMark } from '@/lib/messages/use-read-mark';
import { conversationOutbox } from '@/lib/messages/writes';
import { useSilenced } from '@/lib/notifications/use-silenced';
import { useMe } from '@/lib/session/use-me';

import { ConversationMenu } from './ConversationMenu';
import { PrivateBubble } from './PrivateBubble';
import { PrivateMessageMenu } from './PrivateMessageMenu';
import { RecipientNote } from './RecipientNote';
import { StandaloneNote } from './StandaloneNote';

const openInbox = () => router.dismissTo('/messages');

function statusOf(conversation: Conversation | undefined, isTyping: boolean): string | undefined {
  if (isTyping) return t`Typing…`;
  if (conversation?.muted) return t`Muted`;
  return conversation?.archived ? t`Archived` : undefined;
}

/** It opens at `messageId`, if there is one. */
export function ConversationView({ id, messageId }: { id: string; messageId?: string }) {
  const me = useMe();
  const [around, setAround] = useState(messageId);
  const { query, gone, messages, conversation, recipientCanRead } = useConversation(id, around);
  const subjects = useMemo(() => newSubjects(messages), [messages]);
  const ignoredIds = useIgnoredIds();
  const [scrolledAway, setScrolledAway] = useState(false);
  const [chosen, setChosen] = useState<PrivateMessage | null>(null);
  const [menuOpen, setMenuOpen] = useState(false);
  const isTyping = useIsTyping(id);
  const onType = useTypingSignal(id);
  useSilenced(`/conversation/${id}`);
  useReadMark(id, messages, !scrolledAway && !query.hasPreviousPage);

  if (gone) {
    return (
      <Page title={t`Conversation`} back="/messages">
        <EmptyState
          icon="mail-outline"
          title={t`This conversation is not available`}
          action={{ label: t`Open the inbox`, onPress: openInbox }}
        />
      </Page>
    );
  }

  const name = conversation?.counterpartName ?? t`Conversation`;
  const standalone = conversation?.standalone;
  const isOwn = ({ senderId }: PrivateMessage) => senderId === me.id;
  return (
    <>
      <Transcript
        title={name}
        subtitle={statusOf(conversation, isTyping)}
        back="/messages"
        action={
          conversation && {
            icon: 'ellipsis-vertical',
            label: t`Options for ${name}`,
            onPress: () => setMenuOpen(true),
          }
        }
        query={query}
        items={messages}
        isOwn={isOwn}
        onAway={setScrolledAway}
        focusId={around}
        onLatest={() => query.hasPreviousPage && setAround(undefined)}
        unreadCount={
          query.hasPreviousPage
            ? conversation?.unread
            : messages.filter((message) => !isOwn(message) && !message.read).length
        }
        renderItem={(message) => (
          <PrivateBubble
            message={message}
            own={isOwn(message)}
            subject={subjects.get(message.id)}
            onMenu={setChosen}
          />
        )}
        empty={{ icon: 'mail-outline', title: t`No messages yet`, hint: t`Write the first one.` }}
        readOnly={!conversation || !!standalone}
        note={
          conversation &&
          (standalone ? (
            <StandaloneNote conversation={conversation} />
          ) : (
            <RecipientNote canRead={recipientCanRead} conversation={conversation} />
          ))
        }
        composer={{
          outbox: conversationOutbox(id),
          restriction: 'sendMessages',
          limit: TEXT_LIMITS.privateMessage,
          disabled: !!conversation && ignoredIds.has(conversation.counterpartId),
          // The website's older messages may have the higher ids.
          newestId: String(Math.max(0, ...messages.map((message) => Number(message.id)))),
          onType,
        }}
      />
      {conversation && (
        <>
          <PrivateMessageMenu
            conversation={conversation}
            message={chosen}
            onClose={() => setChosen(null)}
            onDeleted={standalone ? openInbox : undefined}
          />
          <ConversationMenu
            conversation={menuOpen ? conversation : null}
            onClose={() => setMenuOpen(false)}
            onArchived={openInbox}
          />
        </>
      )}
    </>
  );
}
