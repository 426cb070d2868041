import type { MemberDetails } from '@rpg/contract/admin';
import { router } from 'expo-router';
import { useState } from 'react';

import { CharacterList } from '@/components/characters/CharacterList';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import type { MemberTab } from '@/lib/admin/places';

import { MemberActivity } from './MemberActivity';
import { MemberAlerts } from './MemberAlerts';
import { MemberProfile } from './MemberProfile';
import { MemberRecord } from './MemberRecord';

const TABS: { value: MemberTab; label: string }[] = [
  { value: 'profile', label: 'Profile' },
  { value: 'characters', label: 'Characters' },
  { value: 'activity', label: 'Activity' },
  { value: 'record', label: 'Record' },
];

export function MemberTabs({ file, firstTab }: { file: MemberDetails; firstTab?: string }) {
  const [tab, setTab] = useState(TABS.find(({ value }) => value === firstTab)?.value ?? 'profile');
  const member = { id: file.user.id, name: file.user.username };
  return (
    <>
      <SegmentedTabs label="Sections" options={TABS} value={tab} onChange={setTab} />
      <MemberAlerts file={file} />
      {tab === 'profile' && <MemberProfile file={file} />}
      {tab === 'characters' && (
        <CharacterList
          characters={file.characters}
          onOpen={({ id }) => router.push({ pathname: '/panel/character/[id]', params: { id } })}
        />
      )}
      {tab === 'activity' && <MemberActivity member={member} />}
      {tab === 'record' && <MemberRecord member={member} />}
    </>
  );
}
