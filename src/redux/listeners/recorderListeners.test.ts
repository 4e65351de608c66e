import {createFakePermissions} from '../../../dev/fakes/createFakePermissions';
import {waitUntilIdle} from '../../../test/launchTestApp';
import {
  launchAndStartTrip,
  stopAndReadTrip,
} from '../../../test/recorderHelpers';
import {moveNorth} from '../../../test/simulateMovement';
import {
  selectRecorderNotice,
  selectRecordingStatus,
} from '../slices/recorderSlice';
import {resumeTrip} from '../thunks/recorderCommands';

function startWithLocationPermission(location) {
  const permissions = createFakePermissions();
  permissions.setState({location});
  permissions.setPromptAnswer('deny');
  return launchAndStartTrip({permissions});
}

function getRecorderState({store}) {
  return {
    status: selectRecordingStatus(store.getState()),
    notice: selectRecorderNotice(store.getState()),
  };
}

test('records in the background with the Always permission', async () => {
  const app = await startWithLocationPermission('always');

  app.services.appLifecycle.setAppState('background');
  await moveNorth(app.services, {speedMps: 5, durationS: 120});

  expect((await stopAndReadTrip(app)).pointCount).toBe(121);
});

test('starts no trip without a location permission', async () => {
  const app = await startWithLocationPermission('denied');

  expect(getRecorderState(app).status).toBe('idle');
});

describe('with the When In Use permission', () => {
  test('Start asks for Always', async () => {
    const {services} = await startWithLocationPermission('whenInUse');

    expect(services.permissions.calls).toEqual(['locationAlways']);
  });

  test.each([
    ['background', {status: 'paused', notice: 'pausedInBackground'}],
    ['inactive', {status: 'recording', notice: null}],
  ])(
    'the app state %s leaves the recorder as %j',
    async (appState, expected) => {
      const app = await startWithLocationPermission('whenInUse');

      app.services.appLifecycle.setAppState(appState);
      await waitUntilIdle();

      expect(getRecorderState(app)).toEqual(expected);
    },
  );
});

describe('when the permission is revoked during a trip', () => {
  let app;

  beforeEach(async () => {
    app = await startWithLocationPermission('always');
    await moveNorth(app.services, {speedMps: 5, durationS: 10});
    app.services.permissions.setState({location: 'denied'});
    app.services.locationSource.emitPermissionDenied();
    await waitUntilIdle();
  });

  test('pauses and tells the user', () => {
    expect(getRecorderState(app)).toEqual({
      status: 'paused',
      notice: 'permissionRevoked',
    });
  });

  test('refuses Resume', async () => {
    await app.store.dispatch(resumeTrip());

    expect(getRecorderState(app).status).toBe('paused');
  });

  test('keeps the stored points', async () => {
    expect((await stopAndReadTrip(app)).pointCount).toBe(11);
  });
});
