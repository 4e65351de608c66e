import {
  getElapsedTimeS,
  getRecordingStatistics,
} from '../../domain/recording/recording';
import type {Quantity} from '../../i18n/createFormatter';
import type {
  LiveActivityContent,
  LiveActivityFigure,
} from '../../services/LiveActivity';
import {selectLiveSpeedMps} from '../slices/readingsSlice';
import {selectRecorderNotice, selectRecording} from '../slices/recorderSlice';
import {selectSettings} from '../slices/settingsSlice';
import type {RootState} from '../types';
import {selectFormatter, selectI18n} from './localeSelectors';

/** Without an update for this long, the app has been killed or suspended. */
const STALE_TIMEOUT_MS = 30_000;

/** An interrupted trip is hidden until the user answers Resume or Finish. */
export function selectLiveActivityStatus(
  state: RootState,
): 'hidden' | 'recording' | 'paused' {
  const recording = selectRecording(state);
  const isShown =
    recording &&
    selectSettings(state).liveActivity &&
    selectRecorderNotice(state) !== 'interrupted';
  return isShown ? recording.status : 'hidden';
}

function createFigure(
  label: string,
  {value, unit}: Quantity,
): LiveActivityFigure {
  return {label, value, unit};
}

/** Returns null when no activity should show. */
export function selectLiveActivityContent(
  state: RootState,
  timeMs: number,
): LiveActivityContent | null {
  const recording = selectRecording(state);
  if (!recording || selectLiveActivityStatus(state) === 'hidden') {
    return null;
  }
  const {t} = selectI18n(state);
  const {formatSpeed, formatDistance, formatDuration} = selectFormatter(state);
  const isPaused = recording.status === 'paused';
  const elapsedTimeS = getElapsedTimeS(recording, timeMs);
  return {
    isPaused,
    statusText: t(isPaused ? 'liveActivity.paused' : 'recording.recording'),
    staleText: t('liveActivity.stale'),
    speed: createFigure(
      t('common.statistics.speed'),
      formatSpeed(isPaused ? null : selectLiveSpeedMps(state)),
    ),
    distance: createFigure(
      t('common.statistics.distance'),
      formatDistance(getRecordingStatistics(recording).distanceM),
    ),
    elapsedTime: createFigure(
      t('common.statistics.time'),
      formatDuration(elapsedTimeS),
    ),
    timerStartMs: Math.round(timeMs - elapsedTimeS * 1000),
    staleAtMs: isPaused ? undefined : timeMs + STALE_TIMEOUT_MS,
  };
}
