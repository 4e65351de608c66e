import {range} from 'd3-array';
import {buildMeasurement} from '../../../test/trackBuilders';
import {EMPTY_TRACK_FILTER, filterMeasurement} from './trackFilter';

/** Returns the measurements that end up as points. */
function getPoints(measurements) {
  const points = [];
  let filter = EMPTY_TRACK_FILTER;
  for (const measurement of measurements) {
    const result = filterMeasurement(filter, buildMeasurement(measurement));
    filter = result.filter;
    if (result.point) {
      points[result.point.sequence] = result.point;
    }
  }
  return points;
}

function getAcceptedTimesS(measurements) {
  return getPoints(measurements).map(point => point.t / 1000);
}

test.each([
  ['an accuracy of 50 m', {timeS: 11, hAccM: 50}],
  ['an interval of 0.9 s', {timeS: 10.9}],
  ['a step of 6 m within 0.5 s', {timeS: 10.5, northM: 6}],
  ['an implied speed of 99 m/s', {timeS: 11, northM: 99}],
  [
    '110 m/s that the device speed confirms',
    {timeS: 11, northM: 110, speedMps: 110},
  ],
])('accepts a measurement with %s', (_description, measurement) => {
  expect(getAcceptedTimesS([{timeS: 10}, measurement])).toHaveLength(2);
});

test.each([
  ['an accuracy above 50 m', {timeS: 11, hAccM: 50.1}],
  ['the time of the last point', {timeS: 10, northM: 6}],
  ['a time before the last point', {timeS: 9}],
  ['a step of 4 m within 0.5 s', {timeS: 10.5, northM: 4}],
  ['an implied speed above 100 m/s', {timeS: 11, northM: 101}],
])('rejects a measurement with %s', (_description, measurement) => {
  expect(getAcceptedTimesS([{timeS: 10}, measurement])).toEqual([10]);
});

test('keeps the last point after a single jump', () => {
  const measurements = [
    {timeS: 0},
    {timeS: 1, northM: 60},
    {timeS: 2, eastM: 900},
    {timeS: 3, northM: 180},
  ];

  expect(getAcceptedTimesS(measurements)).toEqual([0, 1, 3]);
});

test('replaces the last point at the fifth jump in a row', () => {
  const measurements = [
    {timeS: 0, eastM: 2000},
    ...range(1, 7).map(timeS => ({timeS})),
  ];

  expect(getAcceptedTimesS(measurements)).toEqual([5, 6]);
});

test('replaces an outlier that becomes reachable before the fifth jump', () => {
  const measurements = [
    {timeS: 0},
    {timeS: 30, eastM: 250},
    ...range(31, 35).map(timeS => ({timeS})),
  ];

  expect(getAcceptedTimesS(measurements)).toEqual([0, 33, 34]);
});

test('replaces a wrong first point that becomes reachable before the fifth jump', () => {
  const measurements = [
    {timeS: 0, eastM: 250},
    ...range(1, 5).map(timeS => ({timeS})),
  ];

  expect(getAcceptedTimesS(measurements)).toEqual([3, 4]);
});

test('starts a segment when a replacement is also a jump from the point before', () => {
  const measurements = range(8).map(timeS => ({
    timeS,
    eastM: timeS < 3 ? 2000 : 0,
  }));

  expect(getPoints(measurements).map(point => point.segment)).toEqual([
    0, 0, 1,
  ]);
});

describe('after a gap', () => {
  test.each([
    ['a subway ride', 1.4, {timeS: 300, northM: 6000, speedMps: 1.4}],
    ['a fast start from rest', 0, {timeS: 15, northM: 400, speedMps: 40}],
    ['a step without device speeds', null, {timeS: 30, northM: 2000}],
  ])('accepts %s', (_description, speedMps, measurement) => {
    expect(getPoints([{speedMps}, measurement])).toHaveLength(2);
  });

  test.each([1.4, null])(
    'rejects 2 km in 30 s from a walk, at a device speed of %s',
    speedMps => {
      const measurements = [
        {speedMps: 1.4},
        {timeS: 30, eastM: 2000, speedMps},
      ];

      expect(getAcceptedTimesS(measurements)).toEqual([0]);
    },
  );
});
