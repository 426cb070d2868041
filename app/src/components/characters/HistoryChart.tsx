import { t } from '@lingui/core/macro';
import type { CharacterSummary } from '@rpg/contract/characters';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  changeText,
  changeTone,
  figureLabel,
  figureText,
  lateStartText,
  windowLabel,
} from '@/lib/characters/labels';
import { type FigureKey, reportedFigures } from '@/lib/characters/roster';
import { type ChartRange, seriesOf } from '@/lib/characters/series';
import { useCommunity } from '@/lib/community/use-community';
import { space } from '@/theme/tokens';

import { LineChart } from '../charts/LineChart';
import { AppText } from '../ui/AppText';
import { DetailRow } from '../ui/DetailRow';
import { Panel } from '../ui/Panel';
import { SegmentedTabs } from '../ui/SegmentedTabs';

const WINDOWS = ['day', 'week', 'month'] as const;
const HOURS = { size: 60, write: (hours: string) => t`${hours} h` };

const ranges = (): { value: ChartRange; label: string }[] => [
  ...WINDOWS.map((value) => ({ value, label: windowLabel(value) })),
  { value: 'all', label: t`All` },
];

function chartLabel(key: FigureKey, range: ChartRange): string {
  const figure = figureLabel(key);
  if (range === 'all') return t`${figure} over all time`;
  const period = windowLabel(range);
  return t`${figure} over ${period}`;
}

/** One figure at a time: its chart, and its change over each window. */
export const HistoryChart = memo(function HistoryChart({ summary }: { summary: CharacterSummary }) {
  const { points, changes, now } = summary;
  const { currency } = useCommunity();
  const [figure, setFigure] = useState<FigureKey>('money');
  const [range, setRange] = useState<ChartRange>('week');
  const series = useMemo(() => seriesOf(summary, figure, range), [summary, figure, range]);
  const figures = reportedFigures(points);

  return (
    <Panel rows>
      <View style={styles.chart}>
        {figures.length > 1 && (
          <SegmentedTabs
            inset
            label={t`Figure`}
            options={figures.map((value) => ({ value, label: figureLabel(value) }))}
            value={figure}
            onChange={setFigure}
          />
        )}
        <LineChart
          key={`${figure} ${range}`}
          {...series}
          label={chartLabel(figure, range)}
          curve="step"
          formatValue={(value) => figureText(figure, value, currency)}
          axisUnit={figure === 'playMinutes' ? HOURS : undefined}
        />
        <SegmentedTabs
          inset
          label={t`Range`}
          options={ranges()}
          value={range}
          onChange={setRange}
        />
      </View>
      {WINDOWS.map((window) => {
        const change = changes[window];
        return (
          <DetailRow
            key={window}
            label={{ day: t`Last 24 hours`, week: t`Last 7 days`, month: t`Last 30 days` }[window]}
            hint={lateStartText(change.from, window, now)}
            value={
              <AppText bold tone={changeTone(change[figure])}>
                {change[figure] === 0 ? t`No change` : changeText(figure, change[figure], currency)}
              </AppText>
            }
          />
        );
      })}
    </Panel>
  );
});

const styles = StyleSheet.create({ chart: { gap: space.md, padding: space.lg } });
