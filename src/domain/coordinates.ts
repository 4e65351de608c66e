import {distance} from '@turf/distance';

export interface Coordinates {
  lat: number;
  lon: number;
}

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], {units: 'meters'});
}
