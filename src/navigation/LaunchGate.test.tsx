import {screen} from '@testing-library/react-native';
import {createTestServices} from '../../test/launchTestApp';
import {actAndWait, pressControl, renderApp} from '../../test/renderApp';
import {moveNorth} from '../../test/simulateMovement';

afterEach(() => jest.restoreAllMocks());

test('opens the app when storage is available at a retry', async () => {
  const services = await createTestServices();
  services.sql.setStorageFault('unavailable');
  await renderApp({services});
  services.sql.setStorageFault('none');

  await pressControl('button', 'Try again');

  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
});

test('a recording continues while a render error is shown', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = await renderApp();
  Object.defineProperty(services, 'appVersion', {
    get() {
      throw new Error('render failure in Settings');
    },
  });
  await pressControl('button', 'Start');
  await pressControl('tab', 'Settings');

  await actAndWait(() => moveNorth(services, {speedMps: 10, durationS: 10}));
  await pressControl('button', 'Try again');

  expect(screen.getByLabelText('Distance: 0.10 km')).toBeOnTheScreen();
});
