import {screen} from '@testing-library/react-native';
import {createTestServices} from '../../test/launchTestApp';
import {
  actAndWait,
  layOutInstrument,
  pressControl,
  renderApp,
} from '../../test/renderApp';
import {emitFix} from '../../test/simulateMovement';

async function renderWithPermissions(permissionState) {
  const services = await createTestServices();
  services.permissions.setState(permissionState);
  services.permissions.setPromptAnswer('deny');
  return renderApp({services});
}

test('shows a dash while the signal is Poor', async () => {
  const services = await renderApp();
  layOutInstrument();

  await actAndWait(() => emitFix(services, {speedMps: 10, hAccM: 45}));

  expect(screen.getByText('GPS Poor')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current speed unknown')).toHaveTextContent('—');
});

test.each([
  ['mps', '36 km/h'],
  ['kmh', '22 mph'],
  ['mph', '10 m/s'],
])('the unit switch goes from %s to %s', async (speedUnit, expected) => {
  const services = await renderApp({settings: {speedUnit}});
  layOutInstrument();
  await actAndWait(() => emitFix(services, {speedMps: 10}));

  await pressControl('button', /^Speed unit/);

  expect(screen.getByLabelText(`Current speed: ${expected}`)).toBeOnTheScreen();
});

test('shows the pressure in hPa', async () => {
  const services = await renderApp();

  await actAndWait(() => services.sensorSource.emitPressure(964.83));

  expect(screen.getByLabelText('Pressure: 964.8 hPa')).toBeOnTheScreen();
});

test('elapsed time rises each second without fixes', async () => {
  const services = await renderApp();
  await pressControl('button', 'Start');

  for (const expected of ['0:01', '0:02', '0:03']) {
    await actAndWait(() => services.clock.advanceTime(1000));

    expect(screen.getByLabelText(`Time: ${expected}`)).toBeOnTheScreen();
  }
});

test.each(['Compass', 'Speed', 'Level', 'Trips', 'Settings'])(
  'shows the recording banner on %s',
  async tabName => {
    await renderApp();
    await pressControl('button', 'Start');

    await pressControl('tab', tabName);

    expect(
      screen.getByRole('button', {name: /^Recording, 0:00/}),
    ).toBeOnTheScreen();
  },
);

test('warns that locking pauses a trip under the When In Use permission', async () => {
  await renderWithPermissions({location: 'whenInUse'});

  await pressControl('button', 'Start');

  expect(
    screen.getByText(/Locking the phone will pause this trip/),
  ).toBeOnTheScreen();
});

test('warns when Precise Location is off', async () => {
  await renderWithPermissions({isLocationPrecise: false});

  expect(screen.getByText(/Precise Location is off/)).toBeOnTheScreen();
});

test('offers the system settings when location is denied', async () => {
  const services = await renderWithPermissions({location: 'denied'});

  await pressControl('button', 'Open Settings');

  expect(services.permissions.calls).toEqual(['openSystemSettings']);
});

test('names the limit while it is exceeded', async () => {
  const services = await renderApp({settings: {speedLimitMps: 50 / 3.6}});
  layOutInstrument();

  await actAndWait(() => emitFix(services, {speedMps: 20}));

  expect(screen.getByText('Over 50')).toBeOnTheScreen();
});
