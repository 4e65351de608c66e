import {
  parseTrack,
  serializeTrack,
  TRACK_VERSION,
  type DownsampledTrack,
} from '../domain/route/downsampledTrack';
import {buildThumbnailPath} from '../domain/route/thumbnailPath';
import type {SqlDriver} from '../services/SqlDriver';

/** Returns null when the track is missing or has another format version. */
export async function findDownsampledTrack(
  sql: SqlDriver,
  tripId: string,
): Promise<DownsampledTrack | null> {
  const [row] = await sql.executeQuery<{track: string}>(
    'SELECT track FROM downsampled_tracks JOIN trips ON id = tripId WHERE id = ? AND trackVersion = ?',
    [tripId, TRACK_VERSION],
  );
  return row ? parseTrack(row.track) : null;
}

/** Stores `track` and its thumbnail path, unless the trip was deleted while they were built. */
export async function storeDownsampledTrack(
  sql: SqlDriver,
  tripId: string,
  track: DownsampledTrack,
): Promise<void> {
  // Two calls let the interface run between two long computations. The version makes the track valid, so it is last.
  await sql.executeQuery(
    `INSERT OR REPLACE INTO downsampled_tracks (tripId, track)
      SELECT id, ? FROM trips WHERE id = ? AND deleted = 0`,
    [serializeTrack(track), tripId],
  );
  await sql.executeQuery(
    'UPDATE trips SET trackVersion = ?, thumbnailPath = ? WHERE id = ? AND deleted = 0',
    [TRACK_VERSION, buildThumbnailPath(track.samples), tripId],
  );
}

/** Lists the visible trips whose track is missing or outdated. The order is that of `trips_by_track_version`. */
export async function listTripIdsWithoutTrack(
  sql: SqlDriver,
): Promise<string[]> {
  const rows = await sql.executeQuery<{id: string}>(
    'SELECT id FROM visible_trips WHERE trackVersion < ? ORDER BY trackVersion DESC, startedAt DESC',
    [TRACK_VERSION],
  );
  return rows.map(row => row.id);
}
