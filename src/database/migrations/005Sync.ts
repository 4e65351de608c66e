export const SYNC_MIGRATION: string[] = [
  // One row. It is stored with the trips, so that a restored backup has a matching `changeToken`.
  `CREATE TABLE sync_state (
    accountId TEXT,
    hasZone INTEGER NOT NULL,
    changeToken TEXT,
    formatVersion INTEGER NOT NULL,
    stopReason TEXT CHECK (stopReason IN ('accountChanged', 'dataDeleted'))
  )`,
  'INSERT INTO sync_state (hasZone, formatVersion) VALUES (0, 1)',
  // The latest known version of each record in iCloud. `payload` is kept only until the merge.
  `CREATE TABLE sync_records (
    tripId TEXT PRIMARY KEY,
    tag TEXT NOT NULL,
    formatVersion INTEGER NOT NULL,
    payload TEXT,
    status TEXT NOT NULL CHECK (status IN ('fetched', 'merged', 'skipped'))
  )`,
  // The trips whose points are in iCloud.
  'CREATE TABLE sync_assets (tripId TEXT PRIMARY KEY) WITHOUT ROWID',
  // These two keep the cost of a run independent of the number of synced trips.
  `CREATE INDEX unmerged_records ON sync_records (status) WHERE status <> 'merged'`,
  `CREATE INDEX unsynced_trips ON trips (syncState) WHERE syncState <> 'synced'`,
];
