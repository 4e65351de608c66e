import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl, View} from 'react-native';
import {createTestServices, type TestServices} from '../../test/launchTestApp';
import {actAndWait, pressControl, renderApp} from '../../test/renderApp';
import {storeTestTrip, storeTestTrips} from '../../test/storeTestTrips';
import {loadDownsampledTrack} from '../database/loadDownsampledTrack';
import type {Settings} from '../domain/settings';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function openTripsTab(
  prepareStorage: () => Promise<unknown>,
  settings: Partial<Settings> = {},
) {
  await renderApp({services, settings});
  await prepareStorage();
  await pressControl('tab', 'Trips');
}

function deleteWithVoiceOver(name: RegExp) {
  return actAndWait(() =>
    fireEvent(screen.getByRole('button', {name}), 'accessibilityAction', {
      nativeEvent: {actionName: 'delete'},
    }),
  );
}

test('leads from the empty list to Speed', async () => {
  await openTripsTab(() => storeTestTrips(services, 0));

  await pressControl('button', 'Go to Speed');

  expect(screen.getByRole('tab', {name: 'Speed'})).toBeSelected();
});

test('shows a trip at its own local time, across the end of summer time', async () => {
  await openTripsTab(() =>
    storeTestTrip(services, {
      startedAt: '2026-10-25T00:30:00.000Z',
      endedAt: '2026-10-25T01:30:00.000Z',
      utcOffsetMinutes: 120,
      totalTimeS: 3600,
    }),
  );

  expect(screen.getByText('Sun, Oct 25 · 02:30')).toBeOnTheScreen();
  expect(screen.getByText('1:00:00')).toBeOnTheScreen();
});

test('shows the import date and no duration for a track without times', async () => {
  await openTripsTab(() => storeTestTrip(services, {totalTimeS: null}));

  expect(screen.getByRole('button', {name: /Sample trip/})).toHaveTextContent(
    /Imported Sat, Jan 2.*—$/,
  );
});

test("heads a month with its distance in the user's unit", async () => {
  await openTripsTab(() => storeTestTrips(services, 2), {speedUnit: 'mph'});

  expect(screen.getByRole('heading', {name: 'January 2027'})).toHaveTextContent(
    /1\.24 mi/,
  );
});

test('updates the totals after a delete', async () => {
  await openTripsTab(() => storeTestTrips(services, 2));

  await deleteWithVoiceOver(/Trip 2/);

  expect(await screen.findByText('1 trip · 1.00 km · 3 min')).toBeOnTheScreen();
});

test('counts deletes in a row in the toast', async () => {
  await openTripsTab(() => storeTestTrips(services, 3));

  await deleteWithVoiceOver(/Trip 1/);
  await deleteWithVoiceOver(/Trip 2/);

  expect(screen.getByText('2 trips deleted')).toBeOnTheScreen();
});

test('restores a trip on a retry after Undo failed', async () => {
  await openTripsTab(() => storeTestTrips(services, 1));
  await deleteWithVoiceOver(/Trip 1/);
  await screen.findByText('No trips yet — tap Start on Speed');
  services.sql.setStorageFault('full');
  await pressControl('button', 'Undo');
  services.sql.setStorageFault('none');

  await pressControl('button', 'Try again');

  expect(await screen.findByText('Trip 1')).toBeOnTheScreen();
});

test('loads the list on a retry after a read failed', async () => {
  await openTripsTab(async () => {
    await storeTestTrips(services, 1);
    services.sql.setStorageFault('unavailable');
  });
  services.sql.setStorageFault('none');

  await pressControl('button', 'Try again');

  expect(await screen.findByText('Trip 1')).toBeOnTheScreen();
});

describe('pull to refresh', () => {
  function pullList() {
    return actAndWait(() =>
      fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
    );
  }

  test('is absent while sync is off', async () => {
    await openTripsTab(() => storeTestTrip(services));

    expect(screen.UNSAFE_queryByType(RefreshControl)).toBeNull();
  });

  test('contacts iCloud while sync is on', async () => {
    await openTripsTab(() => storeTestTrip(services), {syncEnabled: true});
    const {requestLog} = services.syncStore;
    const earlierRequestCount = requestLog.length;

    await pullList();

    expect(requestLog.length).toBeGreaterThan(earlierRequestCount);
  });

  test('explains a failure', async () => {
    services.connectivity.setIsOnline(false);
    await openTripsTab(() => storeTestTrip(services), {syncEnabled: true});

    await pullList();

    expect(screen.getByText(/No connection to iCloud/)).toBeOnTheScreen();
  });
});

describe('the tile map of a row', () => {
  function queryTileMap() {
    return screen.queryByTestId('tile-map', {includeHiddenElements: true});
  }

  function waitUntilListRests() {
    return actAndWait(() => jest.advanceTimersByTime(500));
  }

  beforeEach(() => {
    services.TileMap = () => <View testID="tile-map" />;
    return openTripsTab(async () => {
      const trip = await storeTestTrip(services);
      await loadDownsampledTrack(services, trip.id);
    });
  });

  test('mounts only once the list is at rest', async () => {
    expect(queryTileMap()).toBeNull();

    await waitUntilListRests();

    expect(queryTileMap()).not.toBeNull();
  });

  test('unmounts when another tab opens', async () => {
    await waitUntilListRests();

    await pressControl('tab', 'Speed');

    expect(queryTileMap()).toBeNull();
  });
});
