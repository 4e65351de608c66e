import {least} from 'd3-array';
import {getDistanceM, type Coordinates} from './coordinates';
import {roundToDigits} from './format/numberFormat';

export const ADDRESS_REQUEST_INTERVAL_MS = 30_000;
export const ADDRESS_TIMEOUT_MS = 5000;
/** An address that was fetched within this distance needs no new request. */
export const ADDRESS_MATCH_RADIUS_M = 50;
/** Until a closer address is known, Compass shows one that was fetched within this distance. */
export const ADDRESS_FALLBACK_RADIUS_M = 250;

const REQUEST_FRACTION_DIGITS = 4;

/** `lat` and `lon` are not rounded, so that both radii are exact. They never leave the device. */
export interface CachedAddress extends Coordinates {
  text: string;
  fetchedAt: string;
}

/** Rounds to about 11 m, the precision of a request and of a cache key. */
export function roundCoordinates({lat, lon}: Coordinates): Coordinates {
  return {
    lat: roundToDigits(lat, REQUEST_FRACTION_DIGITS),
    lon: roundToDigits(lon, REQUEST_FRACTION_DIGITS),
  };
}

export function findNearestAddress(
  candidates: (CachedAddress | null)[],
  position: Coordinates,
  radiusM: number,
): CachedAddress | null {
  const nearest = least(
    candidates.filter(address => address !== null),
    address => getDistanceM(address, position),
  );
  return nearest && getDistanceM(nearest, position) <= radiusM ? nearest : null;
}
