import { useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { describeChart } from '@/lib/charts/describe';
import { chartGeometry, type ChartPoint, isKnown, nearestPoint } from '@/lib/charts/geometry';
import { formatNumber } from '@/lib/format/number';
import { formatMoment } from '@/lib/format/time';
import { space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { ChartPlot, EmptyPlot } from './ChartPlot';

const PLOT_HEIGHT = 168;

interface LineChartProps {
  /** What is drawn, such as "Players over 24 hours". */
  label: string;
  /** Whole numbers in time order. */
  points: ChartPoint[];
  from: number;
  to: number;
  curve?: 'step' | 'linear';
  fromZero?: boolean;
  formatValue?: (value: number) => string;
  formatAt?: (at: number) => string;
  /** How many of the values make one unit of the axis, and how to write such a figure. */
  axisUnit?: { size: number; write: (figure: string) => string };
}

export function LineChart(props: LineChartProps) {
  const { label, points, from, to, curve = 'linear', fromZero, axisUnit } = props;
  const { formatValue = formatNumber, formatAt = (at) => formatMoment(at, to) } = props;
  const [width, setWidth] = useState(0);
  const [touchedX, setTouchedX] = useState(Infinity);
  const unitSize = axisUnit?.size;
  const geometry = useMemo(
    () =>
      width > 0
        ? chartGeometry(points, { from, to, width, height: PLOT_HEIGHT, curve, fromZero, unitSize })
        : undefined,
    [points, from, to, width, curve, fromZero, unitSize],
  );
  const marked = geometry && nearestPoint(geometry.placed, touchedX);
  const shown = marked ?? points.filter(isKnown).at(-1);
  const description = describeChart(points, formatValue);
  if (!shown) return <AppText tone="muted">{description}</AppText>;

  const follow = (event: GestureResponderEvent) => setTouchedX(event.nativeEvent.locationX);
  return (
    <View style={styles.chart}>
      {/* Side by side, they would wrap at some points and move the plot under the finger. */}
      <View testID="chart-readout">
        <AppText variant="title" chrome>
          {formatValue(shown.value)}
        </AppText>
        <AppText variant="meta" tone="muted">
          {formatAt(shown.at)}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${label}. ${description}`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onResponderTerminate={() => setTouchedX(Infinity)}
      >
        {marked ? (
          <ChartPlot
            geometry={geometry}
            marked={marked}
            width={width}
            height={PLOT_HEIGHT}
            span={to - from}
            writeValue={axisUnit?.write}
          />
        ) : (
          <EmptyPlot height={PLOT_HEIGHT} />
        )}
      </View>
      <AppText aria-hidden variant="meta" tone="muted">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.md } });
