import {waitUntilIdle, type TestApp} from '../../../test/launchTestApp';
import {
  addTrip,
  advanceTime,
  countRequests,
  getNotice,
  interceptRequest,
  launchDevice,
  launchDevicePair,
  launchSyncedDevice,
  listTripNames,
  setOnline,
  setSyncEnabled,
  syncInOrder,
} from '../../../test/syncDevices';
import {SyncError} from '../../domain/sync/SyncError';
import {selectSettings} from '../slices/settingsSlice';
import {syncNow} from '../thunks/syncThunks';

function reenterForeground({services}: TestApp) {
  services.appLifecycle.setAppState('background');
  services.appLifecycle.setAppState('active');
  return waitUntilIdle();
}

async function reconnectDevice(device: TestApp) {
  await setOnline(device, false);
  await setOnline(device, true);
}

/** Fails every fetch, and returns the seconds at which one is sent within `durationS`. */
async function listFetchTimesS(
  device: TestApp,
  error: Error,
  durationS: number,
) {
  const fetchTimesS: number[] = [];
  let timeS = 0;
  device.services.syncStore.setRequestHook(name => {
    if (name === 'fetchChanges') {
      fetchTimesS.push(timeS);
      throw error;
    }
  });
  await syncInOrder(device);
  for (timeS = 1; timeS <= durationS; timeS += 1) {
    await advanceTime(device, 1000);
  }
  return fetchTimesS;
}

test('sends nothing by default', async () => {
  const device = await launchDevice();

  await addTrip(device);
  await reenterForeground(device);
  await reconnectDevice(device);
  await syncInOrder(device);

  expect(device.services.syncStore.requestLog).toEqual([]);
});

test('keeps downloaded trips when it is turned off', async () => {
  const {deviceB} = await launchDevicePair();

  await setSyncEnabled(deviceB, false);

  expect(await listTripNames(deviceB)).toEqual(['Ride']);
});

test('stores the time of a completed run', async () => {
  const {store} = await launchSyncedDevice();

  expect(selectSettings(store.getState()).lastSyncAt).toBe(
    '2027-01-02T09:00:00.000Z',
  );
});

test.each([
  ['foreground', reenterForeground],
  ['reconnect', reconnectDevice],
])('runs on %s', async (_title, triggerRun) => {
  const {deviceA, deviceB} = await launchDevicePair();
  await addTrip(deviceA, {name: 'Walk'});

  await triggerRun(deviceB);

  expect(await listTripNames(deviceB)).toEqual(['Ride', 'Walk']);
});

test('runs once at launch', async () => {
  const {cloud, deviceA} = await launchDevicePair();
  const {sql, keyValueStorage} = deviceA.services;

  const device = await launchDevice(cloud, {sql, keyValueStorage});

  expect(countRequests(device, 'fetchChanges')).toBe(1);
});

test('serves all requests made during a run with one later run', async () => {
  const device = await launchSyncedDevice();
  const laterRuns: Promise<void>[] = [];
  let fetchCountDuringRun = 0;
  interceptRequest(device, 'fetchChanges', 'response', async () => {
    laterRuns.push(device.store.dispatch(syncNow()));
    laterRuns.push(device.store.dispatch(syncNow()));
    await waitUntilIdle();
    fetchCountDuringRun = countRequests(device, 'fetchChanges');
  });

  await syncInOrder(device);
  await Promise.all(laterRuns);

  expect(fetchCountDuringRun).toBe(2);
  expect(countRequests(device, 'fetchChanges')).toBe(3);
});

test('sends no request while offline', async () => {
  const device = await launchDevice();
  await setOnline(device, false);

  await setSyncEnabled(device, true);

  expect(device.services.syncStore.requestLog).toEqual([]);
  expect(getNotice(device)).toBe('offline');
});

test('doubles the delay after each failure', async () => {
  const device = await launchSyncedDevice();
  const error = new SyncError('offline', 'connection lost');

  expect(await listFetchTimesS(device, error, 80)).toEqual([0, 5, 15, 35, 75]);
});

test('retries after the delay that iCloud demands', async () => {
  const device = await launchSyncedDevice();
  const error = new SyncError('busy', 'rate limited', 30_000);

  expect(await listFetchTimesS(device, error, 70)).toEqual([0, 30, 60]);
});

test('starts no other run during the delay that iCloud demands', async () => {
  const device = await launchDevice();
  interceptRequest(device, 'fetchChanges', 'request', () => {
    throw new SyncError('busy', 'rate limited', 30_000);
  });
  await setSyncEnabled(device, true);

  await addTrip(device);

  expect(countRequests(device, 'fetchChanges')).toBe(1);
});

test('abandons a request that has no response after 60 s', async () => {
  const device = await launchDevice();
  interceptRequest(
    device,
    'fetchChanges',
    'request',
    () => new Promise(() => {}),
  );
  await setSyncEnabled(device, true);

  await advanceTime(device, 60_000);

  expect(getNotice(device)).toBe('offline');
});
