import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import { ListPage } from '@/components/ui/ListPage';
import { useFlaggedMembers } from '@/lib/ads/use-lock-admin';
import { itemsOf } from '@/lib/query/options';

const open = (id: string) => router.push({ pathname: '/panel/ad-lock/[id]', params: { id } });

export default function AdLocksRoute() {
  const query = useFlaggedMembers();
  return (
    <ListPage
      title={t`Flagged and exempt`}
      back="/panel/ads"
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ id }) => id}
      renderItem={({ id, username, exempt }) => (
        <CardRow
          leading={<Initial name={username} />}
          title={username}
          trailing={
            <Badge label={exempt ? t`Exempt` : t`Flagged`} tone={exempt ? 'accent' : 'warning'} />
          }
          onPress={() => open(id)}
        />
      )}
      empty={{
        icon: 'lock-open-outline',
        title: t`Nobody is flagged or exempt`,
        hint: t`A member appears here when their device blocks the ad.`,
      }}
    />
  );
}
