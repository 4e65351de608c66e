import {POINT_PAGE_SIZE, readPointPages} from '../../database/pointRepository';
import {listSegments} from '../../database/segmentRepository';
import {findLocalVersion} from '../../database/syncMergeRepository';
import {
  markTripUploaded,
  type PendingUpload,
} from '../../database/syncUploadRepository';
import {encodeAssetPage, type AssetPage} from '../../domain/sync/pointsAsset';
import {encodeTripRecord} from '../../domain/sync/tripRecord';
import type {Trip} from '../../domain/trip';
import type {SyncRun} from './SyncRun';

/** Resolves with the number of points written. */
async function writeAsset(
  {sql, assetFiles, throwIfCanceled}: SyncRun,
  tripId: string,
  assetPath: string,
): Promise<number> {
  let pointCount = 0;
  function appendPage(page: AssetPage): Promise<void> {
    throwIfCanceled();
    pointCount += page.points.length;
    return assetFiles.appendText(assetPath, encodeAssetPage(page));
  }

  const allSegments = await listSegments(sql, tripId);
  for (let start = 0; start < allSegments.length; start += POINT_PAGE_SIZE) {
    const segments = allSegments.slice(start, start + POINT_PAGE_SIZE);
    await appendPage({segments, points: []});
  }
  await readPointPages(sql, tripId, points =>
    appendPage({segments: [], points}),
  );
  return pointCount;
}

async function saveTrip(
  {sql, zone}: SyncRun,
  trip: Trip,
  {tag, hasAsset}: PendingUpload,
  assetPath: string | null,
): Promise<void> {
  const savedTag = await zone.saveRecord({
    ...encodeTripRecord(trip),
    expectedTag: tag,
    assetPath,
    shouldDeleteAsset: trip.deleted && hasAsset === 1,
  });
  await markTripUploaded(sql, trip, savedTag);
}

/** Uploads a trip or its tombstone. The points are sent only when iCloud lacks them. */
export async function uploadTrip(
  run: SyncRun,
  upload: PendingUpload,
): Promise<void> {
  const {sql, assetFiles} = run;
  const trip = await findLocalVersion(sql, upload.tripId);
  if (!trip) {
    return;
  }
  if (trip.deleted || upload.hasAsset) {
    return saveTrip(run, trip, upload, null);
  }

  const assetPath = await assetFiles.createFile();
  try {
    const pointCount = await writeAsset(run, trip.id, assetPath);
    const currentTrip = await findLocalVersion(sql, trip.id);
    // A deletion removes the points while they are being read, and starts a run of its own.
    if (!currentTrip || currentTrip.deleted) {
      return;
    }
    if (pointCount !== trip.pointCount) {
      throw new Error(
        `trip ${trip.id} must have ${trip.pointCount} points, got ${pointCount}`,
      );
    }
    await saveTrip(run, currentTrip, upload, assetPath);
  } finally {
    await assetFiles.deleteFile(assetPath);
  }
}
