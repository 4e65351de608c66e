export type SyncErrorCode =
  /** iCloud is unreachable, or the request timed out. The request may still have been applied. */
  | 'offline'
  /** iCloud is throttling requests or is temporarily unavailable. */
  | 'busy'
  | 'signedOut'
  | 'accountChanged'
  | 'storageFull'
  /** The zone does not exist, for example after a keychain reset. */
  | 'zoneMissing'
  /** The user deleted the app's data in the iCloud settings. */
  | 'dataDeleted'
  | 'tokenExpired'
  /** The record changed after this device last fetched it. */
  | 'conflict'
  | 'recordMissing'
  /** A points asset does not have the documented format. */
  | 'invalidAsset'
  /** Sync was turned off, or the account's status changed, during the run. */
  | 'canceled';

/** An expected failure, for which the engine has a specific response. */
export class SyncError extends Error {
  readonly code: SyncErrorCode;
  /** The minimum delay that iCloud demands before the next request. */
  readonly retryAfterMs: number;

  constructor(code: SyncErrorCode, message: string, retryAfterMs = 0) {
    super(message);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Returns null for an unexpected error. */
export function getSyncErrorCode(error: unknown): SyncErrorCode | null {
  return error instanceof SyncError ? error.code : null;
}
