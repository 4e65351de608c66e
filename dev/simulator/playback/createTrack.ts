import {getDistanceM} from '../../../src/domain/coordinates';
import {getBearingDeg} from '../../sampleData/geometry';
import type {SensorSample} from '../../sensorLog/parseSensorLog';

const MIN_BEARING_DISTANCE_M = 0.5;

export interface TrackSample extends SensorSample {
  /** The delivery time from the first sample. `fix.t` has the same origin, and may be earlier. */
  offsetMs: number;
  trueHeadingDeg: number;
}

export interface Track {
  name: string;
  durationMs: number;
  samples: TrackSample[];
}

export function createTrack(
  name: string,
  sensorSamples: SensorSample[],
): Track {
  const startTimeMs = sensorSamples[0]?.fix.t ?? 0;
  let offsetMs = 0;
  let trueHeadingDeg = 0;

  const samples = sensorSamples.map(({fix, pressureHPa}, index) => {
    const t = Math.round(fix.t - startTimeMs);
    const nextFix = sensorSamples[index + 1]?.fix ?? fix;
    offsetMs = Math.max(offsetMs, t);
    if (fix.courseDeg >= 0) {
      trueHeadingDeg = fix.courseDeg;
    } else if (getDistanceM(fix, nextFix) >= MIN_BEARING_DISTANCE_M) {
      trueHeadingDeg = getBearingDeg(fix, nextFix);
    }
    return {fix: {...fix, t}, pressureHPa, offsetMs, trueHeadingDeg};
  });
  return {name, durationMs: offsetMs, samples};
}
