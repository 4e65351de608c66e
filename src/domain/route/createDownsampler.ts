import type {IndexedPoint, Trip, TripStatistics} from '../trip';
import {createSpikeFilter} from './createSpikeFilter';
import {createTrackSampler} from './createTrackSampler';
import {
  findSegmentStartIndexes,
  type DownsampledTrack,
  type TrackSample,
} from './downsampledTrack';
import {simplifySamples, type ErrorScales} from './simplifySamples';
import {createSplitCounter} from './splits';

const MAX_SAMPLE_COUNT = 2000;
const BUCKET_COUNT = 100;
const SAMPLES_PER_BUCKET = MAX_SAMPLE_COUNT / BUCKET_COUNT;
/** Leaves room in a bucket for its two ends and the trip's three extremes. */
const MAX_SEGMENT_ENDS_PER_BUCKET = SAMPLES_PER_BUCKET - 5;

// The lower bounds keep sensor noise from using up the samples of a short, slow or flat trip.
const MIN_ERROR_SCALES: ErrorScales = {positionM: 5, speedMps: 5, altM: 100};

type TripTotals = TripStatistics & Pick<Trip, 'pointCount'>;

interface Downsampler {
  addPoint(point: IndexedPoint): void;
  finishTrack(): DownsampledTrack;
}

function getErrorScales(trip: TripTotals): ErrorScales {
  const sampleSpacingM = trip.distanceM / MAX_SAMPLE_COUNT;
  const altRangeM = (trip.maxAltM ?? 0) - (trip.minAltM ?? 0);
  return {
    positionM: Math.max(sampleSpacingM, MIN_ERROR_SCALES.positionM),
    speedMps: Math.max(trip.maxSpeedMps ?? 0, MIN_ERROR_SCALES.speedMps),
    altM: Math.max(altRangeM, MIN_ERROR_SCALES.altM),
  };
}

function findRequiredIndexes(
  samples: TrackSample[],
  trip: TripTotals,
): number[] {
  const extremeIndexes = [
    samples.findIndex(sample => sample.speedMps === trip.maxSpeedMps),
    samples.findIndex(sample => sample.altM === trip.minAltM),
    samples.findIndex(sample => sample.altM === trip.maxAltM),
  ].filter(index => index >= 0);
  const segmentEndIndexes = findSegmentStartIndexes(samples).flatMap(index => [
    index - 1,
    index,
  ]);
  return segmentEndIndexes.length <= MAX_SEGMENT_ENDS_PER_BUCKET
    ? [...extremeIndexes, ...segmentEndIndexes]
    : extremeIndexes;
}

/**
 * Reduces the points of `trip`, added in order, to at most `MAX_SAMPLE_COUNT` samples. It holds
 * one bucket of points at a time, so its work is linear and spread evenly over the calls.
 */
export function createDownsampler(trip: TripTotals): Downsampler {
  const bucketSize = Math.ceil(trip.pointCount / BUCKET_COUNT);
  const kilometerSplits = createSplitCounter(trip.distanceM, 'km');
  const mileSplits = createSplitCounter(trip.distanceM, 'mi');
  const samples: TrackSample[] = [];
  let bucket: TrackSample[] = [];

  function flushBucket(): void {
    const keptSamples = simplifySamples(bucket, {
      maxCount: SAMPLES_PER_BUCKET,
      requiredIndexes: findRequiredIndexes(bucket, trip),
      interpolateBy: trip.totalTimeS === null ? 'distanceM' : 'timeS',
      errorScales: getErrorScales(trip),
    });
    samples.push(...keptSamples);
    bucket = [];
  }

  const spikeFilter = createSpikeFilter(trip.maxSpeedMps ?? 0, sample => {
    kilometerSplits.addSample(sample);
    mileSplits.addSample(sample);
    bucket.push(sample);
    if (bucket.length === bucketSize) {
      flushBucket();
    }
  });
  const sampler = createTrackSampler(spikeFilter.addSample);

  return {
    addPoint: sampler.addPoint,
    finishTrack() {
      sampler.endSegment();
      spikeFilter.flushSample();
      flushBucket();
      return {
        samples,
        splits: {km: kilometerSplits.getSplits(), mi: mileSplits.getSplits()},
      };
    },
  };
}
