import type {Readings} from '../../dev/simulator/readings';
import type {LaunchOptions} from '../AppDriver';
import {expect, test} from './fixtures';

interface IdleState extends LaunchOptions {
  fix?: Partial<Readings>;
}

const IDLE_STATES: Record<string, IdleState> = {
  'speed-good': {fix: {speedMps: 10}},
  'speed-fair': {fix: {speedMps: 1.3, hAccM: 20}},
  'speed-poor': {fix: {speedMps: 10, hAccM: 45}},
  'speed-no-fix': {},
  'speed-location-off': {
    permissions: {location: 'denied'},
  },
  'speed-precise-location-off': {
    permissions: {isLocationPrecise: false},
    fix: {hAccM: 3000},
  },
  'speed-no-barometer': {
    sensors: {hasBarometer: false},
    fix: {speedMps: 6},
  },
  'speed-mps': {settings: {speedUnit: 'mps'}, fix: {speedMps: 3.4}},
  'speed-mph': {settings: {speedUnit: 'mph'}, fix: {speedMps: 29}},
  'speed-three-digits': {fix: {speedMps: 35.5}},
  'tools-speed-alert-exceeded': {
    settings: {speedLimitMps: 50 / 3.6},
    fix: {speedMps: 18},
  },
};

for (const [stateName, {fix, ...options}] of Object.entries(IDLE_STATES)) {
  test(stateName, async ({app, captureState}) => {
    await app.launch(options);
    await app.openTab('Speed');
    if (fix) {
      await app.setFix(fix);
    }
    await captureState(stateName);
  });
}

test('trip too short', async ({app, page, t, captureState}) => {
  await app.launch();
  await app.startTrip();
  await app.disableToastTimeouts();
  await app.pressButton(t('recording.stop'));
  await app.pressButton(t('recording.stopSheet.discard'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(t('recording.tooShort'))).toBeVisible();
  await captureState('speed-trip-too-short');
});

test('foreground-only permission', async ({app, page, t, captureState}) => {
  await app.launch({
    permissions: {location: 'whenInUse'},
    promptAnswer: 'deny',
  });
  await app.startTrip();
  await app.move({speedMps: 10, durationS: 30});
  await captureState('speed-foreground-only');

  await app.enterBackground();
  await app.enterForeground();
  await expect(
    page.getByText(t('recording.pausedInBackground.title')),
  ).toBeVisible();
  await captureState('speed-paused-in-background');
});

test('head-up display', async ({app, page, t, captureState}) => {
  await app.launch();
  await app.pressButton(t('speed.headUpDisplay'));
  await app.setFix({speedMps: 20});
  await captureState('tools-head-up-display');

  await page.getByRole('switch', {name: t('speed.mirror')}).click();
  await captureState('tools-head-up-display-mirrored');

  await page.getByRole('switch', {name: t('speed.rotate')}).click();
  await app.setFix({speedMps: 34.5});
  await captureState('tools-head-up-display-rotated');
});

test.describe('during a trip', () => {
  test.beforeEach(async ({app}) => {
    await app.launch();
    await app.startTrip();
    await app.move({speedMps: 13.3, durationS: 20});
    await app.move({speedMps: 5, durationS: 100});
    await app.move({speedMps: 10, durationS: 18});
  });

  test('recording, stop confirmation and pause', async ({
    app,
    page,
    t,
    captureState,
  }) => {
    await captureState('speed-recording');

    await app.pressButton(t('recording.stop'));
    await captureState('speed-stop-confirmation');

    await app.pressButton(t('recording.stopSheet.keepRecording'));
    await app.pressButton(t('recording.pause'));
    await expect(page.getByText(t('recording.paused'))).toBeVisible();
    await captureState('speed-paused');
  });

  test('storage full', async ({
    app,
    page,
    t,
    captureState,
    allowConsoleError,
  }) => {
    allowConsoleError(/disk is full/);
    await app.setState({storageFault: 'full'});
    await app.move({speedMps: 10, durationS: 2});
    await expect(
      page.getByText(t('recording.writeFailed.title')),
    ).toBeVisible();
    await captureState('speed-storage-full');
  });

  test('permission revoked', async ({app, page, t, captureState}) => {
    await app.setState({permissions: {location: 'denied'}});
    await expect(
      page.getByText(t('recording.permissionRevoked.title')),
    ).toBeVisible();
    await captureState('speed-permission-revoked');
  });

  for (const status of ['recording', 'paused']) {
    test(`${status} banner on every tab`, async ({app, t, captureState}) => {
      if (status === 'paused') {
        await app.pressButton(t('recording.pause'));
      }
      for (const tabName of [
        'Compass',
        'Level',
        'Trips',
        'Settings',
      ] as const) {
        await app.openTab(tabName);
        await captureState(`banner-${status}-${tabName.toLowerCase()}`);
      }
    });
  }
});
