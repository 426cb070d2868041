import type { Figures } from '@rpg/contract/characters';
import { View } from 'react-native';

import { figureLabel, figureText } from '@/lib/characters/labels';
import { FIGURE_KEYS } from '@/lib/characters/roster';
import { useCommunity } from '@/lib/community/use-community';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';

// Wide enough for usual figures, so that the tiles line up from card to card.
const USUAL_WIDTHS = { money: 74, level: 30, playMinutes: 98 };

/** A tile grows, or takes a line of its own, sooner than cut a figure short. */
export function FigureTiles({ figures }: { figures: Figures }) {
  const styles = useStyles();
  const { currency } = useCommunity();
  return (
    <View style={styles.tiles}>
      {FIGURE_KEYS.map((key) => (
        <View key={key} accessible style={styles.tile}>
          <AppText variant="meta" tone="muted">
            {figureLabel(key)}
          </AppText>
          <AppText
            bold
            tone={(figures[key] ?? 0) < 0 ? 'danger' : 'text'}
            style={{ minWidth: USUAL_WIDTHS[key] }}
          >
            {figureText(key, figures[key], currency)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.sunken,
  },
}));
