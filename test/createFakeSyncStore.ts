import {createEmitter} from '../dev/fakes/createEmitter';
import type {FakeConnectivity} from '../dev/fakes/createFakeConnectivity';
import {SyncError} from '../src/domain/sync/SyncError';
import type {SyncStore, SyncZone} from '../src/services/SyncStore';
import {
  createFakeCloud,
  createZone,
  getZone,
  readChanges,
  writeRecord,
  type FakeCloud,
} from './fakeCloud';

export const DEFAULT_ACCOUNT_ID = 'account-a';
const QUOTA_RETRY_AFTER_MS = 300_000;

export type RequestName = keyof SyncZone | 'getAccountId';

/**
 * Runs before the server handles a request, and again before its response arrives. It can delay
 * either, or fail it by throwing.
 */
type RequestHook = (
  name: RequestName,
  phase: 'request' | 'response',
) => void | Promise<void>;

export interface FakeSyncStore extends SyncStore {
  cloud: FakeCloud;
  requestLog: RequestName[];
  /** The content of each temporary file, by path. */
  files: Map<string, string>;
  setIsSupported(isSupported: boolean): void;
  /** Null signs out. */
  setAccountId(accountId: string | null): void;
  setRequestHook(hook: RequestHook | null): void;
}

/** One device's access to `cloud`. */
export function createFakeSyncStore(
  connectivity: FakeConnectivity,
  cloud = createFakeCloud(),
): FakeSyncStore {
  const accountChanges = createEmitter<void>();
  const requestLog: RequestName[] = [];
  const files = new Map<string, string>();
  let hasEntitlement = true;
  let currentAccountId: string | null = DEFAULT_ACCOUNT_ID;
  let requestHook: RequestHook | null = null;

  function getFileText(path: string): string {
    const text = files.get(path);
    if (text === undefined) {
      throw new Error(`file ${path} does not exist`);
    }
    return text;
  }

  async function sendRequest<Result>(
    name: RequestName,
    handleRequest: (accountId: string) => Result,
  ): Promise<Result> {
    const accountId = currentAccountId;
    requestLog.push(name);
    await requestHook?.(name, 'request');
    if (!hasEntitlement) {
      throw new Error(`${name} needs the iCloud entitlement`);
    }
    if (accountId === null) {
      throw new SyncError('signedOut', `${name} needs an account`);
    }
    if (!connectivity.isOnline()) {
      throw new SyncError('offline', `${name} needs a connection`);
    }
    const result = handleRequest(accountId);
    await requestHook?.(name, 'response');
    return result;
  }

  return {
    cloud,
    requestLog,
    files,
    assetFiles: {
      async createFile() {
        const path = crypto.randomUUID();
        files.set(path, '');
        return path;
      },
      async appendText(path, text) {
        files.set(path, getFileText(path) + text);
      },
      readText: async (path, offset, length) =>
        getFileText(path).slice(offset, offset + length),
      async deleteFile(path) {
        files.delete(path);
      },
    },
    isSupported: () => hasEntitlement,
    isSignedOut: async () => currentAccountId === null,
    getAccountId: () => sendRequest('getAccountId', accountId => accountId),
    watchAccount: accountChanges.subscribe,
    createZone: () =>
      sendRequest('createZone', accountId => createZone(cloud, accountId)),
    fetchChanges: changeToken =>
      sendRequest('fetchChanges', accountId =>
        readChanges(getZone(cloud, accountId), changeToken, cloud.pageSize),
      ),
    saveRecord: upload =>
      sendRequest('saveRecord', accountId => {
        const zone = getZone(cloud, accountId);
        if (upload.assetPath && cloud.isStorageFull) {
          throw new SyncError(
            'storageFull',
            'the quota is exceeded',
            QUOTA_RETRY_AFTER_MS,
          );
        }
        const assetText = upload.assetPath && getFileText(upload.assetPath);
        return writeRecord(zone, upload, assetText);
      }),
    downloadAsset: (tripId, assetPath) =>
      sendRequest('downloadAsset', accountId => {
        const text = getZone(cloud, accountId).assets[tripId];
        if (text === undefined) {
          throw new SyncError('recordMissing', `trip ${tripId} has no asset`);
        }
        files.set(assetPath, text);
      }),
    setIsSupported(isSupported) {
      hasEntitlement = isSupported;
      accountChanges.emit();
    },
    setAccountId(accountId) {
      currentAccountId = accountId;
      accountChanges.emit();
    },
    setRequestHook(hook) {
      requestHook = hook;
    },
  };
}
