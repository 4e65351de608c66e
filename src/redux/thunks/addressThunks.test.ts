import {storeSampleTrip} from '../../../dev/sampleData/storeSampleTrip';
import {
  launchTestApp,
  waitUntilIdle,
  type TestApp,
} from '../../../test/launchTestApp';
import {launchAndStartTrip} from '../../../test/recorderHelpers';
import {emitFix, moveNorth} from '../../../test/simulateMovement';
import {buildMeasurement} from '../../../test/trackBuilders';
import {writeTripAddress} from '../../database/tripAddressRepository';
import {buildTombstoneStatements} from '../../database/tripRepository';
import {openedTripChanged} from '../slices/addressSlice';
import {screenFocused} from '../slices/interfaceSlice';
import {startTrip, stopTrip} from './recorderCommands';

const ADDRESS = '5 Avenue Anatole France, 75007 Paris, France';

async function readTripRow({services}: TestApp) {
  const [row] = await services.sql.executeQuery('SELECT * FROM trips');
  return row;
}

async function advanceTime({services}: TestApp, durationMs: number) {
  services.clock.advanceTime(durationMs);
  await waitUntilIdle();
}

describe('a recorded trip', () => {
  /** Starts a trip at 200 m north, 10 s after a request from Compass. */
  async function startWhileRateLimited() {
    const app = await launchTestApp();
    app.store.dispatch(screenFocused('Compass'));
    await emitFix(app.services);
    await advanceTime(app, 10_000);
    await app.store.dispatch(startTrip());
    await emitFix(app.services, {northM: 200});
    return app;
  }

  test('looks up only its first point', async () => {
    const app = await launchAndStartTrip();

    await moveNorth(app.services, {speedMps: 10, durationS: 70});

    expect(app.services.addressClient.requests).toEqual([{lat: 47, lon: 9}]);
    expect(await readTripRow(app)).toMatchObject({
      startAddress: ADDRESS,
      endAddress: null,
    });
  });

  test('gets the next request, ahead of Compass, when the rate limit delays it', async () => {
    const app = await startWhileRateLimited();

    await moveNorth(app.services, {northM: 200, speedMps: 20, durationS: 20});

    expect(app.services.addressClient.requests[1]).toEqual({
      lat: 47.0018,
      lon: 9,
    });
    expect(await readTripRow(app)).toMatchObject({startAddress: ADDRESS});
  });

  test('sends no delayed request once it is discarded', async () => {
    const app = await startWhileRateLimited();

    await app.store.dispatch(stopTrip());
    await advanceTime(app, 30_000);

    expect(app.services.addressClient.requests).toHaveLength(1);
  });

  test('stops retrying after three failures', async () => {
    const app = await launchAndStartTrip();
    app.services.addressClient.setResponse({mode: 'error'});

    await moveNorth(app.services, {speedMps: 1, durationS: 150});

    expect(app.services.addressClient.requests).toHaveLength(3);
  });

  describe.each(['fixed', 'delayed'])(
    'whose first point is an outlier, with a %s response',
    mode => {
      async function replaceFirstPoint() {
        const app = await launchAndStartTrip();
        app.services.addressClient.setResponse({
          mode,
          delayMs: 5000,
          text: 'Outlier Road',
        });
        await emitFix(app.services, {northM: 3000});
        app.services.addressClient.setResponse({mode: 'fixed', text: ADDRESS});
        await moveNorth(app.services, {speedMps: 1, durationS: 15});
        return app;
      }

      test('does not keep the address of the outlier', async () => {
        const app = await replaceFirstPoint();

        expect(await readTripRow(app)).toMatchObject({
          startAddress: null,
          searchStartAddress: '',
        });
      });

      test('gets the address of the new first point', async () => {
        const app = await replaceFirstPoint();

        await advanceTime(app, 15_000);

        expect(await readTripRow(app)).toMatchObject({startAddress: ADDRESS});
      });
    },
  );
});

describe('an opened trip', () => {
  async function openTrip({endNorthM = 1000, mode = 'fixed'} = {}) {
    const app = await launchTestApp();
    app.services.addressClient.setResponse({mode});
    const trip = await storeSampleTrip(
      app.services,
      [[buildMeasurement(), buildMeasurement({timeS: 100, northM: endNorthM})]],
      {syncState: 'synced'},
    );
    app.store.dispatch(openedTripChanged(trip.id));
    await waitUntilIdle();
    return {...app, trip};
  }

  test('gets its end address 30 s after its start address', async () => {
    const app = await openTrip();
    app.services.addressClient.setResponse({text: 'End Street'});

    await advanceTime(app, 30_000);

    expect(await readTripRow(app)).toMatchObject({
      startAddress: ADDRESS,
      endAddress: 'End Street',
    });
  });

  test('gets both addresses from one request when it is a loop', async () => {
    const app = await openTrip({endNorthM: 20});

    expect(await readTripRow(app)).toMatchObject({
      startAddress: ADDRESS,
      endAddress: ADDRESS,
    });
  });

  test('becomes pending for sync and keeps updatedAt', async () => {
    const app = await openTrip();

    expect(await readTripRow(app)).toMatchObject({
      startAddress: ADDRESS,
      updatedAt: app.trip.updatedAt,
      syncState: 'pending',
    });
  });

  test('looks up its end after the lookup of its start fails', async () => {
    const app = await openTrip({mode: 'error'});

    await advanceTime(app, 30_000);

    expect(app.services.addressClient.requests[1]).toEqual({
      lat: 47.009,
      lon: 9,
    });
  });

  test('sends no request after it is closed', async () => {
    const app = await openTrip();

    app.store.dispatch(openedTripChanged(null));
    await advanceTime(app, 30_000);

    expect(app.services.addressClient.requests).toHaveLength(1);
  });

  test('gets no address when it is deleted during the request', async () => {
    const app = await openTrip({mode: 'delayed'});

    await app.services.sql.executeBatch(buildTombstoneStatements(app.trip.id));
    await advanceTime(app, 5000);

    expect(await readTripRow(app)).toMatchObject({startAddress: null});
  });

  test('gets no address when it is deleted just before the write', async () => {
    const app = await openTrip();
    await app.services.sql.executeBatch(buildTombstoneStatements(app.trip.id));

    await writeTripAddress(
      app.services.sql,
      {tripId: app.trip.id, field: 'endAddress'},
      ADDRESS,
    );

    expect(await readTripRow(app)).toMatchObject({endAddress: null});
  });
});
