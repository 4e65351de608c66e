import {sum} from 'd3-array';
import {getIntervalS} from '../recording/distanceWindow';
import {MIN_MOVING_SPEED_MPS} from '../recording/fix';
import {MAX_ACCURACY_M} from '../recording/trackFilter';
import {SPEED_FACTORS} from '../units';
import {getSpan, type GpxPoint} from './gpxTrack';

// Fewer inaccurate points than this are a receiver that is still starting.
const MIN_INACCURATE_LEG_FRACTION = 0.1;
const MAX_COMPARED_INTERVAL_S = 10;
const UNIT_TOLERANCE = 0.1;

function isAccurate(point: GpxPoint): boolean {
  return point.hAccM <= MAX_ACCURACY_M;
}

/** Admits inaccurate points, as barely acceptable, when the track would lose most of its points or distance. */
export function relaxAccuracies(segments: GpxPoint[][]): void {
  const accurateSegments = segments.map(points => points.filter(isAccurate));
  const inaccurateFraction =
    1 -
    sum(accurateSegments, points => points.length) /
      sum(segments, points => points.length);
  const losesMostDistance =
    sum(accurateSegments, points => getSpan(points, 'pathLengthM')) <
    sum(segments, points => getSpan(points, 'pathLengthM')) / 2;
  const minFraction = losesMostDistance ? MIN_INACCURATE_LEG_FRACTION : 0.5;
  if (inaccurateFraction >= minFraction) {
    for (const point of segments.flat()) {
      point.hAccM = Math.min(point.hAccM, MAX_ACCURACY_M);
    }
  }
}

/** Removes speeds that never show motion or are in km/h, so that speed follows from the positions. */
export function removeWrongSpeeds(segments: GpxPoint[][]): void {
  let hasMotion = false;
  let reportedLengthM = 0;
  let measuredLengthM = 0;
  for (const points of segments) {
    points.forEach((point, index) => {
      if (point.speedMps === null || point.speedMps < MIN_MOVING_SPEED_MPS) {
        return;
      }
      hasMotion = true;
      const previous = points[index - 1] ?? point;
      const intervalS = getIntervalS(previous, point);
      if (intervalS <= MAX_COMPARED_INTERVAL_S) {
        reportedLengthM += point.speedMps * intervalS;
        measuredLengthM += point.pathLengthM - previous.pathLengthM;
      }
    });
  }
  const isInKmh =
    Math.abs(reportedLengthM / measuredLengthM / SPEED_FACTORS.kmh - 1) <
    UNIT_TOLERANCE;
  if (!hasMotion || isInKmh) {
    for (const point of segments.flat()) {
      point.speedMps = null;
    }
  }
}
