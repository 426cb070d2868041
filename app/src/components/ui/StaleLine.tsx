import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { formatAsOf } from '@/lib/format/time';
import { useOnline } from '@/lib/network/use-online';
import { queryPhase, type QueryLike } from '@/lib/query-phase';
import { edgeOf } from '@/theme/palette';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glyph } from './Glyph';

/** Draws nothing unless the query shows cached data that it could not refresh. */
export function StaleLine({ query }: { query: QueryLike }) {
  const styles = useStyles();
  const { warning } = usePalette();
  const online = useOnline();
  if (queryPhase(query) !== 'stale') return null;
  const asOf = formatAsOf(query.dataUpdatedAt);
  return (
    <View role="status" style={[styles.line, edgeOf(warning)]}>
      <Glyph name="cloud-offline-outline" size={16} color={warning} />
      <AppText variant="meta" tone="warning" style={styles.words}>
        {online ? t`Could not refresh. Shown ${asOf}.` : t`You are offline. Shown ${asOf}.`}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.warningTint,
  },
  words: { flex: 1 },
}));
