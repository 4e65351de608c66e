import type {ReactElement} from 'react';
import {PanelButton} from '../controls/PanelButton';
import {PanelSection} from '../controls/PanelSection';
import {PanelToggle} from '../controls/PanelToggle';
import {PanelValue} from '../controls/PanelValue';
import {ActivityPreview} from '../liveActivity/ActivityPreview';
import type {SectionProps} from './SectionProps';

export function LiveActivitySection({simulator}: SectionProps): ReactElement {
  const {liveActivity, clock} = simulator.services;
  const content = liveActivity.getContent();
  return (
    <PanelSection title="Live Activity">
      {content ? (
        <ActivityPreview content={content} timeMs={clock.getTimeMs()} />
      ) : (
        <PanelValue label="Lock Screen" value="No activity" />
      )}
      <PanelToggle
        label="Allowed by iOS"
        isChecked={liveActivity.isAllowed()}
        onChange={liveActivity.setIsAllowed}
      />
      <PanelButton
        label="Dismiss activity"
        isDisabled={!content}
        onClick={liveActivity.dismissActivity}
      />
    </PanelSection>
  );
}
