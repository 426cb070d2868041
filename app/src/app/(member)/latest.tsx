import { NoticeCard } from '@/components/notifications/NoticeCard';
import { ListPage } from '@/components/ui/ListPage';
import { formatMoment } from '@/lib/format/time';
import { openNotificationLink } from '@/lib/notifications/open-notification';
import { useLatestNotifications } from '@/lib/notifications/use-latest';

export default function LatestNotificationsScreen() {
  const query = useLatestNotifications();
  return (
    <ListPage
      title="Latest notifications"
      subtitle="The last 3 days"
      back="/"
      query={query}
      items={query.data?.items}
      keyOf={({ id }) => id}
      renderItem={({ kind, title, body, link, createdAt }) => (
        <NoticeCard
          kind={kind}
          title={title}
          body={body}
          when={formatMoment(createdAt)}
          onPress={link === null ? undefined : () => openNotificationLink(link)}
        />
      )}
      empty={{
        icon: 'notifications-outline',
        title: 'Nothing new',
        hint: 'Replies, unread messages and news from the admins stay here for 3 days.',
      }}
    />
  );
}
