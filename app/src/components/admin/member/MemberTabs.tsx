import { msg, t } from '@lingui/core/macro';
import type { MemberDetails } from '@rpg/contract/admin';
import { can, type Permission } from '@rpg/contract/groups';
import { router } from 'expo-router';
import { useState } from 'react';

import { CharacterList } from '@/components/characters/CharacterList';
import { MemberGameLinks } from '@/components/game-links/MemberGameLinks';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import type { MemberTab } from '@/lib/admin/places';
import { useMe } from '@/lib/session/use-me';

import { MemberActivity } from './MemberActivity';
import { MemberAlerts } from './MemberAlerts';
import { MemberProfile } from './MemberProfile';
import { MemberRecord } from './MemberRecord';

const TABS = [
  { value: 'profile', label: msg`Profile`, needs: 'members' },
  { value: 'characters', label: msg`Characters`, needs: 'characters' },
  { value: 'activity', label: msg`Activity`, needs: 'moderate' },
  { value: 'record', label: msg`Record`, needs: 'moderate' },
] as const satisfies { value: MemberTab; label: object; needs: Permission }[];

export function MemberTabs({ details, firstTab }: { details: MemberDetails; firstTab?: string }) {
  const me = useMe();
  const [chosen, setChosen] = useState(firstTab);
  const tabs = TABS.filter(({ needs }) => can(me, needs)).map(({ value, label }) => ({
    value,
    label: t(label),
  }));
  const tab = tabs.find(({ value }) => value === chosen)?.value ?? 'profile';
  const member = { id: details.user.id, name: details.user.username };
  return (
    <>
      {tabs.length > 1 && (
        <SegmentedTabs label={t`Sections`} options={tabs} value={tab} onChange={setChosen} />
      )}
      <MemberAlerts details={details} />
      {tab === 'profile' && <MemberProfile details={details} />}
      {tab === 'characters' && (
        <CharacterList
          characters={details.characters}
          onOpen={({ id }) => router.push({ pathname: '/panel/character/[id]', params: { id } })}
        />
      )}
      {tab === 'characters' && <MemberGameLinks memberId={member.id} canAct={details.canAct} />}
      {tab === 'activity' && <MemberActivity member={member} canAct={details.canAct} />}
      {tab === 'record' && <MemberRecord member={member} canAct={details.canAct} />}
    </>
  );
}
