import {launchTestApp} from '../../../test/launchTestApp';
import {emitFix} from '../../../test/simulateMovement';
import {screenFocused} from '../slices/interfaceSlice';
import {settingsChanged} from '../slices/settingsSlice';

/** Drives at each speed for a second under a limit of 50 km/h. Null stands for a Poor fix. */
async function collectFeedback(speedsKmh, settings = {}) {
  const {services, store} = await launchTestApp();
  store.dispatch(screenFocused('Speed'));
  store.dispatch(settingsChanged({speedLimitMps: 50 / 3.6, ...settings}));
  for (const speedKmh of speedsKmh) {
    services.clock.advanceTime(1000);
    await emitFix(
      services,
      speedKmh === null ? {hAccM: 40} : {speedMps: speedKmh / 3.6},
    );
  }
  return services.device.playedFeedback;
}

test('does not alert while the screen shows the limit itself', async () => {
  expect(await collectFeedback([49, 50, 50.4])).toEqual([]);
});

test('alerts once while the speed wavers around the limit', async () => {
  expect(await collectFeedback([49, 51, 49, 51, 49.5, 52])).toEqual([
    'warning',
  ]);
});

test('alerts again after slowing down clearly', async () => {
  expect(await collectFeedback([55, 47, 55])).toEqual(['warning', 'warning']);
});

test('does not alert again after a Poor fix', async () => {
  expect(await collectFeedback([60, null, 60])).toEqual(['warning']);
});

test('adds the sound when it is turned on', async () => {
  expect(await collectFeedback([60], {isSpeedAlertAudible: true})).toEqual([
    'warning',
    'alertSound',
  ]);
});

test('does not alert without a limit', async () => {
  expect(await collectFeedback([200], {speedLimitMps: null})).toEqual([]);
});
