import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useElapsedTimeS} from '../../hooks/useElapsedTimeS';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../redux/hooks';
import {
  selectRecordingStatistics,
  selectRecordingStatus,
} from '../../redux/slices/recorderSlice';
import {MIN_TOUCH_SIZE, SCREEN_MARGIN} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

export function RecordingBanner({
  onPress,
}: {
  onPress: () => void;
}): ReactElement | null {
  const {t} = useTranslation();
  const colors = useColors();
  const {formatDuration, formatDistance} = useFormatter();
  const status = useAppSelector(selectRecordingStatus);
  const statistics = useAppSelector(selectRecordingStatistics);
  const elapsedTimeS = useElapsedTimeS();
  if (status === 'idle' || !statistics) {
    return null;
  }
  const title = t(`recording.${status}`);
  const figures = `${formatDuration(elapsedTimeS).text} · ${formatDistance(statistics.distanceM).text}`;
  const dotColor = status === 'paused' ? colors.marker : colors.recording;

  return (
    <Touchable
      label={`${title}, ${figures}`}
      onPress={onPress}
      style={[styles.banner, {backgroundColor: colors.banner}]}>
      <View
        style={[
          styles.dot,
          {backgroundColor: dotColor, outlineColor: colors.onDarkHighlight},
        ]}
      />
      <AppText
        variant="captionStrong"
        color="onDark"
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {title}
      </AppText>
      <AppText
        variant="captionStrong"
        color="onDark"
        maxFontSizeMultiplier={1.3}>
        {figures}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: 5,
    outlineWidth: 4,
    outlineStyle: 'solid',
  },
  title: {flex: 1},
});
