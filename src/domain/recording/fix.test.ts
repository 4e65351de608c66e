import {getPositionAt} from '../../../test/trackBuilders';
import {getLiveSpeedMps, normalizeFix} from './fix';

const FIX = {
  t: 1000,
  ...getPositionAt(0),
  hAccM: 5,
  speedMps: 3,
  courseDeg: 90,
  altGpsM: 400,
  vAccM: 4,
};

test('rejects a fix with a negative horizontal accuracy', () => {
  expect(normalizeFix({...FIX, hAccM: -1})).toBeNull();
});

test.each(['speedMps', 'courseDeg', 'vAccM'])(
  'converts a negative %s to null',
  field => {
    expect(normalizeFix({...FIX, [field]: -1})[field]).toBeNull();
  },
);

test('drops an altitude that has no vertical accuracy', () => {
  expect(normalizeFix({...FIX, vAccM: -1}).altGpsM).toBeNull();
});

test('keeps an altitude below sea level', () => {
  expect(normalizeFix({...FIX, altGpsM: -28}).altGpsM).toBe(-28);
});

test.each([
  [3, 3],
  [0.5, 0.5],
  [0.49, 0],
])('reports a device speed of %d m/s as %d m/s', (speedMps, expected) => {
  expect(getLiveSpeedMps({...FIX, speedMps}, null)).toBe(expected);
});

test('derives the speed from distance and time without a device speed', () => {
  const nextFix = {...FIX, ...getPositionAt(8), t: 3000, speedMps: null};

  expect(getLiveSpeedMps(nextFix, FIX)).toBeCloseTo(4);
});

test('derives no speed from a jump', () => {
  const nextFix = {...FIX, ...getPositionAt(2000), t: 2000, speedMps: null};

  expect(getLiveSpeedMps(nextFix, FIX)).toBeNull();
});
