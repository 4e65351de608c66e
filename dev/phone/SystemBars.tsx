import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import {useSyncExternalStore, type ReactElement} from 'react';
import type {Simulator} from '../simulator/createSimulator';
import type {PhoneModel} from './phoneModels';
import {useClockText} from './useClockText';

interface SystemBarsProps {
  simulator: Simulator;
  model: PhoneModel;
}

/** Draws the status bar, the Dynamic Island and the home indicator. */
export function SystemBars({simulator, model}: SystemBarsProps): ReactElement {
  const clockText = useClockText(simulator);
  const isOnline = useSyncExternalStore(
    simulator.subscribe,
    () => simulator.getState().isOnline,
  );
  const NetworkIcon = isOnline ? Wifi : Plane;
  const hasHomeButton = model.bottomInset === 0;
  const fontSize = hasHomeButton ? 13 : 17;

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar" style={{height: model.topInset, fontSize}}>
        <span data-text={clockText} />
        <span className={hasHomeButton ? undefined : 'dynamic-island'} />
        <span>
          <NetworkIcon size={fontSize} strokeWidth={2.75} />
          <BatteryFull size={fontSize * 1.4} />
        </span>
      </div>
      {!hasHomeButton && <div className="home-indicator" />}
    </div>
  );
}
