import {waitUntilIdle, type TestApp} from '../../../test/launchTestApp';
import {
  advanceTime,
  deleteTripNow,
  getCloudZone,
  getNotice,
  interceptRequest,
  launchDevicePair,
  launchSyncedDevice,
  listRows,
  listTripNames,
  listTrips,
  setOnline,
  setTripName,
  syncInOrder,
} from '../../../test/syncDevices';
import {markTripPendingDelete} from '../../database/pendingDeleteRepository';
import {
  applyRemoteVersion,
  findLocalVersion,
} from '../../database/syncMergeRepository';
import {updateSyncState} from '../../database/syncStateRepository';
import {writeTripAddress} from '../../database/tripAddressRepository';
import type {TripRecord} from '../../domain/sync/tripRecord';
import type {Trip} from '../../domain/trip';

/** Changes a record in place, so that a device that already fetched it receives no change. */
function overwriteRecord(
  device: TestApp,
  tripId: string,
  changes: Partial<TripRecord> & {revision?: number},
) {
  Object.assign(getCloudZone(device).records[tripId] ?? {}, changes);
}

test('deletes a trip on a device that was offline during the deletion', async () => {
  const {deviceA, deviceB, tripId} = await launchDevicePair();
  await setOnline(deviceB, false);
  await deleteTripNow(deviceA, tripId);

  await setOnline(deviceB, true);
  await syncInOrder(deviceA, deviceB, deviceA, deviceB);

  expect(await listTrips(deviceA)).toEqual([]);
  expect(await listTrips(deviceB)).toEqual([]);
  expect(await listRows(deviceB, 'track_points')).toEqual([]);
});

test('keeps the later rename although the earlier one syncs last', async () => {
  const {deviceA, deviceB, tripId} = await launchDevicePair();
  await setOnline(deviceB, false);
  await setTripName(deviceB, tripId, 'Old name');
  await advanceTime(deviceA, 1000);
  await setTripName(deviceA, tripId, 'New name');

  await setOnline(deviceB, true);
  await syncInOrder(deviceA);

  expect(await listTripNames(deviceA)).toEqual(['New name']);
  expect(await listTripNames(deviceB)).toEqual(['New name']);
});

test('accepts a rename from a device whose clock is behind', async () => {
  const {deviceA, deviceB, tripId} = await launchDevicePair();
  await advanceTime(deviceA, 3_600_000);
  await setTripName(deviceA, tripId, 'Old name');
  await syncInOrder(deviceB);

  await setTripName(deviceB, tripId, 'New name');
  await syncInOrder(deviceA);

  expect(await listTripNames(deviceA)).toEqual(['New name']);
});

test('restores a trip with its points when a rename wins over a tombstone', async () => {
  const {deviceA, deviceB, tripId} = await launchDevicePair();
  await deleteTripNow(deviceA, tripId);
  await advanceTime(deviceB, 1000);

  await setTripName(deviceB, tripId, 'Commute');
  await syncInOrder(deviceA);

  expect(await listTripNames(deviceA)).toEqual(['Commute']);
  expect(await listRows(deviceA, 'track_points')).toHaveLength(3);
});

test('resolves a conflict that arises between the fetch and the upload', async () => {
  const {deviceA, deviceB, tripId} = await launchDevicePair();
  await advanceTime(deviceB, 1000);
  interceptRequest(deviceA, 'saveRecord', 'request', () =>
    setTripName(deviceB, tripId, 'New name'),
  );

  await setTripName(deviceA, tripId, 'Old name');
  await waitUntilIdle();

  expect(await listTripNames(deviceA)).toEqual(['New name']);
  expect(getNotice(deviceA)).toBeNull();
});

test('does not apply a tombstone to a trip that was edited after the comparison', async () => {
  const {deviceA, tripId} = await launchDevicePair();
  const {sql} = deviceA.services;
  const comparedTrip = (await findLocalVersion(sql, tripId)) as Trip;
  await setTripName(deviceA, tripId, 'Commute');

  await applyRemoteVersion(
    sql,
    comparedTrip,
    {
      deleted: true,
      updatedAt: '2026-01-01T00:00:00.000Z',
    },
    'synced',
  );

  expect(await listTripNames(deviceA)).toEqual(['Commute']);
  expect(await listRows(deviceA, 'track_points')).toHaveLength(3);
});

test('keeps a trip hidden when a rename arrives during its Undo', async () => {
  const {deviceA, deviceB, tripId} = await launchDevicePair();
  await markTripPendingDelete(deviceB.services.sql, tripId);

  await setTripName(deviceA, tripId, 'Commute');
  await syncInOrder(deviceB);

  expect(await listRows(deviceB, 'trips')).toMatchObject([
    {name: 'Commute', visibility: 'pendingDelete'},
  ]);
});

test('shares an address that is found during an upload', async () => {
  const {deviceA, deviceB, tripId} = await launchDevicePair();
  interceptRequest(deviceA, 'saveRecord', 'response', () =>
    writeTripAddress(
      deviceA.services.sql,
      {tripId, field: 'endAddress'},
      'Schaan',
    ),
  );

  await setTripName(deviceA, tripId, 'Commute');
  await syncInOrder(deviceB, deviceA, deviceB);

  expect(await listTrips(deviceB)).toMatchObject([{endAddress: 'Schaan'}]);
});

test.each([
  ['a newer', {formatVersion: 2, payload: '{"title":"Tour"}'}],
  ['an invalid', {formatVersion: 1, payload: '{"deleted":true}'}],
])('neither applies nor overwrites %s record', async (_title, changes) => {
  const {deviceB, tripId} = await launchDevicePair();
  getCloudZone(deviceB).revision = 2;
  overwriteRecord(deviceB, tripId, {...changes, revision: 2});

  await setTripName(deviceB, tripId, 'Commute');

  expect(await listTripNames(deviceB)).toEqual(['Commute']);
  expect(getCloudZone(deviceB).records[tripId]).toMatchObject(changes);
});

test('asks for an update when iCloud holds a newer record', async () => {
  const {cloud, deviceA, tripId} = await launchDevicePair();
  overwriteRecord(deviceA, tripId, {formatVersion: 2});

  const device = await launchSyncedDevice(cloud);

  expect(getNotice(device)).toBe('needsAppUpdate');
});

test('fetches a skipped record again after the supported version changes', async () => {
  const {cloud, deviceA, tripId} = await launchDevicePair();
  overwriteRecord(deviceA, tripId, {formatVersion: 2});
  const device = await launchSyncedDevice(cloud);

  // Lowering both stored versions by 1 is equivalent to raising the app's.
  overwriteRecord(deviceA, tripId, {formatVersion: 1});
  await updateSyncState(device.services.sql, {formatVersion: 0});
  await syncInOrder(device);

  expect(await listTripNames(device)).toEqual(['Ride']);
});
