import type {SyncProgress} from '../../domain/sync/syncStatus';
import type {Services} from '../../services/Services';
import type {AssetFiles, SyncZone} from '../../services/SyncStore';

/** What the steps of one run work with. */
export interface SyncRun extends Pick<Services, 'sql' | 'logError'> {
  accountId: string;
  zone: SyncZone;
  assetFiles: AssetFiles;
  throwIfCanceled(): void;
  reportProgress(progress: SyncProgress): void;
  reportTripsChange(): void;
}
