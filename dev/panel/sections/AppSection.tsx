import type {ReactElement} from 'react';
import {PanelButton} from '../controls/PanelButton';
import {PanelSection} from '../controls/PanelSection';
import {PanelSegments} from '../controls/PanelSegments';
import {useAsyncAction} from '../useAsyncAction';
import type {SectionProps} from './SectionProps';

export function AppSection({simulator}: SectionProps): ReactElement {
  const {isPending, errorMessage, runAction} = useAsyncAction();
  return (
    <PanelSection title="App">
      <div className="panel-actions">
        <PanelSegments
          label="App state"
          value={simulator.getState().appStatus}
          options={[
            {value: 'foreground', label: 'Open'},
            {value: 'background', label: 'Background'},
            {value: 'terminated', label: 'Terminated'},
          ]}
          onChange={appStatus => simulator.setState({appStatus})}
        />
        <PanelButton label="Relaunch" onClick={simulator.relaunchApp} />
        <PanelButton
          label="Add sample trips"
          isDisabled={isPending}
          onClick={() => runAction(simulator.addSampleTrips)}
        />
        <PanelButton
          label="Erase all and reset"
          isDisabled={isPending}
          onClick={() => runAction(simulator.resetPhone)}
        />
      </div>
      {errorMessage && <p role="alert">That didn’t work: {errorMessage}</p>}
    </PanelSection>
  );
}
