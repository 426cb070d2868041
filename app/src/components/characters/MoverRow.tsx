import { t } from '@lingui/core/macro';
import type { Mover } from '@rpg/contract/characters';
import { StyleSheet } from 'react-native';

import { changeTone, ownerText, playedText } from '@/lib/characters/labels';
import { useCommunity } from '@/lib/community/use-community';
import { formatMoney, formatSignedMoney } from '@/lib/format/number';
import { space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { CardRow } from '../ui/CardRow';

interface MoverRowProps {
  mover: Mover;
  place: number;
  /** Set when the change does not cover the whole window. */
  lateStart?: string;
  onPress: () => void;
}

export function MoverRow({ mover, place, lateStart, onPress }: MoverRowProps) {
  const { currency } = useCommunity();
  const [owner, money] = [ownerText(mover.owner), formatMoney(mover.money, currency)];
  return (
    <CardRow
      leading={
        <AppText bold center tone="muted" style={styles.place}>
          {place}
        </AppText>
      }
      title={mover.name}
      aside={
        <AppText bold tone={changeTone(mover.change)}>
          {formatSignedMoney(mover.change, currency)}
        </AppText>
      }
      subtitle={playedText(mover.minutesPlayed)}
      meta={t`${owner} · now holds ${money}`}
      onPress={onPress}
    >
      {!!lateStart && (
        <AppText variant="meta" tone="muted">
          {lateStart}
        </AppText>
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({ place: { minWidth: space.lg } });
