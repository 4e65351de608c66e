import {
  launchTestApp,
  relaunchTestApp,
  waitUntilIdle,
  type TestApp,
} from '../../../test/launchTestApp';
import {emitFix, moveNorth} from '../../../test/simulateMovement';
import {
  selectAddressText,
  selectMissingAddressReason,
} from '../selectors/addressSelectors';
import {screenFocused} from '../slices/interfaceSlice';

async function launchOnCompass(response = {}) {
  const app = await launchTestApp();
  app.services.addressClient.setResponse({text: 'First Street', ...response});
  app.store.dispatch(screenFocused('Compass'));
  return {...app, requests: app.services.addressClient.requests};
}

function getAddressLine(store: TestApp['store']) {
  return (
    selectAddressText(store.getState()) ??
    selectMissingAddressReason(store.getState())
  );
}

test('sends coordinates rounded to 4 decimals', async () => {
  const {services, requests} = await launchOnCompass();

  await emitFix(services, {lat: 48.858222, lon: 2.29456});

  expect(requests).toEqual([{lat: 48.8582, lon: 2.2946}]);
});

test.each([
  {speedMps: 20, durationS: 29, expectedCount: 1},
  {speedMps: 20, durationS: 90, expectedCount: 4},
  {speedMps: 1, durationS: 49, expectedCount: 1},
  {speedMps: 1, durationS: 51, expectedCount: 2},
])(
  'sends $expectedCount requests in $durationS s at $speedMps m/s',
  async ({expectedCount, ...movement}) => {
    const {services, requests} = await launchOnCompass();

    await moveNorth(services, movement);

    expect(requests).toHaveLength(expectedCount);
  },
);

test.each([
  [29, 1],
  [30, 2],
])(
  'after a failure, %d s at rest give %d requests',
  async (durationS, expectedCount) => {
    const {services, requests} = await launchOnCompass({mode: 'error'});

    await moveNorth(services, {speedMps: 0, durationS});

    expect(requests).toHaveLength(expectedCount);
  },
);

test('sends no request while another screen is visible', async () => {
  const {services, store, requests} = await launchOnCompass();
  store.dispatch(screenFocused('Speed'));

  await emitFix(services);

  expect(requests).toEqual([]);
});

test.each([
  ['noFix', {t: 0}],
  ['imprecise', {hAccM: 1400}],
])(
  'reports %s and sends no request for a fix with %j',
  async (expected, fix) => {
    const {services, store, requests} = await launchOnCompass();

    await emitFix(services, fix);

    expect(requests).toEqual([]);
    expect(getAddressLine(store)).toBe(expected);
  },
);

test.each([
  [4000, 3999, 'loading'],
  [4000, 4000, 'First Street'],
  [6000, 5000, 'unavailable'],
])(
  'with a response delay of %d ms, after %d ms the line is "%s"',
  async (delayMs, elapsedMs, expected) => {
    const {services, store} = await launchOnCompass({mode: 'delayed', delayMs});
    await emitFix(services);

    services.clock.advanceTime(elapsedMs);
    await waitUntilIdle();

    expect(getAddressLine(store)).toBe(expected);
  },
);

test('hides an address beyond 250 m while the rate limit delays the next', async () => {
  const {services, store} = await launchOnCompass();

  await moveNorth(services, {speedMps: 26, durationS: 10});

  expect(getAddressLine(store)).toBe('loading');
});

test('fetches the address as soon as the connection returns', async () => {
  const {services, store} = await launchOnCompass();
  services.connectivity.setIsOnline(false);
  await emitFix(services);

  services.connectivity.setIsOnline(true);
  await waitUntilIdle();

  expect(getAddressLine(store)).toBe('First Street');
});

test('shows the address without repeating the request when storage is full', async () => {
  const {services, store, requests} = await launchOnCompass();
  services.sql.setStorageFault('full');

  await moveNorth(services, {speedMps: 0, durationS: 61});

  expect(getAddressLine(store)).toBe('First Street');
  expect(requests).toHaveLength(1);
});

describe('after a relaunch', () => {
  async function relaunchWithCachedAddress() {
    const firstApp = await launchOnCompass();
    await emitFix(firstApp.services);
    const app = await relaunchTestApp(firstApp);
    app.store.dispatch(screenFocused('Compass'));
    return app;
  }

  test('uses a cached address within 50 m without a request', async () => {
    const {services, store} = await relaunchWithCachedAddress();

    await emitFix(services, {northM: 49});

    expect(getAddressLine(store)).toBe('First Street');
    expect(services.addressClient.requests).toEqual([]);
  });

  describe.each([
    ['offline', services => services.connectivity.setIsOnline(false)],
    [
      'refused',
      services => services.addressClient.setResponse({mode: 'error'}),
    ],
  ])('when %s', (_title, causeFailure) => {
    test.each([
      [249, 'First Street'],
      [251, 'unavailable'],
    ])(
      '%d m from the cached address, the line is "%s"',
      async (northM, expected) => {
        const {services, store} = await relaunchWithCachedAddress();
        causeFailure(services);

        await emitFix(services, {northM});

        expect(getAddressLine(store)).toBe(expected);
      },
    );
  });
});
