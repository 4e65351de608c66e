import {getGpsStatus} from './gpsStatus';

test.each([
  [0, 'good'],
  [10, 'good'],
  [10.1, 'fair'],
  [30, 'fair'],
  [30.1, 'poor'],
  [null, 'noFix'],
])('rates an accuracy of %s m as %s', (hAccM, expected) => {
  expect(getGpsStatus(hAccM)).toBe(expected);
});
