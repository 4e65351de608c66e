import {useState, type ReactElement} from 'react';

interface CoordinateInputProps {
  label: string;
  valueDeg: number;
  maxDeg: number;
  /** Called on Enter or blur, and only with a valid value. */
  onCommit(valueDeg: number): void;
}

export function CoordinateInput({
  label,
  valueDeg,
  maxDeg,
  onCommit,
}: CoordinateInputProps): ReactElement {
  // While the input has focus, a moving position must not overwrite its text.
  const [draft, setDraft] = useState<{text: string; isEdited: boolean}>();

  function commitDraft(input: HTMLInputElement): void {
    if (draft?.isEdited && input.checkValidity()) {
      onCommit(input.valueAsNumber);
    }
    setDraft(undefined);
  }

  return (
    <label className="panel-row">
      {label}
      <input
        type="number"
        required
        step="any"
        min={-maxDeg}
        max={maxDeg}
        value={draft?.text ?? valueDeg.toFixed(6)}
        onFocus={({target}) => setDraft({text: target.value, isEdited: false})}
        onChange={({target}) => setDraft({text: target.value, isEdited: true})}
        onBlur={({target}) => commitDraft(target)}
        onKeyDown={({key, currentTarget}) => {
          if (key === 'Enter' && currentTarget.reportValidity()) {
            currentTarget.blur();
          }
        }}
      />
    </label>
  );
}
