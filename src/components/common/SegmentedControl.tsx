import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  selectedOption: Value;
  formatOption: (option: Value) => string;
  onSelect: (option: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedOption,
  formatOption,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.background}]}>
      {options.map(option => {
        const isSelected = option === selectedOption;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            label={formatOption(option)}
            onPress={() => onSelect(option)}
            style={styles.target}>
            <View
              style={[
                styles.segment,
                isSelected && {backgroundColor: colors.button},
              ]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onDark' : 'textMuted'}
                maxFontSizeMultiplier={1.4}>
                {formatOption(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: 12, paddingHorizontal: 4},
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 4,
  },
  segment: {
    flexGrow: 1,
    borderRadius: 9,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
