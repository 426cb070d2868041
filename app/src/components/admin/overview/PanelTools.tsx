import { t } from '@lingui/core/macro';

import { PanelMenu } from './PanelMenu';

export function PanelTools() {
  return (
    <PanelMenu
      entries={[
        { label: t`Send a push`, icon: 'megaphone-outline', screen: 'push' },
        { label: t`Push history`, icon: 'paper-plane-outline', screen: 'pushes' },
        { label: t`Bans from the app`, icon: 'ban-outline', screen: 'bans' },
        { label: t`Gains and losses`, icon: 'trending-up-outline', screen: 'movers' },
        { label: t`Ad figures`, icon: 'stats-chart-outline', screen: 'ads' },
        { label: t`Audit log`, icon: 'receipt-outline', screen: 'audit' },
      ]}
    />
  );
}
