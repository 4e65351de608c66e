import type {ReactElement} from 'react';
import {PanelSection} from '../controls/PanelSection';
import {PanelSelect} from '../controls/PanelSelect';
import {PanelToggle} from '../controls/PanelToggle';
import type {SectionProps} from './SectionProps';

export function PermissionsSection({simulator}: SectionProps): ReactElement {
  const state = simulator.getState();
  const {setState} = simulator;
  return (
    <PanelSection title="Permissions">
      <PanelSelect
        label="Location"
        value={state.permissions.location}
        options={{
          undetermined: 'Not asked yet',
          denied: 'Never',
          whenInUse: 'While using',
          always: 'Always',
        }}
        onChange={location => setState({permissions: {location}})}
      />
      <PanelToggle
        label="Precise Location"
        isChecked={state.permissions.isLocationPrecise}
        onChange={isLocationPrecise =>
          setState({permissions: {isLocationPrecise}})
        }
      />
      <PanelSelect
        label="Motion & Fitness"
        value={state.permissions.motion}
        options={{
          undetermined: 'Not asked yet',
          denied: 'Denied',
          granted: 'Allowed',
        }}
        onChange={motion => setState({permissions: {motion}})}
      />
      <PanelSelect
        label="Answer to prompts"
        value={state.promptAnswer}
        options={{allow: 'Allow', deny: 'Don’t allow'}}
        onChange={promptAnswer => setState({promptAnswer})}
      />
    </PanelSection>
  );
}
