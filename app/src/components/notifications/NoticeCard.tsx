import type { NotificationKind } from '@rpg/contract/notifications';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { UserText } from '@/components/ui/UserText';
import { KIND_WORDING } from '@/lib/notifications/kinds';
import { space } from '@/theme/tokens';

import { KIND_ICONS } from './kind-icons';

interface NoticeCardProps {
  kind: NotificationKind;
  title: string;
  body: string;
  when: string;
  onPress?: () => void;
}

export function NoticeCard({ kind, title, body, when, onPress }: NoticeCardProps) {
  return (
    <Panel style={styles.row} onPress={onPress}>
      <IconSquare icon={KIND_ICONS[kind]} />
      <View style={styles.words}>
        <AppText variant="heading">{title}</AppText>
        {/* A card that can be pressed cannot hold links as well. */}
        {onPress ? (
          <AppText variant="small">{body}</AppText>
        ) : (
          <UserText variant="small" text={body} />
        )}
        <AppText variant="meta" tone="muted">
          {KIND_WORDING[kind].label} · {when}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1, gap: space.xxs },
});
