import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {PILL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {Touchable} from '../common/Touchable';
import {SettingRow, type SettingRowProps} from './SettingRow';

const THUMB_OFFSET = 20;

interface SwitchRowProps extends Omit<SettingRowProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_OFFSET : 0, {duration: 150})},
    ],
  }));
  return (
    <SettingRow {...rowProps}>
      <Touchable
        role="switch"
        aria-checked={isOn}
        label={rowProps.title}
        disabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={styles.target}>
        <View
          style={[
            styles.track,
            {backgroundColor: isOn ? colors.switchOn : colors.switchOff},
          ]}>
          <Animated.View
            style={[styles.thumb, {backgroundColor: colors.onDark}, thumbStyle]}
          />
        </View>
      </Touchable>
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  target: {paddingVertical: 6.5},
  track: {width: 51, height: 31, padding: 2, borderRadius: PILL_RADIUS},
  thumb: {width: 27, height: 27, borderRadius: PILL_RADIUS},
});
