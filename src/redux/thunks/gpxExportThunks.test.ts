import fc from 'fast-check';
import {generateRandomRide} from '../../../dev/sampleData/generateRandomRide';
import {storeSampleTrip} from '../../../dev/sampleData/storeSampleTrip';
import {
  buildGpx,
  buildGpxSegment,
  buildGpxTrack,
} from '../../../test/gpxBuilders';
import {
  launchTestApp,
  waitUntilIdle,
  type TestApp,
} from '../../../test/launchTestApp';
import {moveNorth} from '../../../test/simulateMovement';
import {
  getLastSharedText,
  importGpx,
  importIntoEmptyApp,
} from '../../../test/transferGpx';
import {listAllTrips} from '../../database/gpxRepository';
import {listSegments} from '../../database/segmentRepository';
import type {Trip} from '../../domain/trip';
import {
  selectHasExportFailed,
  selectRunningTransfer,
  transferCancelRequested,
} from '../slices/gpxTransferSlice';
import {selectToast} from '../slices/interfaceSlice';
import {settingsChanged} from '../slices/settingsSlice';
import {exportAllTrips, exportTrip} from './gpxExportThunks';
import {pauseTrip, resumeTrip, startTrip, stopTrip} from './recorderCommands';

async function launchWithRide(overrides: Partial<Trip> = {}) {
  const app = await launchTestApp();
  const trip = await storeSampleTrip(
    app.services,
    [generateRandomRide({pointCount: 600})],
    overrides,
  );
  return {...app, trip};
}

/** Records a climb with a wait before the first fix, a segment without points and a jump. */
async function launchWithRecordedTrip() {
  const app = await launchTestApp();
  const {services, store} = app;
  await store.dispatch(startTrip());
  services.clock.advanceTime(7000);
  services.sensorSource.emitPressure(950);
  await moveNorth(services, {speedMps: 5, durationS: 10});
  services.sensorSource.emitPressure(949);
  await moveNorth(services, {speedMps: 5, durationS: 10, northM: 50});
  for (const durationMs of [4000, 1000]) {
    await store.dispatch(pauseTrip());
    services.clock.advanceTime(60_000);
    await store.dispatch(resumeTrip());
    services.clock.advanceTime(durationMs);
  }
  await moveNorth(services, {speedMps: 3, durationS: 10, northM: 500});
  await moveNorth(services, {speedMps: 3, durationS: 10, northM: 9000});
  services.clock.advanceTime(3000);
  await store.dispatch(stopTrip());
  return app;
}

async function exportDocument(app: TestApp) {
  await app.store.dispatch(exportAllTrips());
  return getLastSharedText(app);
}

/** Returns all that a round trip must keep of the app's only trip. */
async function readTripContent({services: {sql}}: TestApp) {
  const [trip] = await listAllTrips(sql);
  return {
    trip: {
      ...trip,
      id: null,
      updatedAt: null,
      startAddress: null,
      endAddress: null,
    },
    segments: await listSegments(sql, trip?.id ?? ''),
    points: await sql.executeQuery(
      `SELECT segment, t, lat, lon, hAccM, speedMps, courseDeg, altGpsM, altFusedM, pressureHPa
        FROM track_points ORDER BY sequence`,
    ),
  };
}

async function expectExactRoundTrip(app: TestApp) {
  const otherApp = await launchTestApp();
  otherApp.services.clock.advanceTime(86_400_000);

  const report = await importGpx(otherApp, await exportDocument(app));

  expect(report.importedTripIds).toHaveLength(1);
  expect(await readTripContent(otherApp)).toEqual(await readTripContent(app));
}

