import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {getDistanceUnit, getLengthUnit} from '../../domain/units';
import {useFormatter} from '../../hooks/useFormatter';
import type {GridScale} from '../../hooks/useGridScale';
import {useSetting} from '../../hooks/useSetting';
import {useWorkletState} from '../../hooks/useWorkletState';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';

export function ScaleBar({
  scale,
}: {
  scale: DerivedValue<GridScale>;
}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {formatNumber} = useFormatter();
  const [speedUnit] = useSetting('speedUnit');
  const count = useWorkletState(useDerivedValue(() => scale.value.count));
  const isLargeUnit = useWorkletState(
    useDerivedValue(() => scale.value.isLargeUnit),
  );
  const unit = (isLargeUnit ? getDistanceUnit : getLengthUnit)(speedUnit);
  const widthStyle = useAnimatedStyle(() => ({width: scale.value.width}));

  return (
    <View aria-hidden testID="scale-bar">
      {count !== null && (
        <AppText variant="footnote" color="textMuted">
          {`${formatNumber(count, 0)} ${t(`common.units.${unit}`)}`}
        </AppText>
      )}
      <Animated.View
        style={[styles.bar, {borderColor: colors.textMuted}, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 5, borderWidth: 1.5, borderTopWidth: 0},
});
