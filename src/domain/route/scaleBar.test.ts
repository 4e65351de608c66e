import {getScaleBarLength} from './scaleBar';

test.each([
  [0.2, 1, false],
  [11, 20, false],
  [200, 200, false],
  [201, 500, false],
  [501, 1, true],
  [60_000, 100, true],
])('rounds %d m up to %d metric units', (minLengthM, count, isLargeUnit) => {
  expect(getScaleBarLength(minLengthM, 1, 1000)).toMatchObject({
    count,
    isLargeUnit,
  });
});

test('rounds 100 m up to 500 ft', () => {
  expect(getScaleBarLength(100, 0.3048, 1609.344)).toEqual({
    count: 500,
    isLargeUnit: false,
    lengthM: 152.4,
  });
});
