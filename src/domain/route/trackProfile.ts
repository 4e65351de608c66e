import {maxIndex, minIndex, range, sum} from 'd3-array';
import type {TrackSample} from './downsampledTrack';

/** About one bin for every three points of a chart's width. Finer detail would draw as noise. */
const BIN_COUNT = 110;
/** A bin shows a stop when the trip stood still for this fraction of the bin's time. */
const MIN_STOP_TIME_FRACTION = 0.25;
/** Faster progress at a speed of 0 is a climb below the standstill threshold, not a stop. */
const MAX_STOP_DRIFT_MPS = 0.1;

/** A quantity over distance, with at least two points. */
export interface ChartSeries {
  distancesM: number[];
  values: number[];
}

/** The track as parallel arrays, which map between sample index, time and distance, and its chart series. */
export interface TrackProfile {
  indexes: number[];
  timesS: number[];
  distancesM: number[];
  durationS: number;
  distanceM: number;
  /** Null for a track without times or without movement. */
  speedSeries: ChartSeries | null;
  /** Null for a track without altitudes or without movement. */
  altitudeSeries: ChartSeries | null;
}

/** A sample's value, with the distance and the time that the sample stands for. */
interface WeightedValue {
  distanceM: number;
  value: number;
  lengthM: number;
  durationS: number;
}

type ChartPoint = Pick<WeightedValue, 'distanceM' | 'value'>;

function getValue({value}: ChartPoint): number {
  return value;
}

function weighValues(
  samples: TrackSample[],
  field: 'speedMps' | 'altM',
): WeightedValue[] {
  const weightedValues: WeightedValue[] = [];
  samples.forEach((sample, index) => {
    const value = sample[field];
    const previous = samples[index - 1] ?? sample;
    const next = samples[index + 1] ?? sample;
    if (value !== null) {
      weightedValues.push({
        distanceM: sample.distanceM,
        value,
        lengthM: (next.distanceM - previous.distanceM) / 2,
        durationS: (next.timeS - previous.timeS) / 2,
      });
    }
  });
  return weightedValues;
}

function averageBin(bin: WeightedValue[]): ChartPoint[] {
  const lengthM = sum(bin, item => item.lengthM);
  if (lengthM === 0) {
    return bin.slice(0, 1);
  }
  return [
    {
      distanceM: sum(bin, item => item.distanceM * item.lengthM) / lengthM,
      value: sum(bin, item => item.value * item.lengthM) / lengthM,
    },
  ];
}

/** A stop covers no distance, so an average over distance would hide it. */
function reduceSpeedBin(bin: WeightedValue[]): ChartPoint[] {
  const stops = bin.filter(
    item =>
      item.value === 0 && item.lengthM <= MAX_STOP_DRIFT_MPS * item.durationS,
  );
  const stopTimeS = sum(stops, item => item.durationS);
  const longestStop = stops[maxIndex(stops, item => item.durationS)];
  return longestStop &&
    stopTimeS >= MIN_STOP_TIME_FRACTION * sum(bin, item => item.durationS)
    ? [longestStop]
    : averageBin(bin);
}

/** Reduces each bin of distance to one point. The first item and those at `extremeIndexes` stay exact. */
function buildSeries(
  items: WeightedValue[],
  extremeIndexes: number[],
  trackDistanceM: number,
  reduceBin: (bin: WeightedValue[]) => ChartPoint[],
): ChartSeries | null {
  function getBinKey({distanceM}: WeightedValue, index: number): number {
    // An extreme keeps its neighbors, so that a brief peak does not spread over a whole bin.
    const isExact =
      index === 0 ||
      extremeIndexes.some(extremeIndex => Math.abs(index - extremeIndex) <= 1);
    return isExact
      ? -1 - index
      : Math.floor((distanceM / trackDistanceM) * BIN_COUNT);
  }

  const bins: WeightedValue[][] = [];
  let previousKey: number | null = null;
  items.forEach((item, index) => {
    const key = getBinKey(item, index);
    if (key !== previousKey) {
      bins.push([]);
      previousKey = key;
    }
    bins.at(-1)?.push(item);
  });
  const points = bins.flatMap(bin => (bin.length > 1 ? reduceBin(bin) : bin));
  if (trackDistanceM === 0 || points.length < 2) {
    return null;
  }
  return {
    distancesM: points.map(point => point.distanceM),
    values: points.map(point => point.value),
  };
}

export function buildTrackProfile(samples: TrackSample[]): TrackProfile {
  const {timeS: durationS = 0, distanceM = 0} = samples.at(-1) ?? {};
  const speeds = durationS > 0 ? weighValues(samples, 'speedMps') : [];
  const altitudes = weighValues(samples, 'altM');
  return {
    indexes: range(samples.length),
    timesS: samples.map(sample => sample.timeS),
    distancesM: samples.map(sample => sample.distanceM),
    durationS,
    distanceM,
    speedSeries: buildSeries(
      speeds,
      [maxIndex(speeds, getValue)],
      distanceM,
      reduceSpeedBin,
    ),
    altitudeSeries: buildSeries(
      altitudes,
      [minIndex(altitudes, getValue), maxIndex(altitudes, getValue)],
      distanceM,
      averageBin,
    ),
  };
}
