import {generateRandomRide} from '../../../dev/sampleData/generateRandomRide';
import {
  buildNorthwardTrack,
  downsampleTrack,
} from '../../../test/downsampleTrack';
import {buildMeasurement} from '../../../test/trackBuilders';
import type {Measurement} from '../trip';
import {getRouteCoordinates, getSpeedBand} from './route';
import {buildThumbnailPath, parseThumbnailPath} from './thumbnailPath';
import {buildTrackView} from './trackView';

function getRoute(...segments: Measurement[][]) {
  return buildTrackView(downsampleTrack(segments)).route;
}

function getThumbnailLines(...segments: Measurement[][]) {
  const {samples} = downsampleTrack(segments);
  return parseThumbnailPath(buildThumbnailPath(samples));
}

function buildSegments(segmentCount: number) {
  return Array.from({length: segmentCount}, (_, index) =>
    buildNorthwardTrack([10, 10, 10], {timeS: 60 * index, eastM: 500 * index}),
  );
}

test.each([
  [0, 0],
  [5.9, 0],
  [6, 1],
  [9, 2],
  [14, 4],
])(
  '%d m/s in a range of 4 to 14 m/s is in band %d',
  (speedMps, expectedBand) => {
    expect(getSpeedBand(speedMps, {minMps: 4, maxMps: 14})).toBe(expectedBand);
  },
);

test('tells apart the two paces of a steady run', () => {
  const speeds = [...Array(200).fill(3.3), ...Array(200).fill(4)];

  const {runs} = getRoute(buildNorthwardTrack(speeds));

  expect([runs[0].band, runs.at(-1).band]).toEqual([2, 4]);
});

test('joins the runs of different bands at a shared sample', () => {
  const {runs} = getRoute(buildNorthwardTrack([6, 6, 6, 40, 40, 40]));

  expect(runs).toEqual([
    {band: 0, startIndex: 0, endIndex: 2},
    {band: 2, startIndex: 2, endIndex: 3},
    {band: 4, startIndex: 3, endIndex: 5},
  ]);
});

test('draws no line across a pause', () => {
  expect(getRoute(...buildSegments(2)).runs).toMatchObject([
    {startIndex: 0, endIndex: 2},
    {startIndex: 3, endIndex: 5},
  ]);
});

test('gives 1 km north and 1 km east the same length on the map', () => {
  const {bounds} = getRoute([
    buildMeasurement(),
    buildMeasurement({timeS: 100, northM: 1000, eastM: 1000}),
  ]);

  expect(bounds.width / bounds.height).toBeCloseTo(1);
});

describe('the thumbnail path', () => {
  test('has 64 points for a long ride', () => {
    const lines = getThumbnailLines(generateRandomRide({pointCount: 3000}));

    expect(lines.map(line => line.length)).toEqual([64]);
  });

  test('has a line for each segment', () => {
    expect(getThumbnailLines(...buildSegments(3))).toHaveLength(3);
  });

  test('has 64 points for 200 segments', () => {
    expect(getThumbnailLines(...buildSegments(200)).flat()).toHaveLength(64);
  });
});

describe('a route across the antimeridian', () => {
  const track = [
    buildMeasurement({timeS: 0, lat: 0, lon: 179.9995}),
    buildMeasurement({timeS: 10, lat: 0, lon: -179.9995}),
  ];

  test('is 111 m long', () => {
    expect(downsampleTrack([track]).samples[1]?.distanceM).toBeCloseTo(111, 0);
  });

  test('has bounds that are 0.001° wide', () => {
    expect(getRoute(track).bounds.width * 360).toBeCloseTo(0.001, 6);
  });

  test('has a local thumbnail', () => {
    const longitudes = getThumbnailLines(track)[0]?.map(point => point.lon);

    expect(longitudes).toEqual([179.9995, 180.0005]);
  });

  test('is replayed the short way', () => {
    const route = getRoute(track);

    expect(getRouteCoordinates(route, 0.25).lon).toBeCloseTo(179.99975, 6);
    expect(getRouteCoordinates(route, 0.75).lon).toBeCloseTo(-179.99975, 6);
  });
});
