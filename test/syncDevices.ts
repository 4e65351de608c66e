import {createFakeConnectivity} from '../dev/fakes/createFakeConnectivity';
import {storeSampleTrip} from '../dev/sampleData/storeSampleTrip';
import {markTripPendingDelete} from '../src/database/pendingDeleteRepository';
import {TRIP_COLUMNS, type TripRow} from '../src/database/tripRepository';
import type {Trip} from '../src/domain/trip';
import {selectSyncNotice} from '../src/redux/selectors/selectSyncNotice';
import {settingsChanged} from '../src/redux/slices/settingsSlice';
import {tripsChanged} from '../src/redux/slices/tripsSlice';
import {renameTrip} from '../src/redux/thunks/renameTrip';
import {syncNow} from '../src/redux/thunks/syncThunks';
import {completeDeletions} from '../src/redux/thunks/tripDeletionThunks';
import {
  createFakeSyncStore,
  DEFAULT_ACCOUNT_ID,
  type RequestName,
} from './createFakeSyncStore';
import {createFakeCloud, getZone} from './fakeCloud';
import {
  launchTestApp,
  waitUntilIdle,
  type TestApp,
  type TestServices,
} from './launchTestApp';
import {buildMeasurement} from './trackBuilders';

// Each action resolves after the sync that it starts, unless a request hook stalls that sync.

export function launchDevice(
  cloud = createFakeCloud(),
  overrides: Partial<TestServices> = {},
) {
  const connectivity = createFakeConnectivity();
  const syncStore = createFakeSyncStore(connectivity, cloud);
  return launchTestApp({connectivity, syncStore, ...overrides});
}

export function setSyncEnabled({store}: TestApp, syncEnabled: boolean) {
  store.dispatch(settingsChanged({syncEnabled}));
  return waitUntilIdle();
}

export async function launchSyncedDevice(cloud = createFakeCloud()) {
  const device = await launchDevice(cloud);
  await setSyncEnabled(device, true);
  return device;
}

/** Returns two devices with sync on, which both hold the trip "Ride". */
export async function launchDevicePair() {
  const cloud = createFakeCloud();
  const deviceA = await launchSyncedDevice(cloud);
  const tripId = await addTrip(deviceA);
  const deviceB = await launchSyncedDevice(cloud);
  return {cloud, deviceA, deviceB, tripId};
}

export async function addTrip(
  {services, store}: TestApp,
  {pointCount = 3, ...fields}: Partial<Trip> = {},
) {
  const measurements = Array.from({length: pointCount}, (_, timeS) =>
    buildMeasurement({timeS, northM: 5 * timeS}),
  );
  const trip = await storeSampleTrip(services, [measurements], {
    name: 'Ride',
    ...fields,
  });
  store.dispatch(tripsChanged({needsUpload: true}));
  await waitUntilIdle();
  return trip.id;
}

export async function setTripName(
  {store}: TestApp,
  tripId: string,
  name: string,
) {
  await store.dispatch(renameTrip(tripId, name));
  await waitUntilIdle();
}

/** Deletes a trip as if its Undo had expired. */
export async function deleteTripNow(
  {services, store}: TestApp,
  tripId: string,
) {
  await markTripPendingDelete(services.sql, tripId);
  await store.dispatch(completeDeletions([tripId]));
  await waitUntilIdle();
}

export function setOnline({services}: TestApp, isOnline: boolean) {
  services.connectivity.setIsOnline(isOnline);
  return waitUntilIdle();
}

export function advanceTime({services}: TestApp, durationMs: number) {
  services.clock.advanceTime(durationMs);
  return waitUntilIdle();
}

export async function syncInOrder(...devices: TestApp[]) {
  for (const {store} of devices) {
    await store.dispatch(syncNow());
  }
}

/** Runs `action` once, at `phase` of the next request with this name. */
export function interceptRequest(
  {services: {syncStore}}: TestApp,
  name: RequestName,
  phase: 'request' | 'response',
  action: () => unknown,
) {
  syncStore.setRequestHook(async (currentName, currentPhase) => {
    if (currentName === name && currentPhase === phase) {
      syncStore.setRequestHook(null);
      await action();
    }
  });
}

export function countRequests({services}: TestApp, name: RequestName) {
  return services.syncStore.requestLog.filter(entry => entry === name).length;
}

export function getNotice({store}: TestApp) {
  return selectSyncNotice(store.getState());
}

export function getCloudZone({services}: TestApp) {
  return getZone(services.syncStore.cloud, DEFAULT_ACCOUNT_ID);
}

export function listTrips({services}: TestApp) {
  return services.sql.executeQuery<TripRow>(
    `SELECT ${TRIP_COLUMNS} FROM visible_trips ORDER BY name, id`,
  );
}

export async function listTripNames(device: TestApp) {
  return (await listTrips(device)).map(trip => trip.name);
}

export function listRows({services}: TestApp, table: string) {
  return services.sql.executeQuery<{tripId: string}>(
    `SELECT * FROM ${table} ORDER BY 1, 2`,
  );
}
