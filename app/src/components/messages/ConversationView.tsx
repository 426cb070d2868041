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
import { useConversation } from '@/lib/messages/use-conversation';
import { useReadMark } from '@/lib/messages/use-read-mark';
import { replyIn } from '@/lib/messages/writes';
import { useSilenced } from '@/lib/notifications/use-silenced';
import { useMe } from '@/lib/session/use-me';

import { IgnoredNote } from './IgnoredNote';

export function ConversationView({ id }: { id: string }) {
  const me = useMe();
  const { query, gone, messages, conversation } = useConversation(id);
  const [scrolledAway, setScrolledAway] = useState(false);
  const [chosen, setChosen] = useState<PrivateMessage | null>(null);
  const [member, setMember] = useState<Person | null>(null);
  useSilenced(`/conversation/${id}`);
  useReadMark(id, messages, !scrolledAway);

  if (gone) {
    return (
      <Page title="Conversation" back="/messages">
        <EmptyState
          icon="mail-outline"
          title="This conversation is not available"
          action={{ label: 'Open the inbox', onPress: () => router.dismissTo('/messages') }}
        />
      </Page>
    );
  }

  const name = conversation?.counterpartName ?? 'Conversation';
  const isOwn = ({ senderId }: PrivateMessage) => senderId === me.id;
  return (
    <>
      <Transcript
        title={name}
        back="/messages"
        action={
          conversation && {
            icon: 'ellipsis-vertical',
            label: `Options for ${name}`,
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
            note={isOwn(message) && message.read ? 'Read' : undefined}
            onPress={isOwn(message) ? undefined : () => setChosen(message)}
          />
        )}
        empty={{ icon: 'mail-outline', title: 'No messages yet', hint: 'Write the first one.' }}
        readOnly={!conversation}
        note={conversation && <IgnoredNote conversation={conversation} />}
        composer={{
          draftName: `conversation:${id}`,
          limit: TEXT_LIMITS.privateMessage,
          send: (body) => replyIn(id, body),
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
