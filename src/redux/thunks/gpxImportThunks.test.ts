import {createFakeFiles} from '../../../dev/fakes/createFakeFiles';
import {
  buildGpx,
  buildGpxSegment,
  buildGpxTrack,
} from '../../../test/gpxBuilders';
import {
  launchTestApp,
  relaunchTestApp,
  waitUntilIdle,
  type TestApp,
} from '../../../test/launchTestApp';
import {moveNorth} from '../../../test/simulateMovement';
import {launchDevicePair, syncInOrder} from '../../../test/syncDevices';
import {
  buildMemoryFile,
  importGpx,
  importIntoEmptyApp,
} from '../../../test/transferGpx';
import {listAllTrips} from '../../database/gpxRepository';
import {buildTombstoneStatements} from '../../database/tripRepository';
import {
  selectImportReport,
  selectRunningTransfer,
  transferCancelRequested,
} from '../slices/gpxTransferSlice';
import {selectUndoableTripIds} from '../slices/tripDeletionSlice';
import {pickGpxFiles} from './gpxImportThunks';
import {startTrip, stopTrip} from './recorderCommands';
import {renameTrip} from './renameTrip';
import {deleteTrip, restoreTrips} from './tripDeletionThunks';

const ROUTE =
  '<rte><name>Plan</name><rtept lat="47" lon="9"/><rtept lat="47.01" lon="9"/></rte>';
const LONG_TRACK = buildGpxTrack(buildGpxSegment(undefined, 2000), 'Tour');

async function listTripNames({services}: TestApp) {
  return (await listAllTrips(services.sql)).map(trip => trip.name);
}

function listStoredTripRows({services}: TestApp) {
  return services.sql.executeQuery('SELECT visibility FROM trips');
}

/** Returns an app that has staged the first of two tracks and waits for its next chunk. */
async function launchWithStalledImport() {
  const app = await launchTestApp();
  app.services.files.setFault('stalled', 2);
  app.services.files.openFile(
    buildMemoryFile(buildGpx(buildGpxTrack() + LONG_TRACK)),
  );
  await waitUntilIdle();
  return app;
}

function resumeImport({services}: TestApp) {
  services.files.setFault('none');
  return waitUntilIdle();
}

describe('tracks and routes', () => {
  test.each([
    ['each track as a trip', buildGpxTrack() + LONG_TRACK, ['Ride', 'Tour']],
    ['the route of a file without tracks', ROUTE, ['Plan']],
    [
      'the route of a file whose track is empty',
      `${ROUTE}<trk><trkseg/></trk>`,
      ['Plan'],
    ],
    [
      'only the track of a file that also has a route',
      ROUTE + buildGpxTrack(),
      ['Ride'],
    ],
    [
      'the first 60 characters of a name',
      buildGpxTrack(undefined, 'é'.repeat(61)),
      ['é'.repeat(60)],
    ],
  ])('imports %s', async (_behavior, content, expectedNames) => {
    const trips = await importIntoEmptyApp(buildGpx(content));

    expect(trips.map(trip => trip.name)).toEqual(expectedNames);
  });
});

describe('duplicates', () => {
  test.each([
    ['timed', buildGpx()],
    ['untimed', buildGpx(ROUTE)],
  ])('recognizes a renamed %s trip a day later', async (_kind, document) => {
    const app = await launchTestApp();
    const [tripId = ''] = (await importGpx(app, document)).importedTripIds;
    await app.store.dispatch(renameTrip(tripId, 'Renamed'));
    app.services.clock.advanceTime(86_400_000);

    const report = await importGpx(app, document);

    expect(report).toEqual({
      importedTripIds: [],
      duplicateTripIds: [tripId],
      failures: [],
    });
    expect(await listStoredTripRows(app)).toHaveLength(1);
  });

  test.each([
    ['timed', buildGpx()],
    ['untimed', buildGpx(ROUTE)],
  ])('recognizes a synced %s trip', async (_kind, document) => {
    const {deviceA, deviceB} = await launchDevicePair();
    const [tripId] = (await importGpx(deviceA, document)).importedTripIds;
    await syncInOrder(deviceA, deviceB);

    const report = await importGpx(deviceB, document);

    expect(report.duplicateTripIds).toEqual([tripId]);
  });

  test('imports the same route ridden at another time', async () => {
    const app = await launchTestApp();

    await importGpx(
      app,
      buildGpx(),
      buildGpx().replace(/2026-06-01/g, '2026-06-02'),
    );

    expect(await listTripNames(app)).toEqual(['Ride', 'Ride']);
  });

  test('leaves one copy when Undo follows the import of a deleted trip', async () => {
    const app = await launchTestApp();
    const {importedTripIds} = await importGpx(app, buildGpx());
    await app.store.dispatch(deleteTrip(importedTripIds[0]));
    await importGpx(app, buildGpx());

    await app.store.dispatch(
      restoreTrips(selectUndoableTripIds(app.store.getState())),
    );

    expect(await listTripNames(app)).toEqual(['Ride']);
  });

  test('imports a deleted trip again', async () => {
    const app = await launchTestApp();
    const [tripId = ''] = (await importGpx(app, buildGpx())).importedTripIds;
    await app.services.sql.executeBatch(buildTombstoneStatements(tripId));

    await importGpx(app, buildGpx());

    expect(await listTripNames(app)).toEqual(['Ride']);
  });
});

