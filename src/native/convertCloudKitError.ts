import {SyncError, type SyncErrorCode} from '../domain/sync/SyncError';

/** By the raw value of `CKError.Code`. */
const SYNC_ERROR_CODES: Record<string, SyncErrorCode> = {
  3: 'offline', // networkUnavailable
  4: 'offline', // networkFailure
  6: 'busy', // serviceUnavailable
  7: 'busy', // requestRateLimited
  9: 'signedOut', // notAuthenticated
  11: 'recordMissing', // unknownItem
  14: 'conflict', // serverRecordChanged
  21: 'tokenExpired', // changeTokenExpired
  23: 'busy', // zoneBusy
  25: 'storageFull', // quotaExceeded
  26: 'zoneMissing', // zoneNotFound
  28: 'dataDeleted', // userDeletedZone
  32: 'signedOut', // managedAccountRestricted
  34: 'offline', // serverResponseLost
  36: 'busy', // accountTemporarilyUnavailable
};

/** Converts a rejection of `CloudDatabase` to a `SyncError`. Returns an unexpected `error` unchanged. */
export function convertCloudKitError(error: unknown): unknown {
  const message = String(error);
  const [, cloudKitCode = '', retryAfterS] =
    /CKError code=(\d+) retryAfterS=(\d+)/.exec(message) ?? [];
  const code = SYNC_ERROR_CODES[cloudKitCode];
  return code
    ? new SyncError(code, message, Number(retryAfterS) * 1000)
    : error;
}
