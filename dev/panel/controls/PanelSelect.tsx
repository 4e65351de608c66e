import {useId, type ReactElement} from 'react';

interface PanelSelectProps<Value extends string> {
  label: string;
  value: Value;
  /** The label of each value. */
  options: Partial<Record<Value, string>>;
  onChange(value: Value): void;
}

export function PanelSelect<Value extends string>({
  label,
  value,
  options,
  onChange,
}: PanelSelectProps<Value>): ReactElement {
  const selectId = useId();
  return (
    <div className="panel-row">
      <label htmlFor={selectId}>{label}</label>
      <select
        id={selectId}
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        {Object.keys(options).map(option => (
          <option key={option} value={option}>
            {options[option as Value]}
          </option>
        ))}
      </select>
    </div>
  );
}
