import {screen} from '@testing-library/react-native';
import {generateRandomRide} from '../../../dev/sampleData/generateRandomRide';
import {storeSampleTrip} from '../../../dev/sampleData/storeSampleTrip';
import type {TestServices} from '../../../test/launchTestApp';
import {actAndWait, pressControl, renderApp} from '../../../test/renderApp';

async function openSettings() {
  const services = await renderApp();
  await pressControl('tab', 'Settings');
  return services;
}

function storeTrip(services: TestServices) {
  return storeSampleTrip(services, [generateRandomRide({pointCount: 2})]);
}

function getSwitch() {
  return screen.getByRole('switch', {name: 'iCloud sync'});
}

function pressSwitch() {
  return pressControl('switch', 'iCloud sync');
}

test('shows the time of a sync from today', async () => {
  await openSettings();

  await pressSwitch();

  expect(screen.getByText('Last synced today at 09:00')).toBeOnTheScreen();
});

test('shows the date of a sync from an earlier day', async () => {
  const {clock, connectivity} = await openSettings();
  await pressSwitch();

  clock.advanceTime(24 * 3_600_000);
  await actAndWait(() => connectivity.setIsOnline(false));

  expect(screen.getByText(/^Last synced .*2027 at 09:00$/)).toBeOnTheScreen();
});

test('shows the progress of an upload', async () => {
  const services = await openSettings();
  await storeTrip(services);
  await storeTrip(services);
  services.syncStore.saveRecord = () => new Promise(() => {});

  await pressSwitch();

  expect(screen.getByText('Uploading trip 1 of 2')).toBeOnTheScreen();
});

test('disables the switch and explains when the user is signed out', async () => {
  const {syncStore} = await openSettings();

  await actAndWait(() => syncStore.setAccountId(null));

  expect(getSwitch()).toBeDisabled();
  expect(screen.getByText(/aren’t signed in to iCloud/)).toBeOnTheScreen();
});

test('disables the switch in a build without the iCloud entitlement', async () => {
  const {syncStore} = await renderApp();
  await actAndWait(() => syncStore.setIsSupported(false));

  await pressControl('tab', 'Settings');

  expect(getSwitch()).toBeDisabled();
  expect(screen.getByText(/Not available in this build/)).toBeOnTheScreen();
});

test('uploads on "Try again" after iCloud storage is freed', async () => {
  const services = await openSettings();
  await storeTrip(services);
  services.syncStore.cloud.isStorageFull = true;
  await pressSwitch();
  services.syncStore.cloud.isStorageFull = false;

  await pressControl('button', 'Try again');

  expect(screen.queryByText(/iCloud storage is full/)).toBeNull();
  expect(screen.getByText(/^Last synced today/)).toBeOnTheScreen();
});

test('turns on again when the user accepts another account', async () => {
  const {syncStore} = await openSettings();
  await pressSwitch();
  await actAndWait(() => syncStore.setAccountId('account-b'));

  await pressControl('button', 'Sync with this account');

  expect(getSwitch()).toBeChecked();
});
