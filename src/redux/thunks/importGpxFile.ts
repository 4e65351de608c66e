import {buildTripRemoval, buildTripUpdate} from '../../database/tripRepository';
import {GpxError} from '../../domain/gpx/GpxError';
import {readGpxTracks} from '../../domain/gpx/readGpxTracks';
import {MIN_TRIP_POINT_COUNT} from '../../domain/trip';
import {truncateTripName} from '../../domain/tripName';
import type {ImportReport} from '../slices/gpxTransferSlice';
import type {AppThunk} from '../types';
import {stageGpxTrack, type StagedTrip} from './stageGpxTrack';

type ReportProgress = (fraction: number) => void;

function throwUnreadableError(error: unknown): never {
  throw new GpxError('unreadable', `reading the file failed: ${error}`);
}

/** Stages every track and route. Adds each id to `stagedTripIds` before its first row is written. */
function stageFile(
  path: string,
  stagedTripIds: Set<string>,
  reportProgress: ReportProgress,
): AppThunk<Promise<StagedTrip[]>> {
  return async (dispatch, _getState, {files, createId}) => {
    const sizeBytes = await files
      .getSizeBytes(path)
      .catch(throwUnreadableError);
    const trips: StagedTrip[] = [];
    let parsedBytes = 0;
    let storedBytes = 0;

    // Parsing a track and storing it take about the same time.
    function updateProgress(storedFraction: number): void {
      const partlyStoredBytes = (parsedBytes - storedBytes) * storedFraction;
      reportProgress(
        (parsedBytes + storedBytes + partlyStoredBytes) / (2 * sizeBytes),
      );
    }

    const {hasWaypoints} = await readGpxTracks(
      {
        sizeBytes,
        readBytes: (offset, length) =>
          files.readBytes(path, offset, length).catch(throwUnreadableError),
      },
      async track => {
        const tripId = createId();
        stagedTripIds.add(tripId);
        const trip = await dispatch(
          stageGpxTrack(track, tripId, updateProgress),
        );
        storedBytes = parsedBytes;
        if (trip.pointCount >= MIN_TRIP_POINT_COUNT) {
          trips.push(trip);
        }
      },
      byteCount => {
        parsedBytes = byteCount;
        updateProgress(0);
      },
    );
    if (trips.length === 0) {
      throw new GpxError(
        hasWaypoints ? 'onlyWaypoints' : 'noTracks',
        `no track or route has ${MIN_TRIP_POINT_COUNT} valid points`,
      );
    }
    return trips;
  };
}

/** Later parts of a long track start with their number, which truncation therefore keeps. */
function getTripName({header, defaultName, partIndex}: StagedTrip): string {
  const name = header.name ?? defaultName;
  return truncateTripName(partIndex > 0 ? `(${partIndex + 1}) ${name}` : name);
}

/** Makes all new trips of a file visible in one transaction, or rejects and changes nothing. */
export function importGpxFile(
  path: string,
  reportProgress: ReportProgress,
): AppThunk<Promise<ImportReport>> {
  return async (dispatch, _getState, {sql, logError}) => {
    const stagedTripIds = new Set<string>();
    try {
      const staged = await dispatch(
        stageFile(path, stagedTripIds, reportProgress),
      );
      // Beside a track, a route is only the plan for it.
      const tracks = staged.filter(trip => trip.header.kind === 'track');
      const trips = tracks.length > 0 ? tracks : staged;
      const newTrips = trips.filter(trip => trip.duplicateTripId === null);

      reportProgress(1);
      await sql.executeBatch(
        newTrips.map(trip =>
          buildTripUpdate(trip.id, {
            name: getTripName(trip),
            visibility: 'visible',
          }),
        ),
      );
      newTrips.forEach(trip => stagedTripIds.delete(trip.id));
      return {
        importedTripIds: newTrips.map(trip => trip.id),
        duplicateTripIds: trips.flatMap(trip => trip.duplicateTripId ?? []),
        failures: [],
      };
    } finally {
      // One transaction a trip, so that a recording can write in between. Launch removes any that remain.
      for (const tripId of stagedTripIds) {
        await sql
          .executeBatch([buildTripRemoval(tripId)])
          .catch(error => logError('removing a staged trip failed', error));
      }
    }
  };
}
