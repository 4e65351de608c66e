import {screen} from '@testing-library/react-native';
import {createTestServices} from '../../test/launchTestApp';
import {pressControl, renderApp} from '../../test/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
  services.permissions.setState({
    location: 'undetermined',
    motion: 'undetermined',
  });
  await renderApp({services, settings: {hasCompletedFirstLaunch: false}});
});

test('asks for nothing before Continue', () => {
  expect(services.permissions.calls).toEqual([]);
});

test('Continue asks for When In Use and Motion', async () => {
  await pressControl('button', 'Continue');

  expect(services.permissions.calls).toEqual(['locationWhenInUse', 'motion']);
});

test('refusing both permissions still opens the app', async () => {
  services.permissions.setPromptAnswer('deny');

  await pressControl('button', 'Continue');

  expect(screen.getByRole('tab', {name: 'Compass'})).toBeOnTheScreen();
});

test('links to the privacy statement', async () => {
  await pressControl('button', 'How Rhumb treats your data');

  expect(screen.getByText('Device backups')).toBeOnTheScreen();
});
