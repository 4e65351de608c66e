import {
  launchTestApp,
  relaunchTestApp,
  waitUntilIdle,
  type TestApp,
} from '../../../test/launchTestApp';
import {emitFix, moveNorth} from '../../../test/simulateMovement';
import {createRecording} from '../../domain/recording/recording';
import {recordingStarted} from '../slices/recorderSlice';
import {settingsChanged} from '../slices/settingsSlice';
import {
  pauseTrip,
  resumeTrip,
  startTrip,
  stopTrip,
} from '../thunks/recorderCommands';

let app: TestApp;

async function dispatchAndWait(action) {
  await app.store.dispatch(action);
  await waitUntilIdle();
}

async function advanceTime(durationMs: number) {
  app.services.clock.advanceTime(durationMs);
  await waitUntilIdle();
}

async function setAppState(appState) {
  app.services.appLifecycle.setAppState(appState);
  await waitUntilIdle();
}

async function recordAt10Mps(durationS: number) {
  await dispatchAndWait(startTrip());
  await moveNorth(app.services, {speedMps: 10, durationS});
}

function getContent() {
  return app.services.liveActivity.getContent();
}

beforeEach(async () => {
  app = await launchTestApp();
  await dispatchAndWait(settingsChanged({speedUnit: 'kmh'}));
});

describe('figures', () => {
  test('shows speed, elapsed time and distance', async () => {
    await recordAt10Mps(60);

    expect(getContent()).toMatchObject({
      statusText: 'Recording',
      speed: {label: 'Speed', value: '36', unit: 'km/h'},
      elapsedTime: {label: 'Time', value: '1:00'},
      // The update at 60 s precedes that second's fix.
      distance: {label: 'Distance', value: '0.59', unit: 'km'},
    });
  });

  test('sends 12 updates for 60 s of fixes', async () => {
    await recordAt10Mps(60);

    expect(app.services.liveActivity.callCounts).toEqual({
      start: 1,
      update: 12,
    });
  });

  test('holds back a unit change until 5 s after the last update', async () => {
    await recordAt10Mps(5);

    await dispatchAndWait(settingsChanged({speedUnit: 'mph'}));
    await advanceTime(4999);

    expect(getContent().speed.unit).toBe('km/h');
  });

  test('applies a unit change while paused', async () => {
    await recordAt10Mps(5);
    await dispatchAndWait(pauseTrip());

    await dispatchAndWait(settingsChanged({speedUnit: 'mph'}));
    await advanceTime(5000);

    expect(getContent().distance.unit).toBe('mi');
  });

  test('updates from fixes in the background when no timer fires', async () => {
    app.services.clock.setTimer = () => () => {};
    await dispatchAndWait(startTrip());
    await setAppState('background');

    await moveNorth(app.services, {speedMps: 10, durationS: 20});

    expect(app.services.liveActivity.callCounts.update).toBe(4);
  });

  test('keeps updating after the device clock is set back', async () => {
    await recordAt10Mps(5);
    await advanceTime(-3_600_000);

    await moveNorth(app.services, {northM: 60, speedMps: 20, durationS: 5});

    expect(getContent().speed.value).toBe('72');
  });

  test('shows a dash for the speed of a Poor fix', async () => {
    await recordAt10Mps(5);
    await advanceTime(1000);

    await emitFix(app.services, {northM: 60, speedMps: 10, hAccM: 40});
    await advanceTime(4000);

    expect(getContent().speed).toMatchObject({value: '—', unit: ''});
  });

  test('shows a dash for the speed 15 s after the last fix', async () => {
    await recordAt10Mps(5);

    await advanceTime(15_000);

    expect(getContent().speed.value).toBe('—');
  });

  test('keeps the stale date 30 s ahead while no fix arrives', async () => {
    await recordAt10Mps(5);

    await advanceTime(120_000);

    expect(getContent().staleAtMs).toBe(
      app.services.clock.getTimeMs() + 30_000,
    );
  });
});

