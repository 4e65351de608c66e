import {useId, type ReactElement} from 'react';

interface PanelSliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Appended to the value, so it includes any space. */
  unit: string;
  onChange(value: number): void;
}

export function PanelSlider({
  label,
  value,
  step = 1,
  unit,
  onChange,
  ...range
}: PanelSliderProps): ReactElement {
  const inputId = useId();
  return (
    <div className="panel-row panel-slider">
      <label htmlFor={inputId}>{label}</label>
      <input
        {...range}
        id={inputId}
        type="range"
        step={step}
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
      <span>{value.toFixed(step < 1 ? 1 : 0) + unit}</span>
    </div>
  );
}
