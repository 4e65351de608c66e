import {maxIndex, pairs} from 'd3-array';
import type {TrackSample} from './downsampledTrack';
import {EARTH_CIRCUMFERENCE_M} from './mercator';

const METERS_PER_DEGREE = EARTH_CIRCUMFERENCE_M / 360;

/** The deviation of each quantity that counts as an error of 1. `Infinity` ignores the quantity. */
export interface ErrorScales {
  positionM: number;
  speedMps: number;
  altM: number;
}

interface SimplifyOptions {
  maxCount: number;
  /** Kept besides the first and the last sample. They count toward `maxCount`. */
  requiredIndexes: number[];
  /** By `timeS`, a stop deviates from steady progress and is kept. By `distanceM`, only the shape matters. */
  interpolateBy: 'timeS' | 'distanceM';
  errorScales: ErrorScales;
}

/** The samples between two kept ones, and the one that interpolation reproduces worst. */
interface Span {
  startIndex: number;
  endIndex: number;
  worstIndex: number;
  squaredError: number;
}

function measureSpan(
  samples: TrackSample[],
  startIndex: number,
  endIndex: number,
  {interpolateBy, errorScales}: SimplifyOptions,
): Span {
  const span = {startIndex, endIndex, worstIndex: startIndex, squaredError: 0};
  const start = samples[startIndex];
  const end = samples[endIndex];
  if (!start || !end) {
    return span;
  }
  const latWeight = METERS_PER_DEGREE / errorScales.positionM;
  const lonWeight = latWeight * Math.cos((start.lat * Math.PI) / 180);
  // Read once, because Hermes interprets the loop below for every point of a trip several times.
  const {lat, lon, speedMps, altM, [interpolateBy]: startProgress} = start;
  const progressChange = end[interpolateBy] - startProgress || 1;
  const latChange = end.lat - lat;
  const lonChange = end.lon - lon;
  const speedChangeMps = end.speedMps - speedMps;
  const altChangeM = altM === null || end.altM === null ? 0 : end.altM - altM;

  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const sample = samples[index] ?? start;
    const fraction = (sample[interpolateBy] - startProgress) / progressChange;
    const latError = (lat + fraction * latChange - sample.lat) * latWeight;
    const lonError = (lon + fraction * lonChange - sample.lon) * lonWeight;
    const speedError =
      (speedMps + fraction * speedChangeMps - sample.speedMps) /
      errorScales.speedMps;
    const altError =
      altM === null || sample.altM === null
        ? 0
        : (altM + fraction * altChangeM - sample.altM) / errorScales.altM;
    const squaredError =
      latError * latError +
      lonError * lonError +
      speedError * speedError +
      altError * altError;
    if (squaredError > span.squaredError) {
      span.squaredError = squaredError;
      span.worstIndex = index;
    }
  }
  return span;
}

/** Douglas–Peucker with a sample budget in place of a tolerance: keeps adding the worst-reproduced sample. */
export function simplifySamples(
  samples: TrackSample[],
  options: SimplifyOptions,
): TrackSample[] {
  const {maxCount, requiredIndexes} = options;
  if (samples.length <= maxCount) {
    return samples;
  }
  const keptIndexes = new Set([0, samples.length - 1, ...requiredIndexes]);
  const spans = pairs(
    [...keptIndexes].sort((first, second) => first - second),
    (startIndex, endIndex) =>
      measureSpan(samples, startIndex, endIndex, options),
  );

  while (keptIndexes.size < maxCount) {
    const spanIndex = maxIndex(spans, ({squaredError}) => squaredError);
    const [span] = spans.splice(spanIndex, 1);
    if (!span || span.squaredError === 0) {
      break;
    }
    keptIndexes.add(span.worstIndex);
    spans.push(
      measureSpan(samples, span.startIndex, span.worstIndex, options),
      measureSpan(samples, span.worstIndex, span.endIndex, options),
    );
  }
  return samples.filter((_, index) => keptIndexes.has(index));
}
