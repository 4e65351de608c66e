import {normalizeFix} from '../domain/recording/fix';
import {
  convertAppState,
  convertHeading,
  convertKPaToHPa,
  convertLocationStatuses,
  convertPermissionStatus,
  convertPosition,
  omitEmptyParams,
} from './conversions';

const COORDS = {
  latitude: 47.14,
  longitude: 9.52,
  accuracy: 4,
  speed: 10,
  heading: 270,
  altitude: 455,
  altitudeAccuracy: 6,
};

test('maps each field of a position, with its heading as the course', () => {
  expect(convertPosition({coords: COORDS, timestamp: 1000.25})).toEqual({
    t: 1000.25,
    lat: 47.14,
    lon: 9.52,
    hAccM: 4,
    speedMps: 10,
    courseDeg: 270,
    altGpsM: 455,
    vAccM: 6,
  });
});

test.each([-1, null])(
  'treats a speed, heading and altitudeAccuracy of %p as invalid',
  value => {
    const coords = {
      ...COORDS,
      speed: value,
      heading: value,
      altitudeAccuracy: value,
    };

    const fix = normalizeFix(convertPosition({coords, timestamp: 0}));

    expect(fix).toMatchObject({speedMps: null, courseDeg: null, altGpsM: null});
  },
);

test('keeps a true heading and an accuracy of 0', () => {
  expect(convertHeading(357, 0, 0)).toEqual({
    magneticHeadingDeg: 357,
    trueHeadingDeg: 0,
    accuracyDeg: 0,
  });
});

test('converts a negative true heading and accuracy to null', () => {
  expect(convertHeading(357, -1, -1)).toEqual({
    magneticHeadingDeg: 357,
    trueHeadingDeg: null,
    accuracyDeg: null,
  });
});

test('converts 101.325 kPa to 1013.25 hPa', () => {
  expect(convertKPaToHPa(101.325)).toBeCloseTo(1013.25);
});

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('converts app state %s to %s', (status, expected) => {
  expect(convertAppState(status)).toBe(expected);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('converts permission status %s to %s', (status, expected) => {
  expect(convertPermissionStatus(status)).toBe(expected);
});

test.each([
  ['denied', 'denied', 'undetermined'],
  ['blocked', 'blocked', 'denied'],
  ['granted', 'denied', 'whenInUse'],
  ['granted', 'blocked', 'whenInUse'],
  ['granted', 'granted', 'always'],
])(
  'converts When In Use %s with Always %s to %s',
  (whenInUseStatus, alwaysStatus, expected) => {
    expect(convertLocationStatuses(whenInUseStatus, alwaysStatus)).toBe(
      expected,
    );
  },
);

test('omits an empty parameter list from a statement', () => {
  expect(
    omitEmptyParams({query: 'DELETE FROM trips', params: []}),
  ).toStrictEqual({query: 'DELETE FROM trips'});
});

test('keeps a parameter list that holds only null', () => {
  expect(omitEmptyParams({query: 'SELECT ?', params: [null]})).toEqual({
    query: 'SELECT ?',
    params: [null],
  });
});
