import { plural, t } from '@lingui/core/macro';
import type { CrashGroup } from '@rpg/contract/crashes';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { RowContent } from '@/components/ui/RowContent';
import { formatMoment } from '@/lib/format/time';
import { MONOSPACE, space } from '@/theme/tokens';

const FRAMES_AT_FIRST = 2;

export function CrashCard({ group }: { group: CrashGroup }) {
  const { stack, appVersion, count, fatal, device, deviceCount, firstAt, lastAt } = group;
  const [expanded, setExpanded] = useState(false);
  const [type = '', ...frames] = stack.split('\n').map((line) => line.trim());
  const tone = fatal ? 'danger' : 'warning';
  const others = deviceCount - 1;
  const [first, last] = [formatMoment(firstAt), formatMoment(lastAt)];

  return (
    <Panel style={styles.card}>
      <RowContent
        leading={<IconSquare icon="bug-outline" tone={tone} />}
        title={type}
        meta={t`Version ${appVersion} · ${plural(count, { one: '# report', other: '# reports' })}`}
        trailing={<Badge label={fatal ? t`Fatal` : t`Not fatal`} tone={tone} />}
      />
      <View>
        <AppText variant="small">
          {others > 0
            ? t`${device} and ${plural(others, { one: '# other device', other: '# other devices' })}`
            : device}
        </AppText>
        <AppText variant="meta" tone="muted">
          {count > 1 ? t`Last seen ${last} · first seen ${first}` : t`Last seen ${last}`}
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
          label={expanded ? t`Show less` : t`Show the whole stack`}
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
