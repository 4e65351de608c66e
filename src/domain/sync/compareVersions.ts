import {ascending} from 'd3-array';
import type {Trip} from '../trip';

/** A tombstone needs only `updatedAt`. */
type TripVersion = Pick<Trip, 'updatedAt'> &
  Partial<Pick<Trip, 'name' | 'startAddress' | 'endAddress'>>;

function countAddresses({startAddress, endAddress}: TripVersion): number {
  return [startAddress, endAddress].filter(Boolean).length;
}

/**
 * The conflict rule, which gives the same order on every device. The result is positive when
 * `first` wins. The later `updatedAt` wins. On a tie the greater name wins, so a trip wins over a
 * tombstone, which has none. An address lookup leaves `updatedAt` unchanged, so the address count
 * decides last.
 */
export function compareVersions(
  first: TripVersion,
  second: TripVersion,
): number {
  return (
    ascending(first.updatedAt, second.updatedAt) ||
    ascending(first.name ?? '', second.name ?? '') ||
    ascending(countAddresses(first), countAddresses(second))
  );
}
