import { t } from '@lingui/core/macro';
import type { MemberDetails } from '@rpg/contract/admin';
import { can } from '@rpg/contract/groups';
import { router } from 'expo-router';
import { useState } from 'react';

import { MuteSheet } from '@/components/moderation/MuteSheet';
import { HeaderShortcuts, type Shortcut } from '@/components/ui/HeaderShortcuts';
import { useMe } from '@/lib/session/use-me';

export function MemberShortcuts({ details: { user, canBeMuted } }: { details: MemberDetails }) {
  const me = useMe();
  const [muting, setMuting] = useState(false);
  const { id, username: name } = user;
  const offered: (Shortcut | false)[] = [
    id !== me.id && {
      label: t`Message`,
      icon: 'mail-outline',
      onPress: () => router.push({ pathname: '/conversation/new', params: { to: name } }),
    },
    can(me, 'push') && {
      label: t`Push`,
      icon: 'megaphone-outline',
      onPress: () => router.push({ pathname: '/panel/push', params: { to: id, name } }),
    },
    can(me, 'moderate') &&
      canBeMuted && { label: t`Mute`, icon: 'volume-mute-outline', onPress: () => setMuting(true) },
  ];
  return (
    <>
      <HeaderShortcuts shortcuts={offered.filter((shortcut) => shortcut !== false)} />
      {muting && <MuteSheet member={{ id, name }} onClose={() => setMuting(false)} />}
    </>
  );
}
