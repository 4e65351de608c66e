import {buildMeasurement} from '../../../test/trackBuilders';
import {formatPoint} from './formatGpx';

test.each([
  [{lat: 1.5e-7}, 'lat="0.00000015000000000000"'],
  [{lon: 180}, 'lon="-180"'],
  [{altFusedM: -2e-9}, '<ele>-0.00000000200000000000</ele>'],
  [{courseDeg: 360}, '<gpxtpx:course>0</gpxtpx:course>'],
])('writes %j as %s', (overrides, expected) => {
  expect(formatPoint(buildMeasurement(overrides))).toContain(expected);
});

test('omits the elements of missing values', () => {
  expect(formatPoint(buildMeasurement({t: null}))).toBe(
    '<trkpt lat="47" lon="9"><extensions><rhumb:hAcc>5</rhumb:hAcc></extensions></trkpt>\n',
  );
});
