import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch} from '../../redux/hooks';
import {startTrip} from '../../redux/thunks/recorderCommands';
import {PILL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

const DIAMETER_TO_SCREEN_HEIGHT = 0.15;
const PULSE_DURATION_MS = 1800;

export function StartButton(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible('Speed');
  const diameter = useSafeAreaFrame().height * DIAMETER_TO_SCREEN_HEIGHT;
  const pulseProgress = useSharedValue(0);
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{scale: 1.1 + 0.14 * pulseProgress.value}],
  }));

  useEffect(() => {
    if (isVisible) {
      // Reanimated skips the animation under Reduce Motion.
      pulseProgress.value = 0;
      pulseProgress.value = withRepeat(
        withTiming(1, {duration: PULSE_DURATION_MS}),
        -1,
        true,
      );
    }
    return () => cancelAnimation(pulseProgress);
  }, [isVisible, pulseProgress]);

  return (
    <View style={[styles.container, {width: diameter, height: diameter}]}>
      <Animated.View
        style={[
          styles.disc,
          styles.halo,
          {backgroundColor: colors.button},
          haloStyle,
        ]}
      />
      <Touchable
        label={t('recording.start')}
        onPress={() => dispatch(startTrip())}
        style={[styles.disc, {backgroundColor: colors.button}]}>
        <AppText
          variant="value"
          color="onDark"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {t('recording.start')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'center', marginTop: 32, marginBottom: 16},
  disc: {
    position: 'absolute',
    inset: 0,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {opacity: 0.18},
});
