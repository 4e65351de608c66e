import {METERS_PER_UNIT, type DistanceUnit} from '../units';
import type {Split, TrackSample} from './downsampledTrack';

const MAX_SPLIT_COUNT = 50;
/** In kilometers or miles. */
const SPLIT_LENGTHS = [1, 5, 10, 50, 100, 500];
const LONGEST_SPLIT_LENGTH = 1000;
/** A shorter remainder joins the split before it, because its speed would be noise. */
const MIN_LAST_SPLIT_LENGTH_M = 20;

type Progress = Pick<TrackSample, 'distanceM' | 'timeS'>;

interface SplitCounter {
  addSample(sample: Progress): void;
  getSplits(): Split[];
}

/** Returns the length of a whole split, in `unit`. */
export function getSplitLength(
  tripDistanceM: number,
  unit: DistanceUnit,
): number {
  const tripDistance = tripDistanceM / METERS_PER_UNIT[unit];
  return (
    SPLIT_LENGTHS.find(length => tripDistance / length <= MAX_SPLIT_COUNT) ??
    LONGEST_SPLIT_LENGTH
  );
}

/** Like the trip's average, it is never above the top speed. */
export function getSplitSpeedMps(split: Split, topSpeedMps: number): number {
  return split.durationS > 0
    ? Math.min(split.lengthM / split.durationS, topSpeedMps)
    : 0;
}

export function createSplitCounter(
  tripDistanceM: number,
  unit: DistanceUnit,
): SplitCounter {
  const splitLengthM =
    getSplitLength(tripDistanceM, unit) * METERS_PER_UNIT[unit];
  const lastStartDistanceM = tripDistanceM - MIN_LAST_SPLIT_LENGTH_M;
  let latest: Progress = {distanceM: 0, timeS: 0};
  const splitStarts = [latest];

  return {
    addSample(sample) {
      let distanceM = splitStarts.length * splitLengthM;
      while (distanceM <= Math.min(sample.distanceM, lastStartDistanceM)) {
        const fraction =
          (distanceM - latest.distanceM) /
          (sample.distanceM - latest.distanceM);
        const timeS = latest.timeS + fraction * (sample.timeS - latest.timeS);
        splitStarts.push({distanceM, timeS});
        distanceM += splitLengthM;
      }
      latest = sample;
    },
    getSplits: () =>
      splitStarts.map((start, index) => {
        const end = splitStarts[index + 1] ?? latest;
        return {
          endDistanceM: end.distanceM,
          lengthM: end.distanceM - start.distanceM,
          durationS: end.timeS - start.timeS,
        };
      }),
  };
}
