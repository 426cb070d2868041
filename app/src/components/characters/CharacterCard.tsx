import type { Character } from '@rpg/contract/characters';
import { StyleSheet, View } from 'react-native';

import { formatAsOf, formatMoment } from '@/lib/format/time';
import { space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { Initial } from '../ui/Initial';
import { Panel } from '../ui/Panel';
import { FigureTiles } from './FigureTiles';

interface CharacterCardProps {
  character: Character;
  onPress?: () => void;
}

export function CharacterCard({ character, onPress }: CharacterCardProps) {
  const { name, asOf, removedAt } = character;
  return (
    <Panel onPress={onPress} style={styles.card}>
      <View style={styles.head}>
        <Initial name={name} />
        <View style={styles.words}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="meta" tone={removedAt ? 'danger' : 'muted'}>
            {removedAt ? `Removed ${formatMoment(removedAt)}` : `Figures ${formatAsOf(asOf)}`}
          </AppText>
        </View>
        {onPress && <Glyph name="chevron-forward" size={18} />}
      </View>
      <FigureTiles figures={character} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
});
