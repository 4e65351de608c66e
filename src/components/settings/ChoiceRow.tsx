import type {ReactElement} from 'react';
import type {Settings} from '../../domain/settings';
import {useSetting} from '../../hooks/useSetting';
import {SegmentedControl} from '../common/SegmentedControl';
import {SettingRow} from './SettingRow';

type ChoiceName = 'speedUnit' | 'coordFormat' | 'northRef';

interface ChoiceRowProps<Name extends ChoiceName> {
  title: string;
  settingName: Name;
  options: readonly Settings[Name][];
  formatOption: (option: Settings[Name]) => string;
}

export function ChoiceRow<Name extends ChoiceName>({
  title,
  settingName,
  options,
  formatOption,
}: ChoiceRowProps<Name>): ReactElement {
  const [value, setValue] = useSetting(settingName);
  return (
    <SettingRow title={title}>
      <SegmentedControl
        label={title}
        options={options}
        selectedOption={value}
        formatOption={formatOption}
        onSelect={setValue}
      />
    </SettingRow>
  );
}
