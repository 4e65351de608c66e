import {screen} from '@testing-library/react-native';
import {createTestServices} from '../../test/launchTestApp';
import {pressControl, renderApp} from '../../test/renderApp';

async function openSettings(options) {
  await renderApp(options);
  await pressControl('tab', 'Settings');
}

test.each([
  ['m/s', 'Kilometres'],
  ['mph', 'Miles'],
])('the speed unit %s gives distances in %s', async (speedUnit, expected) => {
  await openSettings();

  await pressControl('radio', speedUnit);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('raises the speed limit by one step', async () => {
  await openSettings();
  await pressControl('switch', 'Alert above a limit');

  await pressControl('button', 'Raise the limit');

  expect(screen.getByText('55 km/h')).toBeOnTheScreen();
});

test('explains a Lock Screen display that the system disables', async () => {
  const services = await createTestServices();
  services.liveActivity.setIsAllowed(false);

  await openSettings({services});

  expect(
    screen.getByRole('switch', {name: 'Show on Lock Screen'}),
  ).toBeDisabled();
  expect(screen.getByText(/Live Activities are turned off/)).toBeOnTheScreen();
});

test('marks each permission that is missing', async () => {
  const services = await createTestServices();
  services.permissions.setState({location: 'whenInUse', motion: 'denied'});
  await openSettings({services});

  await pressControl('button', 'Permissions');

  expect(screen.getAllByText('Off')).toHaveLength(2);
});
