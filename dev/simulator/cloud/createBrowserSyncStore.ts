import {SyncError} from '../../../src/domain/sync/SyncError';
import {createSerialQueue} from '../../../src/redux/createSerialQueue';
import {
  DEFAULT_ACCOUNT_ID,
  type FakeSyncStore,
} from '../../../test/createFakeSyncStore';
import {readPrivateFile, writePrivateFile} from '../storage/privateFiles';

const FILE_NAME = 'icloud.json';
/** Below the request timeout even when the clock runs at 60×. */
const SLOW_RESPONSE_DELAY_MS = 500;

const ACCOUNT_IDS = {
  signedIn: DEFAULT_ACCOUNT_ID,
  otherAccount: 'account-b',
  signedOut: null,
  noEntitlement: null,
};

interface CloudConditions {
  account: keyof typeof ACCOUNT_IDS;
  service: 'normal' | 'slow' | 'unreachable' | 'busy' | 'storageFull';
}

export interface BrowserSyncStore extends FakeSyncStore {
  getConditions(): CloudConditions;
  setConditions(changes: Partial<CloudConditions>): void;
  /** Counts the trips of the account that is signed in. */
  countTrips(): number;
  /** Acts as deleting the app's data in the iCloud settings of every account. */
  deleteCloudData(): void;
  /** Stores the cloud and the conditions for the next page load. */
  saveCloud(): Promise<void>;
  /** Resolves when every earlier change is stored. */
  waitUntilSaved(): Promise<void>;
}

/** Adds the panel's controls to `fake`, and keeps its cloud across page loads. */
export async function createBrowserSyncStore(
  fake: FakeSyncStore,
): Promise<BrowserSyncStore> {
  const {cloud} = fake;
  const enqueueWrite = createSerialQueue();
  const conditions: CloudConditions = {account: 'signedIn', service: 'normal'};
  let hasUnsavedChanges = false;

  function saveCloud(): Promise<void> {
    hasUnsavedChanges = true;
    return enqueueWrite(async () => {
      if (hasUnsavedChanges) {
        hasUnsavedChanges = false;
        await writePrivateFile(FILE_NAME, JSON.stringify({cloud, conditions}));
      }
    });
  }

  function applyConditions(changes: Partial<CloudConditions>): void {
    Object.assign(conditions, changes);
    cloud.isStorageFull = conditions.service === 'storageFull';
    if (changes.account) {
      fake.setIsSupported(changes.account !== 'noEntitlement');
      fake.setAccountId(ACCOUNT_IDS[changes.account]);
    }
  }

  const json = await (await readPrivateFile(FILE_NAME)).text();
  if (json) {
    const stored = JSON.parse(json);
    Object.assign(cloud, stored.cloud);
    applyConditions(stored.conditions);
  }

  fake.setRequestHook(async (name, phase) => {
    if (phase === 'response') {
      if (name === 'createZone' || name === 'saveRecord') {
        saveCloud();
      }
    } else if (conditions.service === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    } else if (conditions.service === 'unreachable') {
      throw new SyncError('offline', `${name} did not reach iCloud`);
    } else if (conditions.service === 'busy') {
      throw new SyncError('busy', `iCloud refused ${name}`);
    }
  });

  return {
    ...fake,
    saveCloud,
    waitUntilSaved: () => enqueueWrite(() => Promise.resolve()),
    getConditions: () => conditions,
    setConditions(changes) {
      applyConditions(changes);
      saveCloud();
    },
    countTrips() {
      const zone =
        cloud.zonesByAccountId[ACCOUNT_IDS[conditions.account] ?? ''];
      return typeof zone === 'object' ? Object.keys(zone.assets).length : 0;
    },
    deleteCloudData() {
      for (const accountId of Object.keys(cloud.zonesByAccountId)) {
        cloud.zonesByAccountId[accountId] = 'deletedByUser';
      }
      saveCloud();
    },
  };
}
