import type { PushMessage } from '@rpg/contract/pushes';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { UserText } from '@/components/ui/UserText';
import { formatMoment } from '@/lib/format/time';
import { space } from '@/theme/tokens';

import { DeliveryFigures } from './DeliveryFigures';

export function PushCard({ push }: { push: PushMessage }) {
  return (
    <Panel style={styles.card}>
      <View style={styles.heading}>
        <IconSquare icon={push.target === 'global' ? 'people-outline' : 'person-outline'} />
        <View style={styles.words}>
          <AppText variant="heading">{push.title}</AppText>
          <AppText variant="meta" tone="muted">
            To {push.targetName ?? 'everyone'} · by {push.sentByName} ·{' '}
            {formatMoment(push.createdAt)}
          </AppText>
        </View>
      </View>
      <UserText variant="small" text={push.body} />
      <DeliveryFigures figures={push.figures} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
});
