import type {TripRecord} from '../domain/sync/tripRecord';
import type {Unsubscribe} from './Unsubscribe';

interface FetchedRecord extends TripRecord {
  /** Opaque. Identifies this version of the record. */
  tag: string;
}

export interface AssetChange {
  tripId: string;
  hasAsset: boolean;
}

export interface ChangePage {
  records: FetchedRecord[];
  /** The points assets that were saved or deleted. */
  assetChanges: AssetChange[];
  changeToken: string;
  hasMore: boolean;
}

/** A record and the change to its points asset, which are applied atomically. */
export interface RecordUpload extends TripRecord {
  /** The tag of the version to replace, or null for a new record. */
  expectedTag: string | null;
  /** The file to store as the trip's points. */
  assetPath: string | null;
  shouldDeleteAsset: boolean;
}

/** The requests on the app's record zone. */
export interface SyncZone {
  /** Does nothing when the zone exists. */
  createZone(): Promise<void>;
  /** Returns the latest version of the records that changed after `changeToken`, or of all. */
  fetchChanges(changeToken: string | null): Promise<ChangePage>;
  /** Resolves with the new tag. Rejects with `conflict` unless `expectedTag` is current. */
  saveRecord(upload: RecordUpload): Promise<string>;
  /** Writes a trip's points asset to `assetPath`. */
  downloadAsset(tripId: string, assetPath: string): Promise<void>;
}

/** Temporary ASCII files, through which an asset passes without ever being whole in JavaScript. */
export interface AssetFiles {
  /** Resolves with the path of a new empty file. */
  createFile(): Promise<string>;
  appendText(path: string, text: string): Promise<void>;
  /** Resolves with fewer than `length` characters at the end of the file. */
  readText(path: string, offset: number, length: number): Promise<string>;
  deleteFile(path: string): Promise<void>;
}

/** The user's private iCloud database. An expected failure rejects with a `SyncError`. */
export interface SyncStore extends SyncZone {
  assetFiles: AssetFiles;
  /** False in a build without the iCloud entitlement, where every request rejects. */
  isSupported(): boolean;
  /** Reads the device's account status. It sends nothing. */
  isSignedOut(): Promise<boolean>;
  getAccountId(): Promise<string>;
  watchAccount(listener: () => void): Unsubscribe;
}
