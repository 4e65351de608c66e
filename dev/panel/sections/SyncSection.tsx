import {useRef, type ReactElement} from 'react';
import type {AppDispatch, AppThunk} from '../../../src/redux/types';
import {
  deleteNewestTrip,
  launchSecondDevice,
  recordTrip,
  renameNewestTrip,
  syncEdit,
} from '../../simulator/cloud/secondDevice';
import {PanelButton} from '../controls/PanelButton';
import {PanelSection} from '../controls/PanelSection';
import {PanelSelect} from '../controls/PanelSelect';
import {PanelValue} from '../controls/PanelValue';
import {useAsyncAction} from '../useAsyncAction';
import type {SectionProps} from './SectionProps';

const EDITS_BY_LABEL = {
  'Record a trip': recordTrip,
  'Rename newest': renameNewestTrip,
  'Delete newest': deleteNewestTrip,
};

export function SyncSection({simulator}: SectionProps): ReactElement {
  const {syncStore, clock} = simulator.services;
  const {account, service} = syncStore.getConditions();
  const {isPending, errorMessage, runAction} = useAsyncAction();
  const secondDevice = useRef<AppDispatch>(null);

  async function editOnSecondDevice(edit: AppThunk): Promise<void> {
    secondDevice.current ??= await launchSecondDevice(syncStore.cloud, clock);
    await secondDevice.current(syncEdit(edit));
    await syncStore.saveCloud();
  }

  function reopenApp(): void {
    simulator.setState({appStatus: 'background'});
    simulator.setState({appStatus: 'foreground'});
  }

  return (
    <PanelSection title="iCloud">
      <PanelSelect
        label="iCloud account"
        value={account}
        options={{
          signedIn: 'Signed in',
          otherAccount: 'Another account',
          signedOut: 'Signed out',
          noEntitlement: 'Build without iCloud',
        }}
        onChange={value => syncStore.setConditions({account: value})}
      />
      <PanelSelect
        label="iCloud service"
        value={service}
        options={{
          normal: 'Normal',
          slow: 'Slow',
          unreachable: 'Offline',
          busy: 'Failing',
          storageFull: 'Storage full',
        }}
        onChange={value => syncStore.setConditions({service: value})}
      />
      <PanelValue label="Trips in iCloud" value={`${syncStore.countTrips()}`} />
      <div className="panel-actions">
        <PanelButton label="Reopen app to sync" onClick={reopenApp} />
        <PanelButton
          label="Delete iCloud data"
          onClick={syncStore.deleteCloudData}
        />
      </div>
      <div className="panel-row">On a second iPhone</div>
      <div className="panel-actions">
        {Object.entries(EDITS_BY_LABEL).map(([label, createEdit]) => (
          <PanelButton
            key={label}
            label={label}
            isDisabled={isPending}
            onClick={() => runAction(() => editOnSecondDevice(createEdit()))}
          />
        ))}
      </div>
      {errorMessage && <p role="alert">That didn’t work: {errorMessage}</p>}
    </PanelSection>
  );
}
