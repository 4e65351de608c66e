import {useEffect, useRef} from 'react';
import {
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import {getTurnDeg, resolveHeading} from '../../domain/heading';
import type {Settings} from '../../domain/settings';
import type {HeadingStore} from '../../hooks/useHeading';
import {SENSOR_SPRING} from '../common/sensorSpring';

/** Returns the animated heading. It counts on past 0° and 360°, so that the dial takes the shorter turn. */
export function useDialRotation(
  headingStore: HeadingStore,
  northRef: Settings['northRef'],
): SharedValue<number> {
  const rotationDeg = useSharedValue(0);
  const targetDeg = useRef(0);

  useEffect(() => {
    function rotateDial(): void {
      const sample = headingStore.getSample();
      if (sample) {
        const {headingDeg} = resolveHeading(sample, northRef);
        targetDeg.current += getTurnDeg(targetDeg.current, headingDeg);
        rotationDeg.value = withSpring(targetDeg.current, SENSOR_SPRING);
      }
    }
    rotateDial();
    return headingStore.subscribe(rotateDial);
  }, [headingStore, northRef, rotationDeg]);

  return rotationDeg;
}
