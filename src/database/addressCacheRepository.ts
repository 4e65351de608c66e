import {roundCoordinates, type CachedAddress} from '../domain/address';
import type {Coordinates} from '../domain/coordinates';
import type {SqlDriver} from '../services/SqlDriver';

const MAX_ROW_COUNT = 2000;
// Rounded down, so that a band of latitude contains the whole radius.
const METERS_PER_DEGREE = 111_000;

/** Stores `address`, and evicts the rows that were stored first when the cache is full. */
export function cacheAddress(
  sql: SqlDriver,
  address: CachedAddress,
): Promise<void> {
  const {lat, lon, text, fetchedAt} = address;
  const rounded = roundCoordinates(address);
  return sql.executeBatch([
    {
      query:
        'INSERT OR REPLACE INTO cached_addresses (key, lat, lon, text, fetchedAt) VALUES (?, ?, ?, ?, ?)',
      params: [`${rounded.lat},${rounded.lon}`, lat, lon, text, fetchedAt],
    },
    {
      query:
        'DELETE FROM cached_addresses WHERE rowid <= last_insert_rowid() - ?',
      params: [MAX_ROW_COUNT],
    },
  ]);
}

/**
 * Returns the nearest of the addresses whose latitude is within `radiusM` of `position`. The caller
 * checks its geodesic distance.
 */
export async function findCacheCandidate(
  sql: SqlDriver,
  {lat, lon}: Coordinates,
  radiusM: number,
): Promise<CachedAddress | null> {
  const radiusDeg = radiusM / METERS_PER_DEGREE;
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  const [address] = await sql.executeQuery<CachedAddress>(
    `SELECT lat, lon, text, fetchedAt FROM (
      SELECT *, lat - ? AS northDeg, (180 - abs(abs(lon - ?) - 180)) * ? AS eastDeg
      FROM cached_addresses WHERE lat BETWEEN ? AND ?
    ) ORDER BY northDeg * northDeg + eastDeg * eastDeg LIMIT 1`,
    [lat, lon, longitudeScale, lat - radiusDeg, lat + radiusDeg],
  );
  return address ?? null;
}
