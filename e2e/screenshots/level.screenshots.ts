import {expect, test} from './fixtures';

test('Level', async ({app, page, t, captureState}) => {
  await app.launch({readings: {pitchDeg: 0.4, rollDeg: -0.2}});
  await app.openTab('Level');
  await expect(page.getByLabel(t('level.bubble.level'))).toBeVisible();
  await captureState('level-level');

  await app.setState({readings: {pitchDeg: -11.4, rollDeg: 6.8}});
  await expect(page.getByText(/−11[.,]4°/)).toBeVisible();
  await captureState('level-tilted');

  await app.pressButton(t('level.setZero'));
  await expect(page.getByText(t('level.zeroSetHint'))).toBeVisible();
  await captureState('level-zero-set');
});

test('Level while recording', async ({app, page, t, captureState}) => {
  await app.launch({readings: {pitchDeg: 38, rollDeg: -24.5}});
  await app.startTrip();
  await app.openTab('Level');
  await expect(page.getByLabel(t('level.bubble.top'))).toBeVisible();
  await captureState('level-recording');
});

test('Level without a motion sensor', async ({app, page, t, captureState}) => {
  await app.launch({sensors: {hasMotionSensor: false}});
  await app.openTab('Level');
  await expect(page.getByText(t('level.noSensorDescription'))).toBeVisible();
  await captureState('level-no-motion-sensor');
});
