import type {SyncFailure, SyncStopReason} from '../../domain/sync/syncStatus';
import {selectSettings} from '../slices/settingsSlice';
import {selectSync} from '../slices/syncSlice';
import type {RootState} from '../types';

export type SyncNoticeKind = SyncFailure | SyncStopReason | 'needsAppUpdate';

/** Returns what Settings explains below the switch, if anything. */
export function selectSyncNotice(state: RootState): SyncNoticeKind | null {
  const {isSignedOut, stopReason, failure, needsAppUpdate} = selectSync(state);
  if (isSignedOut) {
    return 'signedOut';
  }
  if (!selectSettings(state).syncEnabled) {
    return stopReason;
  }
  return failure ?? (needsAppUpdate ? 'needsAppUpdate' : null);
}
