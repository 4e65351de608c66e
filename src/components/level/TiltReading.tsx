import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tilt} from '../../domain/level';
import {useFormatter} from '../../hooks/useFormatter';
import type {LevelStore} from '../../hooks/useLevel';
import {useSampleSelector} from '../../hooks/useSampleStore';
import {UNKNOWN_VALUE} from '../../i18n/createFormatter';
import {AppText} from '../common/AppText';

interface TiltReadingProps {
  label: string;
  axis: keyof Tilt;
  levelStore: LevelStore;
}

export function TiltReading({
  label,
  axis,
  levelStore,
}: TiltReadingProps): ReactElement {
  const {formatNumber} = useFormatter();
  const angleDeg = useSampleSelector(
    levelStore,
    reading => reading.displayedTilt[axis],
  );
  const text =
    angleDeg === null ? UNKNOWN_VALUE : `${formatNumber(angleDeg, 1)}°`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      style={styles.reading}>
      <AppText variant="label" color="textMuted" align="center">
        {label}
      </AppText>
      <AppText
        variant="display"
        align="center"
        numberOfLines={1}
        style={styles.value}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: {flex: 1, justifyContent: 'flex-end'},
  value: {fontSize: 42},
});
