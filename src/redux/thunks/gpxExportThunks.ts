import {sum} from 'd3-array';
import {listAllTrips} from '../../database/gpxRepository';
import {readPointPages} from '../../database/pointRepository';
import {listSegments} from '../../database/segmentRepository';
import {findVisibleTrip} from '../../database/tripRepository';
import {createTrackWriter} from '../../domain/gpx/createTrackWriter';
import {DOCUMENT_END, DOCUMENT_START} from '../../domain/gpx/formatGpx';
import {
  planExportFiles,
  type ExportFile,
} from '../../domain/gpx/planExportFiles';
import {selectI18n} from '../selectors/localeSelectors';
import {
  exportFailed,
  selectRunningTransfer,
  transferEnded,
  transferStarted,
} from '../slices/gpxTransferSlice';
import {toastShown} from '../slices/interfaceSlice';
import type {AppThunk} from '../types';
import {
  deleteTemporaryFile,
  reportTransferProgress,
  TransferCanceledError,
} from './gpxTransferSteps';

function writeFile(path: string, {fileName, trips}: ExportFile): AppThunk {
  return async (dispatch, _getState, {files, sql}) => {
    const pointCount = sum(trips, trip => trip.pointCount);
    let writtenCount = 0;
    dispatch(reportTransferProgress(fileName, 0));
    await files.appendText(path, DOCUMENT_START);
    for (const trip of trips) {
      const writer = createTrackWriter(trip, await listSegments(sql, trip.id));
      await files.appendText(path, writer.formatStart());
      await readPointPages(sql, trip.id, async points => {
        await files.appendText(path, writer.formatPoints(points));
        writtenCount += points.length;
        dispatch(reportTransferProgress(fileName, writtenCount / pointCount));
      });
      await files.appendText(path, writer.formatEnd());
    }
    // Sync can delete a trip while its pages are being read.
    if (writtenCount !== pointCount) {
      throw new Error(
        `writtenCount must be ${pointCount}, got ${writtenCount}`,
      );
    }
    await files.appendText(path, DOCUMENT_END);
    dispatch(reportTransferProgress(fileName, 1));
  };
}

/** Resolves with false unless the user shared the file. */
function writeAndShareFile(file: ExportFile): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {files}) => {
    const path = await files.createFile(file.fileName);
    try {
      if (selectRunningTransfer(getState())) {
        return false;
      }
      dispatch(transferStarted('exporting'));
      // The transfer ends before `shareFile`, which may never settle.
      await dispatch(writeFile(path, file)).finally(() =>
        dispatch(transferEnded()),
      );
      return await files.shareFile(path);
    } finally {
      await dispatch(deleteTemporaryFile(path));
    }
  };
}

function runExport(planFiles: () => Promise<ExportFile[]>): AppThunk {
  return async (dispatch, _getState, {logError}) => {
    try {
      const exportFiles = await planFiles();
      if (exportFiles.length === 0) {
        dispatch(toastShown('gpx.export.noTrips'));
      }
      for (const file of exportFiles) {
        if (!(await dispatch(writeAndShareFile(file)))) {
          break;
        }
      }
    } catch (error) {
      if (!(error instanceof TransferCanceledError)) {
        logError('exporting trips failed', error);
        dispatch(exportFailed());
      }
    }
  };
}

export function exportTrip(tripId: string): AppThunk {
  return (dispatch, _getState, {sql}) =>
    dispatch(
      runExport(async () => {
        const trip = await findVisibleTrip(sql, tripId);
        return trip
          ? planExportFiles([trip], {
              title: trip.name,
              timeMs: Date.parse(trip.startedAt),
              utcOffsetMinutes: trip.utcOffsetMinutes,
            })
          : [];
      }),
    );
}

export function exportAllTrips(): AppThunk {
  return (dispatch, getState, {sql, clock}) => {
    const timeMs = clock.getTimeMs();
    const label = {
      title: selectI18n(getState()).t('common.appName'),
      timeMs,
      utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs),
    };
    return dispatch(
      runExport(async () => planExportFiles(await listAllTrips(sql), label)),
    );
  };
}
