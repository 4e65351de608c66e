import {
  launchTestApp,
  relaunchTestApp,
  type TestApp,
} from '../../../test/launchTestApp';
import {storeTestTrip} from '../../../test/storeTestTrips';
import {
  buildTombstoneStatements,
  buildTripUpdate,
} from '../../database/tripRepository';
import {selectToast} from '../slices/interfaceSlice';
import {
  selectUndoableTripIds,
  selectUnrestoredTripIds,
} from '../slices/tripDeletionSlice';
import {deleteTrip, restoreTrips} from './tripDeletionThunks';

const WHOLE = {visibility: 'visible', deleted: 0, storedPointCount: 2};
const HIDDEN = {visibility: 'pendingDelete', deleted: 0, storedPointCount: 2};
const TOMBSTONE = {name: '', deleted: 1, storedPointCount: 0};
const FUTURE_TIME = '2030-01-01T00:00:00.000Z';

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp();
  await storeTestTrip(app.services, {id: 'a', syncState: 'synced'});
  await storeTestTrip(app.services, {id: 'b'});
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

async function readTripRow(tripId: string) {
  const [row] = await app.services.sql.executeQuery(
    `SELECT *, (SELECT count(*) FROM track_points WHERE tripId = trips.id) AS storedPointCount
      FROM trips WHERE id = ?`,
    [tripId],
  );
  return row;
}

function pressUndo() {
  const tripIds = selectUndoableTripIds(app.store.getState());
  return app.store.dispatch(restoreTrips(tripIds));
}

async function terminateAndRelaunch() {
  jest.clearAllTimers();
  jest.useRealTimers();
  app = await relaunchTestApp(app);
}

describe('one delete', () => {
  beforeEach(() => app.store.dispatch(deleteTrip('a')));

  test('hides the trip and keeps its points for 5 s', async () => {
    await jest.advanceTimersByTimeAsync(4999);

    expect(await readTripRow('a')).toMatchObject(HIDDEN);
  });

  test('leaves a tombstone that awaits upload after 5 s', async () => {
    await jest.advanceTimersByTimeAsync(5000);

    expect(await readTripRow('a')).toMatchObject({
      ...TOMBSTONE,
      syncState: 'pending',
    });
  });

  test('leaves no date or figure of the trip in the tombstone', async () => {
    await jest.advanceTimersByTimeAsync(5000);

    expect(await readTripRow('a')).toMatchObject({
      startedAt: '1970-01-01T00:00:00.000Z',
      distanceM: 0,
      totalTimeS: null,
      maxSpeedMps: null,
    });
  });

  test('withdraws Undo after 5 s', async () => {
    await jest.advanceTimersByTimeAsync(5000);

    expect(selectUndoableTripIds(app.store.getState())).toEqual([]);
  });

  test('keeps the whole trip after Undo', async () => {
    await pressUndo();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await readTripRow('a')).toMatchObject({
      ...WHOLE,
      syncState: 'synced',
    });
  });

  test('counts a repeated delete of the same trip once', async () => {
    await app.store.dispatch(deleteTrip('a'));

    expect(selectUndoableTripIds(app.store.getState())).toEqual(['a']);
  });

  test('is completed at once when the app enters the background', async () => {
    app.services.appLifecycle.setAppState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(await readTripRow('a')).toMatchObject(TOMBSTONE);
  });

  test('leaves the trip whole after a termination during the 5 s', async () => {
    await terminateAndRelaunch();

    expect(await readTripRow('a')).toMatchObject(WHOLE);
  });
});

describe('two deletes 4 s apart', () => {
  beforeEach(async () => {
    await app.store.dispatch(deleteTrip('a'));
    await jest.advanceTimersByTimeAsync(4000);
    await app.store.dispatch(deleteTrip('b'));
  });

  test('are both undone until 5 s after the second', async () => {
    await jest.advanceTimersByTimeAsync(4999);
    await pressUndo();

    expect(await readTripRow('a')).toMatchObject(WHOLE);
    expect(await readTripRow('b')).toMatchObject(WHOLE);
  });

  test('are both completed 5 s after the second', async () => {
    await jest.advanceTimersByTimeAsync(5000);

    expect(await readTripRow('a')).toMatchObject(TOMBSTONE);
    expect(await readTripRow('b')).toMatchObject(TOMBSTONE);
  });
});

describe('a change by sync during the 5 s', () => {
  const rename = buildTripUpdate('a', {name: 'Remote', updatedAt: FUTURE_TIME});

  beforeEach(() => app.store.dispatch(deleteTrip('a')));

  test('keeps the new name after Undo', async () => {
    await app.services.sql.executeBatch([rename]);

    await pressUndo();

    expect(await readTripRow('a')).toMatchObject({...WHOLE, name: 'Remote'});
  });

  test('dates the tombstone after the rename', async () => {
    await app.services.sql.executeBatch([rename]);

    await jest.advanceTimersByTimeAsync(5000);

    expect(await readTripRow('a')).toMatchObject({
      ...TOMBSTONE,
      updatedAt: '2030-01-01T00:00:00.001Z',
    });
  });

  test('keeps a remote tombstone after Undo', async () => {
    await app.services.sql.executeBatch(buildTombstoneStatements('a'));

    await pressUndo();

    expect(await readTripRow('a')).toMatchObject(TOMBSTONE);
  });

  test('does not upload a remote tombstone again', async () => {
    await app.services.sql.executeBatch(buildTombstoneStatements('a'));

    await jest.advanceTimersByTimeAsync(5000);

    expect(await readTripRow('a')).toMatchObject({syncState: 'synced'});
  });
});

describe('full storage', () => {
  test('keeps the trip and tells the user when hiding fails', async () => {
    app.services.sql.setStorageFault('full');

    const isDeleted = await app.store.dispatch(deleteTrip('a'));

    expect(isDeleted).toBe(false);
    expect(await readTripRow('a')).toMatchObject(WHOLE);
    expect(selectToast(app.store.getState())).toEqual({
      messageKey: 'trips.deleteFailed',
    });
  });

  test('keeps a trip whose Undo failed while a later delete completes', async () => {
    await app.store.dispatch(deleteTrip('a'));
    app.services.sql.setStorageFault('full');
    await pressUndo();
    app.services.sql.setStorageFault('none');

    await app.store.dispatch(deleteTrip('b'));
    await jest.advanceTimersByTimeAsync(5000);

    expect(await readTripRow('a')).toMatchObject(HIDDEN);
    expect(selectUnrestoredTripIds(app.store.getState())).toEqual(['a']);
  });

  describe('when Undo expires', () => {
    beforeEach(async () => {
      await app.store.dispatch(deleteTrip('a'));
      app.services.sql.setStorageFault('full');
      await jest.advanceTimersByTimeAsync(5000);
    });

    test('tells the user', () => {
      expect(selectToast(app.store.getState())).toEqual({
        messageKey: 'trips.deletePostponed',
      });
    });

    test('lists the trip again at the next launch', async () => {
      app.services.sql.setStorageFault('none');

      await terminateAndRelaunch();

      expect(await readTripRow('a')).toMatchObject(WHOLE);
    });
  });
});
