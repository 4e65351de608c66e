import {useMemo} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';

/** The one position that the charts, the replay and the map marker share. Moving it re-renders only the charts' headings. */
export interface TrackCursor {
  /** May lie between two samples. Null until the user drags a chart or starts the replay. */
  sampleIndex: SharedValue<number | null>;
  isDragging: SharedValue<boolean>;
}

export function useTrackCursor(): TrackCursor {
  const sampleIndex = useSharedValue<number | null>(null);
  const isDragging = useSharedValue(false);
  return useMemo(() => ({sampleIndex, isDragging}), [sampleIndex, isDragging]);
}
