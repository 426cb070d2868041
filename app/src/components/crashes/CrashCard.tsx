import type { CrashGroup } from '@rpg/contract/crashes';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { RowContent } from '@/components/ui/RowContent';
import { formatCount } from '@/lib/format/number';
import { formatMoment } from '@/lib/format/time';
import { MONOSPACE, space } from '@/theme/tokens';

const FRAMES_AT_FIRST = 2;

export function CrashCard({ group }: { group: CrashGroup }) {
  const { stack, appVersion, count, fatal, device, deviceCount, firstAt, lastAt } = group;
  const [expanded, setExpanded] = useState(false);
  const [type = '', ...frames] = stack.split('\n').map((line) => line.trim());
  const tone = fatal ? 'danger' : 'warning';

  return (
    <Panel style={styles.card}>
      <RowContent
        leading={<IconSquare icon="bug-outline" tone={tone} />}
        title={type}
        meta={`Version ${appVersion} · ${formatCount(count, 'report')}`}
        trailing={<Badge label={fatal ? 'Fatal' : 'Not fatal'} tone={tone} />}
      />
      <View>
        <AppText variant="small">
          {device}
          {deviceCount > 1 && ` and ${formatCount(deviceCount - 1, 'other device')}`}
        </AppText>
        <AppText variant="meta" tone="muted">
          Last seen {formatMoment(lastAt)}
          {count > 1 && ` · first seen ${formatMoment(firstAt)}`}
        </AppText>
      </View>
      {frames.length > 0 && (
        <AppText variant="meta" selectable style={styles.stack}>
          {(expanded ? frames : frames.slice(0, FRAMES_AT_FIRST)).join('\n')}
        </AppText>
      )}
      {frames.length > FRAMES_AT_FIRST && (
        <PillButton
          variant="quiet"
          label={expanded ? 'Show less' : 'Show the whole stack'}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  stack: { fontFamily: MONOSPACE },
});
