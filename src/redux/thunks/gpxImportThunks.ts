import {getFileName} from '../../domain/getFileName';
import {GpxError} from '../../domain/gpx/GpxError';
import {
  importFinished,
  importRequested,
  transferEnded,
  transferStarted,
  type ImportReport,
} from '../slices/gpxTransferSlice';
import {toastShown} from '../slices/interfaceSlice';
import {tripsChanged} from '../slices/tripsSlice';
import type {AppThunk} from '../types';
import {
  deleteTemporaryFile,
  reportTransferProgress,
  TransferCanceledError,
} from './gpxTransferSteps';
import {importGpxFile} from './importGpxFile';

/** Resolves with null when the user cancels. Any other failure is part of the report. */
function importAndDeleteFile(
  path: string,
  fileIndex: number,
  fileCount: number,
): AppThunk<Promise<ImportReport | null>> {
  return async (dispatch, _getState, {logError}) => {
    const fileName = getFileName(path);

    function reportProgress(fraction: number): void {
      dispatch(
        reportTransferProgress(fileName, (fileIndex + fraction) / fileCount),
      );
    }

    try {
      reportProgress(0);
      return await dispatch(importGpxFile(path, reportProgress));
    } catch (error) {
      if (error instanceof TransferCanceledError) {
        return null;
      }
      const noTrips = {importedTripIds: [], duplicateTripIds: []};
      if (error instanceof GpxError) {
        const {code, lineNumber} = error;
        return {...noTrips, failures: [{fileName, code, lineNumber}]};
      }
      logError('storing imported trips failed', error);
      return {...noTrips, failures: [{fileName, code: 'storage'}]};
    } finally {
      await dispatch(deleteTemporaryFile(path));
    }
  };
}

/** Imports and deletes each private copy in `paths`. No other transfer may be running. */
export function importGpxFiles(
  paths: string[],
): AppThunk<Promise<ImportReport>> {
  return async dispatch => {
    dispatch(transferStarted('importing'));
    const fileReports: ImportReport[] = [];
    for (const [index, path] of paths.entries()) {
      const fileReport = await dispatch(
        importAndDeleteFile(path, index, paths.length),
      );
      if (fileReport) {
        fileReports.push(fileReport);
      }
    }
    const report = {
      importedTripIds: fileReports.flatMap(file => file.importedTripIds),
      duplicateTripIds: fileReports.flatMap(file => file.duplicateTripIds),
      failures: fileReports.flatMap(file => file.failures),
    };
    if (report.importedTripIds.length > 0) {
      dispatch(tripsChanged({needsUpload: true}));
    }
    dispatch(fileReports.length > 0 ? importFinished(report) : transferEnded());
    return report;
  };
}

export function pickGpxFiles(): AppThunk {
  return async (dispatch, _getState, {files, logError}) => {
    try {
      const paths = await files.pickFiles();
      if (paths.length > 0) {
        dispatch(importRequested(paths));
      }
    } catch (error) {
      logError('picking files failed', error);
      dispatch(toastShown('gpx.import.pickerFailed'));
    }
  };
}
