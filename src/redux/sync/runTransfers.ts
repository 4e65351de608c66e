import {getSyncErrorCode} from '../../domain/sync/SyncError';
import type {SyncProgress} from '../../domain/sync/syncStatus';
import type {SyncRun} from './SyncRun';

/** This many errors suggest a common cause, such as a full disk. */
const MAX_ERROR_COUNT = 3;

/**
 * Transfers one trip at a time. Errors that may concern only one trip are collected and returned,
 * so that it does not block the others. Any other error rejects.
 */
export async function runTransfers<Transfer>(
  run: SyncRun,
  direction: SyncProgress['direction'],
  transfers: Transfer[],
  transferTrip: (run: SyncRun, transfer: Transfer) => Promise<void>,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  const totalCount = transfers.length;
  for (const [completedCount, transfer] of transfers.entries()) {
    run.throwIfCanceled();
    run.reportProgress({direction, completedCount, totalCount});
    try {
      await transferTrip(run, transfer);
    } catch (error) {
      const code = getSyncErrorCode(error);
      if (code !== null && code !== 'conflict') {
        throw error;
      }
      errors.push(error);
    }
    if (errors.length === MAX_ERROR_COUNT) {
      break;
    }
  }
  return errors;
}
