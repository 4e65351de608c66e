import {fireEvent, screen} from '@testing-library/react-native';
import {actAndWait, pressControl, renderApp} from '../../test/renderApp';
import {emitFix} from '../../test/simulateMovement';

async function openHeadUpDisplay() {
  const services = await renderApp();
  await pressControl('button', 'Head-up display');
  fireEvent(screen.getByTestId('head-up-area'), 'layout', {
    nativeEvent: {layout: {width: 393, height: 700}},
  });
  return services;
}

test('shows the live speed', async () => {
  const services = await openHeadUpDisplay();

  await actAndWait(() => emitFix(services, {speedMps: 30}));

  expect(screen.getByLabelText('Current speed: 108 km/h')).toBeOnTheScreen();
});

test.each([
  ['Mirror', [{rotate: '0deg'}, {scaleX: -1}]],
  ['Rotate', [{rotate: '90deg'}, {scaleX: 1}]],
])('%s transforms the readout', async (name, transform) => {
  await openHeadUpDisplay();

  await pressControl('switch', name);

  expect(screen.getByTestId('head-up-readout')).toHaveStyle({transform});
});
