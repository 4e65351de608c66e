import {decodeAssetPage, encodeAssetPage} from './pointsAsset';

const VERSION_1_LINE =
  '{"segments":[{"index":1,"startedAtMs":1000,"endedAtMs":9000}],' +
  '"points":[["point",1,2000,47.14,9.52,5,6.5,90,455,null,960.2]]}';

const PAGE = {
  segments: [{index: 1, startedAtMs: 1000, endedAtMs: 9000}],
  points: [
    {
      tripId: 'trip',
      sequence: 500,
      id: 'point',
      segment: 1,
      t: 2000,
      lat: 47.14,
      lon: 9.52,
      hAccM: 5,
      speedMps: 6.5,
      courseDeg: 90,
      altGpsM: 455,
      altFusedM: null,
      pressureHPa: 960.2,
    },
  ],
};

test('reads a line of format version 1', () => {
  expect(decodeAssetPage(VERSION_1_LINE, 'trip', 500)).toEqual(PAGE);
});

test('writes a page as one line', () => {
  expect(encodeAssetPage(PAGE)).toBe(`${VERSION_1_LINE}\n`);
});
