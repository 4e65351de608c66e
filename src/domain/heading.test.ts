import {
  convertMagneticBearing,
  convertTrueBearing,
  getCompassPoint,
  getLockBearingDeg,
  getTrueBearingDeg,
  getTurnDeg,
  needsCalibration,
  resolveHeading,
  roundBearingDeg,
} from './heading';

// The declination is 12° east, and north lies between the two headings.
const SAMPLE = {magneticHeadingDeg: 355, trueHeadingDeg: 7, accuracyDeg: 10};

test.each([
  [359, 1, 2],
  [1, 359, -2],
  [359 + 3 * 360, 1, 2],
  [1 - 3 * 360, 359, -2],
  [10, 189, 179],
  [10, 191, -179],
])('turns from %d° to %d° by %d°', (fromDeg, toDeg, expected) => {
  expect(getTurnDeg(fromDeg, toDeg)).toBe(expected);
});

test.each([
  [359.6, 0],
  [359.4, 359],
  [-0.4, 0],
  [-90, 270],
])('rounds a bearing of %d° to %d°', (bearingDeg, expected) => {
  expect(roundBearingDeg(bearingDeg)).toBe(expected);
});

test.each([
  [22, 'N'],
  [23, 'NE'],
  [180, 'S'],
  [337, 'NW'],
  [338, 'N'],
])('names %d° as %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});

test.each([
  [25, false],
  [25.1, true],
  [null, true],
])(
  'with an accuracy of %s, needsCalibration is %s',
  (accuracyDeg, expected) => {
    expect(needsCalibration({...SAMPLE, accuracyDeg})).toBe(expected);
  },
);

test('falls back to magnetic north when the true heading is invalid', () => {
  const heading = resolveHeading({...SAMPLE, trueHeadingDeg: null}, 'true');

  expect(heading).toMatchObject({headingDeg: 355, northRef: 'magnetic'});
});

test.each([
  ['true', 5],
  ['magnetic', 353],
] as const)(
  'converts a true bearing of 5° to %s north as %d°',
  (northRef, expected) => {
    expect(convertTrueBearing(5, resolveHeading(SAMPLE, northRef))).toBe(
      expected,
    );
  },
);

test('keeps a bearing locked at a half degree while the declination varies slightly', () => {
  const lockBearingDeg = getLockBearingDeg(
    resolveHeading({...SAMPLE, trueHeadingDeg: 7.5}, 'true'),
  );

  const laterHeading = resolveHeading(
    {...SAMPLE, trueHeadingDeg: 7.49},
    'true',
  );

  expect(convertMagneticBearing(lockBearingDeg, laterHeading)).toBe(8);
});

test('points east across the antimeridian', () => {
  expect(
    getTrueBearingDeg({lat: 0, lon: 179.9}, {lat: 0, lon: -179.9}),
  ).toBeCloseTo(90);
});
