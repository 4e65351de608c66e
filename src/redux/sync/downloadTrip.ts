import {buildPointsInsert} from '../../database/pointRepository';
import {buildSegmentUpsert} from '../../database/segmentRepository';
import {
  discardDownload,
  publishDownload,
  stageDownload,
} from '../../database/syncMergeRepository';
import {markRecordSkipped} from '../../database/syncRecordRepository';
import {decodeAssetPage} from '../../domain/sync/pointsAsset';
import {getSyncErrorCode, SyncError} from '../../domain/sync/SyncError';
import type {LiveTripPayload} from '../../domain/sync/tripRecord';
import type {AssetFiles} from '../../services/SyncStore';
import type {SyncRun} from './SyncRun';

/** About one page of points. */
const CHUNK_LENGTH = 65_536;

export interface PendingDownload {
  tripId: string;
  remote: LiveTripPayload;
}

/** Ignores an unterminated last line. */
async function readLines(
  assetFiles: AssetFiles,
  path: string,
  processLine: (line: string) => Promise<void>,
): Promise<void> {
  let partialLine = '';
  for (let offset = 0; ; offset += CHUNK_LENGTH) {
    const chunk = await assetFiles.readText(path, offset, CHUNK_LENGTH);
    const lines = (partialLine + chunk).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      await processLine(line);
    }
    if (chunk.length < CHUNK_LENGTH) {
      return;
    }
  }
}

async function storeAsset(
  {sql, assetFiles, throwIfCanceled}: SyncRun,
  {tripId, remote}: PendingDownload,
  assetPath: string,
): Promise<void> {
  let pointCount = 0;
  await readLines(assetFiles, assetPath, async line => {
    throwIfCanceled();
    const {segments, points} = decodeAssetPage(line, tripId, pointCount);
    pointCount += points.length;
    await sql.executeBatch([
      ...segments.map(segment => buildSegmentUpsert(tripId, segment)),
      ...(points.length > 0 ? [buildPointsInsert(points)] : []),
    ]);
  });
  if (pointCount !== remote.pointCount) {
    throw new SyncError(
      'invalidAsset',
      `asset of trip ${tripId} must have ${remote.pointCount} points, got ${pointCount}`,
    );
  }
}

/** Stores the trip hidden, and shows it once every point has arrived. */
export async function downloadTrip(
  run: SyncRun,
  download: PendingDownload,
): Promise<void> {
  const {sql, zone, assetFiles} = run;
  const {tripId, remote} = download;
  const assetPath = await assetFiles.createFile();
  try {
    await zone.downloadAsset(tripId, assetPath);
    await stageDownload(sql, tripId, remote);
    await storeAsset(run, download, assetPath);
    await publishDownload(sql, tripId);
    run.reportTripsChange();
  } catch (error) {
    await discardDownload(sql, tripId);
    const code = getSyncErrorCode(error);
    if (code === 'invalidAsset') {
      run.logError('skipping a downloaded trip', error);
    } else if (code !== 'recordMissing') {
      throw error;
    }
    // A missing asset is followed by the trip's tombstone, or by an upload that restores it.
    await markRecordSkipped(sql, tripId);
  } finally {
    await assetFiles.deleteFile(assetPath);
  }
}
