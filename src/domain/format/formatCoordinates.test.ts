import fc from 'fast-check';
import {formatCoordinates} from './formatCoordinates';

test.each([
  [48.858222, 2.2945, '48°51′29.6″N 2°17′40.2″E'],
  [-33.8568, -151.2153, '33°51′24.5″S 151°12′55.1″W'],
  [48.999999, 7.0175, '49°00′00.0″N 7°01′03.0″E'],
  [-0.000001, -0.000001, '0°00′00.0″N 0°00′00.0″E'],
  [-90, 180, '90°00′00.0″S 180°00′00.0″E'],
])('formats %d, %d in DMS as %s', (lat, lon, expected) => {
  expect(formatCoordinates({lat, lon}, 'dms')).toBe(expected);
});

test.each([
  [48.858222, 2.2945, '48.858222, 2.294500'],
  [-33.8568, -151.2153, '-33.856800, -151.215300'],
  [-0.0000001, 0, '0.000000, 0.000000'],
])('formats %d, %d in decimal degrees as %s', (lat, lon, expected) => {
  expect(formatCoordinates({lat, lon}, 'dd')).toBe(expected);
});

test('never shows 60 minutes or 60 seconds just below a whole minute', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 90 * 60}), minuteCount => {
      const angleDeg = minuteCount / 60 - 1e-6;
      expect(
        formatCoordinates({lat: angleDeg, lon: -angleDeg}, 'dms'),
      ).not.toMatch(/60′|60\.0″/);
    }),
    {seed: 1, numRuns: 1000},
  );
});
