import { t } from '@lingui/core/macro';
import type { FigureChange } from '@rpg/contract/characters';
import { StyleSheet, View } from 'react-native';

import { changeTone, playedText } from '@/lib/characters/labels';
import { useCommunity } from '@/lib/community/use-community';
import { formatMoney, formatSignedMoney } from '@/lib/format/number';
import { formatMoment } from '@/lib/format/time';
import { space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';

export function MoneyStepRow({ step }: { step: FigureChange & { balance?: number } }) {
  const { currency } = useCommunity();
  const [since, balance] = [formatMoment(step.from), formatMoney(step.balance, currency)];
  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <AppText bold tone={changeTone(step.money)}>
          {formatSignedMoney(step.money, currency)}
        </AppText>
        <AppText variant="small">{playedText(step.playMinutes)}</AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="meta" tone="muted">
          {formatMoment(step.to)}
        </AppText>
        <AppText variant="meta" tone="muted">
          {step.balance === undefined ? t`since ${since}` : t`Balance ${balance}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xxs, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
