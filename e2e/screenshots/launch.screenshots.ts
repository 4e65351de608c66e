import {expect, test} from './fixtures';

test('launch screen', async ({app, captureState}) => {
  await app.launch({
    beforeLaunch() {
      window.simulator.services.permissions.checkPermissions = () =>
        new Promise(() => {});
    },
  });
  await captureState('launch-screen');
});

test('first launch', async ({app, page, t, captureState}) => {
  await app.launch({
    isFreshInstall: true,
    permissions: {location: 'whenInUse'},
  });
  await expect(page.getByText(t('launch.privacyLink'))).toBeVisible();
  await captureState('launch-first');
});

test('interrupted trip', async ({app, page, t, captureState}) => {
  await app.launch();
  await app.startTrip();
  await app.move({speedMps: 10, durationS: 60});
  await app.relaunch();
  await expect(page.getByText(t('recording.interrupted.title'))).toBeVisible();
  await captureState('launch-interrupted-trip');
});

test('storage cannot be opened', async ({
  app,
  page,
  t,
  captureState,
  allowConsoleError,
}) => {
  allowConsoleError(/opening the database failed/);
  await app.launch({storageFault: 'unavailable'});
  await expect(
    page.getByText(t('launch.storageUnavailable.title')),
  ).toBeVisible();
  await captureState('launch-storage-unavailable');
});

test('unexpected error', async ({
  app,
  page,
  t,
  captureState,
  allowConsoleError,
}) => {
  allowConsoleError(/render failure/);
  await app.launch({
    beforeLaunch() {
      window.simulator.services.appVersion = {
        toString() {
          throw new Error('render failure in Settings');
        },
      } as unknown as string;
    },
  });
  await page.getByRole('tab', {name: t('common.tabs.Settings')}).click();
  await expect(page.getByText(t('launch.unexpectedError.title'))).toBeVisible();
  await captureState('launch-unexpected-error');
});
