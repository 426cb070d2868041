import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useConnection } from '@/lib/socket/hooks';

const LOOKS = {
  connected: { label: 'Live', tone: 'success' },
  connecting: { label: 'Connecting…', tone: 'warning' },
  offline: { label: 'Offline', tone: 'danger' },
} as const;

export function ConnectionBadge() {
  return (
    <View role="status" aria-live="polite">
      <Badge icon="ellipse" {...LOOKS[useConnection()]} />
    </View>
  );
}
