import {stepSpeedLimitMps} from './speedLimit';

test.each([
  [50, 'up', 55],
  [50, 'down', 45],
  [20, 'down', 19],
  [48.3, 'up', 50],
  [1, 'down', 1],
  [300, 'up', 300],
])('stepping %d km/h %s gives %d km/h', (limitKmh, direction, expectedKmh) => {
  expect(stepSpeedLimitMps(limitKmh / 3.6, 'kmh', direction) * 3.6).toBeCloseTo(
    expectedKmh,
  );
});
