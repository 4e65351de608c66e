import {sum} from 'd3-array';
import {
  buildPointsInsert,
  POINT_PAGE_SIZE,
} from '../../src/database/pointRepository';
import {buildSegmentUpsert} from '../../src/database/segmentRepository';
import {buildTripInsert} from '../../src/database/tripRepository';
import {
  accumulatePoint,
  EMPTY_ACCUMULATOR,
  getStatistics,
} from '../../src/domain/recording/accumulator';
import type {Measurement, Segment, Trip} from '../../src/domain/trip';
import type {Services} from '../../src/services/Services';

function getSegments(measurementsBySegment: Measurement[][]): Segment[] {
  return measurementsBySegment.flatMap((measurements, index) => {
    const startedAtMs = measurements[0]?.t ?? null;
    const endedAtMs = measurements.at(-1)?.t ?? null;
    return startedAtMs === null || endedAtMs === null
      ? []
      : {index, startedAtMs, endedAtMs};
  });
}

/** Stores a finished trip with every measurement as a point, without telling the store. */
export async function storeSampleTrip(
  {sql, clock, createId}: Pick<Services, 'sql' | 'clock' | 'createId'>,
  measurementsBySegment: Measurement[][],
  overrides: Partial<Trip> = {},
): Promise<Trip> {
  const tripId = overrides.id ?? createId();
  const segments = getSegments(measurementsBySegment);
  const points = measurementsBySegment
    .flatMap((measurements, segment) =>
      measurements.map(measurement => ({measurement, segment})),
    )
    .map(({measurement, segment}, sequence) => ({
      ...measurement,
      segment,
      sequence,
      tripId,
      id: createId(),
    }));
  const totalTimeS =
    segments.length > 0
      ? sum(segments, segment => segment.endedAtMs - segment.startedAtMs) / 1000
      : null;
  const endedAt = new Date(
    segments.at(-1)?.endedAtMs ?? clock.getTimeMs(),
  ).toISOString();
  const trip: Trip = {
    ...getStatistics(
      points.reduce(accumulatePoint, EMPTY_ACCUMULATOR),
      totalTimeS,
    ),
    id: tripId,
    name: 'Sample trip',
    startedAt: new Date(
      segments[0]?.startedAtMs ?? clock.getTimeMs(),
    ).toISOString(),
    endedAt: totalTimeS === null ? null : endedAt,
    utcOffsetMinutes: 0,
    status: 'finished',
    pointCount: points.length,
    startAddress: null,
    endAddress: null,
    updatedAt: endedAt,
    deleted: false,
    syncState: 'local',
    ...overrides,
  };

  const statements = [
    buildTripInsert(trip, 'visible'),
    ...segments.map(segment => buildSegmentUpsert(tripId, segment)),
  ];
  for (let start = 0; start < points.length; start += POINT_PAGE_SIZE) {
    statements.push(
      buildPointsInsert(points.slice(start, start + POINT_PAGE_SIZE)),
    );
  }
  await sql.executeBatch(statements);
  return trip;
}
