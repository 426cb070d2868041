import { router } from 'expo-router';

import { KindSwitches } from '@/components/notifications/KindSwitches';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { AppText } from '@/components/ui/AppText';
import { DetailRow } from '@/components/ui/DetailRow';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { LATEST_LINK } from '@/lib/notifications/tray-plan';
import { useNotificationPrefs } from '@/lib/notifications/use-prefs';

export default function NotificationTogglesScreen() {
  const { query, unsaved, change } = useNotificationPrefs();
  return (
    <Page title="Notification settings" onRefresh={query.refetch}>
      <PermissionBanner />
      <QueryView query={query}>
        {(prefs) => <KindSwitches toggles={{ ...prefs, ...unsaved }} onChange={change} />}
      </QueryView>
      <Panel rows>
        <DetailRow
          icon="time-outline"
          label="Latest notifications"
          onPress={() => router.push(LATEST_LINK)}
        />
      </Panel>
      <AppText variant="meta" tone="muted" center>
        Notifications arrive at once while the app is open. While it is closed they can take 15
        minutes or much longer. Nothing older than 3 days is notified.
      </AppText>
    </Page>
  );
}
