import type {Coordinates} from '../../src/domain/coordinates';
import type {RawFix} from '../../src/domain/recording/fix';
import type {
  GravitySample,
  HeadingSample,
} from '../../src/domain/sensorSamples';

/** What the simulated phone's sensors measure. */
export interface Readings extends Coordinates {
  hasGpsSignal: boolean;
  hAccM: number;
  speedMps: number;
  altitudeM: number;
  pressureHPa: number;
  /** Magnetic. The phone moves in the direction in which it points. */
  headingDeg: number;
  headingAccuracyDeg: number;
  /** True minus magnetic heading. Null makes true north invalid. */
  declinationDeg: number | null;
  pitchDeg: number;
  rollDeg: number;
}

export const VERTICAL_ACCURACY_M = 4;

/** Returns the pressure of the International Standard Atmosphere. */
export function getPressureHPa(altitudeM: number): number {
  return 1013.25 * (1 - altitudeM / 44_330) ** 5.255;
}

export const INITIAL_READINGS: Readings = {
  hasGpsSignal: true,
  lat: 47.1392,
  lon: 9.5222,
  hAccM: 5,
  speedMps: 0,
  altitudeM: 460,
  pressureHPa: getPressureHPa(460),
  headingDeg: 0,
  headingAccuracyDeg: 10,
  declinationDeg: 3,
  pitchDeg: 0,
  rollDeg: 0,
};

export function getCourseDeg({headingDeg, declinationDeg}: Readings): number {
  return (headingDeg + (declinationDeg ?? 0) + 360) % 360;
}

export function createFix(readings: Readings, timeMs: number): RawFix {
  const {lat, lon, hAccM, speedMps, altitudeM} = readings;
  return {
    t: timeMs,
    lat,
    lon,
    hAccM,
    speedMps,
    courseDeg: speedMps > 0 ? getCourseDeg(readings) : -1,
    altGpsM: altitudeM,
    vAccM: VERTICAL_ACCURACY_M,
  };
}

/** iOS needs a location to determine true north. */
export function createHeadingSample(
  readings: Readings,
  hasLocation: boolean,
): HeadingSample {
  return {
    magneticHeadingDeg: readings.headingDeg,
    trueHeadingDeg:
      hasLocation && readings.declinationDeg !== null
        ? getCourseDeg(readings)
        : null,
    accuracyDeg: readings.headingAccuracyDeg,
  };
}

export function createGravitySample(readings: Readings): GravitySample {
  const x = Math.sin((readings.rollDeg * Math.PI) / 180);
  const y = -Math.sin((readings.pitchDeg * Math.PI) / 180);
  return {x, y, z: -Math.sqrt(Math.max(0, 1 - x * x - y * y))};
}
