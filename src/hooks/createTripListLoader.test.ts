import {launchTestApp, type TestServices} from '../../test/launchTestApp';
import {storeTestTrips} from '../../test/storeTestTrips';
import {createTripListLoader} from './createTripListLoader';

let services: TestServices;
let onResult: jest.Mock;
let loader: ReturnType<typeof createTripListLoader>;

beforeEach(async () => {
  ({services} = await launchTestApp());
  await storeTestTrips(services, 100);
  jest.useFakeTimers();
  onResult = jest.fn();
  loader = createTripListLoader(services, onResult);
  loader.reloadList('');
  await jest.runAllTimersAsync();
  onResult.mockClear();
});

afterEach(() => {
  jest.useRealTimers();
});

async function waitForLastResult() {
  await jest.runAllTimersAsync();
  return onResult.mock.lastCall[0];
}

test('merges a burst of reloads into one, with the latest search', async () => {
  ['t', 'tr', 'tri', 'trip 100'].forEach(loader.reloadList);

  const {data} = await waitForLastResult();

  expect(onResult).toHaveBeenCalledTimes(1);
  expect(data.trips).toMatchObject([{name: 'Trip 100'}]);
});

test('appends one page with one query, however often it is requested', async () => {
  const executeQuery = jest.spyOn(services.sql, 'executeQuery');

  loader.loadNextPage();
  loader.loadNextPage();

  expect((await waitForLastResult()).data.trips).toHaveLength(60);
  expect(executeQuery).toHaveBeenCalledTimes(1);
});

test('keeps the loaded pages after a change', async () => {
  loader.loadNextPage();

  loader.reloadList('');

  expect((await waitForLastResult()).data.trips).toHaveLength(60);
});

test('starts a new search with one page', async () => {
  loader.loadNextPage();

  loader.reloadList('trip');

  expect((await waitForLastResult()).data.trips).toHaveLength(30);
});

test('reports a failed read', async () => {
  services.sql.setStorageFault('unavailable');

  loader.loadNextPage();

  expect(await waitForLastResult()).toEqual({status: 'failed'});
});
