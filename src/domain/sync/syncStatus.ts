import {getSyncErrorCode} from './SyncError';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Why sync turned itself off. Only the user turns it on again. */
export type SyncStopReason = 'accountChanged' | 'dataDeleted';

/** Why the latest run did not complete. Sync stays on. */
export type SyncFailure = 'offline' | 'signedOut' | 'storageFull' | 'failed';

export interface SyncProgress {
  direction: 'download' | 'upload';
  completedCount: number;
  totalCount: number;
}

export function getSyncFailure(error: unknown): SyncFailure {
  const code = getSyncErrorCode(error);
  return code === 'offline' || code === 'signedOut' || code === 'storageFull'
    ? code
    : 'failed';
}

/** Returns the backoff after `failureCount` consecutive failed runs. */
export function getRetryDelayMs(
  failure: SyncFailure,
  failureCount: number,
): number {
  // Only the user can resolve these two.
  if (failure === 'signedOut' || failure === 'storageFull') {
    return MAX_RETRY_DELAY_MS;
  }
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}
