import { t } from '@lingui/core/macro';
import type { Character } from '@rpg/contract/characters';
import { StyleSheet } from 'react-native';

import { RowContent } from '@/components/ui/RowContent';
import { formatMoment } from '@/lib/format/time';
import { space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Initial } from '../ui/Initial';
import { Panel } from '../ui/Panel';
import { FigureTiles } from './FigureTiles';

interface CharacterCardProps {
  character: Character;
  onPress?: () => void;
}

export function CharacterCard({ character, onPress }: CharacterCardProps) {
  const { name, asOf, removedAt } = character;
  const [removed, reported] = [formatMoment(removedAt), formatMoment(asOf)];
  return (
    <Panel onPress={onPress} style={styles.card}>
      <RowContent leading={<Initial name={name} />} title={name} chevron={!!onPress}>
        <AppText variant="meta" tone={removedAt ? 'danger' : 'muted'}>
          {removedAt ? t`Removed ${removed}` : t`Figures as of ${reported}`}
        </AppText>
      </RowContent>
      <FigureTiles figures={character} />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
