import {screen} from '@testing-library/react-native';
import {actAndWait, pressControl, renderApp} from '../../../test/renderApp';
import {
  emitHeading,
  openInstrument,
  renderInstrument,
} from '../../../test/renderInstrument';
import {emitFix} from '../../../test/simulateMovement';

describe('Bearing lock', () => {
  async function lockBearing(magneticHeadingDeg: number, settings = {}) {
    const services = await renderInstrument('Compass', {settings});
    await actAndWait(() => emitFix(services));
    emitHeading(services, magneticHeadingDeg);
    await pressControl('button', 'Lock bearing');
    return services;
  }

  test.each([
    [356, 'On course'],
    [20, '25° left'],
    [340, '15° right'],
  ])('at %d° with 355° locked, reads "%s"', async (headingDeg, expected) => {
    const services = await lockBearing(355);

    emitHeading(services, headingDeg);

    expect(
      screen.getByLabelText(`Locked · 355°: ${expected}`),
    ).toBeOnTheScreen();
  });

  test('keeps the direction when the user switches to true north', async () => {
    await lockBearing(355);

    await pressControl('button', 'North reference: Magnetic');

    expect(screen.getByLabelText('Locked · 5°: On course')).toBeOnTheScreen();
  });

  test('keeps the direction when true north becomes unknown', async () => {
    const services = await lockBearing(80, {northRef: 'true'});

    emitHeading(services, 80, {trueHeadingDeg: null});

    expect(screen.getByLabelText('Locked · 80°: On course')).toBeOnTheScreen();
  });

  test('keeps the bearing while another tab is open', async () => {
    const services = await lockBearing(80);

    await pressControl('tab', 'Speed');
    await openInstrument('Compass');
    emitHeading(services, 70);

    expect(screen.getByLabelText('Locked · 80°: 10° right')).toBeOnTheScreen();
  });

  test('releases the bearing on a second tap', async () => {
    await lockBearing(80);

    await pressControl('button', 'Release bearing');

    expect(screen.queryByText(/Locked/)).toBeNull();
  });
});

describe('Back to start', () => {
  async function recordNorthward(distanceM: number, settings = {}) {
    const services = await renderApp({settings});
    await pressControl('button', 'Start');
    await actAndWait(async () => {
      await emitFix(services);
      services.clock.advanceTime(100_000);
      await emitFix(services, {northM: distanceM});
    });
    await openInstrument('Compass');
    emitHeading(services, 0);
    return services;
  }

  function queryMarker() {
    return screen.queryByTestId('start-marker', {includeHiddenElements: true});
  }

  test.each([
    [300, {northRef: 'true'}, '180°: 300 m'],
    [300, {northRef: 'magnetic'}, '170°: 300 m'],
    [1500, {northRef: 'true'}, '180°: 1.50 km'],
    [100, {northRef: 'true', speedUnit: 'mph'}, '180°: 328 ft'],
    [805, {northRef: 'true', speedUnit: 'mph'}, '180°: 0.50 mi'],
  ])(
    'after %d m north with %j, reads "%s"',
    async (distanceM, settings, expected) => {
      await recordNorthward(distanceM, settings);

      expect(screen.getByLabelText(`To start · ${expected}`)).toBeOnTheScreen();
      expect(queryMarker()).toBeOnTheScreen();
    },
  );

  test('shows no direction when true north is unknown', async () => {
    const services = await recordNorthward(300);

    emitHeading(services, 0, {trueHeadingDeg: null});

    expect(
      screen.getByLabelText('To start · no direction: 300 m'),
    ).toBeOnTheScreen();
    expect(queryMarker()).toBeNull();
  });

  test('shows no direction within 10 m of the start', async () => {
    await recordNorthward(8);

    expect(screen.getByLabelText('To start: 8 m')).toBeOnTheScreen();
    expect(queryMarker()).toBeNull();
  });

  test('shows neither direction nor distance when the fix expires', async () => {
    const services = await recordNorthward(300);

    await actAndWait(() => services.clock.advanceTime(10_000));

    expect(screen.getByLabelText('To start: No fix')).toBeOnTheScreen();
    expect(queryMarker()).toBeNull();
  });
});
