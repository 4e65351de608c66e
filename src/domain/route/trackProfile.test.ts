import {max} from 'd3-array';
import {generateRandomRide} from '../../../dev/sampleData/generateRandomRide';
import {
  buildNorthwardTrack,
  downsampleTrack,
  repeatSpeed,
} from '../../../test/downsampleTrack';
import type {Measurement} from '../trip';
import {buildTrackProfile} from './trackProfile';

function getProfile(track: Measurement[]) {
  return buildTrackProfile(downsampleTrack([track]).samples);
}

test('shows a top speed that lasts 2 s of a 200,000-point trip', () => {
  const speedsMps = Array.from(
    {length: 200_000},
    (_, index) => 5 + (index % 9) / 10,
  );
  speedsMps.splice(123_456, 2, 6.5, 6.5);

  const profile = getProfile(buildNorthwardTrack(speedsMps));

  expect(profile.indexes.length).toBeLessThanOrEqual(2000);
  expect(max(profile.speedSeries?.values ?? [])).toBe(6.5);
});

test('reduces 2,000 samples to a number that a chart can draw', () => {
  const {speedSeries} = getProfile(generateRandomRide({pointCount: 2000}));

  expect(speedSeries?.values.length).toBeLessThan(120);
});

test('shows each of two stops as a speed of 0', () => {
  const riding = repeatSpeed(10, 500);
  const stop = repeatSpeed(0, 30);

  const {speedSeries} = getProfile(
    buildNorthwardTrack([riding, stop, riding, stop, riding].flat()),
  );

  expect(
    speedSeries?.distancesM.filter(
      (_, index) => speedSeries.values[index] === 0,
    ),
  ).toEqual([expect.closeTo(4990), expect.closeTo(9990)]);
});

test('keeps a brief peak narrow', () => {
  const riding = repeatSpeed(10, 900);

  const {speedSeries} = getProfile(
    buildNorthwardTrack([riding, [20, 20], riding].flat()),
  );

  const peakIndex = speedSeries?.values.indexOf(20) ?? 0;
  expect(speedSeries?.distancesM.slice(peakIndex - 1, peakIndex + 1)).toEqual([
    expect.closeTo(8990),
    expect.closeTo(9010),
  ]);
});

test('charts a trip of two points', () => {
  const {speedSeries} = getProfile(buildNorthwardTrack([10, 10]));

  expect(speedSeries).toEqual({
    distancesM: [0, expect.closeTo(10)],
    values: [expect.closeTo(10), expect.closeTo(10)],
  });
});

test('has no series for a trip without movement', () => {
  const track = buildNorthwardTrack(repeatSpeed(0, 60), {altFusedM: 500});

  expect(getProfile(track)).toMatchObject({
    speedSeries: null,
    altitudeSeries: null,
  });
});

test('has only altitudes for a track without times', () => {
  const track = buildNorthwardTrack([10, 10, 10], {t: null, altFusedM: 500});

  expect(getProfile(track)).toMatchObject({
    speedSeries: null,
    altitudeSeries: {values: Array(3).fill(expect.closeTo(500))},
  });
});

test('starts the altitudes at the first point that has one', () => {
  const track = buildNorthwardTrack(repeatSpeed(10, 10)).map(
    (point, index) => ({
      ...point,
      altFusedM: index < 4 ? null : 500,
    }),
  );

  expect(getProfile(track).altitudeSeries?.distancesM[0]).toBeCloseTo(40);
});
