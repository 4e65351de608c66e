import {getFusedAltitudeM, type AltitudeFusion} from './altitudeFusion';
import type {Fix} from './fix';
import type {TimedMeasurement} from './recording';
import {MAX_ACCURACY_M} from './trackFilter';

export function createMeasurement(
  fix: Fix,
  fusion: AltitudeFusion,
): TimedMeasurement {
  const {t, lat, lon, hAccM, speedMps, courseDeg, altGpsM, vAccM} = fix;
  const isAltitudeUsable = vAccM !== null && vAccM <= MAX_ACCURACY_M;
  return {
    t,
    lat,
    lon,
    hAccM,
    speedMps,
    courseDeg,
    altGpsM,
    altFusedM: getFusedAltitudeM(fusion, isAltitudeUsable ? altGpsM : null),
    pressureHPa: fusion.pressureHPa,
  };
}
