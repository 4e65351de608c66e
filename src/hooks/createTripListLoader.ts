import {appendTripPage, readTripList} from '../database/tripListRepository';
import type {TripList} from '../domain/tripList';
import {createSerialQueue} from '../redux/createSerialQueue';
import type {Services} from '../services/Services';
import type {QueryResult} from './useTripsQuery';

const MIN_RELOAD_INTERVAL_MS = 150;

interface TripListLoader {
  /** Reads the loaded pages again, or only the first one when `searchText` has changed. */
  reloadList(searchText: string): void;
  loadNextPage(): void;
}

/**
 * Runs the list's reads one at a time. An import or a sync requests many reloads in a row; those
 * that arrive during a reload, or shortly after it, merge into one.
 */
export function createTripListLoader(
  {sql, logError}: Pick<Services, 'sql' | 'logError'>,
  onResult: (result: QueryResult<TripList>) => void,
): TripListLoader {
  const enqueueTask = createSerialQueue();
  let list: TripList | undefined;
  let latestSearchText = '';
  let isReloadQueued = false;
  let isNextPageQueued = false;

  async function publishList(nextList: Promise<TripList>): Promise<void> {
    try {
      list = await nextList;
      onResult({status: 'loaded', data: list});
    } catch (error) {
      logError('reading the trip list failed', error);
      onResult({status: 'failed'});
    }
  }

  async function runReload(): Promise<void> {
    isReloadQueued = false;
    const tripCount =
      list?.searchText === latestSearchText ? list.trips.length : 0;
    await publishList(readTripList(sql, latestSearchText, tripCount));
    await new Promise<void>(resolve =>
      setTimeout(resolve, MIN_RELOAD_INTERVAL_MS),
    );
  }

  async function runNextPageLoad(): Promise<void> {
    if (list?.hasNextPage) {
      await publishList(appendTripPage(sql, list));
    }
    isNextPageQueued = false;
  }

  return {
    reloadList(searchText) {
      latestSearchText = searchText;
      if (!isReloadQueued) {
        isReloadQueued = true;
        enqueueTask(runReload);
      }
    },
    loadNextPage() {
      if (!isNextPageQueued) {
        isNextPageQueued = true;
        enqueueTask(runNextPageLoad);
      }
    },
  };
}
