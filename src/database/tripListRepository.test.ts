import {createTestServices, type TestServices} from '../../test/launchTestApp';
import {storeTestTrip, storeTestTrips} from '../../test/storeTestTrips';
import {openDatabase} from './openDatabase';
import {appendTripPage, readTripList} from './tripListRepository';
import {
  buildTombstoneStatements,
  buildTripRemoval,
  buildTripUpdate,
} from './tripRepository';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await openDatabase(services.sql);
});

async function searchTripNames(searchText: string) {
  const {trips} = await readTripList(services.sql, searchText);
  return trips.map(trip => trip.name);
}

describe('paging', () => {
  test('starts with the newest 30 trips', async () => {
    await storeTestTrips(services, 31);

    const {trips, hasNextPage} = await readTripList(services.sql, '');

    expect(trips.at(0)?.name).toBe('Trip 31');
    expect(trips.at(-1)?.name).toBe('Trip 2');
    expect(hasNextPage).toBe(true);
  });

  test('has no next page after exactly 30 trips', async () => {
    await storeTestTrips(services, 30);

    expect((await readTripList(services.sql, '')).hasNextPage).toBe(false);
  });

  test('lists each trip once when all have the same start time', async () => {
    await Promise.all(Array.from({length: 45}, () => storeTestTrip(services)));

    const {trips} = await readTripList(services.sql, '', 45);

    expect(trips).toHaveLength(45);
    expect(new Set(trips.map(trip => trip.id)).size).toBe(45);
  });

  test('does not repeat a trip when a newer one arrives between pages', async () => {
    await storeTestTrips(services, 31);
    const firstPage = await readTripList(services.sql, '');
    await storeTestTrip(services, {startedAt: '2027-01-20T00:00:00.000Z'});

    const {trips} = await appendTripPage(services.sql, firstPage);

    expect(trips.slice(30).map(trip => trip.name)).toEqual(['Trip 1']);
  });

  test('seeks a later page through the index, without a scan or a sort', async () => {
    await storeTestTrips(services, 31);
    const firstPage = await readTripList(services.sql, '');
    const executeQuery = jest.spyOn(services.sql, 'executeQuery');

    await appendTripPage(services.sql, firstPage);

    const [query, params] = executeQuery.mock.calls[0] ?? [];
    const plan = JSON.stringify(
      await services.sql.executeQuery(`EXPLAIN QUERY PLAN ${query}`, params),
    );
    expect(plan).toContain('SEARCH trips USING INDEX trip_list_order');
    expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
  });
});

describe('months', () => {
  test('follow the local time of each trip, and stay together', async () => {
    await storeTestTrip(services, {
      name: 'Tokyo',
      startedAt: '2027-01-31T16:00:00.000Z',
      utcOffsetMinutes: 540,
    });
    await storeTestTrip(services, {
      name: 'Los Angeles',
      startedAt: '2027-02-01T02:00:00.000Z',
      utcOffsetMinutes: -480,
    });

    const {trips} = await readTripList(services.sql, '');

    expect(trips).toMatchObject([
      {name: 'Tokyo', startMonth: '2027-02'},
      {name: 'Los Angeles', startMonth: '2027-01'},
    ]);
  });

  test('have a distance that includes trips on later pages', async () => {
    await storeTestTrips(services, 40);
    await storeTestTrip(services, {startedAt: '2026-12-31T12:00:00.000Z'});

    const {trips} = await readTripList(services.sql, '');

    expect(trips[0]?.monthDistanceM).toBeCloseTo(40_000, 0);
  });
});

describe('totals', () => {
  const ONE_TRIP = {tripCount: 1, distanceM: 1000, totalTimeS: 200};
  const BOTH_TRIPS = {tripCount: 2, distanceM: 1500, totalTimeS: 260};

  beforeEach(async () => {
    await storeTestTrip(services, {id: 'a', distanceM: 1000, totalTimeS: 200});
    await storeTestTrip(services, {id: 'b', distanceM: 500, totalTimeS: 60});
  });

  async function readTotals(searchText = '') {
    return (await readTripList(services.sql, searchText)).totals;
  }

  test('sum all trips, whatever the search is', async () => {
    expect(await readTotals('no such trip')).toEqual(BOTH_TRIPS);
  });

  test('count the distance of a track without times', async () => {
    await storeTestTrip(services, {distanceM: 7, totalTimeS: null});

    expect(await readTotals()).toEqual({
      tripCount: 3,
      distanceM: 1507,
      totalTimeS: 260,
    });
  });

  test.each([
    ['awaits Undo', [buildTripUpdate('b', {visibility: 'pendingDelete'})]],
    ['is staged', [buildTripUpdate('b', {visibility: 'staged'})]],
    ['is recording', [buildTripUpdate('b', {status: 'recording'})]],
    ['is a tombstone', buildTombstoneStatements('b')],
    ['is removed', [buildTripRemoval('b')]],
  ])('exclude a trip that %s', async (_state, statements) => {
    await services.sql.executeBatch(statements);

    expect(await readTotals()).toEqual(ONE_TRIP);
  });

  test('include a recording with its final figures once it finishes', async () => {
    await services.sql.executeBatch([
      buildTripUpdate('b', {status: 'recording', distanceM: 0}),
      buildTripUpdate('b', {distanceM: 500}),
      buildTripUpdate('b', {status: 'finished'}),
    ]);

    expect(await readTotals()).toEqual(BOTH_TRIPS);
  });

  test('keep no row for a month whose trips are all deleted', async () => {
    await services.sql.executeBatch(
      ['a', 'b'].flatMap(buildTombstoneStatements),
    );

    expect(
      await services.sql.executeQuery('SELECT * FROM trip_totals'),
    ).toEqual([]);
  });
});

describe('search', () => {
  beforeEach(async () => {
    await storeTestTrip(services, {
      name: 'Zürich loop',
      startAddress: 'Bahnhofstraße 1',
      endAddress: 'Städtle 38, Vaduz',
    });
    await storeTestTrip(services, {name: '100% a_b'});
    await storeTestTrip(services, {name: `Tom's "ride"`});
    await storeTestTrip(services, {name: 'Поездка'});
  });

  test.each([
    ['ZURICH', ['Zürich loop']],
    ['bahnhofstrasse', ['Zürich loop']],
    ['stadtle', ['Zürich loop']],
    ['vaduz  loop', ['Zürich loop']],
    ['vaduz ride', []],
    ['поезд', ['Поездка']],
    ['%', ['100% a_b']],
    ['_', ['100% a_b']],
    ["'", [`Tom's "ride"`]],
    ['"', [`Tom's "ride"`]],
    ['tom’s “ride”', [`Tom's "ride"`]],
    ["' OR 1=1 --", []],
  ])('for %s finds %j', async (searchText, expectedNames) => {
    expect(await searchTripNames(searchText)).toEqual(expectedNames);
  });
});
