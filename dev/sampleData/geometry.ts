import {bearing} from '@turf/bearing';
import {destination} from '@turf/destination';
import type {Coordinates} from '../../src/domain/coordinates';

export function getDestination(
  origin: Coordinates,
  distanceM: number,
  courseDeg: number,
): Coordinates {
  const [lon = 0, lat = 0] = destination(
    [origin.lon, origin.lat],
    distanceM,
    courseDeg,
    {units: 'meters'},
  ).geometry.coordinates;
  // Turf does not wrap a longitude at the antimeridian.
  return {lat, lon: lon - 360 * Math.round(lon / 360)};
}

export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  return (bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}
