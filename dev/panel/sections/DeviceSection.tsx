import type {ReactElement} from 'react';
import {LANGUAGES} from '../../../src/domain/language';
import {PanelSection} from '../controls/PanelSection';
import {PanelSelect} from '../controls/PanelSelect';
import {PanelToggle} from '../controls/PanelToggle';
import type {SectionProps} from './SectionProps';

const languageNames = new Intl.DisplayNames('en', {
  type: 'language',
  languageDisplay: 'standard',
  style: 'short',
});

// Italian is a language that the app lacks.
const LANGUAGE_TAGS = [
  'en-CH',
  'en-GB',
  'en-US',
  ...LANGUAGES.filter(language => language !== 'en'),
  'it',
];

const LANGUAGE_LABELS = Object.fromEntries(
  LANGUAGE_TAGS.map(tag => [tag, languageNames.of(tag)]),
);

export function DeviceSection({simulator}: SectionProps): ReactElement {
  const state = simulator.getState();
  const {setState} = simulator;
  return (
    <PanelSection title="Device">
      <PanelToggle
        label="Online"
        isChecked={state.isOnline}
        onChange={isOnline => setState({isOnline})}
      />
      <PanelSelect
        label="Addresses"
        value={state.addressSource}
        options={{
          server: 'Real server',
          fixed: 'Fake: fixed',
          delayed: 'Fake: delayed',
          error: 'Fake: error',
        }}
        onChange={addressSource => setState({addressSource})}
      />
      <PanelSelect
        label="Storage"
        value={state.storageFault}
        options={{none: 'Working', full: 'Full', unavailable: 'Unavailable'}}
        onChange={storageFault => setState({storageFault})}
      />
      <PanelSelect
        label="Language"
        value={state.languageTag}
        options={LANGUAGE_LABELS}
        onChange={languageTag => setState({languageTag})}
      />
      <PanelSelect
        label="Appearance"
        value={state.colorScheme}
        options={{browser: 'As the browser', light: 'Light', dark: 'Dark'}}
        onChange={colorScheme => setState({colorScheme})}
      />
      <PanelToggle
        label="24-hour time"
        isChecked={state.uses24HourClock}
        onChange={uses24HourClock => setState({uses24HourClock})}
      />
    </PanelSection>
  );
}
