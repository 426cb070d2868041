import { scaleLinear, type ScaleTime, scaleTime } from 'd3-scale';
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';

import { isDayStart, LONGEST_CLOCK_SPAN, timeLabel } from './axis';

export interface ChartPoint {
  /** Milliseconds since 1970. */
  at: number;
  /** Null leaves a gap in the line. */
  value: number | null;
}

export interface PlacedPoint {
  at: number;
  value: number;
  x: number;
  y: number;
}

interface ChartFrame {
  from: number;
  to: number;
  width: number;
  height: number;
  /** A `step` holds each value until the next point; `linear` joins them. */
  curve: 'step' | 'linear';
  fromZero?: boolean;
  /** The axis counts in units of this many values, such as 60 for hours from minutes. */
  unitSize?: number;
}

export interface ChartGeometry {
  line: string;
  area: string;
  placed: PlacedPoint[];
  valueTicks: { value: number; y: number }[];
  timeTicks: { at: number; x: number }[];
}

/** Room for the stroke and the marker at the plot's edges. */
export const PLOT_INSET = 6;
/** Room for the value labels, left of the line. */
const VALUE_GUTTER = 40;
const TICKS = 3;
/** Finer ticks are tried until two different labels have room. */
const TIME_TICK_COUNTS = [3, 5, 8, 12];
export const TIME_LABEL_WIDTH = 76;

export const isKnown = (point: ChartPoint): point is ChartPoint & { value: number } =>
  point.value !== null;

function valueDomain(values: number[], fromZero = false): [number, number] {
  if (values.length === 0) return [0, 1];
  const low = Math.min(...values, ...(fromZero ? [0] : []));
  const high = Math.max(...values);
  if (low !== high) return [Math.floor(low), Math.ceil(high)];
  const margin = Math.max(1, Math.round(Math.abs(high) / 10));
  return [low >= 0 ? Math.max(0, low - margin) : low - margin, high + margin];
}

function timeTicksOf(x: ScaleTime<number, number>, { from, to, width }: ChartFrame) {
  let ticks: ChartGeometry['timeTicks'] = [];
  for (const count of TIME_TICK_COUNTS) {
    ticks = [];
    for (const at of x.ticks(count).map(Number)) {
      if (to - from > LONGEST_CLOCK_SPAN && !isDayStart(at)) continue;
      // The last label moves in from the edge, where it would be cut.
      const centre = Math.min(x(at), width - TIME_LABEL_WIDTH / 2);
      if (centre - (ticks.at(-1)?.x ?? -Infinity) >= TIME_LABEL_WIDTH)
        ticks.push({ at, x: centre });
    }
    if (new Set(ticks.map(({ at }) => timeLabel(at, to - from))).size >= 2) break;
  }
  return ticks;
}

/** Lays out whole-number values, given in time order. */
export function chartGeometry(points: ChartPoint[], frame: ChartFrame): ChartGeometry {
  const known = points.filter(isKnown);
  const { unitSize = 1 } = frame;
  const floor = frame.height - PLOT_INSET;
  const x = scaleTime([frame.from, frame.to], [VALUE_GUTTER, frame.width - PLOT_INSET]);
  const y = scaleLinear(
    valueDomain(
      known.map(({ value }) => value / unitSize),
      frame.fromZero,
    ),
    [floor, PLOT_INSET],
  ).nice(TICKS);

  const curve = frame.curve === 'step' ? curveStepAfter : curveLinear;
  const xOf = ({ at }: ChartPoint) => x(at);
  const yOf = ({ value }: ChartPoint) => y((value ?? 0) / unitSize);

  return {
    line: line(xOf, yOf).defined(isKnown).curve(curve)(points) ?? '',
    area: area(xOf, floor, yOf).defined(isKnown).curve(curve)(points) ?? '',
    placed: known.map((point) => ({ ...point, x: xOf(point), y: yOf(point) })),
    valueTicks: y
      .ticks(TICKS)
      .filter(Number.isInteger)
      .map((value) => ({ value, y: y(value) })),
    timeTicks: timeTicksOf(x, frame),
  };
}

/** Of points equally near, the latest; so `Infinity` finds the last. */
export function nearestPoint(placed: PlacedPoint[], x: number): PlacedPoint | undefined {
  return placed.reduce<PlacedPoint | undefined>(
    (best, point) => (!best || Math.abs(point.x - x) <= Math.abs(best.x - x) ? point : best),
    undefined,
  );
}

/** The points of a span, with the value that held at its start and the last one held to its end. */
export function heldAcross(points: ChartPoint[], from: number, to: number): ChartPoint[] {
  const before = points.filter(({ at }) => at <= from).at(-1);
  const held = [
    ...(before ? [{ at: from, value: before.value }] : []),
    ...points.filter(({ at }) => at > from),
  ];
  const last = held.at(-1);
  return last && last.at < to ? [...held, { at: to, value: last.value }] : held;
}
