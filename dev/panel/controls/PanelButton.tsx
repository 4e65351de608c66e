import type {ReactElement} from 'react';

interface PanelButtonProps {
  label: string;
  isDisabled?: boolean;
  onClick(): void;
}

export function PanelButton({
  label,
  isDisabled,
  onClick,
}: PanelButtonProps): ReactElement {
  return (
    <button
      type="button"
      className="panel-button"
      disabled={isDisabled}
      onClick={() => onClick()}>
      {label}
    </button>
  );
}
