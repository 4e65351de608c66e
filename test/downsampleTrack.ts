import {
  accumulatePoint,
  EMPTY_ACCUMULATOR,
  getStatistics,
} from '../src/domain/recording/accumulator';
import {createDownsampler} from '../src/domain/route/createDownsampler';
import type {Measurement} from '../src/domain/trip';
import {buildMeasurement, type MeasurementOptions} from './trackBuilders';

/** Builds one point a second, heading north at each of `speedsMps` in turn. */
export function buildNorthwardTrack(
  speedsMps: number[],
  {timeS = 0, northM = 0, ...overrides}: MeasurementOptions = {},
): Measurement[] {
  let positionM = northM;
  return speedsMps.map((speedMps, index) => {
    positionM += index > 0 ? speedMps : 0;
    return buildMeasurement({
      timeS: timeS + index,
      northM: positionM,
      speedMps,
      ...overrides,
    });
  });
}

export function repeatSpeed(speedMps: number, count: number): number[] {
  return Array(count).fill(speedMps);
}

/** Returns the downsampled track, and the statistics that the recorder gives the same points. */
export function downsampleTrack(measurementsBySegment: Measurement[][]) {
  const points = measurementsBySegment
    .flatMap((measurements, segment) =>
      measurements.map(measurement => ({...measurement, segment})),
    )
    .map((point, sequence) => ({...point, sequence}));
  const statistics = getStatistics(
    points.reduce(accumulatePoint, EMPTY_ACCUMULATOR),
    points[0]?.t === null ? null : points.length,
  );
  const {addPoint, finishTrack} = createDownsampler({
    ...statistics,
    pointCount: points.length,
  });
  points.forEach(addPoint);
  return {...finishTrack(), statistics};
}
