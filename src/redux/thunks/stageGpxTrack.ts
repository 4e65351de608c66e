import {findDuplicateTripId} from '../../database/gpxRepository';
import {
  buildPointsInsert,
  POINT_PAGE_SIZE,
} from '../../database/pointRepository';
import {buildSegmentUpsert} from '../../database/segmentRepository';
import {buildTripInsert, buildTripUpdate} from '../../database/tripRepository';
import {filterTrack} from '../../domain/gpx/filterTrack';
import type {GpxTrack, GpxTrackHeader} from '../../domain/gpx/gpxTrack';
import {normalizeTrack} from '../../domain/gpx/normalizeTrack';
import {
  EMPTY_ACCUMULATOR,
  getStatistics,
} from '../../domain/recording/accumulator';
import {getTimeOfDay} from '../../domain/timeOfDay';
import type {Trip} from '../../domain/trip';
import {selectI18n} from '../selectors/localeSelectors';
import type {AppThunk} from '../types';

/** A stored, hidden trip that has no name yet. */
export interface StagedTrip {
  id: string;
  header: GpxTrackHeader;
  partIndex: number;
  pointCount: number;
  defaultName: string;
  duplicateTripId: string | null;
}

function createEmptyTrip(id: string, timeMs: number): Trip {
  const updatedAt = new Date(timeMs).toISOString();
  return {
    ...getStatistics(EMPTY_ACCUMULATOR, null),
    id,
    name: '',
    status: 'finished',
    pointCount: 0,
    startedAt: updatedAt,
    endedAt: null,
    utcOffsetMinutes: 0,
    startAddress: null,
    endAddress: null,
    updatedAt,
    deleted: false,
    syncState: 'local',
  };
}

/** Stores `track` as a staged trip. `reportProgress` receives the stored fraction of its points. */
export function stageGpxTrack(
  track: GpxTrack,
  tripId: string,
  reportProgress: (fraction: number) => void,
): AppThunk<Promise<StagedTrip>> {
  return async (_dispatch, getState, {sql, clock, createId}) => {
    const importTimeMs = clock.getTimeMs();
    await sql.executeBatch([
      buildTripInsert(createEmptyTrip(tripId, importTimeMs), 'staged'),
    ]);

    let storedPointCount = 0;
    const {pointCount, segments, statistics} = await filterTrack(
      normalizeTrack(track),
      POINT_PAGE_SIZE,
      async page => {
        const points = page.map(point =>
          Object.assign(point, {id: createId(), tripId}),
        );
        await sql.executeBatch([buildPointsInsert(points)]);
        storedPointCount += page.length;
        reportProgress(storedPointCount / track.pointCount);
      },
    );

    const {header, partIndex} = track;
    const lastSegment = segments.at(-1);
    const startTimeMs =
      segments[0]?.startedAtMs ?? header.startedAtMs ?? importTimeMs;
    const utcOffsetMinutes =
      header.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(startTimeMs);
    await sql.executeBatch([
      buildTripUpdate(tripId, {
        ...statistics,
        pointCount,
        utcOffsetMinutes,
        startedAt: new Date(startTimeMs).toISOString(),
        endedAt: lastSegment
          ? new Date(lastSegment.endedAtMs).toISOString()
          : null,
      }),
      ...segments.map(segment => buildSegmentUpsert(tripId, segment)),
    ]);

    const {t} = selectI18n(getState());
    return {
      id: tripId,
      header,
      partIndex,
      pointCount,
      defaultName: lastSegment
        ? t(`common.tripName.${getTimeOfDay(startTimeMs, utcOffsetMinutes)}`)
        : t('gpx.import.untimedName'),
      duplicateTripId: await findDuplicateTripId(sql, {
        id: tripId,
        pointCount,
        distanceM: statistics.distanceM,
      }),
    };
  };
}
