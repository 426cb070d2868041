import { router } from 'expo-router';

import { PushCard } from '@/components/pushes/PushCard';
import { ListPage } from '@/components/ui/ListPage';
import { usePushHistory } from '@/lib/pushes/use-push-history';

const COMPOSE = { label: 'New push', onPress: () => router.push('/panel/push') };

export default function PushHistoryScreen() {
  const { query, pushes } = usePushHistory();
  return (
    <ListPage
      title="Push history"
      subtitle="A push waits for up to 3 days"
      back="/admin"
      action={{ icon: 'create-outline', ...COMPOSE }}
      query={query}
      items={pushes}
      keyOf={({ id }) => id}
      renderItem={(push) => <PushCard push={push} />}
      empty={{
        icon: 'megaphone-outline',
        title: 'No pushes yet',
        hint: 'Reach one member or everyone, and follow the delivery here.',
        action: { ...COMPOSE, label: 'Write the first' },
      }}
    />
  );
}
