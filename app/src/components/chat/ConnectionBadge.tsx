import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useConnection } from '@/lib/socket/hooks';

const looks = () =>
  ({
    connected: { label: t`Live`, tone: 'success' },
    connecting: { label: t`Connecting…`, tone: 'warning' },
    offline: { label: t`Offline`, tone: 'danger' },
  }) as const;

export function ConnectionBadge() {
  return (
    <View role="status" aria-live="polite">
      <Badge icon="ellipse" {...looks()[useConnection()]} />
    </View>
  );
}
