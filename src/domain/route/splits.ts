import {METERS_PER_UNIT, type DistanceUnit} from '../units';
import type {Split} from './downsampledTrack';

const MAX_SPLIT_COUNT = 50;
/** In kilometers or miles. */
const SPLIT_LENGTHS = [1, 5, 10, 50, 100, 500];
const LONGEST_SPLIT_LENGTH = 1000;
/** A shorter remainder joins the split before it, because its speed would be noise. */
const MIN_LAST_SPLIT_LENGTH_M = 20;

/** Running totals from the start of the trip. */
export interface Totals {
  distanceM: number;
  movingTimeS: number;
}

interface SplitCounter {
  addTotals(totals: Totals): void;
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

/** Like the trip's average, it is 0 without moving time and never above the top speed. */
export function getSplitSpeedMps(split: Split, topSpeedMps: number): number {
  return split.movingTimeS > 0
    ? Math.min(split.lengthM / split.movingTimeS, topSpeedMps)
    : 0;
}

export function createSplitCounter(
  tripDistanceM: number,
  unit: DistanceUnit,
): SplitCounter {
  const splitLengthM =
    getSplitLength(tripDistanceM, unit) * METERS_PER_UNIT[unit];
  const lastStartDistanceM = tripDistanceM - MIN_LAST_SPLIT_LENGTH_M;
  let latest: Totals = {distanceM: 0, movingTimeS: 0};
  const splitStarts = [latest];

  return {
    addTotals(totals) {
      let distanceM = splitStarts.length * splitLengthM;
      while (distanceM <= Math.min(totals.distanceM, lastStartDistanceM)) {
        const fraction =
          (distanceM - latest.distanceM) /
          (totals.distanceM - latest.distanceM);
        const movingTimeS =
          latest.movingTimeS +
          fraction * (totals.movingTimeS - latest.movingTimeS);
        splitStarts.push({distanceM, movingTimeS});
        distanceM += splitLengthM;
      }
      latest = totals;
    },
    getSplits: () =>
      splitStarts.map((start, index) => {
        const end = splitStarts[index + 1] ?? latest;
        return {
          endDistanceM: end.distanceM,
          lengthM: end.distanceM - start.distanceM,
          movingTimeS: end.movingTimeS - start.movingTimeS,
        };
      }),
  };
}
