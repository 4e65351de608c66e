import {
  buildNorthwardTrack,
  downsampleTrack,
  repeatSpeed,
} from '../../../test/downsampleTrack';
import {getSplitLength, getSplitSpeedMps} from './splits';

function getSplits(...speedsMps: number[][]) {
  return downsampleTrack([buildNorthwardTrack(speedsMps.flat())]).splits;
}

test('times each kilometer and the remainder', () => {
  const splits = getSplits(repeatSpeed(10, 101), repeatSpeed(8, 175));

  expect(splits.km).toMatchObject([
    {endDistanceM: 1000, durationS: expect.closeTo(100)},
    {endDistanceM: 2000, durationS: expect.closeTo(125)},
    {lengthM: expect.closeTo(400), durationS: expect.closeTo(50)},
  ]);
});

test('interpolates a mile that ends between two points', () => {
  const splits = getSplits(repeatSpeed(10, 201));

  expect(splits.mi[0]?.durationS).toBeCloseTo(160.9344);
});

test('includes a stop in the split time', () => {
  const splits = getSplits(
    repeatSpeed(10, 51),
    repeatSpeed(0, 300),
    repeatSpeed(10, 100),
  );

  expect(splits.km[0]?.durationS).toBeCloseTo(400);
});

test('times a climb that is slower than the standstill threshold', () => {
  const splits = getSplits(repeatSpeed(0.4, 3000));

  expect(splits.km[0]?.durationS).toBeCloseTo(2500);
});

test('joins a remainder of 10 m to the last whole split', () => {
  const splits = getSplits(repeatSpeed(10, 102));

  expect(splits.km).toMatchObject([{lengthM: expect.closeTo(1010)}]);
});

test('divides one long interval among the splits that it covers', () => {
  const track = buildNorthwardTrack(repeatSpeed(20, 201));
  track.splice(10, 180);

  const {splits} = downsampleTrack([track]);

  expect(splits.km.map(split => Math.round(split.durationS))).toEqual([
    50, 50, 50, 50,
  ]);
});

test.each([
  [50, 'km', 1],
  [51, 'km', 5],
  [51, 'mi', 1],
  [251, 'km', 10],
  [501, 'km', 50],
  [9000, 'km', 500],
] as const)(
  'divides %d km, shown in %s, into splits of %d',
  (distanceKm, unit, expectedLength) => {
    expect(getSplitLength(distanceKm * 1000, unit)).toBe(expectedLength);
  },
);

test.each([
  [200, 5],
  [100, 8],
  [0, 0],
])(
  'with a top speed of 8 m/s, 1 km in %d s has a speed of %d m/s',
  (durationS, expectedSpeedMps) => {
    const split = {endDistanceM: 1000, lengthM: 1000, durationS};

    expect(getSplitSpeedMps(split, 8)).toBe(expectedSpeedMps);
  },
);
