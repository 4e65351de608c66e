import {extent, max, pairs, range, sum} from 'd3-array';
import fc from 'fast-check';
import {generateRandomRide} from '../../../dev/sampleData/generateRandomRide';
import {
  buildNorthwardTrack,
  downsampleTrack,
  repeatSpeed,
} from '../../../test/downsampleTrack';
import {buildMeasurement} from '../../../test/trackBuilders';

test('keeps every point of a 2,000-point trip', () => {
  const {samples} = downsampleTrack([generateRandomRide({pointCount: 2000})]);

  expect(samples).toHaveLength(2000);
});

test('keeps the lowest and the highest altitude', () => {
  const ride = generateRandomRide({pointCount: 20_000});

  const {samples} = downsampleTrack([ride]);

  expect(extent(samples, sample => sample.altM)).toEqual(
    extent(ride, point => point.altFusedM),
  );
});

test('removes a one-point speed spike', () => {
  const track = buildNorthwardTrack([8, 8, 8, 5, 5, 5, 5, 5]);
  track[5] = buildMeasurement({...track[5], speedMps: 40});

  const {samples} = downsampleTrack([track]);

  expect(samples.map(sample => sample.speedMps)).toEqual([
    8, 8, 8, 5, 5, 5, 5, 5,
  ]);
});

test('keeps the start and the end of a stop', () => {
  const riding = repeatSpeed(5, 10_050);
  const speedsMps = [riding, repeatSpeed(0, 60), riding].flat();

  const {samples} = downsampleTrack([buildNorthwardTrack(speedsMps)]);

  const stopSamples = samples.filter(sample => sample.speedMps === 0);
  expect(extent(stopSamples, sample => sample.timeS)).toEqual([10_050, 10_109]);
});

test('keeps the corner of a route', () => {
  const track = range(20_000).map(timeS =>
    buildMeasurement({
      timeS,
      northM: 5 * Math.min(timeS, 7777),
      eastM: 5 * Math.max(timeS - 7777, 0),
      speedMps: 5,
    }),
  );

  const {samples} = downsampleTrack([track]);

  expect(samples.map(sample => sample.timeS)).toContain(7777);
});

test('counts neither the time nor the distance of a pause', () => {
  const {samples} = downsampleTrack([
    buildNorthwardTrack(repeatSpeed(10, 11)),
    buildNorthwardTrack(repeatSpeed(10, 11), {timeS: 3600, northM: 600}),
  ]);

  expect(samples.at(-1)).toMatchObject({
    timeS: 20,
    distanceM: expect.closeTo(200),
  });
});

test('counts the time and the distance of a tunnel', () => {
  const track = buildNorthwardTrack(repeatSpeed(20, 221));
  track.splice(61, 99);

  const {samples} = downsampleTrack([track]);

  expect(samples[61]).toMatchObject({
    timeS: 160,
    distanceM: expect.closeTo(3200),
  });
});

test('stays within 2,000 samples with 5,000 segments', () => {
  const segments = range(5000).map(index =>
    buildNorthwardTrack([6, 6, 6], {timeS: 10 * index, northM: 30 * index}),
  );

  const {samples} = downsampleTrack(segments);

  expect(samples.length).toBeLessThanOrEqual(2000);
  expect(samples.at(-1)?.distanceM).toBeCloseTo(60_000);
});

test.each([null, 0])(
  'derives the speed when every device speed is %s',
  speedMps => {
    const {samples} = downsampleTrack([
      buildNorthwardTrack(repeatSpeed(1.4, 100), {speedMps}),
    ]);

    expect(extent(samples, sample => sample.speedMps)).toEqual([
      expect.closeTo(1.4),
      expect.closeTo(1.4),
    ]);
  },
);

test('advances the distance at each point of a walk', () => {
  const {samples} = downsampleTrack([buildNorthwardTrack(repeatSpeed(1.5, 6))]);

  expect(samples.map(sample => sample.distanceM)).toEqual(
    [0, 1.5, 3, 4.5, 6, 7.5].map(distanceM => expect.closeTo(distanceM)),
  );
});

test('adds no distance for drift at rest', () => {
  const track = range(3000).map(timeS =>
    buildMeasurement({timeS, northM: 2 * (timeS % 2), speedMps: 0}),
  );

  const {samples} = downsampleTrack([track]);

  expect(samples.at(-1)).toMatchObject({timeS: 2999, distanceM: 0});
});

test('measures a track without times', () => {
  const {samples} = downsampleTrack([
    buildNorthwardTrack(repeatSpeed(2, 5001), {t: null, speedMps: null}),
  ]);

  expect(samples.at(-1)).toMatchObject({
    timeS: 0,
    speedMps: 0,
    distanceM: expect.closeTo(10_000),
  });
});

describe('for any track', () => {
  const step = fc.record({
    intervalS: fc.constantFrom(1, 1, 1, 4, 30),
    groundSpeedMps: fc.constantFrom(0, 0.3, 1.4, 6, 30),
    speedMps: fc.option(fc.integer({min: 0, max: 40})),
    hAccM: fc.constantFrom(5, 25),
  });
  const tracks = fc
    .array(fc.array(step, {minLength: 30, maxLength: 90}), {minLength: 1})
    .map(segments => {
      let timeS = 0;
      let northM = 0;
      return segments.map(steps =>
        steps.map(({intervalS, groundSpeedMps, ...overrides}) => {
          timeS += intervalS;
          northM += intervalS * groundSpeedMps;
          return buildMeasurement({timeS, northM, ...overrides});
        }),
      );
    });

  function assertForAnyTrack(
    assertTrack: (track: ReturnType<typeof downsampleTrack>) => void,
  ) {
    fc.assert(fc.property(tracks.map(downsampleTrack), assertTrack), {seed: 1});
  }

  test('the distance rises to the trip distance', () => {
    assertForAnyTrack(({samples, statistics}) => {
      const fallsM = pairs(
        samples,
        (from, to) => from.distanceM - to.distanceM,
      );
      expect(max(fallsM)).toBeLessThan(1e-6);
      expect(samples.at(-1)?.distanceM).toBeCloseTo(statistics.distanceM);
    });
  });

  test('the highest speed is the top speed', () => {
    assertForAnyTrack(({samples, statistics}) => {
      expect(max(samples, sample => sample.speedMps)).toBe(
        statistics.maxSpeedMps,
      );
    });
  });

  test('the splits add up to the distance and the recorded time', () => {
    assertForAnyTrack(({samples, splits}) => {
      expect(samples.at(-1)).toMatchObject({
        distanceM: expect.closeTo(sum(splits.mi, split => split.lengthM)),
        timeS: expect.closeTo(sum(splits.km, split => split.durationS)),
      });
    });
  });
});
