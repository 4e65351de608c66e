export const DOWNSAMPLED_TRACKS_MIGRATION: string[] = [
  `CREATE TABLE downsampled_tracks (
    tripId TEXT PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
    track TEXT NOT NULL
  )`,
];
