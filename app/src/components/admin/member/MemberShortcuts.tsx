import type { Person } from '@rpg/contract/moderation';
import { router } from 'expo-router';
import { useState } from 'react';

import { MuteSheet } from '@/components/moderation/MuteSheet';
import { HeaderShortcuts, type Shortcut } from '@/components/ui/HeaderShortcuts';

interface MemberShortcutsProps {
  member: Person;
  canMessage: boolean;
  canMute: boolean;
}

export function MemberShortcuts({ member, canMessage, canMute }: MemberShortcutsProps) {
  const [muting, setMuting] = useState(false);
  const { id, name } = member;
  const offered: (Shortcut | false)[] = [
    canMessage && {
      label: 'Message',
      icon: 'mail-outline',
      onPress: () => router.push({ pathname: '/conversation/new', params: { to: name } }),
    },
    {
      label: 'Push',
      icon: 'megaphone-outline',
      onPress: () => router.push({ pathname: '/panel/push', params: { to: id, name } }),
    },
    canMute && { label: 'Mute', icon: 'volume-mute-outline', onPress: () => setMuting(true) },
  ];
  return (
    <>
      <HeaderShortcuts shortcuts={offered.filter((shortcut) => shortcut !== false)} />
      {muting && <MuteSheet member={member} onClose={() => setMuting(false)} />}
    </>
  );
}
