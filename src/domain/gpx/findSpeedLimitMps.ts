import {sum} from 'd3-array';
import {getDistanceM} from '../coordinates';
import {getIntervalS} from '../recording/distanceWindow';
import {MAX_IMPLIED_SPEED_MPS} from '../recording/fix';
import {getSpan, type GpxPoint} from './gpxTrack';

// About Mach 2.
const MAX_FLIGHT_SPEED_MPS = 700;
// Fewer fast steps than this are position errors.
const MIN_SUSTAINED_STEP_COUNT = 5;

interface FastSteps {
  count: number;
  maxConsecutiveCount: number;
  lengthM: number;
}

/** Counts the steps above `limitMps`, except those that lead to an outlier or back from it. */
function countFastSteps(segments: GpxPoint[][], limitMps: number): FastSteps {
  const steps = {count: 0, maxConsecutiveCount: 0, lengthM: 0};
  for (const points of segments) {
    let consecutiveCount = 0;
    points.forEach((point, index) => {
      const previous = points[index - 1] ?? point;
      const stepM = point.pathLengthM - previous.pathLengthM;
      const isFast =
        stepM > limitMps * getIntervalS(previous, point) &&
        getDistanceM(
          points[index - 2] ?? previous,
          points[index + 1] ?? point,
        ) >
          stepM / 2;
      consecutiveCount = isFast ? consecutiveCount + 1 : 0;
      if (isFast) {
        steps.count += 1;
        steps.lengthM += stepM;
        steps.maxConsecutiveCount = Math.max(
          steps.maxConsecutiveCount,
          consecutiveCount,
        );
      }
    });
  }
  return steps;
}

/**
 * Returns the speed above which a step is a jump: the recorder's, or a higher one for a flight.
 * Returns null when jumps would make up most of the distance, which means that the times are wrong.
 */
export function findSpeedLimitMps(segments: GpxPoint[][]): number | null {
  const stepCount = sum(segments, points => points.length - 1);
  const lengthM = sum(segments, points => getSpan(points, 'pathLengthM'));
  const minCount = Math.min(
    MIN_SUSTAINED_STEP_COUNT,
    Math.floor(stepCount / 2) + 1,
  );
  const fastSteps = countFastSteps(segments, MAX_IMPLIED_SPEED_MPS);
  const isFlight = fastSteps.maxConsecutiveCount >= minCount;
  const jumps = isFlight
    ? countFastSteps(segments, MAX_FLIGHT_SPEED_MPS)
    : fastSteps;
  if (jumps.count >= minCount && jumps.lengthM > lengthM / 2) {
    return null;
  }
  return isFlight ? MAX_FLIGHT_SPEED_MPS : MAX_IMPLIED_SPEED_MPS;
}
