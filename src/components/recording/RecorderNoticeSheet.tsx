import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {useServices} from '../../hooks/useServices';
import {useStopTrip} from '../../hooks/useStopTrip';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectHasLocationPermission} from '../../redux/slices/deviceSlice';
import {
  noticeDismissed,
  selectRecorderNotice,
  selectRecording,
  type RecorderNotice,
} from '../../redux/slices/recorderSlice';
import {getRecordingStatistics} from '../../domain/recording/recording';
import {enableLocation} from '../../redux/thunks/deviceThunks';
import {resumeTrip} from '../../redux/thunks/recorderCommands';
import type {ButtonProps} from '../common/Button';
import {Sheet} from '../common/Sheet';

/** Tells the user, on any screen, why a recording was interrupted, and offers the way on. */
export function RecorderNoticeSheet(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {clock} = useServices();
  const {formatTime, formatDistance} = useFormatter();
  const stopTrip = useStopTrip();
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);
  const notice = useAppSelector(selectRecorderNotice);
  const recording = useAppSelector(state =>
    notice ? selectRecording(state) : null,
  );

  if (!notice) {
    return <Sheet isVisible={false} title="" />;
  }

  function dismissNotice(): void {
    dispatch(noticeDismissed());
  }

  function openLocationSettings(): void {
    dismissNotice();
    dispatch(enableLocation());
  }

  const resume: ButtonProps = {
    label: t('recording.resume'),
    onPress: () => dispatch(resumeTrip()),
  };
  const openSettings: ButtonProps = {
    label: t('common.openSettings'),
    onPress: openLocationSettings,
  };
  const actionsByNotice: Record<RecorderNotice, ButtonProps[]> = {
    interrupted: [
      resume,
      {label: t('recording.finish'), onPress: stopTrip, variant: 'secondary'},
    ],
    pausedInBackground: [resume, {...openSettings, variant: 'secondary'}],
    permissionRevoked: [
      hasLocationPermission ? resume : openSettings,
      {
        label: t('recording.stayPaused'),
        onPress: dismissNotice,
        variant: 'secondary',
      },
    ],
    writeFailed: [{label: t('common.close'), onPress: dismissNotice}],
  };
  const figures = recording && {
    time: formatTime(
      recording.segment.endedAtMs,
      clock.getUtcOffsetMinutes(recording.segment.endedAtMs),
    ),
    distance: formatDistance(getRecordingStatistics(recording).distanceM).text,
  };

  return (
    <Sheet
      isVisible
      onDismiss={dismissNotice}
      title={t(`recording.${notice}.title`)}
      description={t(`recording.${notice}.description`, {...figures})}
      actions={actionsByNotice[notice]}
    />
  );
}
