import {launchTestApp, waitUntilIdle} from '../../../test/launchTestApp';
import {launchAndStartTrip} from '../../../test/recorderHelpers';
import {screenFocused} from '../slices/interfaceSlice';
import {pauseTrip} from '../thunks/recorderCommands';

function getRunningSensors({locationSource, sensorSource}) {
  return {
    location: locationSource.isWatching(),
    barometer: sensorSource.isWatching('pressure'),
  };
}

test.each([
  ['Speed', {location: true, barometer: true}],
  ['Compass', {location: true, barometer: false}],
  ['HeadUpDisplay', {location: true, barometer: false}],
  ['Level', {location: false, barometer: false}],
  ['Trips', {location: false, barometer: false}],
])('the %s screen runs the sensors %j', async (screenName, expected) => {
  const {services, store} = await launchTestApp();
  store.dispatch(screenFocused('Speed'));

  store.dispatch(screenFocused(screenName));

  expect(getRunningSensors(services)).toEqual(expected);
});

test('stops the sensors in the background without a recording', async () => {
  const {services, store} = await launchTestApp();
  store.dispatch(screenFocused('Speed'));

  services.appLifecycle.setAppState('background');

  expect(getRunningSensors(services)).toEqual({
    location: false,
    barometer: false,
  });
});

test('runs the sensors for a recording without any screen', async () => {
  const {services} = await launchAndStartTrip();

  expect(getRunningSensors(services)).toEqual({
    location: true,
    barometer: true,
  });
});

test('stops the sensors while the recording is paused', async () => {
  const {services, store} = await launchAndStartTrip();

  await store.dispatch(pauseTrip());

  expect(getRunningSensors(services)).toEqual({
    location: false,
    barometer: false,
  });
});

test('applies permissions from the system settings on return', async () => {
  const {services, store} = await launchTestApp();
  store.dispatch(screenFocused('Speed'));
  services.appLifecycle.setAppState('background');
  services.permissions.setState({motion: 'denied'});

  services.appLifecycle.setAppState('active');
  await waitUntilIdle();

  expect(getRunningSensors(services)).toEqual({
    location: true,
    barometer: false,
  });
});