describe('round trip', () => {
  test('keeps a recorded trip exactly', async () => {
    await expectExactRoundTrip(await launchWithRecordedTrip());
  });

  test.each([
    [
      'two segments without times',
      buildGpxSegment(() => ({timeS: null})).repeat(2),
    ],
    ['a flight', buildGpxSegment(index => ({northM: index * 500}))],
    [
      'an outlier as first point',
      buildGpxSegment(index => ({eastM: index ? 0 : 9000})),
    ],
  ])('keeps an imported trip with %s exactly', async (_kind, segments) => {
    const app = await launchTestApp();
    await importGpx(app, buildGpx(buildGpxTrack(segments)));

    await expectExactRoundTrip(app);
  });

  test('keeps any ride, name and time zone exactly', async () => {
    const names = fc
      .string({unit: 'grapheme', maxLength: 58})
      .map(text => `<${text}&`);
    const offsetsMinutes = fc.integer({min: -720, max: 840});

    await fc.assert(
      fc.asyncProperty(
        fc.nat(),
        names,
        offsetsMinutes,
        async (seed, name, utcOffsetMinutes) => {
          const app = await launchTestApp();
          const ride = generateRandomRide({pointCount: 80, seed});
          await storeSampleTrip(
            app.services,
            [ride.slice(0, 30), ride.slice(40)],
            {name, utcOffsetMinutes},
          );

          await expectExactRoundTrip(app);
        },
      ),
      {seed: 1, numRuns: 25},
    );
  });

  test('does not duplicate the recorded trip', async () => {
    const app = await launchWithRecordedTrip();

    const report = await importGpx(app, await exportDocument(app));

    expect(report).toMatchObject({
      importedTripIds: [],
      duplicateTripIds: [expect.any(String)],
    });
  });

  test('does not duplicate a synced trip on the antimeridian', async () => {
    const app = await launchTestApp();
    const ride = generateRandomRide({pointCount: 20}).map(point => ({
      ...point,
      lon: 180,
    }));
    const trip = await storeSampleTrip(app.services, [ride], {
      syncState: 'synced',
    });

    const report = await importGpx(app, await exportDocument(app));

    expect(report.duplicateTripIds).toEqual([trip.id]);
  });

  test('takes the total time from the points after an editor trimmed the file', async () => {
    const document = await exportDocument(await launchWithRide());

    const trips = await importIntoEmptyApp(
      document.replace(/(<trkpt.*\n){100}/, ''),
    );

    expect(trips).toMatchObject([{totalTimeS: 499}]);
  });

  test('drops the characters of a name that XML cannot hold', async () => {
    const document = await exportDocument(
      await launchWithRide({name: 'A\u0007 & B\uffff <1/2>'}),
    );

    expect(await importIntoEmptyApp(document)).toMatchObject([
      {name: 'A & B <1/2>'},
    ]);
  });
});

test('writes the same bytes in German as in English', async () => {
  const app = await launchWithRide();
  const englishDocument = await exportDocument(app);

  app.store.dispatch(settingsChanged({locale: 'de'}));

  expect(await exportDocument(app)).toBe(englishDocument);
});

test('exports every trip as a track of one file', async () => {
  const app = await launchWithRide({name: 'First'});
  await importGpx(app, buildGpx());

  const trips = await importIntoEmptyApp(await exportDocument(app));

  expect(trips.map(trip => trip.name)).toEqual(['First', 'Ride']);
});

test('shares one file after a double tap, and deletes it', async () => {
  const {store, services, trip} = await launchWithRide({name: 'Rhine loop'});

  await Promise.all([
    store.dispatch(exportTrip(trip.id)),
    store.dispatch(exportTrip(trip.id)),
  ]);

  expect(services.files.sharedFiles).toMatchObject([
    {name: '2026-06-01 Rhine loop.gpx'},
  ]);
  expect(services.files.listTemporaryPaths()).toEqual([]);
});

test('allows another transfer when the share sheet never reports back', async () => {
  const {store, services} = await launchWithRide();
  services.files.shareFile = () => new Promise(() => {});

  store.dispatch(exportAllTrips());
  await waitUntilIdle();

  expect(selectRunningTransfer(store.getState())).toBeNull();
});

test('shares and keeps no file when canceled', async () => {
  const {store, services} = await launchWithRide();
  services.files.setFault('stalled');
  const exporting = store.dispatch(exportAllTrips());
  await waitUntilIdle();

  store.dispatch(transferCancelRequested());
  services.files.setFault('none');
  await exporting;

  expect(services.files.sharedFiles).toEqual([]);
  expect(services.files.listTemporaryPaths()).toEqual([]);
  expect(store.getState().gpxTransfer).toEqual({status: 'idle'});
});

test('reports a failed write and shares no partial file', async () => {
  const {store, services} = await launchWithRide();
  services.files.setFault('failing', 3);

  await store.dispatch(exportAllTrips());

  expect(selectHasExportFailed(store.getState())).toBe(true);
  expect(services.files.sharedFiles).toEqual([]);
});

test('says so when there are no trips to export', async () => {
  const {store} = await launchTestApp();

  await store.dispatch(exportAllTrips());

  expect(selectToast(store.getState())).toEqual({
    messageKey: 'gpx.export.noTrips',
  });
});
