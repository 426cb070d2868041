import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CountPill, countedLabel } from '@/components/ui/CountPill';
import { IconButton } from '@/components/ui/IconButton';
import { LATEST_LINK } from '@/lib/notifications/tray-plan';
import { useUnreadNotificationCount } from '@/lib/notifications/use-latest';
import { space } from '@/theme/tokens';

export function NotificationBell() {
  const count = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        icon={count > 0 ? 'notifications' : 'notifications-outline'}
        label={countedLabel(t`Notifications`, count)}
        variant="onBrand"
        onPress={() => router.navigate(LATEST_LINK)}
      />
      <View aria-hidden style={styles.count}>
        <CountPill count={count} onBrand />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: -space.xs, right: -space.sm, pointerEvents: 'none' },
});
