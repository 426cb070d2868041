import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { timeLabel, valueLabels } from '@/lib/charts/axis';
import { type ChartGeometry, type PlacedPoint, TIME_LABEL_WIDTH } from '@/lib/charts/geometry';
import { usePalette } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';

const HEADROOM = 12;
const AXIS_HEIGHT = 20;

interface ChartPlotProps {
  geometry: ChartGeometry;
  marked: PlacedPoint;
  width: number;
  height: number;
  span: number;
  writeValue?: (figure: string) => string;
}

/** It takes no touches, so that their positions are always measured from its parent. */
export function ChartPlot({
  geometry,
  marked,
  width,
  height,
  span,
  writeValue = String,
}: ChartPlotProps) {
  const { accent, border, card, muted } = usePalette();
  const fade = `fade${useId().replace(/\W/g, '')}`;
  const { valueTicks, timeTicks } = geometry;
  const labels = valueLabels(valueTicks.map(({ value }) => value)).map((label) =>
    writeValue(label),
  );

  return (
    <View aria-hidden style={[styles.plot, { height: height + AXIS_HEIGHT }]}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={accent} stopOpacity={0.25} />
            <Stop offset="1" stopColor={accent} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        {valueTicks.map(({ value, y }) => (
          <Line key={value} x1={0} x2={width} y1={y} y2={y} stroke={border} />
        ))}
        <Path d={geometry.area} fill={`url(#${fade})`} />
        <Path
          d={geometry.line}
          fill="none"
          stroke={accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Line x1={marked.x} x2={marked.x} y1={0} y2={height} stroke={muted} strokeDasharray="2 4" />
        <Circle cx={marked.x} cy={marked.y} r={5} fill={accent} stroke={card} strokeWidth={2} />
      </Svg>
      {valueTicks.map(({ value, y }, index) => (
        <AppText
          key={value}
          variant="tiny"
          tone="muted"
          chrome
          style={[styles.value, { bottom: height + AXIS_HEIGHT - y + space.xxs }]}
        >
          {labels[index]}
        </AppText>
      ))}
      {timeTicks.map(({ at, x }) => (
        <AppText
          key={at}
          variant="tiny"
          tone="muted"
          center
          chrome
          style={[styles.time, { left: x - TIME_LABEL_WIDTH / 2 }]}
        >
          {timeLabel(at, span)}
        </AppText>
      ))}
    </View>
  );
}

/** Holds a plot's place until its width is known. */
export const EmptyPlot = ({ height }: { height: number }) => (
  <View style={[styles.plot, { height: height + AXIS_HEIGHT }]} />
);

const styles = StyleSheet.create({
  plot: { marginTop: HEADROOM, pointerEvents: 'none', userSelect: 'none' },
  value: { position: 'absolute', left: 0 },
  time: { position: 'absolute', bottom: 0, width: TIME_LABEL_WIDTH },
});
