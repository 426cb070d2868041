import { t } from '@lingui/core/macro';

import { KindSwitches } from '@/components/notifications/KindSwitches';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { useNotificationPrefs } from '@/lib/notifications/use-prefs';

export default function NotificationTogglesScreen() {
  const { query, unsaved, change } = useNotificationPrefs();
  return (
    <Page title={t`Notification settings`} onRefresh={query.refetch}>
      <PermissionBanner />
      <QueryView query={query}>
        {(prefs) => <KindSwitches toggles={{ ...prefs, ...unsaved }} onChange={change} />}
      </QueryView>
      <AppText variant="meta" tone="muted" center>
        {t`Notifications arrive at once while the app is open. While it is closed they can take 15 minutes or much longer. Nothing older than 3 days is notified.`}
      </AppText>
    </Page>
  );
}
