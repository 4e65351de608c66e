export const DOWNSAMPLED_TRACKS_MIGRATION: string[] = [
  `CREATE TABLE downsampled_tracks (
    tripId TEXT PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
    track TEXT NOT NULL
  )`,
  // The format version of the trip's downsampled track and thumbnail path, or 0 without them.
  'ALTER TABLE trips ADD COLUMN trackVersion INTEGER NOT NULL DEFAULT 0',
  `CREATE INDEX trips_by_track_version ON trips (trackVersion, startedAt)
    WHERE status = 'finished' AND deleted = 0 AND visibility = 'visible'`,
  `CREATE TRIGGER reset_track_version AFTER DELETE ON downsampled_tracks BEGIN
    UPDATE trips SET trackVersion = 0 WHERE id = old.tripId;
  END`,
];
