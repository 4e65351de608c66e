import {waitUntilIdle, type TestApp} from '../../../test/launchTestApp';
import {
  addTrip,
  countRequests,
  deleteTripNow,
  getCloudZone,
  getNotice,
  interceptRequest,
  launchDevice,
  launchDevicePair,
  launchSyncedDevice,
  listRows,
  listTripNames,
  listTrips,
  setOnline,
  setSyncEnabled,
  setTripName,
  syncInOrder,
} from '../../../test/syncDevices';
import {markTripPendingDelete} from '../../database/pendingDeleteRepository';
import {buildTripUpdate} from '../../database/tripRepository';
import {SyncError} from '../../domain/sync/SyncError';

/** Runs `action` after the segments and the first page of points are written. */
function interruptAssetWrite({services}: TestApp, action: () => Promise<void>) {
  const {appendText} = services.syncStore.assetFiles;
  jest
    .spyOn(services.syncStore.assetFiles, 'appendText')
    .mockImplementationOnce(appendText)
    .mockImplementationOnce((path, text) =>
      appendText(path, text).then(action),
    );
}

test('marks an uploaded trip as synced', async () => {
  const device = await launchSyncedDevice();

  await addTrip(device);

  expect(await listTrips(device)).toMatchObject([{syncState: 'synced'}]);
});

test.each([
  ['an unfinished trip', {status: 'paused'}],
  ['an incomplete import', {visibility: 'staged'}],
] as const)('does not upload %s', async (_title, changes) => {
  const device = await launchDevice();
  const tripId = await addTrip(device);
  await device.services.sql.executeBatch([buildTripUpdate(tripId, changes)]);

  await setSyncEnabled(device, true);

  expect(getCloudZone(device).records).toEqual({});
});

test('sends a rename without the points', async () => {
  const {deviceA, tripId} = await launchDevicePair();
  const saveRecord = jest.spyOn(deviceA.services.syncStore, 'saveRecord');

  await setTripName(deviceA, tripId, 'Commute');

  expect(saveRecord.mock.calls).toMatchObject([[{tripId, assetPath: null}]]);
});

test('does not mark an edit made during an upload as synced', async () => {
  const {deviceA, tripId} = await launchDevicePair();
  interceptRequest(deviceA, 'saveRecord', 'response', async () => {
    await setTripName(deviceA, tripId, 'Second');
    await setOnline(deviceA, false);
  });

  await setTripName(deviceA, tripId, 'First');
  await syncInOrder(deviceA);

  expect(getCloudZone(deviceA).records[tripId]?.payload).toContain('First');
  expect(await listTrips(deviceA)).toMatchObject([
    {name: 'Second', syncState: 'pending'},
  ]);
});

test('does not send a deletion that can still be undone', async () => {
  const {deviceA, deviceB, tripId} = await launchDevicePair();

  await markTripPendingDelete(deviceA.services.sql, tripId);
  await syncInOrder(deviceA, deviceB);

  expect(await listTripNames(deviceB)).toEqual(['Ride']);
});

test('leaves only a bare tombstone in iCloud after a deletion', async () => {
  const {deviceA, tripId} = await launchDevicePair();

  await deleteTripNow(deviceA, tripId);

  const {records, assets} = getCloudZone(deviceA);
  expect(assets).toEqual({});
  expect(records[tripId]?.payload).toBe(
    '{"deleted":true,"updatedAt":"2027-01-02T09:00:00.000Z"}',
  );
});

test('publishes nothing of a trip that is deleted while its points are read', async () => {
  const device = await launchDevice();
  const tripId = await addTrip(device, {pointCount: 1200});
  interruptAssetWrite(device, () => deleteTripNow(device, tripId));

  await setSyncEnabled(device, true);
  await syncInOrder(device);

  expect(countRequests(device, 'saveRecord')).toBe(0);
  expect(device.services.device.loggedErrors).toEqual([]);
});

test('sends nothing more after sync is turned off during an upload', async () => {
  const device = await launchSyncedDevice();
  interruptAssetWrite(device, () => setSyncEnabled(device, false));

  await addTrip(device);
  await waitUntilIdle();

  expect(countRequests(device, 'saveRecord')).toBe(0);
  expect(device.services.syncStore.files.size).toBe(0);
});

test.each(['request', 'response'] as const)(
  'creates no duplicate when an upload is retried after a lost %s',
  async phase => {
    const {deviceA, deviceB} = await launchDevicePair();
    interceptRequest(deviceA, 'saveRecord', phase, () => {
      throw new SyncError('offline', 'connection lost');
    });

    await addTrip(deviceA, {name: 'Walk'});
    await syncInOrder(deviceA, deviceB);

    expect(await listTripNames(deviceB)).toEqual(['Ride', 'Walk']);
    expect(await listRows(deviceB, 'track_points')).toHaveLength(6);
  },
);

test('sends a deletion although iCloud has no space for a new trip', async () => {
  const {cloud, deviceA, tripId} = await launchDevicePair();
  cloud.isStorageFull = true;
  await addTrip(deviceA, {name: 'Walk'});

  await deleteTripNow(deviceA, tripId);

  expect(getCloudZone(deviceA).assets).toEqual({});
  expect(getNotice(deviceA)).toBe('storageFull');
});

test('uploads the other trips when one lacks points', async () => {
  const device = await launchDevice();
  await addTrip(device, {id: 'damaged', pointCount: 3});
  await addTrip(device, {id: 'intact', pointCount: 4});
  await device.services.sql.executeQuery(
    "DELETE FROM track_points WHERE tripId = 'damaged' AND sequence = 1",
  );

  await setSyncEnabled(device, true);

  expect(Object.keys(getCloudZone(device).records)).toEqual(['intact']);
  expect(getNotice(device)).toBe('failed');
});
