import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { PushCard } from '@/components/pushes/PushCard';
import { ListPage } from '@/components/ui/ListPage';
import { usePushHistory } from '@/lib/pushes/use-push-history';

const compose = () => router.push('/panel/push');

export default function PushHistoryScreen() {
  const { query, pushes } = usePushHistory();
  return (
    <ListPage
      title={t`Push history`}
      subtitle={t`A push waits for up to 3 days`}
      back="/admin"
      action={{ icon: 'create-outline', label: t`New push`, onPress: compose }}
      query={query}
      items={pushes}
      keyOf={({ id }) => id}
      renderItem={(push) => <PushCard push={push} />}
      empty={{
        icon: 'megaphone-outline',
        title: t`No pushes yet`,
        hint: t`Reach one member or everyone, and follow the delivery here.`,
        action: { label: t`Write the first`, onPress: compose },
      }}
    />
  );
}
