import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { AdSlot } from '@/components/ads/AdSlot';
import { ConversationRow } from '@/components/messages/ConversationRow';
import { ListPage } from '@/components/ui/ListPage';
import { useInbox, useUnreadTotal } from '@/lib/messages/use-inbox';
import { itemsOf } from '@/lib/query/options';
import { useNow } from '@/lib/use-now';

const compose = () => router.push('/conversation/new');

export default function InboxScreen() {
  const inbox = useInbox();
  const unread = useUnreadTotal();
  const now = useNow();
  return (
    <ListPage
      title={t`Private messages`}
      subtitle={unread ? plural(unread, { other: '# unread' }) : undefined}
      action={{ icon: 'create-outline', label: t`New message`, onPress: compose }}
      query={inbox}
      items={itemsOf(inbox.data)}
      keyOf={({ id }) => id}
      renderItem={(conversation) => (
        <ConversationRow
          conversation={conversation}
          now={now}
          onOpen={() => router.push(`/conversation/${conversation.id}`)}
        />
      )}
      empty={{
        icon: 'mail-outline',
        title: t`No conversations yet`,
        hint: t`Write to any member by their username.`,
        action: { label: t`Write a message`, onPress: compose },
      }}
      trailer={<AdSlot />}
    />
  );
}
