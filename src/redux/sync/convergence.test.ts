import fc from 'fast-check';
import {DEFAULT_ACCOUNT_ID} from '../../../test/createFakeSyncStore';
import {createFakeCloud} from '../../../test/fakeCloud';
import {waitUntilIdle} from '../../../test/launchTestApp';
import {
  addTrip,
  getCloudZone,
  getNotice,
  listRows,
  listTrips,
  setOnline,
  setSyncEnabled,
  syncInOrder,
} from '../../../test/syncDevices';
import {
  launchSteppedDevice,
  type SteppedDevice,
} from '../../../test/launchSteppedDevice';
import {findLocalVersion} from '../../database/syncMergeRepository';
import {
  buildEditMark,
  buildTombstoneStatements,
  buildTripUpdate,
  convertRowToTrip,
} from '../../database/tripRepository';
import type {Trip} from '../../domain/trip';
import type {SqlStatement} from '../../services/SqlDriver';
import {tripsChanged} from '../slices/tripsSlice';
import {syncNow} from '../thunks/syncThunks';

const CASE_COUNT = Number(process.env.SYNC_CASE_COUNT ?? 30);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = CASE_COUNT * 4000;
const POINT_COUNT = 3;
// Two equal clocks produce ties, and the third is an hour behind.
const START_TIMES_MS = [9, 9, 8].map(hour => Date.UTC(2027, 0, 2, hour));

/** Every version that a user created, and the points of every trip. */
interface History {
  versions: Trip[];
  points: {tripId: string}[];
}

type Action = (
  device: SteppedDevice,
  choice: number,
  history: History,
) => unknown;

async function logVersion(
  {services}: SteppedDevice,
  tripId: string,
  history: History,
) {
  history.versions.push((await findLocalVersion(services.sql, tripId)) as Trip);
}

function createEditAction(
  buildStatements: (tripId: string, choice: number) => SqlStatement[],
): Action {
  return async (device, choice, history) => {
    const {sql, clock} = device.services;
    const trips = await listTrips(device);
    const tripId = trips[choice % trips.length]?.id;
    if (tripId) {
      await sql.executeBatch([
        ...buildStatements(tripId, choice),
        buildEditMark(tripId, clock.getTimeMs()),
      ]);
      await logVersion(device, tripId, history);
      device.store.dispatch(tripsChanged({needsUpload: true}));
    }
  };
}

const ACTIONS = {
  async recordTrip(device, _choice, history) {
    const id = `trip-${String(history.versions.length).padStart(3, '0')}`;
    await addTrip(device, {id, pointCount: POINT_COUNT});
    await logVersion(device, id, history);
    const points = await listRows(device, 'track_points');
    history.points.push(...points.filter(point => point.tripId === id));
  },
  renameTrip: createEditAction((tripId, choice) => [
    buildTripUpdate(tripId, {name: `Name ${choice}`}),
  ]),
  deleteTrip: createEditAction(buildTombstoneStatements),
  requestSync({store}) {
    store.dispatch(syncNow());
  },
  advanceTime: ({services}) => services.clock.advanceTime(30_000),
  failCall: device => device.failNextCall(),
  killApp: device => device.relaunch(),
  setOnline: (device, choice) => setOnline(device, choice % 3 > 0),
  setSyncEnabled: (device, choice) => setSyncEnabled(device, choice % 3 > 0),
  setSignedIn: ({services}, choice) =>
    services.syncStore.setAccountId(choice % 3 > 0 ? DEFAULT_ACCOUNT_ID : null),
  setStorageFull({services}, choice) {
    services.syncStore.cloud.isStorageFull = choice % 3 === 0;
  },
  removeZone: ({services}) =>
    delete services.syncStore.cloud.zonesByAccountId[DEFAULT_ACCOUNT_ID],
} satisfies Record<string, Action>;

const ACTION_WEIGHTS: Record<keyof typeof ACTIONS, number> = {
  recordTrip: 4,
  renameTrip: 10,
  deleteTrip: 3,
  requestSync: 10,
  advanceTime: 3,
  failCall: 4,
  killApp: 2,
  setOnline: 3,
  setSyncEnabled: 1,
  setSignedIn: 1,
  setStorageFull: 1,
  removeZone: 1,
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name as keyof typeof ACTIONS),
      weight,
    })),
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(11),
  resumedCallCount: fc.nat(40),
});

/** The conflict rule, written independently of the engine's. */
function getExpectedTrips({versions}: History) {
  const getSortKey = (trip: Trip) => `${trip.updatedAt} ${trip.name}`;
  const winners = new Map<string, Trip>();
  for (const version of versions) {
    if (getSortKey(version) >= getSortKey(winners.get(version.id) ?? version)) {
      winners.set(version.id, {...version, syncState: 'synced'});
    }
  }
  return [...winners.values()].filter(trip => !trip.deleted);
}

async function expectOnlyCompleteTrips({services}: SteppedDevice) {
  const incompleteTrips = await services.sql.executeQuery(
    `SELECT id FROM visible_trips
      WHERE (SELECT count(*) FROM track_points WHERE tripId = visible_trips.id) <> ?`,
    [POINT_COUNT],
  );
  expect(incompleteTrips).toEqual([]);
}

async function removeFaults(device: SteppedDevice) {
  device.stopSuspending();
  device.services.syncStore.cloud.isStorageFull = false;
  device.services.syncStore.setAccountId(DEFAULT_ACCOUNT_ID);
  await setOnline(device, true);
  await setSyncEnabled(device, true);
}

async function expectConvergence(device: SteppedDevice, history: History) {
  const expectedTrips = getExpectedTrips(history);
  const expectedIds = expectedTrips.map(trip => trip.id);
  const trips = (await listTrips(device)).map(convertRowToTrip);

  expect(getNotice(device)).toBeNull();
  expect(new Set(trips)).toEqual(new Set(expectedTrips));
  expect(await listRows(device, 'track_points')).toEqual(
    history.points.filter(point => expectedIds.includes(point.tripId)),
  );
  expect(Object.keys(getCloudZone(device).assets).sort()).toEqual(expectedIds);
}

test(
  'three devices converge on the latest version of every trip, whatever fails',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {maxLength: 100, size: 'max'}),
        async steps => {
          const cloud = createFakeCloud(2);
          const history: History = {versions: [], points: []};
          const devices = await Promise.all(
            START_TIMES_MS.map(timeMs => launchSteppedDevice(cloud, timeMs)),
          );

          for (const step of steps) {
            const device = devices[step.deviceIndex] as SteppedDevice;
            await ACTIONS[step.actionName](device, step.choice, history);
            await waitUntilIdle();
            await device.resumeCalls(step.resumedCallCount);
            await expectOnlyCompleteTrips(device);
          }
          await Promise.all(devices.map(removeFaults));
          await syncInOrder(...devices, ...devices);
          await waitUntilIdle();

          for (const device of devices) {
            await expectConvergence(device, history);
            device.closeDatabase();
          }
        },
      ),
      {seed: SEED, numRuns: CASE_COUNT, unbiased: true},
    ),
  TIMEOUT_MS,
);
