export const ADDRESS_CACHE_MIGRATION: string[] = [
  `CREATE TABLE cached_addresses (
    key TEXT PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    text TEXT NOT NULL,
    fetchedAt TEXT NOT NULL
  )`,
  'CREATE INDEX cached_addresses_by_position ON cached_addresses (lat, lon)',
];
