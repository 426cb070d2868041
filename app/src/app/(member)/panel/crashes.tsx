import { CRASH_RETENTION_DAYS, listCrashes } from '@rpg/contract/crashes';
import { useInfiniteQuery } from '@tanstack/react-query';

import { CrashCard } from '@/components/crashes/CrashCard';
import { ListPage } from '@/components/ui/ListPage';
import { itemsOf, pagedQuery } from '@/lib/query/options';

export default function CrashesScreen() {
  const query = useInfiniteQuery(pagedQuery(listCrashes, {}));
  return (
    <ListPage
      title="Crashes"
      subtitle={`The last ${CRASH_RETENTION_DAYS} days, by stack and version`}
      back="/admin"
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ key }) => key}
      renderItem={(group) => <CrashCard key={group.key} group={group} />}
      empty={{
        icon: 'bug-outline',
        title: 'No crashes reported',
        hint: 'The app sends reports on its own. If the owner has set a Sentry DSN, look there.',
      }}
    />
  );
}
