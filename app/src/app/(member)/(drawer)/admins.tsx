import { AdSlot } from '@/components/ads/AdSlot';
import { AdminRow } from '@/components/pages/AdminRow';
import { ListPage } from '@/components/ui/ListPage';
import { useAdmins } from '@/lib/pages/use-pages';
import { queryPhase } from '@/lib/query-phase';

export default function AdminsScreen() {
  const admins = useAdmins();
  const live = queryPhase(admins) === 'fresh' && admins.isFetchedAfterMount;
  return (
    <ListPage
      title="Admin list"
      query={admins}
      items={admins.data?.items}
      keyOf={({ userId }) => userId}
      renderItem={(admin) => <AdminRow admin={admin} live={live} />}
      empty={{
        icon: 'shield-outline',
        title: 'No admins yet.',
        hint: 'Use Contact to reach the team.',
      }}
      trailer={<AdSlot />}
    />
  );
}
