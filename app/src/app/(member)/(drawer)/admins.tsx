import { t } from '@lingui/core/macro';
import type { Person } from '@rpg/contract/moderation';
import { useState } from 'react';

import { AdSlot } from '@/components/ads/AdSlot';
import { MemberSheet } from '@/components/members/MemberSheet';
import { AdminRow } from '@/components/pages/AdminRow';
import { ListPage } from '@/components/ui/ListPage';
import { useAdmins } from '@/lib/pages/use-pages';
import { queryPhase } from '@/lib/query-phase';
import { useMe } from '@/lib/session/use-me';

export default function AdminsScreen() {
  const me = useMe();
  const admins = useAdmins();
  const [member, setMember] = useState<Person | null>(null);
  const live = queryPhase(admins) === 'fresh' && admins.isFetchedAfterMount;
  return (
    <>
      <ListPage
        title={t`Admin list`}
        query={admins}
        items={admins.data?.items}
        keyOf={({ userId }) => userId}
        renderItem={(admin) => (
          <AdminRow
            admin={admin}
            live={live}
            onOpen={
              admin.userId === me.id
                ? undefined
                : () => setMember({ id: admin.userId, name: admin.name })
            }
          />
        )}
        empty={{
          icon: 'shield-outline',
          title: t`No admins yet`,
          hint: t`Use Contact to reach the team.`,
        }}
        trailer={<AdSlot />}
      />
      <MemberSheet member={member} onClose={() => setMember(null)} />
    </>
  );
}
