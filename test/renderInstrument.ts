import {act, screen} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {Provider} from 'react-redux';
import type {HeadingSample} from '../src/domain/sensorSamples';
import type {TestServices} from './launchTestApp';
import {layOutInstrument, pressControl, renderApp} from './renderApp';

export async function openInstrument(tabName: 'Compass' | 'Level') {
  await pressControl('tab', tabName);
  layOutInstrument();
}

export async function renderInstrument(
  tabName: 'Compass' | 'Level',
  options?: Parameters<typeof renderApp>[0],
) {
  const services = await renderApp(options);
  await openInstrument(tabName);
  return services;
}

/** By default, the declination is 10° east. */
export function emitHeading(
  {sensorSource}: TestServices,
  magneticHeadingDeg: number,
  overrides: Partial<HeadingSample> = {},
) {
  act(() =>
    sensorSource.emitHeading({
      magneticHeadingDeg,
      trueHeadingDeg: (magneticHeadingDeg + 10) % 360,
      accuracyDeg: 10,
      ...overrides,
    }),
  );
}

/** Returns a function that lists the Redux actions and the re-renders of `components` since this call. */
export function observeUpdates(components: ComponentType<never>[]) {
  // Each render of a component gives its root element a new props object.
  const getRootProps = component =>
    screen.UNSAFE_getByType(component).children[0].props;
  const initialRootProps = components.map(getRootProps);
  const storeListener = jest.fn();
  screen.UNSAFE_getByType(Provider).props.store.subscribe(storeListener);

  return () => ({
    actionCount: storeListener.mock.calls.length,
    rerenderedComponents: components.filter(
      (component, index) => getRootProps(component) !== initialRootProps[index],
    ),
  });
}
