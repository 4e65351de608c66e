import {createFakeLiveActivity} from '../../../dev/fakes/createFakeLiveActivity';
import {waitUntilIdle} from '../../../test/launchTestApp';
import {
  launchAndStartTrip,
  stopAndReadTrip,
} from '../../../test/recorderHelpers';
import {moveNorth} from '../../../test/simulateMovement';

let liveActivity;

beforeEach(() => {
  liveActivity = createFakeLiveActivity();
});

test.each([
  ['the system disallows activities', () => liveActivity.setIsAllowed(false)],
  ['every call rejects', () => liveActivity.setIsFailing(true)],
  [
    'an update never settles',
    () => {
      liveActivity.updateActivity = () => new Promise(() => {});
    },
  ],
])('records and saves a trip when %s', async (_description, injectFailure) => {
  injectFailure();
  const app = await launchAndStartTrip({liveActivity});

  await moveNorth(app.services, {speedMps: 10, durationS: 20});

  expect((await stopAndReadTrip(app)).distanceM).toBeCloseTo(200);
});

test('logs no error when the system disallows activities', async () => {
  liveActivity.setIsAllowed(false);
  const {services} = await launchAndStartTrip({liveActivity});

  await moveNorth(services, {speedMps: 10, durationS: 20});

  expect(services.device.loggedErrors).toEqual([]);
});

test('retries a failed start after 5 s', async () => {
  liveActivity.setIsFailing(true);
  const {services} = await launchAndStartTrip({liveActivity});
  await waitUntilIdle();
  expect(liveActivity.getContent()).toBeNull();

  liveActivity.setIsFailing(false);
  services.clock.advanceTime(5000);
  await waitUntilIdle();

  expect(liveActivity.getContent().statusText).toBe('Recording');
});
