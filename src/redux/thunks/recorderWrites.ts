import {buildStartStatements} from '../../database/recordingRepository';
import {
  createRecording,
  type Recording,
} from '../../domain/recording/recording';
import {getTimeOfDay} from '../../domain/timeOfDay';
import type {SqlStatement} from '../../services/SqlDriver';
import {selectI18n} from '../selectors/localeSelectors';
import {
  noticeRaised,
  pointWriteFailed,
  selectIsWriteFailing,
} from '../slices/recorderSlice';
import type {AppThunk} from '../types';

interface NewTrip {
  recording: Recording;
  statements: SqlStatement[];
}

/** Returns a recording that starts at `timeMs`, and the statements that store it under its default name. */
export function prepareNewTrip(timeMs: number): AppThunk<NewTrip> {
  return (_dispatch, getState, {clock, createId}) => {
    const recording = createRecording(createId(), timeMs);
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(timeMs);
    const name = selectI18n(getState()).t(
      `common.tripName.${getTimeOfDay(timeMs, utcOffsetMinutes)}`,
    );
    return {
      recording,
      statements: buildStartStatements(recording, name, utcOffsetMinutes),
    };
  };
}

/** Runs `statements` in one transaction. On failure, tells the user and resolves with false. */
export function writeRecorderChange(
  cause: 'command' | 'fix',
  statements: SqlStatement[],
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {sql, logError}) => {
    try {
      await sql.executeBatch(statements);
      return true;
    } catch (error) {
      if (!selectIsWriteFailing(getState())) {
        logError('writing the recording failed', error);
      }
      dispatch(
        cause === 'fix' ? pointWriteFailed() : noticeRaised('writeFailed'),
      );
      return false;
    }
  };
}
