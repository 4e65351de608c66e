import type {Measurement} from '../src/domain/trip';

// One degree of latitude on a sphere with the Earth's mean radius of 6,371,008.8 m.
const METERS_PER_DEGREE = 111_195.0802;

/** Returns the position `northM` and `eastM` meters from 47° N, 9° E. */
export function getPositionAt(northM: number, eastM = 0) {
  return {
    lat: 47 + northM / METERS_PER_DEGREE,
    lon: 9 + eastM / (METERS_PER_DEGREE * Math.cos((47 * Math.PI) / 180)),
  };
}

export type MeasurementOptions = Partial<Measurement> & {
  timeS?: number;
  northM?: number;
  eastM?: number;
};

export function buildMeasurement({
  timeS = 0,
  northM = 0,
  eastM = 0,
  ...overrides
}: MeasurementOptions = {}): Measurement {
  return {
    t: timeS * 1000,
    ...getPositionAt(northM, eastM),
    hAccM: 5,
    speedMps: null,
    courseDeg: null,
    altGpsM: null,
    altFusedM: null,
    pressureHPa: null,
    ...overrides,
  };
}
