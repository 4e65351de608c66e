import type {Coordinates} from '../coordinates';
import {roundToDigits} from '../format/numberFormat';
import type {DistanceUnit} from '../units';

/** Raise it when the stored form or the downsampling changes. Older tracks and thumbnails are then rebuilt. */
export const TRACK_VERSION = 1;

/** `lon` is unwrapped: it continues past ±180° instead of jumping at the antimeridian. */
export interface TrackSample extends Coordinates {
  /** Recorded time since the first point, less pauses. Always 0 in a track without times. */
  timeS: number;
  distanceM: number;
  speedMps: number;
  altM: number | null;
  segment: number;
}

export interface Split {
  /** From the start of the trip. */
  endDistanceM: number;
  lengthM: number;
  /**
   * Recorded time, with stops and without pauses. Moving time would make a steep climb, walked
   * below the standstill threshold, the fastest split of a hike.
   */
  durationS: number;
}

/** All that Trip detail draws. Its size does not depend on the trip's point count. */
export interface DownsampledTrack {
  samples: TrackSample[];
  splits: Record<DistanceUnit, Split[]>;
}

type SampleTuple = [
  lat: number,
  lon: number,
  timeS: number,
  distanceM: number,
  speedMps: number,
  altM: number | null,
  segment: number,
];

interface StoredTrack extends Omit<DownsampledTrack, 'samples'> {
  samples: SampleTuple[];
}

export function serializeTrack({samples, splits}: DownsampledTrack): string {
  const storedTrack: StoredTrack = {
    splits,
    samples: samples.map(sample => [
      roundToDigits(sample.lat, 6),
      roundToDigits(sample.lon, 6),
      roundToDigits(sample.timeS, 3),
      roundToDigits(sample.distanceM, 2),
      roundToDigits(sample.speedMps, 3),
      sample.altM === null ? null : roundToDigits(sample.altM, 2),
      sample.segment,
    ]),
  };
  return JSON.stringify(storedTrack);
}

export function parseTrack(text: string): DownsampledTrack {
  const {samples, splits}: StoredTrack = JSON.parse(text);
  return {
    splits,
    // Indexing is several times as fast as destructuring, which runs an iterator for each tuple.
    samples: samples.map(tuple => ({
      lat: tuple[0],
      lon: tuple[1],
      timeS: tuple[2],
      distanceM: tuple[3],
      speedMps: tuple[4],
      altM: tuple[5],
      segment: tuple[6],
    })),
  };
}

/** Returns the index of the first sample of each segment after the first. */
export function findSegmentStartIndexes(samples: TrackSample[]): number[] {
  const indexes: number[] = [];
  samples.forEach((sample, index) => {
    if (index > 0 && sample.segment !== samples[index - 1]?.segment) {
      indexes.push(index);
    }
  });
  return indexes;
}
