import { plural, t } from '@lingui/core/macro';
import type { Character } from '@rpg/contract/characters';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { figureLabel, playedText } from '@/lib/characters/labels';
import {
  type CharacterOrder,
  reportedFigures,
  rosterTotals,
  sortCharacters,
} from '@/lib/characters/roster';
import { useCommunity } from '@/lib/community/use-community';
import { formatMoney } from '@/lib/format/number';
import { space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Panel } from '../ui/Panel';
import { PillButton } from '../ui/PillButton';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { CharacterCard } from './CharacterCard';

const SHOWN_AT_ONCE = 20;
const orderLabel = (order: CharacterOrder) => (order === 'name' ? t`Name` : figureLabel(order));

interface CharacterListProps {
  characters: Character[];
  onOpen: (character: Character) => void;
}

export function CharacterList({ characters, onOpen }: CharacterListProps) {
  const { currency } = useCommunity();
  const [order, setOrder] = useState<CharacterOrder>('name');
  const [limit, setLimit] = useState(SHOWN_AT_ONCE);
  if (characters.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t`No characters yet.`}
        hint={t`A character made in the game appears here after the game's next report.`}
      />
    );
  }

  const { count, money, playMinutes } = rosterTotals(characters);
  const orders = ['name' as const, ...reportedFigures(characters)];
  return (
    <View style={styles.list}>
      {count > 1 && (
        <Panel label={t`Totals`}>
          <AppText variant="small" tone="muted">
            {plural(count, { one: 'Total of # character', other: 'Total of # characters' })}
          </AppText>
          <AppText variant="display" chrome>
            {formatMoney(money, currency)}
          </AppText>
          {playMinutes !== null && (
            <AppText variant="small" tone="muted">
              {playedText(playMinutes)}
            </AppText>
          )}
        </Panel>
      )}
      {count > 1 && <SectionTitle title={t`Sort by`} />}
      {count > 1 && (
        <SegmentedTabs
          label={t`Sort by`}
          options={orders.map((value) => ({ value, label: orderLabel(value) }))}
          value={order}
          onChange={setOrder}
        />
      )}
      {sortCharacters(characters, order)
        .slice(0, limit)
        .map((character) => (
          <CharacterCard
            key={character.id}
            character={character}
            onPress={() => onOpen(character)}
          />
        ))}
      {characters.length > limit && (
        <PillButton
          variant="quiet"
          label={t`Show more`}
          onPress={() => setLimit(limit + SHOWN_AT_ONCE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
