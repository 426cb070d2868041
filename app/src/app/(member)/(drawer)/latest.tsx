import { t } from '@lingui/core/macro';

import { NoticeCard } from '@/components/notifications/NoticeCard';
import { ListPage } from '@/components/ui/ListPage';
import { formatMoment } from '@/lib/format/time';
import { openNotificationLink } from '@/lib/notifications/open-notification';
import { bodyOf, titleOf } from '@/lib/notifications/tray-plan';
import { useLatestNotifications } from '@/lib/notifications/use-latest';
import { useNewIds } from '@/lib/notifications/use-new-ids';

const openerOf = (link: string | null) =>
  link === null ? undefined : () => openNotificationLink(link);

export default function LatestNotificationsScreen() {
  const query = useLatestNotifications();
  const newIds = useNewIds(query.data?.items);
  return (
    <ListPage
      title={t`Latest notifications`}
      subtitle={t`The last 3 days`}
      query={query}
      items={query.data?.items}
      keyOf={({ id }) => id}
      renderItem={(item) => (
        <NoticeCard
          kind={item.kind}
          title={titleOf(item)}
          body={bodyOf(item)}
          when={formatMoment(item.createdAt)}
          isNew={newIds.includes(item.id)}
          onPress={openerOf(item.link)}
        />
      )}
      empty={{
        icon: 'notifications-outline',
        title: t`Nothing new`,
        hint: t`Mentions, replies, unread messages and news from the admins stay here for 3 days.`,
      }}
    />
  );
}
