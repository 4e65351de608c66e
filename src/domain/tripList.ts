import type {Trip} from './trip';

/** What the list shows of a trip. */
export interface TripSummary extends Pick<
  Trip,
  'id' | 'name' | 'startedAt' | 'utcOffsetMinutes' | 'distanceM' | 'totalTimeS'
> {
  thumbnailPath: string | null;
  /** "2027-01", in the trip's own local time. */
  startMonth: string;
  /** The distance of every trip in `startMonth`, loaded or not. */
  monthDistanceM: number;
}

export interface TripTotals {
  tripCount: number;
  distanceM: number;
  totalTimeS: number;
}

/** The loaded pages of the trips that match `searchText`, newest first. */
export interface TripList {
  searchText: string;
  trips: TripSummary[];
  hasNextPage: boolean;
  /** Of all trips, whatever `searchText` is. */
  totals: TripTotals;
}

/** A row, or the heading of the month that starts with `trip`. */
export interface TripListItem {
  type: 'month' | 'trip';
  key: string;
  trip: TripSummary;
}

export function insertMonthHeadings(trips: TripSummary[]): TripListItem[] {
  return trips.flatMap((trip, index): TripListItem[] => {
    const row: TripListItem = {type: 'trip', key: trip.id, trip};
    if (trip.startMonth === trips[index - 1]?.startMonth) {
      return [row];
    }
    // After a change, the list keeps its first visible item in position. With a constant key for
    // the first heading, a list at the top stays there when a trip starts a new month.
    const key = index === 0 ? 'firstMonth' : trip.startMonth;
    return [{type: 'month', key, trip}, row];
  });
}
