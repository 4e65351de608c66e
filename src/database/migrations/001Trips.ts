export const TRIPS_MIGRATION: string[] = [
  // `visibility` is `staged` while an import or download is incomplete, and `pendingDelete` until
  // Undo expires. The `search` columns hold their text without case and accents.
  `CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    utcOffsetMinutes INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('recording', 'paused', 'finished')),
    pointCount INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    movingTimeS REAL,
    totalTimeS REAL,
    avgSpeedMps REAL,
    maxSpeedMps REAL,
    elevGainM REAL NOT NULL,
    minAltM REAL,
    maxAltM REAL,
    startAddress TEXT,
    endAddress TEXT,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL CHECK (syncState IN ('local', 'synced', 'pending')),
    visibility TEXT NOT NULL CHECK (visibility IN ('visible', 'staged', 'pendingDelete')),
    thumbnailPath TEXT,
    searchName TEXT NOT NULL,
    searchStartAddress TEXT NOT NULL,
    searchEndAddress TEXT NOT NULL
  )`,
  `CREATE UNIQUE INDEX one_unfinished_trip ON trips ((status <> 'finished')) WHERE status <> 'finished'`,
  `CREATE INDEX hidden_trips ON trips (visibility) WHERE visibility <> 'visible'`,
  // Import finds an identical trip through this index.
  `CREATE INDEX trips_by_size ON trips (pointCount, distanceM)`,
  `CREATE VIEW visible_trips AS
    SELECT * FROM trips WHERE status = 'finished' AND deleted = 0 AND visibility = 'visible'`,
  `CREATE TABLE segments (
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    segment INTEGER NOT NULL,
    startedAtMs INTEGER NOT NULL,
    endedAtMs INTEGER NOT NULL,
    PRIMARY KEY (tripId, segment)
  ) WITHOUT ROWID`,
  `CREATE TABLE track_points (
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    id TEXT NOT NULL,
    segment INTEGER NOT NULL,
    t INTEGER,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    hAccM REAL NOT NULL,
    speedMps REAL,
    courseDeg REAL,
    altGpsM REAL,
    altFusedM REAL,
    pressureHPa REAL,
    PRIMARY KEY (tripId, sequence)
  ) WITHOUT ROWID`,
];
