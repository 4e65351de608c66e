import {createSelector} from '@reduxjs/toolkit';
import {getDistanceM, type Coordinates} from '../../domain/coordinates';
import {getTrueBearingDeg} from '../../domain/heading';
import type {Fix} from '../../domain/recording/fix';
import type {Settings} from '../../domain/settings';
import {selectGpsStatus, selectLastFix} from '../slices/readingsSlice';
import {selectRecording} from '../slices/recorderSlice';
import {selectSettings} from '../slices/settingsSlice';
import type {RootState} from '../types';

const MIN_BEARING_DISTANCE_M = 10;

interface CourseToStart {
  distanceM: number;
  /** Null so near the start that position noise would decide the direction. */
  trueBearingDeg: number | null;
}

function selectCurrentFix(state: RootState): Fix | null {
  return selectGpsStatus(state) === 'noFix' ? null : selectLastFix(state);
}

/** Returns the chosen north reference, or magnetic while there is no fix. */
export function selectAllowedNorthRef(state: RootState): Settings['northRef'] {
  return selectCurrentFix(state) ? selectSettings(state).northRef : 'magnetic';
}

export function selectStartPosition(state: RootState): Coordinates | null {
  return selectRecording(state)?.startPosition ?? null;
}

/** Returns null without a recorded first point or a current fix. */
export const selectCourseToStart = createSelector(
  selectCurrentFix,
  selectStartPosition,
  (fix, startPosition): CourseToStart | null => {
    if (!fix || !startPosition) {
      return null;
    }
    const distanceM = getDistanceM(fix, startPosition);
    const hasBearing = distanceM > Math.max(fix.hAccM, MIN_BEARING_DISTANCE_M);
    return {
      distanceM,
      trueBearingDeg: hasBearing ? getTrueBearingDeg(fix, startPosition) : null,
    };
  },
);
