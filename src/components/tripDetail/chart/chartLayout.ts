import {extent, maxIndex, nice, tickStep} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import type {ChartSeries} from '../../../domain/route/trackProfile';

/** With the screen margin, this also keeps the plot clear of the back gesture at the left edge. */
export const VALUE_AXIS_WIDTH = 38;
export const PLOT_TOP = 12;
export const PLOT_BOTTOM = 98;
export const CHART_HEIGHT = 118;

// Both are approximate.
const VALUE_STEP_COUNT = 5;
const DISTANCE_TICK_COUNT = 4;

interface AxisTick {
  /** In the unit that the axis shows. */
  value: number;
  position: number;
}

/** Positions are in points from the chart's top left corner. */
export interface ChartLayout {
  xs: number[];
  ys: number[];
  peak: {x: number; y: number};
  distanceTicks: AxisTick[];
  valueTicks: AxisTick[];
}

interface ValueAxis {
  /** Converts a value of the series to the unit that the axis shows. */
  factor: number;
  /** Returns the least range that the axis covers for values from `min` to `max`, all in the axis's unit. */
  getRange(min: number, max: number): [number, number];
}

interface ChartLayoutOptions {
  series: ChartSeries;
  valueAxis: ValueAxis;
  trackDistanceM: number;
  distanceUnitM: number;
  width: number;
}

/** Widens the range so that its ends and its middle are round numbers. */
function roundAxisRange([min, max]: [number, number]): [number, number] {
  const [bottom, top] = nice(min, max, VALUE_STEP_COUNT);
  const step = tickStep(bottom, top, VALUE_STEP_COUNT);
  const hasRoundMiddle =
    Math.round((top - bottom) / step) % 2 === 0 ||
    Number.isInteger((bottom + top) / 2);
  return [bottom, hasRoundMiddle ? top : top + step];
}

export function buildChartLayout({
  series: {distancesM, values},
  valueAxis: {factor, getRange},
  trackDistanceM,
  distanceUnitM,
  width,
}: ChartLayoutOptions): ChartLayout {
  const [min = 0, max = 0] = extent(values);
  const getX = scaleLinear(
    [0, trackDistanceM / distanceUnitM],
    [VALUE_AXIS_WIDTH, width],
  );
  const [bottom, top] = roundAxisRange(getRange(min * factor, max * factor));
  const getY = scaleLinear([bottom, top], [PLOT_BOTTOM, PLOT_TOP]);
  const xs = distancesM.map(distanceM => getX(distanceM / distanceUnitM));
  const ys = values.map(value => getY(value * factor));
  const peakIndex = maxIndex(values);

  return {
    xs,
    ys,
    peak: {x: xs[peakIndex] ?? 0, y: ys[peakIndex] ?? 0},
    distanceTicks: getX
      .ticks(DISTANCE_TICK_COUNT)
      .map(value => ({value, position: getX(value)})),
    valueTicks: [bottom, (bottom + top) / 2, top].map(value => ({
      value,
      position: getY(value),
    })),
  };
}
