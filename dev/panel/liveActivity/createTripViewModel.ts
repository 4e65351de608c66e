import {formatDuration} from '../../../src/domain/format/formatDuration';
import {UNKNOWN_VALUE} from '../../../src/i18n/createFormatter';
import type {
  LiveActivityContent,
  LiveActivityFigure,
} from '../../../src/services/LiveActivity';

export interface TripViewModel {
  isLive: boolean;
  isStale: boolean;
  statusText: string;
  speedText: string;
  speed: LiveActivityFigure;
  elapsedTime: LiveActivityFigure;
  distance: LiveActivityFigure;
}

/** Mirrors ios/RhumbWidgets/TripViewModel.swift, and the timer and stale date that iOS applies. */
export function createTripViewModel(
  content: LiveActivityContent,
  timeMs: number,
): TripViewModel {
  const isStale = timeMs >= (content.staleAtMs ?? Infinity);
  const isLive = !content.isPaused && !isStale;
  const speed = isStale
    ? {...content.speed, value: UNKNOWN_VALUE, unit: ''}
    : content.speed;
  const timerValue = formatDuration((timeMs - content.timerStartMs) / 1000);
  return {
    isLive,
    isStale,
    statusText: isStale ? content.staleText : content.statusText,
    speedText: content.isPaused
      ? content.statusText
      : `${speed.value} ${speed.unit}`,
    speed,
    elapsedTime: isLive
      ? {...content.elapsedTime, value: timerValue}
      : content.elapsedTime,
    distance: content.distance,
  };
}
