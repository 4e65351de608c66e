import {normalizeSearchText} from '../domain/normalizeSearchText';
import type {TripList, TripSummary, TripTotals} from '../domain/tripList';
import type {SqlDriver} from '../services/SqlDriver';

const PAGE_SIZE = 30;
const EMPTY_TOTALS: TripTotals = {tripCount: 0, distanceM: 0, totalTimeS: 0};

// `instr` has no wildcards, so `%` and `_` match only themselves.
const CONTAINS_WORD =
  "instr(searchName || ' ' || searchStartAddress || ' ' || searchEndAddress, ?) > 0";

/** Returns `list` with one more page. It reads only the trips after the last loaded one. */
export async function appendTripPage(
  sql: SqlDriver,
  list: TripList,
): Promise<TripList> {
  const words = normalizeSearchText(list.searchText).match(/\S+/g) ?? [];
  const conditions = words.map(() => CONTAINS_WORD);
  const params: string[] = [...words];
  const lastTrip = list.trips.at(-1);
  if (lastTrip) {
    conditions.push('(startMonth, startedAt, id) < (?, ?, ?)');
    params.push(lastTrip.startMonth, lastTrip.startedAt, lastTrip.id);
  }

  // Ordering by month first keeps a month together when its trips are from several time zones.
  const rows = await sql.executeQuery<TripSummary>(
    `SELECT id, name, startedAt, utcOffsetMinutes, distanceM, totalTimeS, thumbnailPath, startMonth,
        (SELECT distanceM FROM trip_totals WHERE period = startMonth) AS monthDistanceM
      FROM visible_trips
      WHERE ${conditions.join(' AND ') || 'TRUE'}
      ORDER BY startMonth DESC, startedAt DESC, id DESC
      LIMIT ${PAGE_SIZE + 1}`,
    params,
  );
  return {
    ...list,
    trips: list.trips.concat(rows.slice(0, PAGE_SIZE)),
    hasNextPage: rows.length > PAGE_SIZE,
  };
}

/**
 * Reads the totals and the first page, and further pages until `minTripCount` trips are loaded.
 * A trip matches when each word of `searchText` occurs in its name or in one of its addresses.
 */
export async function readTripList(
  sql: SqlDriver,
  searchText: string,
  minTripCount = 0,
): Promise<TripList> {
  const [totals = EMPTY_TOTALS] = await sql.executeQuery<TripTotals>(
    "SELECT tripCount, distanceM, totalTimeS FROM trip_totals WHERE period = 'all'",
  );
  let list: TripList = {searchText, trips: [], hasNextPage: true, totals};
  do {
    list = await appendTripPage(sql, list);
  } while (list.hasNextPage && list.trips.length < minTripCount);
  return list;
}
