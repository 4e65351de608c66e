import {range} from 'd3-array';
import {buildMeasurement} from '../../../test/trackBuilders';
import {accumulatePoint, EMPTY_ACCUMULATOR, getStatistics} from './accumulator';

/** Points are 1 s apart unless they have a time of their own. */
function computeStatistics(points, totalTimeS = 0) {
  const accumulator = points
    .map(({segment = 0, ...point}, sequence) => ({
      ...buildMeasurement({timeS: sequence, ...point}),
      sequence,
      segment,
    }))
    .reduce(accumulatePoint, EMPTY_ACCUMULATOR);
  return getStatistics(accumulator, totalTimeS);
}

describe('distance and moving time', () => {
  test('measures 1 km in 200 s as an average of 5 m/s', () => {
    const points = range(201).map(second => ({
      northM: 5 * second,
      speedMps: 5,
    }));

    expect(computeStatistics(points)).toMatchObject({
      distanceM: expect.closeTo(1000),
      movingTimeS: 200,
      avgSpeedMps: expect.closeTo(5),
    });
  });

  test('adds nothing for drift at rest', () => {
    const points = range(600).map(second => ({
      northM: 2 * (second % 2),
      speedMps: 0,
    }));

    expect(computeStatistics(points)).toMatchObject({
      distanceM: 0,
      movingTimeS: 0,
      avgSpeedMps: 0,
    });
  });

  test('counts a tunnel as distance and moving time', () => {
    const points = range(221)
      .filter(timeS => timeS <= 60 || timeS >= 160)
      .map(timeS => ({timeS, northM: 20 * timeS, speedMps: 20}));

    expect(computeStatistics(points)).toMatchObject({
      distanceM: expect.closeTo(4400),
      movingTimeS: 220,
    });
  });

  test('does not count a rest without fixes as moving time', () => {
    const points = [
      {speedMps: 6},
      {northM: 6, speedMps: 6},
      {timeS: 601, northM: 12, speedMps: 6},
    ];

    expect(computeStatistics(points).movingTimeS).toBe(1);
  });

  test('adds no moving time below 0.5 m/s', () => {
    const points = range(100).map(second => ({
      northM: 0.4 * second,
      speedMps: 0.4,
    }));

    expect(computeStatistics(points).movingTimeS).toBe(0);
  });

  test('takes moving time from the positions when the device speed stays 0', () => {
    const points = range(101).map(second => ({
      northM: 5 * second,
      speedMps: 0,
    }));

    expect(computeStatistics(points)).toMatchObject({
      movingTimeS: 100,
      avgSpeedMps: expect.closeTo(5),
    });
  });

  test('does not count a short stop as moving time', () => {
    const points = [
      ...range(13).map(() => ({speedMps: 0})),
      {northM: 8, speedMps: 8},
    ];

    expect(computeStatistics(points).movingTimeS).toBe(1);
  });

  test('excludes the gap between segments', () => {
    const points = [
      {northM: 0},
      {northM: 10},
      {northM: 510, segment: 1},
      {northM: 520, segment: 1},
    ];

    expect(computeStatistics(points).distanceM).toBeCloseTo(20);
  });

  test('gives a track without times its distance and no speeds', () => {
    const points = range(4).map(index => ({t: null, northM: 3 * index}));

    expect(computeStatistics(points, null)).toMatchObject({
      distanceM: expect.closeTo(9),
      movingTimeS: null,
      avgSpeedMps: null,
      maxSpeedMps: null,
    });
  });
});

describe('top speed', () => {
  test.each([
    [[5, 5, 9, 12, 12, 12, 9, 5], 12],
    [[5, 5, 40, 5, 5], 5],
  ])('of device speeds %j is %d m/s', (speeds, expected) => {
    expect(
      computeStatistics(speeds.map(speedMps => ({speedMps}))).maxSpeedMps,
    ).toBe(expected);
  });

  test('comes from distance and time without device speeds', () => {
    const points = range(81).map(second => ({
      northM: 2 * second + 3 * Math.max(0, second - 40),
    }));

    expect(computeStatistics(points).maxSpeedMps).toBeCloseTo(5);
  });

  test.each([null, 0])(
    'comes from the positions when the device speed becomes %s for most of the trip',
    speedMps => {
      const walk = range(20).map(second => ({northM: second, speedMps: 1}));
      const drive = range(200).map(second => ({
        northM: 20 + 20 * second,
        speedMps,
      }));

      expect(computeStatistics([...walk, ...drive]).maxSpeedMps).toBeCloseTo(
        20,
      );
    },
  );

  test('equals the average with fewer than three samples', () => {
    expect(
      computeStatistics([{northM: 0}, {northM: 7}]).maxSpeedMps,
    ).toBeCloseTo(7);
  });

  test('limits the average', () => {
    const points = range(200).map(second => ({
      northM: 0.4 * second,
      speedMps: second < 5 ? 0.6 : 0.4,
    }));

    expect(computeStatistics(points).avgSpeedMps).toBe(0.6);
  });
});

describe('elevation', () => {
  test.each([
    [[100, 102.9, 100, 102.9], 0],
    [[100, 103], 3],
    [[100, 101, 102, 103, 104], 4],
    [[100, 110, 108, 112], 12],
    [[100, 110, 107, 112], 15],
  ])('gain over barometric altitudes %j is %d m', (altitudes, expected) => {
    const points = altitudes.map(altFusedM => ({altFusedM, pressureHPa: 1000}));

    expect(computeStatistics(points).elevGainM).toBeCloseTo(expected);
  });

  test('gains nothing from noisy GPS altitude on level ground', () => {
    const points = range(300).map(second => ({
      altFusedM: 100 + 6 * Math.sin(second),
    }));

    expect(computeStatistics(points).elevGainM).toBe(0);
  });

  test('gains nothing across a pause', () => {
    const points = [
      {altFusedM: 100, pressureHPa: 1000},
      {altFusedM: 900, pressureHPa: 910, segment: 1},
    ];

    expect(computeStatistics(points).elevGainM).toBe(0);
  });

  test('gains nothing when the barometer takes over from GPS', () => {
    expect(
      computeStatistics([{altFusedM: 100}, {altFusedM: 130, pressureHPa: 1000}])
        .elevGainM,
    ).toBe(0);
  });

  test('counts a climb from the pressure before the first anchor', () => {
    // 0 m and 30 m in the standard atmosphere.
    const points = [{pressureHPa: 1013.25}, {pressureHPa: 1009.65}];

    expect(computeStatistics(points).elevGainM).toBeCloseTo(30, 0);
  });

  test('gains nothing from the first anchor', () => {
    const points = [{pressureHPa: 1000}, {altFusedM: 400, pressureHPa: 1000}];

    expect(computeStatistics(points).elevGainM).toBe(0);
  });

  test('reports the lowest and highest altitude', () => {
    const points = [120, null, -4, 310, 200].map(altFusedM => ({altFusedM}));

    expect(computeStatistics(points)).toMatchObject({
      minAltM: -4,
      maxAltM: 310,
    });
  });
});
