import {useCallback, useEffect, useState} from 'react';
import {
  interpolate,
  useFrameCallback,
  type FrameInfo,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {TrackProfile} from '../domain/route/trackProfile';
import {useIsScreenVisible} from './useIsScreenVisible';
import type {TrackCursor} from './useTrackCursor';

interface Replay {
  isPlaying: boolean;
  togglePlayback: () => void;
}

/** Advances the cursor by recorded time, `rate` times as fast, on the UI thread. It waits while a chart is dragged. */
export function useReplay(
  {indexes, timesS, durationS}: TrackProfile,
  {sampleIndex, isDragging}: TrackCursor,
  rate: number,
): Replay {
  const [isPlaying, setIsPlaying] = useState(false);
  const isVisible = useIsScreenVisible('TripDetail');
  const lastIndex = indexes.length - 1;
  if (isPlaying && !isVisible) {
    setIsPlaying(false);
  }

  const advanceCursor = useCallback(
    ({timeSincePreviousFrame}: FrameInfo) => {
      'worklet';
      if (isDragging.value || !timeSincePreviousFrame) {
        return;
      }
      const timeS =
        interpolate(sampleIndex.value ?? 0, indexes, timesS) +
        (rate * timeSincePreviousFrame) / 1000;
      if (timeS < durationS) {
        sampleIndex.value = interpolate(timeS, timesS, indexes);
      } else {
        sampleIndex.value = lastIndex;
        scheduleOnRN(setIsPlaying, false);
      }
    },
    [durationS, indexes, isDragging, lastIndex, rate, sampleIndex, timesS],
  );
  const frameCallback = useFrameCallback(advanceCursor, false);

  useEffect(
    () => frameCallback.setActive(isPlaying),
    [frameCallback, isPlaying],
  );

  function togglePlayback(): void {
    if (!isPlaying && (sampleIndex.value ?? lastIndex) >= lastIndex) {
      sampleIndex.value = 0;
    }
    setIsPlaying(!isPlaying);
  }

  return {isPlaying, togglePlayback};
}
