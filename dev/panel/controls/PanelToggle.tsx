import type {ReactElement} from 'react';

interface PanelToggleProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function PanelToggle({
  label,
  isChecked,
  onChange,
}: PanelToggleProps): ReactElement {
  return (
    <label className="panel-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
