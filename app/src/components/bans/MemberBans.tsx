import { t } from '@lingui/core/macro';
import type { Person } from '@rpg/contract/moderation';
import { useState } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useBansOf } from '@/lib/bans/queries';

import { BanRow } from './BanRow';
import { BanSheet } from './BanSheet';

/** The section of a member's page for the app's own bans, with its own title. */
export function MemberBans({ member }: { member: Person }) {
  const [banning, setBanning] = useState(false);
  return (
    <>
      <SectionTitle title={t`Bans from the app`} />
      <QueryView query={useBansOf(member.id)} compact>
        {({ items, canBan }) => (
          <Panel rows>
            {items.length === 0 && !canBan && (
              <DetailRow icon="shield-checkmark-outline" label={t`Never banned from the app`} />
            )}
            {canBan && (
              <DetailRow
                danger
                icon="ban-outline"
                label={t`Ban from the app`}
                onPress={() => setBanning(true)}
              />
            )}
            {items.map((ban) => (
              <BanRow key={ban.id} ban={ban} />
            ))}
          </Panel>
        )}
      </QueryView>
      {banning && <BanSheet member={member} onClose={() => setBanning(false)} />}
    </>
  );
}
