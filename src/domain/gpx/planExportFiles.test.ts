import type {Trip} from '../trip';
import {planExportFiles} from './planExportFiles';

const LABEL = {
  title: 'Rhumb',
  timeMs: Date.UTC(2026, 5, 1, 23),
  utcOffsetMinutes: 120,
};
const FULL_TRIP = {pointCount: 200_000} as Trip;

test.each([
  ['A & B <1/2>', '2026-06-02 A & B 1 2.gpx'],
  ['../a\u0000b', '2026-06-02 .. a b.gpx'],
  ['???', '2026-06-02.gpx'],
  ['🇱🇮'.repeat(60), `2026-06-02 ${'🇱🇮'.repeat(17)}.gpx`],
])(
  'names the file of %j by its local date and safe title',
  (title, fileName) => {
    expect(planExportFiles([FULL_TRIP], {...LABEL, title})).toMatchObject([
      {fileName},
    ]);
  },
);

test('splits an export that would be too large to import', () => {
  const files = planExportFiles(Array(5).fill(FULL_TRIP), LABEL);

  expect(files.map(file => [file.fileName, file.trips.length])).toEqual([
    ['2026-06-02 Rhumb 1-2.gpx', 4],
    ['2026-06-02 Rhumb 2-2.gpx', 1],
  ]);
});
