import {getGaugeRange} from './gaugeRange';

test.each([
  [0, 'kmh', 12],
  [3.1, 'kmh', 12],
  [3.2, 'kmh', 60],
  [30, 'mph', 120],
  [250, 'kmh', 1200],
])(
  'a peak of %d m/s on a %s gauge gives a range of %d',
  (peakSpeedMps, speedUnit, expected) => {
    expect(getGaugeRange(peakSpeedMps, speedUnit)).toBe(expected);
  },
);
