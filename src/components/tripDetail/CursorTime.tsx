import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {interpolate, useDerivedValue} from 'react-native-reanimated';
import {formatDuration} from '../../domain/format/formatDuration';
import type {TrackProfile} from '../../domain/route/trackProfile';
import type {TrackCursor} from '../../hooks/useTrackCursor';
import {useWorkletState} from '../../hooks/useWorkletState';
import {AppText} from '../common/AppText';

interface CursorTimeProps {
  profile: TrackProfile;
  cursor: TrackCursor;
}

/** The recorded time at the cursor. */
export function CursorTime({
  profile: {indexes, timesS},
  cursor: {sampleIndex},
}: CursorTimeProps): ReactElement {
  const timeS = useWorkletState(
    useDerivedValue(() =>
      sampleIndex.value === null
        ? null
        : Math.floor(interpolate(sampleIndex.value, indexes, timesS)),
    ),
  );
  return (
    <AppText
      role="timer"
      aria-hidden={timeS === null}
      variant="captionStrong"
      color="textMuted"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1}
      style={styles.time}>
      {timeS === null ? '' : formatDuration(timeS)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  time: {flex: 1},
});
