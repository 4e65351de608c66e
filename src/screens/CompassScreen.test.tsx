import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestServices} from '../../test/launchTestApp';
import {actAndWait, pressControl} from '../../test/renderApp';
import {
  emitHeading,
  observeUpdates,
  renderInstrument,
} from '../../test/renderInstrument';
import {emitFix} from '../../test/simulateMovement';
import {CompassDial} from '../components/compass/CompassDial';
import {DialFace} from '../components/compass/DialFace';
import {DialLabels} from '../components/compass/DialLabels';
import {PositionCard} from '../components/compass/PositionCard';
import {CompassScreen} from './CompassScreen';

const COORDINATES = '47.000000, 9.000000';

async function renderWithFix(settings = {}) {
  const services = await renderInstrument('Compass', {settings});
  await actAndWait(() => emitFix(services));
  return services;
}

async function renderWithPermissions(permissionState) {
  const services = await createTestServices();
  services.permissions.setState(permissionState);
  return renderInstrument('Compass', {services, settings: {northRef: 'true'}});
}

describe('dial', () => {
  test('shows the heading and its compass point', async () => {
    const services = await renderInstrument('Compass');

    emitHeading(services, 312.3);

    expect(
      screen.getByLabelText('Heading: 312°, north-west'),
    ).toHaveTextContent('312°NW');
  });

  test('turns 2° past north after three full turns', async () => {
    const services = await renderInstrument('Compass');

    for (const headingDeg of [120, 240, 0, 120, 240, 0, 120, 240, 359, 1]) {
      emitHeading(services, headingDeg);
    }
    act(() => jest.advanceTimersByTime(2000));

    expect(screen.getByTestId('dial-face')).toHaveAnimatedStyle({
      transform: [{rotate: '-1081.00deg'}],
    });
  });

  test('handles 600 samples without a Redux action or a re-render', async () => {
    const services = await renderWithFix({northRef: 'true'});
    const getUpdates = observeUpdates([
      CompassScreen,
      CompassDial,
      DialFace,
      DialLabels,
      PositionCard,
    ]);

    for (let index = 1; index <= 600; index += 1) {
      emitHeading(services, index / 2);
    }

    expect(screen.getByText('310°')).toBeOnTheScreen();
    expect(getUpdates()).toEqual({actionCount: 0, rerenderedComponents: []});
  });

  test('re-renders only the dial when the north reference changes', async () => {
    await renderWithFix();
    const getUpdates = observeUpdates([CompassScreen, CompassDial]);

    await pressControl('button', 'North reference: Magnetic');

    expect(getUpdates()).toEqual({
      actionCount: 1,
      rerenderedComponents: [CompassDial],
    });
  });

  test('shows the figure-8 hint when accuracy exceeds 25°', async () => {
    const services = await renderInstrument('Compass');

    emitHeading(services, 0, {accuracyDeg: 26});

    expect(screen.getByText(/figure 8/)).toBeOnTheScreen();
  });

  test('says that the magnetometer is missing', async () => {
    const services = await createTestServices();
    services.sensorSource.setAvailability({hasMagnetometer: false});

    await renderInstrument('Compass', {services});

    expect(
      screen.getByText('This device has no compass sensor.'),
    ).toBeOnTheScreen();
  });

  test('stops the magnetometer on another tab', async () => {
    const services = await renderInstrument('Compass');

    await pressControl('tab', 'Speed');

    expect(services.sensorSource.isWatching('heading')).toBe(false);
  });

  test('stops the magnetometer in the background', async () => {
    const services = await renderInstrument('Compass');

    await actAndWait(() => services.appLifecycle.setAppState('background'));

    expect(services.sensorSource.isWatching('heading')).toBe(false);
  });
});

describe('north reference', () => {
  test('switches to true north without waiting for a sample', async () => {
    const services = await renderWithFix();
    emitHeading(services, 80);

    await pressControl('button', 'North reference: Magnetic');

    expect(screen.getByText('True')).toBeOnTheScreen();
    expect(screen.getByText('90°')).toBeOnTheScreen();
  });

  test('falls back to magnetic north when the fix expires', async () => {
    const services = await renderWithFix({northRef: 'true'});
    emitHeading(services, 80);

    await actAndWait(() => services.clock.advanceTime(10_000));

    expect(screen.getByText('80°')).toBeOnTheScreen();
    expect(
      screen.getByText('True north needs a location fix'),
    ).toBeOnTheScreen();
  });

  test('falls back to magnetic north when the true heading is invalid despite a fix', async () => {
    const services = await renderWithFix({northRef: 'true'});

    emitHeading(services, 80, {trueHeadingDeg: null});

    expect(screen.getByText('Magnetic')).toBeOnTheScreen();
    expect(
      screen.getByText('True north isn’t available right now'),
    ).toBeOnTheScreen();
  });

  test('shows the magnetic heading when location is denied', async () => {
    const services = await renderWithPermissions({location: 'denied'});

    emitHeading(services, 80);

    expect(screen.getByText('Location off')).toBeOnTheScreen();
    expect(screen.getByText('80°')).toBeOnTheScreen();
  });
});

describe('position', () => {
  test('shows coordinates, accuracy in meters and the address', async () => {
    await renderWithFix({speedUnit: 'mph'});

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
    expect(screen.getByText('±5 m')).toBeOnTheScreen();
    expect(screen.getByText(/^5 Avenue Anatole France/)).toBeOnTheScreen();
  });

  test('labels the coordinates as last known when the fix expires', async () => {
    const services = await renderWithFix();

    await actAndWait(() => services.clock.advanceTime(10_000));

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
    expect(screen.getByText('Last known position')).toBeOnTheScreen();
  });

  test.each(['longPress', 'accessibilityAction'])(
    'copies the coordinates on %s',
    async eventName => {
      const {device} = await renderWithFix();

      fireEvent(screen.getByRole('button', {name: COORDINATES}), eventName);

      expect(device.clipboardText).toBe(COORDINATES);
      expect(screen.getByText('Coordinates copied')).toBeOnTheScreen();
    },
  );

  test.each([
    ['Open Settings', {location: 'denied'}],
    ['Precise Location off', {isLocationPrecise: false}],
  ])('opens the system settings from "%s"', async (name, permissionState) => {
    const {permissions} = await renderWithPermissions(permissionState);

    await pressControl('button', name);

    expect(permissions.calls).toEqual(['openSystemSettings']);
  });
});
