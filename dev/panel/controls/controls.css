.panel-section {
  margin-bottom: 10px;
  padding: 11px 14px 12px;
  border-radius: 14px;
  background: var(--surface);
}

.panel-section h2 {
  margin: 0 0 6px;
  color: var(--accent);
  font: 14px/18px NunitoSans-ExtraBold;
}

.panel-row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  min-height: 29px;
}

.panel-row output,
.panel-slider span {
  color: var(--textMuted);
  text-align: right;
}

.panel-row select,
.panel-row input[type='number'] {
  box-sizing: border-box;
  height: 25px;
  padding: 0 6px;
  border: 1px solid var(--border);
  border-radius: 7px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.panel-section select,
.panel-section input[type='number'] {
  width: 52%;
  text-overflow: ellipsis;
}

.panel-row input[type='number']:invalid {
  border-color: var(--error);
  outline-color: var(--error);
}

.panel-slider {
  display: grid;
  grid-template-columns: 108px minmax(0, 1fr) 58px;
  gap: 4px;
  white-space: nowrap;
}

input[type='range'] {
  min-width: 0;
  margin: 0;
  accent-color: var(--accent);
  cursor: pointer;
}

input[role='switch'] {
  flex: none;
  width: 34px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, white 7.5px, transparent 8.5px) left /
    20px no-repeat var(--textMuted);
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}

input[role='switch']:checked {
  background-color: var(--switchOn);
  background-position: right;
}

.panel-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.panel-columns .panel-actions > * {
  flex: auto;
}

.panel-button,
.panel-segments button {
  border: 0;
  font: 13px/18px NunitoSans-Bold;
  white-space: nowrap;
  cursor: pointer;
}

.panel-button {
  position: relative;
  padding: 6px 12px;
  border-radius: 9px;
  background: var(--accentSurface);
  color: var(--accent);
}

.panel-section > .panel-button {
  margin: 6px 6px 0 0;
}

.panel-button:hover {
  filter: brightness(0.96);
}

.panel-button:active,
.panel-button:disabled {
  opacity: 0.55;
}

.panel-button:has(:focus-visible) {
  outline: auto;
}

.panel-button input[type='file'] {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.panel-segments {
  display: flex;
  min-width: 0;
  padding: 2px;
  border-radius: 9px;
  background: var(--background);
}

.panel-segments button {
  flex: auto;
  max-width: 200px;
  padding: 4px 9px;
  overflow: hidden;
  border-radius: 7px;
  background: none;
  color: var(--textMuted);
  text-overflow: ellipsis;
}

.panel-segments button[aria-pressed='true'] {
  background: var(--button);
  color: var(--onDark);
}
