type RowVersion = 'OLD' | 'NEW';

/** Builds the trigger statements that add the `NEW` row to `trip_totals`, or subtract the `OLD` one. */
function buildTotalsUpdate(row: RowVersion): string {
  const sign = row === 'NEW' ? '+' : '-';
  return `INSERT INTO trip_totals (period, tripCount, distanceM, totalTimeS)
    SELECT period, ${sign}1, ${sign}${row}.distanceM, ${sign}ifnull(${row}.totalTimeS, 0)
      FROM (SELECT ${row}.startMonth AS period UNION ALL SELECT 'all')
      WHERE ${row}.status = 'finished' AND ${row}.deleted = 0 AND ${row}.visibility = 'visible'
    ON CONFLICT (period) DO UPDATE SET
      tripCount = tripCount + excluded.tripCount,
      distanceM = distanceM + excluded.distanceM,
      totalTimeS = totalTimeS + excluded.totalTimeS;`;
}

export const TRIP_LIST_MIGRATION: string[] = [
  // "2027-01", in the trip's own local time. `strftime` returns NULL outside the years 0 to 9999.
  `ALTER TABLE trips ADD COLUMN startMonth TEXT
    AS (ifnull(strftime('%Y-%m', startedAt, utcOffsetMinutes || ' minutes'), ''))`,
  `CREATE INDEX trip_list_order ON trips (startMonth, startedAt, id)
    WHERE status = 'finished' AND deleted = 0 AND visibility = 'visible'`,

  // Sums over `visible_trips`, so that the list never scans it. `period` is a `startMonth` or
  // "all". `INSERT OR REPLACE` on `trips` would corrupt them, because it skips delete triggers.
  `CREATE TABLE trip_totals (
    period TEXT PRIMARY KEY,
    tripCount INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    totalTimeS REAL NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TRIGGER add_trip_to_totals AFTER INSERT ON trips
    BEGIN ${buildTotalsUpdate('NEW')} END`,
  `CREATE TRIGGER subtract_trip_from_totals AFTER DELETE ON trips
    BEGIN ${buildTotalsUpdate('OLD')} END`,
  `CREATE TRIGGER replace_trip_in_totals
    AFTER UPDATE OF status, deleted, visibility, startedAt, utcOffsetMinutes, distanceM, totalTimeS ON trips
    WHEN 'finished' IN (OLD.status, NEW.status)
    BEGIN ${buildTotalsUpdate('OLD')} ${buildTotalsUpdate('NEW')} END`,
  `CREATE TRIGGER remove_empty_totals AFTER UPDATE ON trip_totals WHEN NEW.tripCount = 0
    BEGIN DELETE FROM trip_totals WHERE period = NEW.period; END`,
];
