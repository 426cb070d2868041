import { t } from '@lingui/core/macro';
import type { Person } from '@rpg/contract/moderation';
import { isErased } from '@rpg/contract/user';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { BanSheet } from '@/components/bans/BanSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useOpenMember } from '@/lib/admin/use-open-member';
import { profileLink } from '@/lib/forum/places';
import { setIgnored, useIgnoredIds } from '@/lib/ignores/use-ignored';
import { adminsQuery } from '@/lib/pages/queries';
import { useCan, useMe } from '@/lib/session/use-me';

interface MemberSheetProps {
  member: Person | null;
  onClose: () => void;
  /** Opened from the conversation with this member, which it need not offer. */
  inConversation?: boolean;
  /** The same for their profile, which has its own button for a message. */
  onProfile?: boolean;
  /** They stand before its own. */
  actions?: SheetAction[];
}

export function MemberSheet(props: MemberSheetProps) {
  const { member, onClose, inConversation, onProfile, actions = [] } = props;
  const me = useMe();
  const openInPanel = useOpenMember(member?.id);
  const staff = useQuery({ ...adminsQuery, enabled: !!member }).data?.items;
  const canBan = useCan('bans');
  const ignoredIds = useIgnoredIds();
  const [reportedId, setReportedId] = useState<string | null>(null);
  const [banned, setBanned] = useState<Person | null>(null);

  function actionsFor({ id, name }: Person): SheetAction[] {
    const other = id !== me.id;
    const ignored = ignoredIds.has(id);
    const isStaff = staff?.some(({ userId }) => userId === id);
    const offered: (SheetAction | false)[] = [
      ...actions,
      !onProfile && {
        label: t`View profile`,
        icon: 'person-outline',
        onPress: () => router.push(profileLink(id)),
      },
      other &&
        !onProfile &&
        !inConversation && {
          label: t`Send a private message`,
          icon: 'mail-outline',
          onPress: () => router.push({ pathname: '/conversation/new', params: { to: name } }),
        },
      !!openInPanel && {
        label: t`Open in the admin panel`,
        icon: 'shield-outline',
        onPress: openInPanel,
      },
      other && {
        label: isStaff ? t`Staff cannot be ignored` : ignored ? t`Stop ignoring` : t`Ignore`,
        disabled: isStaff,
        icon: ignored ? 'eye-outline' : 'eye-off-outline',
        onPress: () => void setIgnored({ userId: id, username: name }, !ignored),
      },
      other && {
        label: t`Report member`,
        icon: 'flag-outline',
        danger: true,
        onPress: () => setReportedId(id),
      },
      other &&
        canBan && {
          label: t`Ban from the app`,
          icon: 'ban-outline',
          danger: true,
          onPress: () => setBanned({ id, name }),
        },
    ];
    return offered.filter((action) => action !== false);
  }

  return (
    <>
      {member && !isErased(member.name) && (
        <ActionSheet visible title={member.name} actions={actionsFor(member)} onClose={onClose} />
      )}
      {banned && canBan && <BanSheet member={banned} onClose={() => setBanned(null)} />}
      <ReportSheet
        subject={reportedId ? { kind: 'member', id: reportedId } : null}
        onClose={() => setReportedId(null)}
      />
    </>
  );
}
