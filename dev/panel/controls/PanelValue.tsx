import type {ReactElement} from 'react';

interface PanelValueProps {
  label: string;
  value: string;
}

export function PanelValue({label, value}: PanelValueProps): ReactElement {
  return (
    <div className="panel-row">
      <span>{label}</span>
      <output aria-label={label} aria-live="off">
        {value}
      </output>
    </div>
  );
}
