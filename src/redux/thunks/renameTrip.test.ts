import {generateRandomRide} from '../../../dev/sampleData/generateRandomRide';
import {storeSampleTrip} from '../../../dev/sampleData/storeSampleTrip';
import {launchTestApp} from '../../../test/launchTestApp';
import {
  buildTombstoneStatements,
  findVisibleTrip,
} from '../../database/tripRepository';
import {renameTrip} from './renameTrip';

async function launchWithSyncedTrip() {
  const {services, store} = await launchTestApp();
  const trip = await storeSampleTrip(
    services,
    [generateRandomRide({pointCount: 10})],
    {syncState: 'synced'},
  );
  return {sql: services.sql, store, trip};
}

test('stores the trimmed name and marks the trip for upload', async () => {
  const {sql, store, trip} = await launchWithSyncedTrip();

  await store.dispatch(renameTrip(trip.id, "  Ana's ride "));

  expect(await findVisibleTrip(sql, trip.id)).toMatchObject({
    name: "Ana's ride",
    syncState: 'pending',
    updatedAt: '2027-01-02T09:00:00.000Z',
  });
});

test('rejects a name of 61 characters', async () => {
  const {store, trip} = await launchWithSyncedTrip();

  await expect(
    store.dispatch(renameTrip(trip.id, 'a'.repeat(61))),
  ).rejects.toThrow('name must have 1 to 60 characters, got 61');
});

test('leaves a tombstone unchanged', async () => {
  const {sql, store, trip} = await launchWithSyncedTrip();
  await sql.executeBatch(buildTombstoneStatements(trip.id));

  await store.dispatch(renameTrip(trip.id, 'New name'));

  expect(
    await sql.executeQuery('SELECT name, deleted, updatedAt FROM trips'),
  ).toEqual([{name: '', deleted: 1, updatedAt: trip.updatedAt}]);
});
