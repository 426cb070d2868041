import { plural } from '@lingui/core/macro';
import type { ServerStatus } from '@rpg/contract/status';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { RowContent } from '@/components/ui/RowContent';
import { formatNumber } from '@/lib/format/number';
import { occupancy, type StatusView } from '@/lib/status/status-view';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

interface StatusSummaryProps {
  status: ServerStatus;
  view: StatusView;
}

/** The words after the large figure. */
function playersLabel({ players, maxPlayers }: ServerStatus): string {
  if (maxPlayers !== null) return plural(maxPlayers, { one: 'of # player', other: 'of # players' });
  const count = players ?? 0;
  return plural(count, { one: 'player', other: 'players' });
}

export function StatusSummary({ status, view }: StatusSummaryProps) {
  const styles = useStyles();
  const fill = { width: `${occupancy(status) * 100}%` } as const;
  return (
    <View style={styles.summary}>
      <RowContent
        title={status.name}
        titleLines={2}
        trailing={<Badge label={view.label} tone={view.tone} icon="ellipse" />}
      />
      {status.players !== null && (
        <>
          <View style={styles.count}>
            <AppText variant="display">{formatNumber(status.players)}</AppText>
            <AppText variant="small" tone="muted">
              {playersLabel(status)}
            </AppText>
          </View>
          <View aria-hidden style={styles.track}>
            <View style={[styles.fill, view.note !== null && styles.outdated, fill]} />
          </View>
        </>
      )}
      {view.note !== null && (
        <AppText variant="meta" tone="warning">
          {view.note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  summary: { gap: space.sm },
  count: { flexDirection: 'row', alignItems: 'baseline', flexWrap: 'wrap', gap: space.sm },
  track: { height: 8, borderRadius: radius.pill, backgroundColor: palette.accentTint },
  fill: { height: 8, borderRadius: radius.pill, backgroundColor: palette.accent },
  outdated: { backgroundColor: palette.muted },
}));