describe('pause', () => {
  test('sends a pause at once, without a stale date', async () => {
    await recordAt10Mps(6);

    await dispatchAndWait(pauseTrip());

    expect(getContent()).toMatchObject({
      isPaused: true,
      statusText: 'Paused',
      speed: {value: '—'},
      elapsedTime: {value: '0:06'},
      staleAtMs: undefined,
    });
  });

  test('sends the pause that foreground-only permission causes', async () => {
    app.services.permissions.setState({location: 'whenInUse'});
    app.services.permissions.setPromptAnswer('deny');
    await setAppState('active');
    await recordAt10Mps(6);

    await setAppState('background');

    expect(getContent().isPaused).toBe(true);
  });

  test('sends nothing more while paused', async () => {
    await dispatchAndWait(startTrip());
    await dispatchAndWait(pauseTrip());

    await advanceTime(60_000);

    expect(app.services.liveActivity.callCounts.update).toBe(1);
  });

  test('resumes at once, with a timer that excludes the pause', async () => {
    await recordAt10Mps(6);
    await dispatchAndWait(pauseTrip());
    await advanceTime(2000);

    await dispatchAndWait(resumeTrip());

    expect(getContent()).toMatchObject({
      isPaused: false,
      timerStartMs: app.services.clock.getTimeMs() - 6000,
    });
  });
});

describe('life cycle', () => {
  test('ends on Stop', async () => {
    await recordAt10Mps(6);

    await dispatchAndWait(stopTrip());

    expect(getContent()).toBeNull();
  });

  test('ends an activity whose start was still pending at Stop', async () => {
    const {liveActivity, clock} = app.services;
    const {startActivity} = liveActivity;
    liveActivity.startActivity = async content => {
      await new Promise<void>(resolve => clock.setTimer(resolve, 1000));
      await startActivity(content);
    };
    await dispatchAndWait(startTrip());

    await dispatchAndWait(stopTrip());
    await advanceTime(1000);

    expect(liveActivity.callCounts.start).toBe(1);
    expect(getContent()).toBeNull();
  });

  test('ends when the setting is turned off during a trip', async () => {
    await recordAt10Mps(6);

    await dispatchAndWait(settingsChanged({liveActivity: false}));

    expect(getContent()).toBeNull();
  });

  test('starts when the setting is turned on during a trip', async () => {
    await dispatchAndWait(settingsChanged({liveActivity: false}));
    await recordAt10Mps(7);

    await dispatchAndWait(settingsChanged({liveActivity: true}));

    expect(getContent().elapsedTime.value).toBe('0:07');
  });

  test('reuses the activity when a trip rolls over in the background', async () => {
    await recordAt10Mps(10);
    await setAppState('background');
    const nextRecording = createRecording(
      'next-trip',
      app.services.clock.getTimeMs(),
    );

    await dispatchAndWait(recordingStarted(nextRecording));
    await advanceTime(5000);

    expect(app.services.liveActivity.callCounts.start).toBe(1);
    expect(getContent().elapsedTime.value).toBe('0:05');
  });

  test('ends the orphan activity when the app is terminated while recording and relaunched', async () => {
    await recordAt10Mps(6);
    expect(getContent()).not.toBeNull();

    app = await relaunchTestApp(app);

    expect(getContent()).toBeNull();
  });

  test('starts again when an interrupted trip is resumed', async () => {
    await recordAt10Mps(6);
    app = await relaunchTestApp(app);

    await dispatchAndWait(resumeTrip());

    expect(getContent().elapsedTime.value).toBe('0:06');
  });

  test('requests no activity in the background after iOS has ended one', async () => {
    await recordAt10Mps(6);
    await setAppState('background');

    app.services.liveActivity.dismissActivity();
    await advanceTime(10_000);

    expect(getContent()).toBeNull();
  });

  test('replaces an activity that iOS has ended when the app becomes active', async () => {
    await recordAt10Mps(6);
    await setAppState('background');
    app.services.liveActivity.dismissActivity();

    await setAppState('active');

    expect(getContent().statusText).toBe('Recording');
  });
});
