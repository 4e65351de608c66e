import {max, quantile} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import type {Coordinates} from '../coordinates';
import type {TrackSample} from './downsampledTrack';
import {
  getMapBounds,
  projectCoordinates,
  unprojectPoint,
  type MapBounds,
  type MapPoint,
} from './mercator';
import type {ChartSeries} from './trackProfile';

const SPEED_BAND_COUNT = 5;
// Starts and stops cover little distance, and would otherwise leave a steady run in one band.
const SLOW_SPEED_QUANTILE = 0.05;
// Keeps the bands wider than the noise of a steady speed.
const MAX_SLOW_TO_TOP_SPEED_RATIO = 0.6;

/** The speeds that the bands divide. Anything slower is in the first band. */
export interface SpeedRange {
  minMps: number;
  maxMps: number;
}

/** Consecutive samples of one segment in one speed band. A run starts at the sample that ends the one before. */
interface SpeedRun {
  band: number;
  startIndex: number;
  endIndex: number;
}

/** A track as the map draws it. `xs` and `ys` hold one `MapPoint` for each sample, as arrays that worklets copy cheaply. */
export interface Route {
  xs: number[];
  ys: number[];
  bounds: MapBounds;
  runs: SpeedRun[];
  /** Null for a track without speeds, whose runs all have band 0. */
  speedRange: SpeedRange | null;
}

function findSpeedRange({values}: ChartSeries): SpeedRange {
  const maxMps = max(values) ?? 0;
  const slowSpeedMps = quantile(values, SLOW_SPEED_QUANTILE) ?? 0;
  return {
    minMps: Math.min(slowSpeedMps, MAX_SLOW_TO_TOP_SPEED_RATIO * maxMps),
    maxMps,
  };
}

/** Divides `range` into equal bands, and returns the index of the one with `speedMps`. */
export function getSpeedBand(
  speedMps: number,
  range: SpeedRange | null,
): number {
  if (!range || speedMps <= range.minMps) {
    return 0;
  }
  const fraction = (speedMps - range.minMps) / (range.maxMps - range.minMps);
  return Math.min(
    Math.floor(fraction * SPEED_BAND_COUNT),
    SPEED_BAND_COUNT - 1,
  );
}

/** Bands follow the chart's series, so that map and chart agree and sensor noise does not multiply the runs. */
function findSpeedRuns(
  samples: TrackSample[],
  {distancesM, values}: ChartSeries,
  speedRange: SpeedRange | null,
): SpeedRun[] {
  const getSpeedMps = scaleLinear(distancesM, values).clamp(true);
  const runs: SpeedRun[] = [];

  samples.forEach((sample, index) => {
    const previous = samples[index - 1];
    const run = runs.at(-1);
    if (!run || previous?.segment !== sample.segment) {
      const band = getSpeedBand(getSpeedMps(sample.distanceM), speedRange);
      runs.push({band, startIndex: index, endIndex: index});
      return;
    }
    const middleDistanceM = (previous.distanceM + sample.distanceM) / 2;
    const band = getSpeedBand(getSpeedMps(middleDistanceM), speedRange);
    if (band === run.band || run.startIndex === run.endIndex) {
      run.band = band;
      run.endIndex = index;
    } else {
      runs.push({band, startIndex: index - 1, endIndex: index});
    }
  });
  return runs;
}

export function buildRoute(
  samples: TrackSample[],
  speedSeries: ChartSeries | null,
): Route {
  const points = samples.map(projectCoordinates);
  const speedRange = speedSeries && findSpeedRange(speedSeries);
  return {
    xs: points.map(point => point.x),
    ys: points.map(point => point.y),
    bounds: getMapBounds(points),
    runs: findSpeedRuns(
      samples,
      speedSeries ?? {distancesM: [0, 1], values: [0, 0]},
      speedRange,
    ),
    speedRange,
  };
}

/** `sampleIndex` may lie between two samples. */
export function getRoutePoint({xs, ys}: Route, sampleIndex: number): MapPoint {
  'worklet';
  const index = Math.floor(sampleIndex);
  const fraction = sampleIndex - index;
  const x = xs[index] ?? 0;
  const y = ys[index] ?? 0;
  return {
    x: x + fraction * ((xs[index + 1] ?? x) - x),
    y: y + fraction * ((ys[index + 1] ?? y) - y),
  };
}

export function getRouteCoordinates(
  route: Route,
  sampleIndex: number,
): Coordinates {
  return unprojectPoint(getRoutePoint(route, sampleIndex));
}