describe('failures', () => {
  test.each([
    ['onlyWaypoints', buildGpx('<wpt lat="47" lon="9"/>')],
    ['noTracks', buildGpx(buildGpxTrack(buildGpxSegment(undefined, 1)))],
    ['malformed', buildGpx(`${buildGpxTrack()}${LONG_TRACK}</trk>`)],
  ])('reports %s and leaves no row or file', async (code, document) => {
    const app = await launchTestApp();

    const {failures} = await importGpx(app, document);

    expect(failures).toMatchObject([{fileName: 'ride.gpx', code}]);
    expect(await listStoredTripRows(app)).toEqual([]);
    expect(app.services.files.listTemporaryPaths()).toEqual([]);
  });

  test('reports a file that cannot be read', async () => {
    const app = await launchTestApp();
    app.services.files.setFault('failing');

    expect((await importGpx(app, buildGpx())).failures).toMatchObject([
      {code: 'unreadable'},
    ]);
  });

  test('reports full storage', async () => {
    const app = await launchTestApp();
    app.services.sql.setStorageFault('full');

    expect((await importGpx(app, buildGpx())).failures).toMatchObject([
      {code: 'storage'},
    ]);
  });

  test('imports the files after a refused one', async () => {
    const app = await launchTestApp();

    await importGpx(app, 'not XML', buildGpx());

    expect(await listTripNames(app)).toEqual(['Ride']);
  });
});

describe('a running import', () => {
  test('hides its trips', async () => {
    const app = await launchWithStalledImport();

    expect(await listStoredTripRows(app)).toEqual([{visibility: 'staged'}]);
  });

  test('reports partial progress', async () => {
    const app = await launchWithStalledImport();

    const percent = selectRunningTransfer(app.store.getState())?.percent;

    expect(percent).toBeGreaterThan(0);
    expect(percent).toBeLessThan(50);
  });

  test('leaves no row, file or report when canceled', async () => {
    const app = await launchWithStalledImport();

    app.store.dispatch(transferCancelRequested());
    await resumeImport(app);

    expect(await listStoredTripRows(app)).toEqual([]);
    expect(app.services.files.listTemporaryPaths()).toEqual([]);
    expect(app.store.getState().gpxTransfer).toEqual({status: 'idle'});
  });

  test('leaves no row when the app is killed', async () => {
    const app = await relaunchTestApp(await launchWithStalledImport());

    expect(await listStoredTripRows(app)).toEqual([]);
  });

  test('lets a trip be recorded meanwhile', async () => {
    const app = await launchWithStalledImport();
    await app.store.dispatch(startTrip());

    await moveNorth(app.services, {speedMps: 5, durationS: 10});
    await resumeImport(app);
    await moveNorth(app.services, {speedMps: 5, durationS: 10, northM: 50});
    await app.store.dispatch(stopTrip());

    const trips = await listAllTrips(app.services.sql);
    expect(trips.map(trip => Math.round(trip.distanceM))).toEqual([
      1000, 19_990, 100,
    ]);
  });

  test('is followed by a file that is opened meanwhile', async () => {
    const app = await launchWithStalledImport();

    app.services.files.openFile(buildMemoryFile(buildGpx(ROUTE)));
    await resumeImport(app);

    expect(await listTripNames(app)).toEqual(['Ride', 'Tour', 'Plan']);
  });
});

test('imports the file that launches the app', async () => {
  const files = createFakeFiles();
  files.openFile(buildMemoryFile(buildGpx()));

  expect(await listTripNames(await launchTestApp({files}))).toEqual(['Ride']);
});

test('shows no report when the user closes the picker', async () => {
  const {store} = await launchTestApp();

  await store.dispatch(pickGpxFiles());
  await waitUntilIdle();

  expect(selectImportReport(store.getState())).toBeNull();
});
