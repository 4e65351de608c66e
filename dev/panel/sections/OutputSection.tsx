import type {ReactElement} from 'react';
import {PanelSection} from '../controls/PanelSection';
import {PanelValue} from '../controls/PanelValue';
import type {SectionProps} from './SectionProps';

const EVENT_LABELS = {
  impact: 'Impact',
  success: 'Success',
  warning: 'Warning',
  alertSound: 'Alert sound',
  locationWhenInUse: 'Location',
  locationAlways: 'Location, always',
  preciseLocation: 'Precise Location',
  motion: 'Motion & Fitness',
  openSystemSettings: 'Open Settings',
};

/** The ordinal makes a repeat of the same event visible. */
function describeLastEvent(events: (keyof typeof EVENT_LABELS)[]): string {
  const lastEvent = events.at(-1);
  return lastEvent ? `${EVENT_LABELS[lastEvent]} (#${events.length})` : 'None';
}

export function OutputSection({simulator}: SectionProps): ReactElement {
  const {device, locationSource, permissions, sensorSource} =
    simulator.services;
  const activeSensors = [
    ...(locationSource.isWatching() ? ['GPS'] : []),
    ...(['heading', 'pressure', 'gravity'] as const).filter(
      sensorSource.isWatching,
    ),
  ];
  return (
    <PanelSection title="From the app">
      <PanelValue label="Clipboard" value={device.clipboardText || 'Empty'} />
      <PanelValue
        label="Last haptic or sound"
        value={describeLastEvent(device.playedFeedback)}
      />
      <PanelValue
        label="Last request"
        value={describeLastEvent(permissions.calls)}
      />
      <PanelValue
        label="Sensors in use"
        value={activeSensors.join(', ') || 'None'}
      />
      <PanelValue
        label="Screen kept awake"
        value={device.isKeptAwake ? 'Yes' : 'No'}
      />
    </PanelSection>
  );
}
