import {screen} from '@testing-library/react-native';
import {actAndWait, layOutInstrument, renderApp} from '../../test/renderApp';
import {emitFix} from '../../test/simulateMovement';

test('shows the live speed', async () => {
  const services = await renderApp();
  layOutInstrument();

  await actAndWait(() => emitFix(services, {speedMps: 10}));

  expect(screen.getByLabelText('Current speed: 36 km/h')).toBeOnTheScreen();
});
