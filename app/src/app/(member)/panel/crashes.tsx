import { plural, t } from '@lingui/core/macro';
import { CRASH_RETENTION_DAYS } from '@rpg/contract/crashes';

import { CrashCard } from '@/components/crashes/CrashCard';
import { ListPage } from '@/components/ui/ListPage';
import { useCrashes } from '@/lib/admin/queries';
import { itemsOf } from '@/lib/query/options';

export default function CrashesScreen() {
  const query = useCrashes();
  const days = CRASH_RETENTION_DAYS;
  return (
    <ListPage
      title={t`Crashes`}
      subtitle={plural(days, {
        one: 'The last day, by stack and version',
        other: 'The last # days, by stack and version',
      })}
      back="/admin"
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ key }) => key}
      renderItem={(group) => <CrashCard key={group.key} group={group} />}
      empty={{
        icon: 'bug-outline',
        title: t`No crashes reported`,
        hint: t`The app sends reports on its own. If the owner has set a Sentry DSN, look there.`,
      }}
    />
  );
}
