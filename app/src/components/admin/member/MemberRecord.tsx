import { t } from '@lingui/core/macro';
import type { Person } from '@rpg/contract/moderation';
import { router } from 'expo-router';

import { SanctionRow } from '@/components/moderation/SanctionRow';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { aboutLink } from '@/lib/admin/places';
import { useModerationRecord } from '@/lib/moderation/queries';
import { useCan } from '@/lib/session/use-me';

export function MemberRecord({ member, canAct }: { member: Person; canAct: boolean }) {
  const audits = useCan('audit');
  return (
    <QueryView query={useModerationRecord(member.id)} compact>
      {({ mutes, bulkRemovals, reports: { open, closed } }) => {
        const sanctions = [...mutes, ...bulkRemovals].sort((a, b) =>
          b.createdAt.localeCompare(a.createdAt),
        );
        return (
          <>
            <Panel rows>
              <DetailRow
                icon="flag-outline"
                label={t`Reports about them`}
                hint={t`${open} open, ${closed} closed`}
                onPress={() => router.push(aboutLink('/panel/reports', member))}
              />
              {audits && (
                <DetailRow
                  icon="receipt-outline"
                  label={t`Audit log about them`}
                  hint={t`Every block, mute and look at this page`}
                  onPress={() => router.push(aboutLink('/panel/audit', member))}
                />
              )}
            </Panel>
            <SectionTitle title={t`Past moderation`} />
            <Panel rows>
              {sanctions.length === 0 && (
                <DetailRow icon="checkmark-circle-outline" label={t`No mutes or bulk removals`} />
              )}
              {sanctions.map((sanction) => (
                <SanctionRow
                  key={`${'until' in sanction}:${sanction.id}`}
                  sanction={sanction}
                  canAct={canAct}
                />
              ))}
            </Panel>
          </>
        );
      }}
    </QueryView>
  );
}
