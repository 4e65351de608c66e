import {useEffect, useReducer} from 'react';
import {getElapsedTimeS} from '../domain/recording/recording';
import {useAppSelector} from '../redux/hooks';
import {selectIsInForeground} from '../redux/slices/deviceSlice';
import {selectRecording} from '../redux/slices/recorderSlice';
import {useServices} from './useServices';

/** Returns the recording's elapsed time, and re-renders at each whole second, with or without fixes. */
export function useElapsedTimeS(): number {
  const {clock} = useServices();
  const recording = useAppSelector(selectRecording);
  const isInForeground = useAppSelector(selectIsInForeground);
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (recording?.status !== 'recording' || !isInForeground) {
      return undefined;
    }
    const fractionS = getElapsedTimeS(recording, clock.getTimeMs()) % 1;
    return clock.setTimer(countTick, Math.ceil((1 - fractionS) * 1000));
  }, [clock, recording, isInForeground, tickCount]);

  return recording ? getElapsedTimeS(recording, clock.getTimeMs()) : 0;
}
