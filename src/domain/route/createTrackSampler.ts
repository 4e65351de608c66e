import {getDistanceM} from '../coordinates';
import {
  accumulatePoint,
  EMPTY_ACCUMULATOR,
  getStatistics,
  hasCredibleDeviceSpeeds,
} from '../recording/accumulator';
import {getIntervalS, getWindowSpeedMps} from '../recording/distanceWindow';
import {applyStandstillThreshold} from '../recording/fix';
import type {IndexedPoint} from '../trip';
import type {TrackSample} from './downsampledTrack';

/** A distance window that stays open for more points than this is a standstill. */
const MAX_PENDING_POINT_COUNT = 256;

/** A point of the open distance window. Its distance is known only when that window closes. */
interface PendingPoint {
  point: IndexedPoint;
  timeS: number;
  windowPathLengthM: number;
}

interface TrackSampler {
  addPoint(point: IndexedPoint): void;
  /** Emits the pending samples. `addPoint` calls it between segments; call it after the last point. */
  endSegment(): void;
}

/** Turns each point into a sample through the recorder's accumulator, so that samples agree with the trip's statistics. */
export function createTrackSampler(
  onSample: (sample: TrackSample) => void,
): TrackSampler {
  let accumulator = EMPTY_ACCUMULATOR;
  let pendingPoints: PendingPoint[] = [];
  let windowStartDistanceM = 0;
  let elapsedTimeS = 0;
  let previousLon: number | null = null;

  /** A device speed of 0 is ignored while the device misses the movement. */
  function getDeviceSpeedMps({speedMps}: IndexedPoint): number | null {
    if (speedMps === null) {
      return null;
    }
    const deviceSpeedMps = applyStandstillThreshold(speedMps);
    const hasReportedMotion =
      deviceSpeedMps > 0 || hasCredibleDeviceSpeeds(accumulator);
    return hasReportedMotion ? deviceSpeedMps : null;
  }

  function emitSample(
    {point, timeS}: PendingPoint,
    distanceM: number,
    windowSpeedMps: number,
  ): void {
    const turnCount = Math.round(
      ((previousLon ?? point.lon) - point.lon) / 360,
    );
    previousLon = point.lon + 360 * turnCount;
    onSample({
      lat: point.lat,
      lon: previousLon,
      timeS,
      distanceM,
      speedMps: getDeviceSpeedMps(point) ?? windowSpeedMps,
      altM: point.altFusedM,
      segment: point.segment,
    });
  }

  /** Spreads the window's length over its points, in proportion to the path between them. */
  function emitWindow(endDistanceM: number, windowSpeedMps: number): void {
    const lengthM = endDistanceM - windowStartDistanceM;
    const pathLengthM = pendingPoints.at(-1)?.windowPathLengthM ?? 0;
    for (const pendingPoint of pendingPoints) {
      const fraction =
        pathLengthM > 0 ? pendingPoint.windowPathLengthM / pathLengthM : 1;
      const distanceM = windowStartDistanceM + fraction * lengthM;
      emitSample(pendingPoint, distanceM, windowSpeedMps);
    }
    pendingPoints = [];
    windowStartDistanceM = endDistanceM;
  }

  function endSegment(): void {
    if (accumulator.window) {
      const {distanceM} = getStatistics(accumulator, elapsedTimeS);
      emitWindow(distanceM, getWindowSpeedMps(accumulator.window));
    }
  }

  function addPoint(point: IndexedPoint): void {
    const {lastPoint, window} = accumulator;
    if (!window || lastPoint?.segment !== point.segment) {
      endSegment();
      accumulator = accumulatePoint(accumulator, point);
      pendingPoints.push({point, timeS: elapsedTimeS, windowPathLengthM: 0});
      return;
    }

    accumulator = accumulatePoint(accumulator, point);
    elapsedTimeS += getIntervalS(lastPoint, point);
    pendingPoints.push({
      point,
      timeS: elapsedTimeS,
      windowPathLengthM: window.pathLengthM + getDistanceM(lastPoint, point),
    });
    if (accumulator.window?.firstPoint === point) {
      emitWindow(
        accumulator.distanceM,
        accumulator.windowSpeeds.newerSample ?? 0,
      );
    } else if (pendingPoints.length === 2 * MAX_PENDING_POINT_COUNT) {
      pendingPoints
        .splice(0, MAX_PENDING_POINT_COUNT)
        .forEach(oldPoint => emitSample(oldPoint, windowStartDistanceM, 0));
    }
  }

  return {addPoint, endSegment};
}
