import type {ReactElement} from 'react';
import {CoordinateInput} from '../controls/CoordinateInput';
import {PanelSection} from '../controls/PanelSection';
import {PanelSlider} from '../controls/PanelSlider';
import {PanelToggle} from '../controls/PanelToggle';
import type {SectionProps} from './SectionProps';

export function LocationSection({simulator}: SectionProps): ReactElement {
  const {readings} = simulator.getState();
  const {overrideReadings} = simulator;
  return (
    <PanelSection title="GPS">
      <PanelToggle
        label="Signal"
        isChecked={readings.hasGpsSignal}
        onChange={hasGpsSignal =>
          simulator.setState({readings: {hasGpsSignal}})
        }
      />
      <CoordinateInput
        label="Latitude"
        valueDeg={readings.lat}
        maxDeg={90}
        onCommit={lat => overrideReadings({lat})}
      />
      <CoordinateInput
        label="Longitude"
        valueDeg={readings.lon}
        maxDeg={180}
        onCommit={lon => overrideReadings({lon})}
      />
      <PanelSlider
        label="Speed"
        value={readings.speedMps}
        min={0}
        max={100}
        step={0.1}
        unit=" m/s"
        onChange={speedMps => overrideReadings({speedMps})}
      />
      <PanelSlider
        label="Accuracy"
        value={readings.hAccM}
        min={1}
        max={100}
        unit=" m"
        onChange={hAccM => overrideReadings({hAccM})}
      />
      <PanelSlider
        label="Altitude"
        value={readings.altitudeM}
        min={-400}
        max={5000}
        unit=" m"
        onChange={altitudeM => overrideReadings({altitudeM})}
      />
    </PanelSection>
  );
}
