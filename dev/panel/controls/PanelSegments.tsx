import type {ReactElement} from 'react';

interface PanelSegmentsProps<Value> {
  label: string;
  value: Value;
  options: {value: Value; label: string}[];
  onChange(value: Value): void;
}

export function PanelSegments<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: PanelSegmentsProps<Value>): ReactElement {
  return (
    <div className="panel-segments" role="group" aria-label={label}>
      {options.map(option => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}>
          {option.label}
        </button>
      ))}
    </div>
  );
}
