import {useCallback, useState, type ReactElement} from 'react';
import {PHONE_MODELS} from '../phone/phoneModels';
import type {Simulator} from '../simulator/createSimulator';
import {PanelSelect} from './controls/PanelSelect';
import {PhoneFrame} from './PhoneFrame';
import {SimulatorPanel} from './SimulatorPanel';
import {THEME_VARIABLES} from './themeVariables';
import './controls/controls.css';
import './panel.css';

type ModelName = keyof typeof PHONE_MODELS;

const MODEL_KEY = 'panel:model';

const MODEL_LABELS = Object.fromEntries(
  Object.entries(PHONE_MODELS).map(([modelName, {name, width, height}]) => [
    modelName,
    `${name}, ${width} × ${height}`,
  ]),
);

function loadModelName(): ModelName {
  const storedName = localStorage.getItem(MODEL_KEY) ?? '';
  return storedName in PHONE_MODELS ? (storedName as ModelName) : 'medium';
}

export function PreviewPage(): ReactElement {
  const [simulator, setSimulator] = useState<Simulator>();
  const [modelName, setModelName] = useState(loadModelName);

  const attachSimulator = useCallback((phoneSimulator: Simulator) => {
    window.simulator = phoneSimulator;
    setSimulator(phoneSimulator);
  }, []);

  function selectModel(selectedName: ModelName): void {
    localStorage.setItem(MODEL_KEY, selectedName);
    setModelName(selectedName);
  }

  return (
    <div className="preview-page" style={THEME_VARIABLES}>
      <PhoneFrame model={PHONE_MODELS[modelName]} onReady={attachSimulator} />
      <aside className="panel" aria-label="Simulator">
        <header>
          <div className="panel-title">
            <h1>Rhumb preview</h1>
            <p>The iPhone app on simulated sensors</p>
          </div>
          <PanelSelect<ModelName>
            label="Phone"
            value={modelName}
            options={MODEL_LABELS}
            onChange={selectModel}
          />
        </header>
        {simulator && <SimulatorPanel simulator={simulator} />}
      </aside>
    </div>
  );
}
