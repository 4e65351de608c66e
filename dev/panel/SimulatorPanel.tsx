import {useEffect, useReducer, type ReactElement} from 'react';
import type {Simulator} from '../simulator/createSimulator';
import {AppSection} from './sections/AppSection';
import {DeviceSection} from './sections/DeviceSection';
import {LiveActivitySection} from './sections/LiveActivitySection';
import {LocationSection} from './sections/LocationSection';
import {OutputSection} from './sections/OutputSection';
import {PermissionsSection} from './sections/PermissionsSection';
import {PlaybackSection} from './sections/PlaybackSection';
import {SensorsSection} from './sections/SensorsSection';
import {SyncSection} from './sections/SyncSection';

const REFRESH_INTERVAL_MS = 250;

/** Sections read the fakes while rendering, so the panel renders periodically and after each input. */
export function SimulatorPanel({
  simulator,
}: {
  simulator: Simulator;
}): ReactElement {
  const [, refreshPanel] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <div onChange={refreshPanel} onClick={refreshPanel}>
      <PlaybackSection simulator={simulator} />
      <div className="panel-columns">
        <div>
          <AppSection simulator={simulator} />
          <LocationSection simulator={simulator} />
          <SensorsSection simulator={simulator} />
        </div>
        <div>
          <PermissionsSection simulator={simulator} />
          <DeviceSection simulator={simulator} />
          <SyncSection simulator={simulator} />
        </div>
        <div>
          <OutputSection simulator={simulator} />
          <LiveActivitySection simulator={simulator} />
        </div>
      </div>
    </div>
  );
}
