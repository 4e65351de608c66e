import {act, screen} from '@testing-library/react-native';
import {buildGravitySample} from '../../test/buildGravitySample';
import {createTestServices} from '../../test/launchTestApp';
import {pressControl} from '../../test/renderApp';
import {observeUpdates, renderInstrument} from '../../test/renderInstrument';
import {LevelVial} from '../components/level/LevelVial';
import {VialScale} from '../components/level/VialScale';
import {ZeroControls} from '../components/level/ZeroControls';
import {LevelScreen} from './LevelScreen';

/** Emits 15 samples, which is half a second. */
function holdTilt({sensorSource}, pitchDeg: number, rollDeg = 0) {
  for (let index = 0; index < 15; index += 1) {
    act(() => sensorSource.emitGravity(buildGravitySample(pitchDeg, rollDeg)));
  }
}

test('shows pitch and roll', async () => {
  const services = await renderInstrument('Level');

  holdTilt(services, -11.4, 6.8);

  expect(screen.getByLabelText('Pitch: −11.4°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Roll: 6.8°')).toBeOnTheScreen();
});

test.each([
  [1, -1, 'The phone is level'],
  [1.1, 0, 'The top edge is high'],
  [-5, 2, 'The bottom edge is high'],
  [2, 5, 'The left edge is high'],
  [0, -5, 'The right edge is high'],
])(
  'describes a pitch of %d° and a roll of %d° as "%s"',
  async (pitchDeg, rollDeg, expected) => {
    const services = await renderInstrument('Level');

    holdTilt(services, pitchDeg, rollDeg);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  },
);

test('shows no tilt before the first sample', async () => {
  await renderInstrument('Level');

  expect(screen.getByLabelText('Tilt unknown')).toBeOnTheScreen();
});

test('reads zero at once after Set zero', async () => {
  const services = await renderInstrument('Level');
  holdTilt(services, 3.26, -1.74);

  await pressControl('button', 'Set zero');

  expect(screen.getAllByText('0.0°')).toHaveLength(2);
});

test('replaces an earlier offset on Set zero', async () => {
  const services = await renderInstrument('Level', {
    settings: {levelOffsetPitch: 2},
  });
  holdTilt(services, 5);

  await pressControl('button', 'Set zero');
  holdTilt(services, 6);

  expect(screen.getByLabelText('Pitch: 1.0°')).toBeOnTheScreen();
});

test('clears the offset on Reset', async () => {
  const services = await renderInstrument('Level', {
    settings: {levelOffsetPitch: 2},
  });
  holdTilt(services, 5);

  await pressControl('button', 'Reset');

  expect(screen.getByLabelText('Pitch: 5.0°')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Reset'})).toBeDisabled();
});

test.each([
  [1, [5, 0.9, 1.3, 0.9, 1.3, 0.9]],
  [2, [5, 0.9, 3, 0.9]],
])('plays %d haptics for the pitches %j', async (expectedCount, pitchesDeg) => {
  const services = await renderInstrument('Level');

  pitchesDeg.forEach(pitchDeg => holdTilt(services, pitchDeg));

  expect(services.device.playedFeedback).toHaveLength(expectedCount);
});

test('handles 600 samples without a Redux action or a re-render', async () => {
  const services = await renderInstrument('Level');
  const getUpdates = observeUpdates([
    LevelScreen,
    LevelVial,
    VialScale,
    ZeroControls,
  ]);

  for (let pitchDeg = -19; pitchDeg <= 20; pitchDeg += 1) {
    holdTilt(services, pitchDeg);
  }

  expect(screen.getByLabelText('Pitch: 20.0°')).toBeOnTheScreen();
  expect(getUpdates()).toEqual({actionCount: 0, rerenderedComponents: []});
});

test('stops the motion sensor on another tab', async () => {
  const services = await renderInstrument('Level');

  await pressControl('tab', 'Speed');

  expect(services.sensorSource.isWatching('gravity')).toBe(false);
});

test('says that the motion sensor is missing', async () => {
  const services = await createTestServices();
  services.sensorSource.setAvailability({hasMotionSensor: false});

  await renderInstrument('Level', {services});

  expect(screen.getByText('No motion sensor')).toBeOnTheScreen();
});
