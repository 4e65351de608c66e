import {useEffect, useEffectEvent} from 'react';
import {
  addGravitySample,
  applyZeroOffset,
  type LevelReading,
} from '../domain/level';
import type {GravitySample} from '../domain/sensorSamples';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useSampleStore, type SampleStore} from './useSampleStore';
import {useServices} from './useServices';
import {useSetting} from './useSetting';

export type LevelStore = SampleStore<LevelReading>;

/** Runs the motion sensor while Level is visible, and plays a haptic on reaching level. */
export function useLevel(): LevelStore {
  const {sensorSource, feedback} = useServices();
  const isVisible = useIsScreenVisible('Level');
  const [pitchDeg] = useSetting('levelOffsetPitch');
  const [rollDeg] = useSetting('levelOffsetRoll');
  const levelStore = useSampleStore<LevelReading>();

  const publishReading = useEffectEvent((reading: LevelReading) => {
    if (reading.hasReachedLevel && !levelStore.getSample()?.hasReachedLevel) {
      feedback.playHaptic('success');
    }
    levelStore.setSample(reading);
  });

  const receiveGravity = useEffectEvent((gravity: GravitySample) =>
    publishReading(
      addGravitySample(levelStore.getSample(), gravity, {pitchDeg, rollDeg}),
    ),
  );

  useEffect(() => {
    if (!isVisible) {
      levelStore.setSample(null);
      return undefined;
    }
    return sensorSource.watchGravity(gravity => receiveGravity(gravity));
  }, [isVisible, levelStore, sensorSource]);

  useEffect(() => {
    const reading = levelStore.getSample();
    if (reading) {
      publishReading(applyZeroOffset(reading, {pitchDeg, rollDeg}));
    }
  }, [levelStore, pitchDeg, rollDeg]);

  return levelStore;
}
