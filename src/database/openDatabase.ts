import type {SqlDriver} from '../services/SqlDriver';
import {TRIPS_MIGRATION} from './migrations/001Trips';
import {ADDRESS_CACHE_MIGRATION} from './migrations/002AddressCache';
import {TRIP_LIST_MIGRATION} from './migrations/003TripList';
import {DOWNSAMPLED_TRACKS_MIGRATION} from './migrations/004DownsampledTracks';
import {SYNC_MIGRATION} from './migrations/005Sync';

/** `PRAGMA user_version` counts the applied migrations. Append to this list; never edit a released entry. */
const MIGRATIONS = [
  TRIPS_MIGRATION,
  ADDRESS_CACHE_MIGRATION,
  TRIP_LIST_MIGRATION,
  DOWNSAMPLED_TRACKS_MIGRATION,
  SYNC_MIGRATION,
];

export class NewerDatabaseError extends Error {}

/** Opens and migrates the database. One from a newer release is refused without a change. */
export async function openDatabase(sql: SqlDriver): Promise<void> {
  await sql.openConnection();
  const [row] = await sql.executeQuery<{user_version: number}>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${MIGRATIONS.length}, got ${version}`,
    );
  }

  // SQLite applies neither pragma inside a transaction.
  await sql.executeQuery('PRAGMA journal_mode = WAL');
  await sql.executeQuery('PRAGMA foreign_keys = ON');

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= version) {
      const queries = [...migration, `PRAGMA user_version = ${index + 1}`];
      await sql.executeBatch(queries.map(query => ({query})));
    }
  }
}
