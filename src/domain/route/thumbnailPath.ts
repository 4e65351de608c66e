import {groups, sort} from 'd3-array';
import {getDistanceM, type Coordinates} from '../coordinates';
import {roundToDigits} from '../format/numberFormat';
import {findSegmentStartIndexes, type TrackSample} from './downsampledTrack';
import {simplifySamples} from './simplifySamples';

const MAX_POINT_COUNT = 64;
/** Each gap costs two points, so only the widest ones interrupt the line. */
const MAX_GAP_COUNT = 8;

type StoredLine = [lat: number, lon: number][];

/** Returns the index of the sample after each of the widest gaps between segments. */
function findWidestGapIndexes(samples: TrackSample[]): number[] {
  return sort(findSegmentStartIndexes(samples), index => {
    const [from, to] = samples.slice(index - 1, index + 1);
    return from && to ? -getDistanceM(from, to) : 0;
  }).slice(0, MAX_GAP_COUNT);
}

/** Returns the route's outline as JSON: a list of lines, with `MAX_POINT_COUNT` points at most in all. */
export function buildThumbnailPath(samples: TrackSample[]): string {
  const gapIndexes = findWidestGapIndexes(samples);
  let lineIndex = 0;
  const joinedSamples = samples.map((sample, index) => {
    lineIndex += gapIndexes.includes(index) ? 1 : 0;
    return {...sample, segment: lineIndex};
  });
  const outline = simplifySamples(joinedSamples, {
    maxCount: MAX_POINT_COUNT,
    requiredIndexes: gapIndexes.flatMap(index => [index - 1, index]),
    interpolateBy: 'distanceM',
    errorScales: {positionM: 1, speedMps: Infinity, altM: Infinity},
  });
  const lines: StoredLine[] = groups(outline, sample => sample.segment).map(
    ([, line]) =>
      line.map(({lat, lon}) => [roundToDigits(lat, 5), roundToDigits(lon, 5)]),
  );
  return JSON.stringify(lines);
}

export function parseThumbnailPath(thumbnailPath: string): Coordinates[][] {
  const lines: StoredLine[] = JSON.parse(thumbnailPath);
  return lines.map(line => line.map(([lat, lon]) => ({lat, lon})));
}
