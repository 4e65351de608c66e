import fc from 'fast-check';
import {relaunchTestApp} from '../../../test/launchTestApp';
import {
  launchAndStartTrip,
  stopAndReadTrip,
} from '../../../test/recorderHelpers';
import {emitFix} from '../../../test/simulateMovement';
import {getLastSharedText, importIntoEmptyApp} from '../../../test/transferGpx';
import {
  selectRecording,
  selectRecordingStatistics,
} from '../slices/recorderSlice';
import {exportAllTrips} from './gpxExportThunks';
import {pauseTrip, resumeTrip} from './recorderCommands';

const eventArbitrary = fc.oneof(
  {weight: 1, arbitrary: fc.constantFrom('pause', 'resume', 'resume')},
  {
    weight: 10,
    arbitrary: fc.record({
      intervalMs: fc.constantFrom(0, 400, 1000, 1000, 1000, 15_000, -60_000),
      stepM: fc.constantFrom(0, 1, 3, 8, 30, -4, 300, 2000),
      hAccM: fc.constantFrom(-1, 4, 4, 4, 25, 80),
      speedMps: fc.constantFrom(-1, 0, 1.5, 9),
      pressureHPa: fc.integer({min: 950, max: 953}),
    }),
  },
);

const eventsArbitrary = fc.array(eventArbitrary, {maxLength: 60, size: 'max'});

async function playEvents({services, store}, events) {
  let northM = 0;
  for (const event of events) {
    if (typeof event === 'string') {
      await store.dispatch(event === 'pause' ? pauseTrip() : resumeTrip());
      continue;
    }
    northM += event.stepM;
    services.clock.advanceTime(event.intervalMs);
    services.sensorSource.emitPressure(event.pressureHPa);
    await emitFix(services, {
      northM,
      hAccM: event.hAccM,
      speedMps: event.speedMps,
    });
  }
}

function getTotals({store}) {
  const state = store.getState();
  return {
    ...selectRecordingStatistics(state),
    pointCount: selectRecording(state).filter.pointCount,
  };
}

test('totals recomputed after a kill at any moment equal the live ones', async () => {
  const property = fc.asyncProperty(eventsArbitrary, async events => {
    const app = await launchAndStartTrip();
    await playEvents(app, events);

    expect(getTotals(await relaunchTestApp(app))).toEqual(getTotals(app));
  });

  await fc.assert(property, {seed: 1, numRuns: 100});
});

test('moving time never exceeds total time', async () => {
  const property = fc.asyncProperty(eventsArbitrary, async events => {
    const app = await launchAndStartTrip();
    await playEvents(app, events);

    const {movingTimeS, totalTimeS} = getTotals(app);

    expect(movingTimeS).toBeLessThan(totalTimeS + 0.001);
  });

  await fc.assert(property, {seed: 2, numRuns: 100});
});

test('importing the export of any recording gives the same figures', async () => {
  const property = fc.asyncProperty(eventsArbitrary, async events => {
    const app = await launchAndStartTrip();
    await playEvents(app, [...events, 'pause']);
    const expectedTotals = getTotals(app);
    fc.pre((await stopAndReadTrip(app)) !== null);

    await app.store.dispatch(exportAllTrips());

    expect(await importIntoEmptyApp(getLastSharedText(app))).toMatchObject([
      expectedTotals,
    ]);
  });

  await fc.assert(property, {seed: 3, numRuns: 100});
});
