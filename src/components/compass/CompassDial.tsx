import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getLockBearingDeg, resolveHeading} from '../../domain/heading';
import type {HeadingStore} from '../../hooks/useHeading';
import {useServices} from '../../hooks/useServices';
import {useAppSelector} from '../../redux/hooks';
import {selectAllowedNorthRef} from '../../redux/selectors/compassSelectors';
import {selectSensorAvailability} from '../../redux/slices/deviceSlice';
import {Touchable} from '../common/Touchable';
import {DeviationArc} from './DeviationArc';
import {DialFace} from './DialFace';
import {
  DIAL_RADIUS,
  LABELED_DIAL_WIDTH,
  UNLABELED_DIAL_WIDTH,
} from './dialGeometry';
import {DialLabels} from './DialLabels';
import {DialPointer} from './DialPointer';
import {HeadingReadout} from './HeadingReadout';
import {StartMarker} from './StartMarker';
import {useDialRotation} from './useDialRotation';

/** Below this width the degree labels would be unreadable, so the face takes their space. */
const MIN_LABELED_WIDTH = 220;

interface CompassDialProps {
  width: number;
  headingStore: HeadingStore;
  /** From magnetic north. Null while no bearing is locked. */
  lockBearingDeg: number | null;
  onLockChange: (lockBearingDeg: number | null) => void;
}

export function CompassDial({
  width,
  headingStore,
  lockBearingDeg,
  onLockChange,
}: CompassDialProps): ReactElement {
  const {t} = useTranslation();
  const {feedback} = useServices();
  const {hasMagnetometer} = useAppSelector(selectSensorAvailability);
  const northRef = useAppSelector(selectAllowedNorthRef);
  const rotationDeg = useDialRotation(headingStore, northRef);
  const faceStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${(-rotationDeg.value).toFixed(2)}deg`}],
  }));
  const hasDegreeLabels = width >= MIN_LABELED_WIDTH;
  const scale =
    width / (hasDegreeLabels ? LABELED_DIAL_WIDTH : UNLABELED_DIAL_WIDTH);
  const diameter = 2 * DIAL_RADIUS * scale;
  const isLocked = lockBearingDeg !== null;

  function toggleLock(): void {
    const sample = headingStore.getSample();
    if (sample) {
      onLockChange(
        isLocked ? null : getLockBearingDeg(resolveHeading(sample, northRef)),
      );
      feedback.playHaptic('impact');
    }
  }

  return (
    <View style={styles.centered}>
      <Touchable
        label={t(isLocked ? 'compass.lock.release' : 'compass.lock.hold')}
        disabled={!hasMagnetometer}
        onPress={toggleLock}
        style={[styles.centered, {width: diameter, height: diameter}]}>
        <Animated.View
          testID="dial-face"
          style={[StyleSheet.absoluteFill, faceStyle]}>
          <DialFace />
        </Animated.View>
        {isLocked && (
          <DeviationArc
            headingStore={headingStore}
            lockBearingDeg={lockBearingDeg}
            rotationDeg={rotationDeg}
          />
        )}
        <DialLabels
          scale={scale}
          hasDegreeLabels={hasDegreeLabels}
          rotationDeg={rotationDeg}
        />
        <DialPointer scale={scale} hasArrow={hasDegreeLabels} />
        <StartMarker
          headingStore={headingStore}
          scale={scale}
          rotationDeg={rotationDeg}
        />
      </Touchable>
      <HeadingReadout headingStore={headingStore} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
});
