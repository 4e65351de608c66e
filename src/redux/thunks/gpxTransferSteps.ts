import {
  selectRunningTransfer,
  transferProgressed,
} from '../slices/gpxTransferSlice';
import type {AppThunk} from '../types';

export class TransferCanceledError extends Error {}

/** `fraction` runs from 0 to 1. Throws `TransferCanceledError` once the user has pressed Cancel. */
export function reportTransferProgress(
  fileName: string,
  fraction: number,
): AppThunk<void> {
  return (dispatch, getState) => {
    const transfer = selectRunningTransfer(getState());
    if (!transfer || transfer.isCancelRequested) {
      throw new TransferCanceledError(`transfer of ${fileName} was canceled`);
    }
    const percent = Math.min(100, Math.floor(fraction * 100));
    if (percent > transfer.percent || fileName !== transfer.fileName) {
      dispatch(transferProgressed({fileName, percent}));
    }
  };
}

/** Never rejects: iOS purges a temporary file that is left behind. */
export function deleteTemporaryFile(path: string): AppThunk {
  return (_dispatch, _getState, {files, logError}) =>
    files
      .deleteFile(path)
      .catch(error => logError('deleting a temporary file failed', error));
}
