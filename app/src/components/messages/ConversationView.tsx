import { t } from '@lingui/core/macro';
import type { PrivateMessage } from '@rpg/contract/messages';
import type { Person } from '@rpg/contract/moderation';
import { TEXT_LIMITS } from '@rpg/contract/text';
import { router } from 'expo-router';
import { useState } from 'react';

import { MemberSheet } from '@/components/members/MemberSheet';
import { Bubble } from '@/components/messaging/Bubble';
import { MessageMenu } from '@/components/messaging/MessageMenu';
import { Transcript } from '@/components/messaging/Transcript';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useIgnoredIds } from '@/lib/ignores/use-ignored';
import { useConversation } from '@/lib/messages/use-conversation';
import { useReadMark } from '@/lib/messages/use-read-mark';
import { conversationOutbox } from '@/lib/messages/writes';
import { useSilenced } from '@/lib/notifications/use-silenced';
import { useMe } from '@/lib/session/use-me';

import { RecipientNote } from './RecipientNote';

export function ConversationView({ id }: { id: string }) {
  const me = useMe();
  const { query, gone, messages, conversation, recipientCanRead } = useConversation(id);
  const ignoredIds = useIgnoredIds();
  const [scrolledAway, setScrolledAway] = useState(false);
  const [chosen, setChosen] = useState<PrivateMessage | null>(null);
  const [member, setMember] = useState<Person | null>(null);
  useSilenced(`/conversation/${id}`);
  useReadMark(id, messages, !scrolledAway);

  if (gone) {
    return (
      <Page title={t`Conversation`} back="/messages">
        <EmptyState
          icon="mail-outline"
          title={t`This conversation is not available`}
          action={{ label: t`Open the inbox`, onPress: () => router.dismissTo('/messages') }}
        />
      </Page>
    );
  }

  const name = conversation?.counterpartName ?? t`Conversation`;
  const isOwn = ({ senderId }: PrivateMessage) => senderId === me.id;
  return (
    <>
      <Transcript
        title={name}
        back="/messages"
        action={
          conversation && {
            icon: 'ellipsis-vertical',
            label: t`Options for ${name}`,
            onPress: () => setMember({ id: conversation.counterpartId, name }),
          }
        }
        query={query}
        items={messages}
        isOwn={isOwn}
        onAway={setScrolledAway}
        renderItem={(message) => (
          <Bubble
            text={message.text}
            at={message.createdAt}
            own={isOwn(message)}
            note={isOwn(message) && message.read ? t`Read` : undefined}
            onPress={isOwn(message) ? undefined : () => setChosen(message)}
          />
        )}
        empty={{ icon: 'mail-outline', title: t`No messages yet`, hint: t`Write the first one.` }}
        readOnly={!conversation}
        note={
          conversation && <RecipientNote canRead={recipientCanRead} conversation={conversation} />
        }
        composer={{
          outbox: conversationOutbox(id),
          restriction: 'sendMessages',
          limit: TEXT_LIMITS.privateMessage,
          disabled: !!conversation && ignoredIds.has(conversation.counterpartId),
        }}
      />
      <MessageMenu
        kind="pm"
        message={chosen && { ...chosen, authorName: name }}
        onClose={() => setChosen(null)}
      />
      <MemberSheet inConversation member={member} onClose={() => setMember(null)} />
    </>
  );
}
