import {least} from 'd3-array';
import {useMemo, useSyncExternalStore, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {App} from '../../src/App';
import type {Simulator} from '../simulator/createSimulator';
import {LockScreen} from './LockScreen';
import {PHONE_MODELS} from './phoneModels';
import {SystemBars} from './SystemBars';

/** Fills the window with the app, inside the safe area of the phone model nearest in height. */
export function PhoneScreen({simulator}: {simulator: Simulator}): ReactElement {
  const {width, height} = useWindowDimensions();
  const appProcess = useSyncExternalStore(
    simulator.subscribe,
    simulator.getAppProcess,
  );
  const isInForeground = useSyncExternalStore(
    simulator.subscribe,
    () => simulator.getState().appStatus === 'foreground',
  );
  const model =
    least(Object.values(PHONE_MODELS), candidate =>
      Math.abs(candidate.height - height),
    ) ?? PHONE_MODELS.medium;
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const insets = useMemo(
    () => ({top: model.topInset, bottom: model.bottomInset, left: 0, right: 0}),
    [model],
  );

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <div id="app" inert={!isInForeground}>
          {appProcess && (
            <App key={appProcess.id} services={appProcess.services} />
          )}
        </div>
        {!isInForeground && <LockScreen simulator={simulator} />}
        <SystemBars simulator={simulator} model={model} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
