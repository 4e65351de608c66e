import {startLongPress} from '../pointerActions';
import {expect, test} from './fixtures';

const EIFFEL_TOWER = {lat: 48.858222, lon: 2.2945, hAccM: 4, headingDeg: 309};

test('Compass with a fix', async ({app, page, t, captureState}) => {
  await app.launch();
  await app.openTab('Compass');
  await expect(page.getByText(t('compass.position.waiting'))).toBeVisible();
  await captureState('compass-waiting-for-fix');

  await app.setFix(EIFFEL_TOWER);
  await expect(page.getByText('309°')).toBeVisible();
  await captureState('compass-magnetic-decimal');

  await app.advanceTime(10_000);
  await expect(page.getByText(t('compass.position.last'))).toBeVisible();
  await captureState('compass-last-known-position');
});

test('Compass with true north', async ({app, page, t, captureState}) => {
  await app.launch({settings: {northRef: 'true', coordFormat: 'dms'}});
  await app.openTab('Compass');
  await expect(page.getByText(t('compass.north.needsFix'))).toBeVisible();
  await captureState('compass-true-without-fix');

  await app.setFix(EIFFEL_TOWER);
  await expect(page.getByText('312°')).toBeVisible();
  await captureState('compass-true-dms');

  await app.disableToastTimeouts();
  await startLongPress(page.getByText(t('compass.position.holdToCopy')));
  await expect(page.getByText(t('compass.position.copied'))).toBeVisible();
  await page.mouse.up();
  await captureState('compass-coordinates-copied');
});

test('Compass without an address', async ({app, page, t, captureState}) => {
  await app.launch({addressSource: 'delayed'});
  await app.openTab('Compass');
  await app.setFix(EIFFEL_TOWER);
  await expect(page.getByText(t('compass.address.loading'))).toBeVisible();
  await captureState('compass-address-loading');

  await app.setState({isOnline: false});
  await expect(page.getByText(t('compass.address.unavailable'))).toBeVisible();
  await captureState('compass-address-unavailable');
});

test('Compass without location', async ({app, page, t, captureState}) => {
  await app.launch({
    permissions: {location: 'denied'},
    readings: {headingDeg: 47},
  });
  await app.openTab('Compass');
  await expect(page.getByText('47°')).toBeVisible();
  await captureState('compass-location-off');

  await app.setState({readings: {headingAccuracyDeg: 30}});
  await expect(page.getByText(t('compass.calibrationHint'))).toBeVisible();
  await captureState('compass-calibration-hint');
});

test('Compass without Precise Location', async ({
  app,
  page,
  t,
  captureState,
}) => {
  await app.launch({permissions: {isLocationPrecise: false}});
  await app.openTab('Compass');
  await app.setFix(EIFFEL_TOWER);
  await expect(page.getByText(t('compass.preciseLocationHint'))).toBeVisible();
  await captureState('compass-precise-location-off');
});

test('Compass without a magnetometer', async ({app, page, t, captureState}) => {
  await app.launch({sensors: {hasMagnetometer: false}});
  await app.openTab('Compass');
  await app.setFix(EIFFEL_TOWER);
  await expect(page.getByText(t('compass.noMagnetometer'))).toBeVisible();
  await captureState('compass-no-magnetometer');
});

test('Bearing lock', async ({app, page, t, captureState}) => {
  await app.launch();
  await app.openTab('Compass');
  await app.setFix(EIFFEL_TOWER);
  await expect(page.getByText('309°')).toBeVisible();
  await app.pressButton(t('compass.lock.hold'));
  await app.setState({readings: {headingDeg: 343}});
  await expect(page.getByText('343°')).toBeVisible();
  await captureState('compass-bearing-locked');
});

test('Back to start', async ({app, page, t, captureState}) => {
  await app.launch({settings: {coordFormat: 'dms'}});
  await app.startTrip();
  await app.setFix(EIFFEL_TOWER);
  await app.move({speedMps: 20, durationS: 62});
  await app.openTab('Compass');
  await expect(page.getByTestId('start-marker')).toBeVisible();
  await app.setState({readings: {headingDeg: 85}});
  await expect(page.getByText('85°')).toBeVisible();
  await captureState('compass-back-to-start');

  await app.pressButton(t('compass.lock.hold'));
  await app.setState({readings: {headingDeg: 200, headingAccuracyDeg: 30}});
  await expect(page.getByText(t('compass.calibrationHint'))).toBeVisible();
  await captureState('compass-both-tools-with-hint');

  await app.setState({readings: {declinationDeg: null}});
  await expect(page.getByTestId('start-marker')).toBeHidden();
  await captureState('compass-start-direction-unknown');
});
