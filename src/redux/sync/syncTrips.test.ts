import {DEFAULT_ACCOUNT_ID} from '../../../test/createFakeSyncStore';
import {createFakeCloud, createZone, getZone} from '../../../test/fakeCloud';
import {waitUntilIdle, type TestApp} from '../../../test/launchTestApp';
import {
  addTrip,
  advanceTime,
  countRequests,
  deleteTripNow,
  getCloudZone,
  getNotice,
  interceptRequest,
  launchDevice,
  launchDevicePair,
  launchSyncedDevice,
  listTripNames,
  setSyncEnabled,
  setTripName,
  syncInOrder,
} from '../../../test/syncDevices';
import {writeSettings} from '../../database/settingsRepository';

function setAccount({services}: TestApp, accountId: string | null) {
  services.syncStore.setAccountId(accountId);
  return waitUntilIdle();
}

test('fetches every page of changes', async () => {
  const cloud = createFakeCloud(2);
  const deviceA = await launchSyncedDevice(cloud);
  for (const name of ['1', '2', '3', '4', '5']) {
    await addTrip(deviceA, {name});
  }

  const deviceB = await launchSyncedDevice(cloud);

  expect(await listTripNames(deviceB)).toEqual(['1', '2', '3', '4', '5']);
  expect(countRequests(deviceB, 'fetchChanges')).toBe(3);
});

test('keeps the trips and explains after signing out', async () => {
  const {deviceA} = await launchDevicePair();

  await setAccount(deviceA, null);

  expect(await listTripNames(deviceA)).toEqual(['Ride']);
  expect(getNotice(deviceA)).toBe('signedOut');
});

test('resumes after signing in to the same account', async () => {
  const device = await launchSyncedDevice();
  await setAccount(device, null);
  const tripId = await addTrip(device);

  await setAccount(device, DEFAULT_ACCOUNT_ID);

  expect(Object.keys(getCloudZone(device).assets)).toEqual([tripId]);
});

test('turns off and sends nothing when the account changes', async () => {
  const {cloud, deviceA} = await launchDevicePair();

  await setAccount(deviceA, 'account-b');
  await addTrip(deviceA, {name: 'Walk'});

  expect(getNotice(deviceA)).toBe('accountChanged');
  expect(cloud.zonesByAccountId['account-b']).toBeUndefined();
  expect(await listTripNames(deviceA)).toEqual(['Ride', 'Walk']);
});

test('sends nothing to an account that signs in during a run', async () => {
  const {cloud, deviceA} = await launchDevicePair();
  createZone(cloud, 'account-b');
  interceptRequest(deviceA, 'fetchChanges', 'response', () =>
    deviceA.services.syncStore.setAccountId('account-b'),
  );

  await addTrip(deviceA, {name: 'Walk'});

  expect(getZone(cloud, 'account-b').records).toEqual({});
  expect(getNotice(deviceA)).toBe('accountChanged');
});

test('detects another account before an upload, without any notification', async () => {
  const device = await launchSyncedDevice();
  interceptRequest(device, 'fetchChanges', 'response', () => {
    device.services.syncStore.getAccountId = async () => 'account-b';
  });

  await addTrip(device);

  expect(countRequests(device, 'saveRecord')).toBe(0);
  expect(getNotice(device)).toBe('accountChanged');
});

test('uploads every trip to the new account once the user turns sync on', async () => {
  const {cloud, deviceA, tripId} = await launchDevicePair();
  await setAccount(deviceA, 'account-b');

  await setSyncEnabled(deviceA, true);

  expect(Object.keys(getZone(cloud, 'account-b').assets)).toEqual([tripId]);
});

test('stays off after a relaunch even if writing syncEnabled failed', async () => {
  const {cloud, deviceA} = await launchDevicePair();
  const {sql, keyValueStorage} = deviceA.services;
  await setAccount(deviceA, 'account-b');
  await writeSettings(keyValueStorage, {syncEnabled: true});

  const device = await launchDevice(cloud, {sql, keyValueStorage});

  expect(getNotice(device)).toBe('accountChanged');
  expect(countRequests(device, 'createZone')).toBe(0);
});

test('turns off and keeps the trips when the user deletes the iCloud data', async () => {
  const {cloud, deviceA} = await launchDevicePair();
  cloud.zonesByAccountId[DEFAULT_ACCOUNT_ID] = 'deletedByUser';

  await syncInOrder(deviceA, deviceA);

  expect(getNotice(deviceA)).toBe('dataDeleted');
  expect(cloud.zonesByAccountId[DEFAULT_ACCOUNT_ID]).toBe('deletedByUser');
  expect(await listTripNames(deviceA)).toEqual(['Ride']);
});

test('uploads every trip again when the zone is missing', async () => {
  const {cloud, deviceA, tripId} = await launchDevicePair();
  delete cloud.zonesByAccountId[DEFAULT_ACCOUNT_ID];

  await syncInOrder(deviceA);

  expect(Object.keys(getCloudZone(deviceA).assets)).toEqual([tripId]);
});

test('uploads every trip again when another device has recreated the zone', async () => {
  const {cloud, deviceA, tripId} = await launchDevicePair();
  delete cloud.zonesByAccountId[DEFAULT_ACCOUNT_ID];
  await launchSyncedDevice(cloud);

  await syncInOrder(deviceA);

  expect(Object.keys(getCloudZone(deviceA).assets)).toEqual([tripId]);
});

test('restores the points after a rename matched a tag in a recreated zone', async () => {
  const {cloud, deviceA, deviceB, tripId} = await launchDevicePair();
  await advanceTime(deviceA, 1000);
  await setTripName(deviceA, tripId, 'Second version');
  // The tombstone becomes the second version in the new zone, and so has the same tag.
  interceptRequest(deviceA, 'saveRecord', 'request', async () => {
    delete cloud.zonesByAccountId[DEFAULT_ACCOUNT_ID];
    await syncInOrder(deviceB);
    await deleteTripNow(deviceB, tripId);
  });

  await setTripName(deviceA, tripId, 'Commute');
  await syncInOrder(deviceA, deviceB);

  expect(await listTripNames(deviceB)).toEqual(['Commute']);
});

test('transfers no trip again after its change token expires', async () => {
  const {deviceB} = await launchDevicePair();
  await deviceB.services.sql.executeQuery(
    "UPDATE sync_state SET changeToken = 'expired:1'",
  );

  await syncInOrder(deviceB);

  expect(getNotice(deviceB)).toBeNull();
  expect(countRequests(deviceB, 'downloadAsset')).toBe(1);
  expect(countRequests(deviceB, 'saveRecord')).toBe(0);
});
