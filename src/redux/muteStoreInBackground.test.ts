import {launchAndStartTrip} from '../../test/recorderHelpers';
import {moveNorth} from '../../test/simulateMovement';
import {muteStoreInBackground} from './muteStoreInBackground';

let services;
let subscriber;

beforeEach(async () => {
  const app = await launchAndStartTrip();
  services = app.services;
  subscriber = jest.fn();
  muteStoreInBackground(app.store).subscribe(subscriber);
  services.appLifecycle.setAppState('background');
});

test('reports the move to the background, and no fix after it', async () => {
  await moveNorth(services, {speedMps: 5, durationS: 30});

  expect(subscriber).toHaveBeenCalledTimes(1);
});

test('reports the return to the foreground', () => {
  subscriber.mockClear();

  services.appLifecycle.setAppState('active');

  expect(subscriber).toHaveBeenCalled();
});
