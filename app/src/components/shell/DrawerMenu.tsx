import { t } from '@lingui/core/macro';
import { meets } from '@rpg/contract/groups';
import { type DrawerContentComponentProps, useDrawerStatus } from 'expo-router/drawer';
import { Fragment, memo, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CommunityLogo } from '@/components/community/CommunityLogo';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Gradient } from '@/components/ui/Gradient';
import { Initial } from '@/components/ui/Initial';
import { useOpenReportCount } from '@/lib/admin/use-open-reports';
import { useCommunity } from '@/lib/community/use-community';
import { useUnreadTotal } from '@/lib/messages/use-inbox';
import { useUnreadNotificationCount } from '@/lib/notifications/use-latest';
import { signOut } from '@/lib/session/lifecycle';
import { useMe } from '@/lib/session/use-me';
import { radius, space } from '@/theme/tokens';

import { ChatboxRow, GroupChatboxRows } from './ChatboxRows';
import { DrawerLinks } from './DrawerLinks';
import { DrawerRow } from './DrawerRow';
import { SECTION_GROUPS } from './sections';

type DrawerMenuProps = Pick<DrawerContentComponentProps, 'state' | 'navigation'>;

export const DrawerMenu = memo(function DrawerMenu({ state, navigation }: DrawerMenuProps) {
  const me = useMe();
  const community = useCommunity();
  const insets = useSafeAreaInsets();
  const closed = useDrawerStatus() === 'closed';
  const [leaving, setLeaving] = useState(false);
  const counts: Record<string, number | null | undefined> = {
    messages: useUnreadTotal(),
    latest: useUnreadNotificationCount(),
    admin: useOpenReportCount(),
  };
  const groups = SECTION_GROUPS.filter(({ access = 'member' }) => meets(me, access));

  const current = state.routes[state.index];
  const groupId =
    current?.name === 'chatbox/[id]'
      ? (current.params as { id?: string } | undefined)?.id
      : undefined;

  const open = (route: string) => {
    navigation.navigate(route);
    navigation.closeDrawer();
  };

  return (
    <View role="navigation" aria-hidden={closed} style={[styles.menu, closed && styles.closed]}>
      <Gradient style={[styles.head, { paddingTop: insets.top + space.lg }]}>
        <Initial name={me.username} />
        <View style={styles.names}>
          <AppText variant="heading" tone="onBrand" numberOfLines={1} chrome>
            {me.username}
          </AppText>
          <AppText variant="meta" tone="onBrand" numberOfLines={1} chrome>
            {community.name}
          </AppText>
        </View>
        <CommunityLogo size={40} />
      </Gradient>
      <ScrollView
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + space.lg }]}
      >
        {groups.map(({ title, sections }) => (
          <View key={title.id}>
            <AppText variant="meta" tone="muted" bold style={styles.title}>
              {t(title)}
            </AppText>
            {sections.map(({ route, label, icon, channel }) => {
              const row = {
                label: t(label),
                icon,
                selected: current?.name === route,
                onPress: () => open(route),
              };
              return (
                <Fragment key={route}>
                  {channel ? (
                    <ChatboxRow {...row} channel={channel} />
                  ) : (
                    <DrawerRow {...row} count={counts[route]} />
                  )}
                  {channel === 'public' && (
                    <GroupChatboxRows
                      selectedId={groupId}
                      onOpened={() => navigation.closeDrawer()}
                    />
                  )}
                </Fragment>
              );
            })}
          </View>
        ))}
        <DrawerLinks />
        <DrawerRow label={t`Sign out`} icon="log-out" onPress={() => setLeaving(true)} />
      </ScrollView>
      <ConfirmDialog
        visible={leaving}
        title={t`Sign out?`}
        message={t`Your unsent drafts, and what is saved for reading offline, will be removed from this device.`}
        yesLabel={t`Sign out`}
        noLabel={t`Stay`}
        danger
        onYes={() => void signOut()}
        onNo={() => setLeaving(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  menu: { flex: 1 },
  // A browser would let Tab walk through the closed drawer. The delay lets it slide out first.
  closed: Platform.select<object>({
    web: { visibility: 'hidden', transitionProperty: 'visibility', transitionDuration: '300ms' },
    default: {},
  }),
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderBottomRightRadius: radius.xl,
  },
  names: { flex: 1 },
  list: { paddingHorizontal: space.sm },
  title: { paddingHorizontal: space.md, paddingTop: space.lg, paddingBottom: space.xs },
});
