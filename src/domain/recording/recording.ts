import type {Coordinates} from '../coordinates';
import type {IndexedPoint, Measurement, Segment, TripStatistics} from '../trip';
import {getStatistics} from './accumulator';
import {FIX_TIMEOUT_MS} from './gpsStatus';
import {
  EMPTY_TRACK_FILTER,
  filterMeasurement,
  type TrackFilter,
} from './trackFilter';

const USUAL_FIX_INTERVAL_MS = 1000;

export interface TimedMeasurement extends Measurement {
  t: number;
}

/** The unfinished trip. It holds totals, never the list of points. */
export interface Recording {
  tripId: string;
  status: 'recording' | 'paused';
  /** The latest segment. While recording, it ends at the last point. */
  segment: Segment;
  /** The duration of all segments before `segment`. */
  earlierTimeMs: number;
  /** Added to every device time, so that the trip's times still ascend after the clock is set back. */
  clockOffsetMs: number;
  startPosition: Coordinates | null;
  filter: TrackFilter;
}

export interface RecordingStep {
  recording: Recording;
  /** Null when the measurement is rejected. */
  point: IndexedPoint | null;
}

export function createRecording(tripId: string, timeMs: number): Recording {
  return {
    tripId,
    status: 'recording',
    segment: {index: 0, startedAtMs: timeMs, endedAtMs: timeMs},
    earlierTimeMs: 0,
    clockOffsetMs: 0,
    startPosition: null,
    filter: EMPTY_TRACK_FILTER,
  };
}

function getRecordedTimeMs({earlierTimeMs, segment}: Recording): number {
  return earlierTimeMs + segment.endedAtMs - segment.startedAtMs;
}

/** A segment never shrinks, even when the device clock is set back. */
function extendSegment(recording: Recording, timeMs: number): Recording {
  if (recording.status === 'paused') {
    return recording;
  }
  const endedAtMs = Math.max(
    recording.segment.endedAtMs,
    timeMs + recording.clockOffsetMs,
  );
  return {...recording, segment: {...recording.segment, endedAtMs}};
}

export function pauseRecording(
  recording: Recording,
  timeMs: number,
): Recording {
  return {...extendSegment(recording, timeMs), status: 'paused'};
}

function startNextSegment(
  recording: Recording,
  startedAtMs: number,
): Recording {
  const index = recording.segment.index + 1;
  return {
    ...recording,
    segment: {index, startedAtMs, endedAtMs: startedAtMs},
    earlierTimeMs: getRecordedTimeMs(recording),
    filter: {...recording.filter, segmentIndex: index},
  };
}

export function resumeRecording(
  recording: Recording,
  timeMs: number,
): Recording {
  const startedAtMs = Math.max(timeMs, recording.segment.endedAtMs);
  return {
    ...startNextSegment(recording, startedAtMs),
    status: 'recording',
    clockOffsetMs: startedAtMs - timeMs,
  };
}

/**
 * A late fix is dated before the last point, but arrives after it. When `receivedAtMs` is well before
 * that point too, the device clock has been set back.
 */
export function updateClockOffset(
  recording: Recording,
  fixTimeMs: number,
  receivedAtMs: number,
): Recording {
  const lagMs = recording.segment.endedAtMs - Math.max(fixTimeMs, receivedAtMs);
  return lagMs > recording.clockOffsetMs + FIX_TIMEOUT_MS
    ? {...recording, clockOffsetMs: lagMs + USUAL_FIX_INTERVAL_MS}
    : recording;
}

/** `recording` must not be paused. */
export function addMeasurement(
  recording: Recording,
  measurement: TimedMeasurement,
): RecordingStep {
  const {segment, clockOffsetMs} = recording;
  const t = measurement.t + clockOffsetMs;
  // iOS starts a watch with a cached fix, which may be old and far away.
  if (t < segment.startedAtMs) {
    return {recording, point: null};
  }
  const {filter, point} = filterMeasurement(recording.filter, {
    ...measurement,
    t,
  });
  if (point === null) {
    return {recording: {...recording, filter}, point};
  }
  // The segment after an outlier follows without a gap, because the timer kept running.
  const continued =
    point.segment === segment.index
      ? recording
      : startNextSegment(recording, segment.endedAtMs);
  const startPosition =
    point.sequence === 0
      ? {lat: point.lat, lon: point.lon}
      : recording.startPosition;
  return {
    recording: {
      ...extendSegment(continued, measurement.t),
      filter,
      startPosition,
    },
    point,
  };
}

/** Returns the time from Start to `timeMs`, less pauses. */
export function getElapsedTimeS(recording: Recording, timeMs: number): number {
  return getRecordedTimeMs(extendSegment(recording, timeMs)) / 1000;
}

export function getRecordingStatistics(recording: Recording): TripStatistics {
  return getStatistics(
    recording.filter.accumulator,
    getRecordedTimeMs(recording) / 1000,
  );
}
