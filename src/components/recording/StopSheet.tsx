import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MIN_TRIP_POINT_COUNT} from '../../domain/trip';
import {useElapsedTimeS} from '../../hooks/useElapsedTimeS';
import {useFormatter} from '../../hooks/useFormatter';
import {useStopTrip} from '../../hooks/useStopTrip';
import {useAppSelector} from '../../redux/hooks';
import {
  selectRecording,
  selectRecordingStatistics,
} from '../../redux/slices/recorderSlice';
import {Sheet} from '../common/Sheet';

interface StopSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function StopSheet({isVisible, onClose}: StopSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatDistance, formatDuration} = useFormatter();
  const stopTrip = useStopTrip();
  const recording = useAppSelector(selectRecording);
  const statistics = useAppSelector(selectRecordingStatistics);
  const elapsedTimeS = useElapsedTimeS();
  const isTooShort = (recording?.filter.pointCount ?? 0) < MIN_TRIP_POINT_COUNT;
  const figures = {
    distance: formatDistance(statistics?.distanceM ?? 0).text,
    duration: formatDuration(elapsedTimeS).text,
  };

  function confirmStop(): void {
    onClose();
    stopTrip();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onClose}
      title={t('recording.stopSheet.title')}
      description={
        isTooShort
          ? t('recording.stopSheet.tooShortDescription')
          : t('recording.stopSheet.description', figures)
      }
      actions={[
        {
          label: t(
            isTooShort
              ? 'recording.stopSheet.discard'
              : 'recording.stopSheet.confirm',
          ),
          onPress: confirmStop,
        },
        {
          label: t(
            recording?.status === 'paused'
              ? 'recording.stayPaused'
              : 'recording.stopSheet.keepRecording',
          ),
          onPress: onClose,
          variant: 'secondary',
        },
      ]}
    />
  );
}
