import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {NitroModules} from 'react-native-nitro-modules';
import type {CloudDatabase} from '../../modules/rhumb-native/specs/CloudDatabase.nitro';
import type {AssetFiles, SyncStore} from '../services/SyncStore';
import {convertCloudKitError} from './convertCloudKitError';
import {createNativeFiles} from './createNativeFiles';

function createAssetFiles(): AssetFiles {
  const files = createNativeFiles();
  return {
    createFile: () => files.createFile('points.jsonl'),
    appendText: files.appendText,
    readText: async (path, offset, length) =>
      utf8toStringLoose(await files.readBytes(path, offset, length)),
    deleteFile: files.deleteFile,
  };
}

function throwSyncError(error: unknown): never {
  throw convertCloudKitError(error);
}

export function createNativeSyncStore(): SyncStore {
  const database =
    NitroModules.createHybridObject<CloudDatabase>('CloudDatabase');
  return {
    assetFiles: createAssetFiles(),
    isSupported: () => database.isSupported(),
    isSignedOut: () => database.isSignedOut(),
    getAccountId: () => database.getAccountId().catch(throwSyncError),
    watchAccount(listener) {
      database.startAccountUpdates(listener);
      return () => database.stopAccountUpdates();
    },
    createZone: () => database.createZone().catch(throwSyncError),
    fetchChanges: changeToken =>
      database.fetchChanges(changeToken ?? undefined).catch(throwSyncError),
    saveRecord: upload =>
      database
        .saveRecord(
          upload.tripId,
          upload.formatVersion,
          upload.payload,
          upload.expectedTag ?? undefined,
          upload.assetPath ?? undefined,
          upload.shouldDeleteAsset,
        )
        .catch(throwSyncError),
    downloadAsset: (tripId, assetPath) =>
      database.downloadAsset(tripId, assetPath).catch(throwSyncError),
  };
}
