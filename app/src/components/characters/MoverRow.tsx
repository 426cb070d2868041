import { t } from '@lingui/core/macro';
import type { Mover } from '@rpg/contract/characters';
import { StyleSheet, View } from 'react-native';

import { changeTone, ownerText, playedText } from '@/lib/characters/labels';
import { useCommunity } from '@/lib/community/use-community';
import { formatMoney, formatSignedMoney } from '@/lib/format/number';
import { space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { Panel } from '../ui/Panel';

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
    <Panel onPress={onPress} style={styles.row}>
      <AppText bold center tone="muted" style={styles.place}>
        {place}
      </AppText>
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant="heading" style={styles.name}>
            {mover.name}
          </AppText>
          <AppText bold tone={changeTone(mover.change)}>
            {formatSignedMoney(mover.change, currency)}
          </AppText>
        </View>
        <AppText variant="small">{playedText(mover.minutesPlayed)}</AppText>
        <AppText variant="meta" tone="muted">
          {t`${owner} · now holds ${money}`}
        </AppText>
        {!!lateStart && (
          <AppText variant="meta" tone="muted">
            {lateStart}
          </AppText>
        )}
      </View>
      <Glyph name="chevron-forward" size={18} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  place: { minWidth: space.xl },
  words: { flex: 1, gap: space.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { maxWidth: '100%' },
});
