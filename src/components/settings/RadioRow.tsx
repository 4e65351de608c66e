import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useColors} from '../../theme/useColors';
import {Touchable} from '../common/Touchable';
import {SettingRow} from './SettingRow';

interface RadioRowProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  title,
  description,
  isSelected,
  onSelect,
}: RadioRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={title}
      accessibilityHint={description}
      onPress={() => onSelect()}>
      <SettingRow title={title} description={description}>
        {isSelected && (
          <Check size={22} strokeWidth={2.5} color={colors.accent} />
        )}
      </SettingRow>
    </Touchable>
  );
}
