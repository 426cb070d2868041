import { type CharacterStory, WINDOW_MS } from '@rpg/contract/characters';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { changeText, changeTone, figureText, WINDOW_LABELS } from '@/lib/characters/labels';
import { FIGURE_LABELS, type FigureKey, reportedFigures } from '@/lib/characters/roster';
import { type ChartRange, seriesOf } from '@/lib/characters/series';
import { useCommunity } from '@/lib/community/use-community';
import { formatMoment } from '@/lib/format/time';
import { space } from '@/theme/tokens';

import { LineChart } from '../charts/LineChart';
import { AppText } from '../ui/AppText';
import { DetailRow } from '../ui/DetailRow';
import { Panel } from '../ui/Panel';
import { SegmentedTabs } from '../ui/SegmentedTabs';

const WINDOWS = ['day', 'week', 'month'] as const;
const HOURS = { size: 60, suffix: ' h' };
const RANGES: { value: ChartRange; label: string }[] = [
  ...WINDOWS.map((value) => ({ value, label: WINDOW_LABELS[value] })),
  { value: 'all', label: 'All' },
];

/** One figure at a time: its chart, and its change over each window. */
export function HistoryChart({ story }: { story: CharacterStory }) {
  const { points, changes, now } = story;
  const { currency } = useCommunity();
  const [figure, setFigure] = useState<FigureKey>('money');
  const [range, setRange] = useState<ChartRange>('week');
  const series = useMemo(() => seriesOf(points, figure, range, now), [points, figure, range, now]);
  const figures = reportedFigures(points);

  return (
    <Panel rows>
      <View style={styles.chart}>
        {figures.length > 1 && (
          <SegmentedTabs
            inset
            label="Figure"
            options={figures.map((value) => ({ value, label: FIGURE_LABELS[value] }))}
            value={figure}
            onChange={setFigure}
          />
        )}
        <LineChart
          key={`${figure} ${range}`}
          {...series}
          label={`${FIGURE_LABELS[figure]} over ${range === 'all' ? 'all time' : WINDOW_LABELS[range]}`}
          curve="step"
          formatValue={(value) => figureText(figure, value, currency)}
          axisUnit={figure === 'playMinutes' ? HOURS : undefined}
        />
        <SegmentedTabs inset label="Range" options={RANGES} value={range} onChange={setRange} />
      </View>
      {WINDOWS.map((window) => {
        const change = changes[window];
        const isPartial = Date.parse(change.from) > Date.parse(now) - WINDOW_MS[window];
        return (
          <DetailRow
            key={window}
            label={`Last ${WINDOW_LABELS[window]}`}
            hint={isPartial ? `First seen ${formatMoment(change.from)}` : undefined}
            value={
              <AppText bold tone={changeTone(change[figure])}>
                {change[figure] === 0 ? 'No change' : changeText(figure, change[figure], currency)}
              </AppText>
            }
          />
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.md, padding: space.lg } });
