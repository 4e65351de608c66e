import {SyncError} from '../src/domain/sync/SyncError';
import type {TripRecord} from '../src/domain/sync/tripRecord';
import type {ChangePage, RecordUpload} from '../src/services/SyncStore';

interface StoredRecord extends TripRecord {
  /** The zone's `revision` when the record was saved. It serves as the tag. */
  revision: number;
}

export interface FakeZone {
  /** Differs for a recreated zone, so that tokens of the earlier one expire. */
  id: string;
  revision: number;
  records: Record<string, StoredRecord>;
  assets: Record<string, string>;
}

/** The iCloud servers, which several fake stores can share. It is plain JSON data. */
export interface FakeCloud {
  zonesByAccountId: Record<string, FakeZone | 'deletedByUser'>;
  isStorageFull: boolean;
  pageSize: number;
}

export function createFakeCloud(pageSize = 200): FakeCloud {
  return {zonesByAccountId: {}, isStorageFull: false, pageSize};
}

export function createZone(cloud: FakeCloud, accountId: string): void {
  if (typeof cloud.zonesByAccountId[accountId] !== 'object') {
    cloud.zonesByAccountId[accountId] = {
      id: crypto.randomUUID(),
      revision: 0,
      records: {},
      assets: {},
    };
  }
}

export function getZone(cloud: FakeCloud, accountId: string): FakeZone {
  const zone = cloud.zonesByAccountId[accountId];
  if (zone === 'deletedByUser') {
    throw new SyncError('dataDeleted', `${accountId} deleted the zone`);
  }
  if (!zone) {
    throw new SyncError('zoneMissing', `${accountId} has no zone`);
  }
  return zone;
}

export function readChanges(
  zone: FakeZone,
  changeToken: string | null,
  pageSize: number,
): ChangePage {
  const [zoneId, tokenRevision] = changeToken?.split(':') ?? [zone.id, '0'];
  if (zoneId !== zone.id || Number(tokenRevision) > zone.revision) {
    throw new SyncError('tokenExpired', `unknown changeToken ${changeToken}`);
  }
  const changedRecords = Object.values(zone.records)
    .filter(record => record.revision > Number(tokenRevision))
    .sort((first, second) => first.revision - second.revision);
  const pageRecords = changedRecords.slice(0, pageSize);
  return {
    records: pageRecords.map(({revision, ...record}) => ({
      ...record,
      tag: String(revision),
    })),
    assetChanges: pageRecords.map(({tripId}) => ({
      tripId,
      hasAsset: tripId in zone.assets,
    })),
    changeToken: `${zone.id}:${pageRecords.at(-1)?.revision ?? tokenRevision}`,
    hasMore: changedRecords.length > pageSize,
  };
}

/** Applies the whole upload or none of it, and returns the new tag. */
export function writeRecord(
  zone: FakeZone,
  {
    tripId,
    formatVersion,
    payload,
    expectedTag,
    shouldDeleteAsset,
  }: RecordUpload,
  assetText: string | null,
): string {
  const currentTag = zone.records[tripId]?.revision.toString() ?? null;
  if (currentTag !== expectedTag) {
    throw new SyncError(
      currentTag === null ? 'recordMissing' : 'conflict',
      `expectedTag must be ${currentTag}, got ${expectedTag}`,
    );
  }
  if (assetText !== null) {
    if (tripId in zone.assets) {
      throw new SyncError('conflict', `asset of trip ${tripId} already exists`);
    }
    zone.assets[tripId] = assetText;
  }
  if (shouldDeleteAsset) {
    delete zone.assets[tripId];
  }
  zone.revision += 1;
  const {revision} = zone;
  zone.records[tripId] = {tripId, formatVersion, payload, revision};
  return String(revision);
}
