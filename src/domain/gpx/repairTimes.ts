import {sort, sum} from 'd3-array';
import {getSpan, type GpxPoint} from './gpxTrack';

// A device without the time writes a date before GPS existed, or one from an overflowed counter.
const MIN_TIME_MS = Date.UTC(1980, 1);
const MAX_TIME_MS = Date.UTC(2100, 0);
// Each backward step starts a segment, and so costs the distance of that step.
const MAX_BACKWARD_STEP_FRACTION = 0.05;

type TimedPoint = GpxPoint & {t: number};

/** Points whose times never run backward. */
interface Run {
  points: GpxPoint[];
  /** The points whose time is later than all before it. */
  anchors: TimedPoint[];
}

function hasTime(point: GpxPoint): point is TimedPoint {
  return point.t !== null;
}

/** Detects an impossible time, and one that is out of order while its neighbors are in order. */
function hasWrongTime(points: GpxPoint[], index: number): boolean {
  const timeMs = points[index]?.t ?? NaN;
  const previousMs = points[index - 1]?.t ?? NaN;
  const nextMs = points[index + 1]?.t ?? NaN;
  return (
    timeMs < MIN_TIME_MS ||
    timeMs > MAX_TIME_MS ||
    (previousMs <= nextMs && (timeMs < previousMs || timeMs > nextMs))
  );
}

function splitAtBackwardTimes(points: GpxPoint[]): Run[] {
  let run: Run = {points: [], anchors: []};
  const runs = [run];
  let lastTimeMs = -Infinity;
  for (const point of points) {
    if (hasTime(point) && point.t !== lastTimeMs) {
      if (point.t < lastTimeMs) {
        run = {points: [], anchors: []};
        runs.push(run);
      }
      run.anchors.push(point);
      lastTimeMs = point.t;
    }
    run.points.push(point);
  }
  return runs;
}

/** Interpolates by distance between anchors, and extrapolates at `meanPaceMsPerM` outside them. */
function estimateTimes({points, anchors}: Run, meanPaceMsPerM: number): void {
  let passedAnchorCount = 0;
  for (const point of points) {
    const next = anchors[passedAnchorCount];
    if (point === next) {
      passedAnchorCount += 1;
      continue;
    }
    const previous = anchors[passedAnchorCount - 1];
    const paceMsPerM =
      previous && next && next.pathLengthM > previous.pathLengthM
        ? (next.t - previous.t) / (next.pathLengthM - previous.pathLengthM)
        : meanPaceMsPerM;
    const origin = previous ?? next ?? {t: 0, pathLengthM: 0};
    point.t = Math.round(
      origin.t + (point.pathLengthM - origin.pathLengthM) * paceMsPerM,
    );
  }
}

/** Delays each run that starts before the previous one has ended. */
function removeOverlaps(runs: Run[]): void {
  let endTimeMs = -Infinity;
  for (const {points} of runs) {
    const delayMs = endTimeMs + 1 - (points[0]?.t ?? 0);
    if (delayMs > 0) {
      for (const point of points.filter(hasTime)) {
        point.t += delayMs;
      }
    }
    endTimeMs = points.at(-1)?.t ?? endTimeMs;
  }
}

/**
 * Returns the segments in chronological order with a time on every point, which it sets in place.
 * Returns null when the times often run backward, or cover under half of the points or distance.
 */
export function repairTimes(segments: GpxPoint[][]): GpxPoint[][] | null {
  const allRuns = sort(
    segments.map(points =>
      points.filter((_point, index) => !hasWrongTime(points, index)),
    ),
    points => points.find(hasTime)?.t ?? Infinity,
  ).flatMap(splitAtBackwardTimes);
  const runs = allRuns.filter(run => run.points.length > 1);

  const timedDurationMs = sum(runs, run => getSpan(run.anchors, 't'));
  const timedLengthM = sum(runs, run => getSpan(run.anchors, 'pathLengthM'));
  const lengthM = sum(runs, run => getSpan(run.points, 'pathLengthM'));
  const pointCount = sum(segments, points => points.length);
  const backwardStepCount = allRuns.length - segments.length;
  const keptPointCount = sum(runs, run => run.points.length);
  if (
    timedDurationMs === 0 ||
    timedLengthM < lengthM / 2 ||
    keptPointCount < pointCount / 2 ||
    backwardStepCount > Math.ceil(pointCount * MAX_BACKWARD_STEP_FRACTION)
  ) {
    return null;
  }

  const meanPaceMsPerM = timedLengthM > 0 ? timedDurationMs / timedLengthM : 0;
  runs.forEach(run => estimateTimes(run, meanPaceMsPerM));
  removeOverlaps(runs);
  return runs.map(run => run.points);
}
