import type { Person } from '@rpg/contract/moderation';
import { router } from 'expo-router';

import { SanctionRow } from '@/components/moderation/SanctionRow';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { aboutLink } from '@/lib/admin/places';
import { useModerationRecord } from '@/lib/moderation/queries';

export function MemberRecord({ member }: { member: Person }) {
  return (
    <QueryView query={useModerationRecord(member.id)} compact>
      {({ mutes, bulkRemovals, reports }) => {
        const sanctions = [...mutes, ...bulkRemovals].sort((a, b) =>
          b.createdAt.localeCompare(a.createdAt),
        );
        return (
          <>
            <Panel rows>
              <DetailRow
                icon="flag-outline"
                label="Reports about them"
                hint={`${reports.open} open, ${reports.closed} closed`}
                onPress={() => router.push(aboutLink('/panel/reports', member))}
              />
              <DetailRow
                icon="receipt-outline"
                label="Audit log about them"
                hint="Every block, mute and look at this page"
                onPress={() => router.push(aboutLink('/panel/audit', member))}
              />
            </Panel>
            <SectionTitle title="Past moderation" />
            <Panel rows>
              {sanctions.length === 0 && (
                <DetailRow icon="checkmark-circle-outline" label="No mutes or bulk removals" />
              )}
              {sanctions.map((sanction) => (
                <SanctionRow key={`${'until' in sanction}:${sanction.id}`} sanction={sanction} />
              ))}
            </Panel>
          </>
        );
      }}
    </QueryView>
  );
}
