import {useCallback, useState, type ReactElement} from 'react';
import {PHONE_MODELS} from '../phone/phoneModels';
import type {Simulator} from '../simulator/createSimulator';
import {PanelSelect} from './controls/PanelSelect';
import {PhoneFrame} from './PhoneFrame';
import {SimulatorPanel} from './SimulatorPanel';
import {THEME_VARIABLES} from './themeVariables';
import {useStoredOption} from './useStoredOption';
import './controls/controls.css';
import './panel.css';

type ModelName = keyof typeof PHONE_MODELS;

const MODEL_LABELS = Object.fromEntries(
  Object.entries(PHONE_MODELS).map(([modelName, {name, width, height}]) => [
    modelName,
    `${name}, ${width} × ${height}`,
  ]),
) as Record<ModelName, string>;

const COLOR_SCHEME_LABELS = {
  'light dark': 'System',
  light: 'Light',
  dark: 'Dark',
};

export function PreviewPage(): ReactElement {
  const [simulator, setSimulator] = useState<Simulator>();
  const [modelName, setModelName] = useStoredOption(
    'model',
    MODEL_LABELS,
    'medium',
  );
  const [colorScheme, setColorScheme] = useStoredOption(
    'colorScheme',
    COLOR_SCHEME_LABELS,
    'light dark',
  );
  const attachSimulator = useCallback((phoneSimulator: Simulator) => {
    window.simulator = phoneSimulator;
    setSimulator(phoneSimulator);
  }, []);

  return (
    <div className="preview-page" style={{...THEME_VARIABLES, colorScheme}}>
      <PhoneFrame model={PHONE_MODELS[modelName]} onReady={attachSimulator} />
      <aside className="panel" aria-label="Simulator">
        <header>
          <div className="panel-title">
            <h1>Rhumb preview</h1>
            <p>The iPhone app on simulated sensors</p>
          </div>
          <PanelSelect
            label="Phone"
            value={modelName}
            options={MODEL_LABELS}
            onChange={setModelName}
          />
          <PanelSelect
            label="Appearance"
            value={colorScheme}
            options={COLOR_SCHEME_LABELS}
            onChange={setColorScheme}
          />
        </header>
        {simulator ? (
          <SimulatorPanel simulator={simulator} />
        ) : (
          <p>Starting the app…</p>
        )}
      </aside>
    </div>
  );
}
