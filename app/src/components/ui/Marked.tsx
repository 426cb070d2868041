import { withoutDirectionControls } from '@rpg/contract/bidi';
import type { MarkedText } from '@rpg/contract/forum-search';
import { Text } from 'react-native';

import { themedStyles } from '@/theme/themed-styles';

/** A search's result with its matches marked, inside another `Text`. */
export function Marked({ pieces }: { pieces: MarkedText }) {
  const styles = useStyles();
  return pieces.map(({ text, match }, index) => (
    <Text key={index} testID={match ? 'match' : undefined} style={match && styles.match}>
      {withoutDirectionControls(text)}
    </Text>
  ));
}

const useStyles = themedStyles((palette) => ({
  match: { fontWeight: '700', color: palette.warning, backgroundColor: palette.warningTint },
}));
