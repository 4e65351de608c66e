import type {ReactElement} from 'react';
import {PanelSection} from '../controls/PanelSection';
import {PanelSlider} from '../controls/PanelSlider';
import {PanelToggle} from '../controls/PanelToggle';
import type {SectionProps} from './SectionProps';

const TILT_RANGE = {min: -45, max: 45, step: 0.1, unit: '°'};

const SENSORS = [
  {field: 'hasMagnetometer', label: 'Magnetometer'},
  {field: 'hasMotionSensor', label: 'Motion sensor'},
  {field: 'hasBarometer', label: 'Barometer'},
] as const;

export function SensorsSection({simulator}: SectionProps): ReactElement {
  const {readings, sensors} = simulator.getState();
  const {overrideReadings, setState} = simulator;
  return (
    <PanelSection title="Sensors">
      <PanelSlider
        label="Heading"
        value={Math.round(readings.headingDeg) % 360}
        min={0}
        max={359}
        unit="°"
        onChange={headingDeg => overrideReadings({headingDeg})}
      />
      <PanelSlider
        label="Heading accuracy"
        value={readings.headingAccuracyDeg}
        min={0}
        max={60}
        unit="°"
        onChange={headingAccuracyDeg =>
          setState({readings: {headingAccuracyDeg}})
        }
      />
      <PanelSlider
        {...TILT_RANGE}
        label="Pitch"
        value={readings.pitchDeg}
        onChange={pitchDeg => setState({readings: {pitchDeg}})}
      />
      <PanelSlider
        {...TILT_RANGE}
        label="Roll"
        value={readings.rollDeg}
        onChange={rollDeg => setState({readings: {rollDeg}})}
      />
      <PanelSlider
        label="Pressure"
        value={readings.pressureHPa}
        min={500}
        max={1080}
        unit=" hPa"
        onChange={pressureHPa => overrideReadings({pressureHPa})}
      />
      {SENSORS.map(({field, label}) => (
        <PanelToggle
          key={field}
          label={label}
          isChecked={sensors[field]}
          onChange={isPresent => setState({sensors: {[field]: isPresent}})}
        />
      ))}
    </PanelSection>
  );
}
