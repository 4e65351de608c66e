import {
  buildGpx,
  buildGpxSegment,
  buildGpxTrack,
  GPX_START_TIME_MS,
  type GpxPointOptions,
} from '../../../test/gpxBuilders';
import {importIntoEmptyApp} from '../../../test/transferGpx';

type TrackCase = [string, (index: number) => GpxPointOptions];

const EPOCH_TIME_S = -GPX_START_TIME_MS / 1000;

async function importTrack(...segments: string[]) {
  const [trip] = await importIntoEmptyApp(
    buildGpx(buildGpxTrack(segments.join(''))),
  );
  return trip;
}

test.each<TrackCase>([
  ['nothing unusual', () => ({})],
  ['one time missing', index => (index === 50 ? {timeS: null} : {})],
  [
    'the first and last times missing',
    index => (index < 5 || index > 95 ? {timeS: null} : {}),
  ],
  ['times only at its ends', index => (index % 100 ? {timeS: null} : {})],
  [
    'each time repeated ten times',
    index => ({timeS: Math.floor(index / 10) * 20}),
  ],
  ['one time that runs backward', index => (index === 50 ? {timeS: 3} : {})],
  ['one time a year ahead', index => (index === 5 ? {timeS: 31_536_000} : {})],
  [
    'three times in 1970',
    index => (index >= 5 && index < 8 ? {timeS: EPOCH_TIME_S} : {}),
  ],
  ['one position 50 km away', index => (index === 50 ? {eastM: 50_000} : {})],
  [
    'one inaccurate position',
    index => (index === 50 ? {eastM: 90, children: '<hAcc>90</hAcc>'} : {}),
  ],
  ['an accuracy of 65 m throughout', () => ({children: '<hAcc>65</hAcc>'})],
  ['a speed that is always 0', () => ({children: '<speed>0</speed>'})],
  ['a speed that is always negative', () => ({children: '<speed>-1</speed>'})],
  ['a speed in km/h', () => ({children: '<speed>18</speed>'})],
])(
  'imports 1 km in 200 s from a track with %s',
  async (_kind, getOverrides) => {
    expect(await importTrack(buildGpxSegment(getOverrides))).toMatchObject({
      startedAt: '2026-06-01T08:00:00.000Z',
      endedAt: '2026-06-01T08:03:20.000Z',
      distanceM: expect.closeTo(1000),
      totalTimeS: 200,
      movingTimeS: 200,
      maxSpeedMps: expect.closeTo(5),
    });
  },
);

test.each<TrackCase>([
  ['missing', () => ({timeS: null})],
  ['missing after the first tenth', index => (index > 10 ? {timeS: null} : {})],
  ['all equal', () => ({timeS: 0})],
  ['1 ms apart', index => ({timeS: index / 1000})],
  ['reversed', index => ({timeS: -index})],
  ['before 1980', index => ({timeS: EPOCH_TIME_S + index})],
])(
  'keeps only the distance of a track whose times are %s',
  async (_kind, getOverrides) => {
    expect(await importTrack(buildGpxSegment(getOverrides))).toMatchObject({
      distanceM: expect.closeTo(1000),
      pointCount: 101,
      endedAt: null,
      totalTimeS: null,
      movingTimeS: null,
      avgSpeedMps: null,
      maxSpeedMps: null,
    });
  },
);

test('imports times without a zone as UTC', async () => {
  const segment = buildGpxSegment().replace(/Z</g, '<');

  expect(await importTrack(segment)).toMatchObject({
    startedAt: '2026-06-01T08:00:00.000Z',
    distanceM: expect.closeTo(1000),
  });
});

test('keeps the elevation of a track without times', async () => {
  const trip = await importTrack(
    buildGpxSegment(index => ({
      timeS: null,
      children: `<ele>${400 + index}</ele>`,
    })),
  );

  expect(trip).toMatchObject({elevGainM: 100, minAltM: 400, maxAltM: 500});
});

test('prefers the speed in the file to the speed between positions', async () => {
  const trip = await importTrack(
    buildGpxSegment(() => ({children: '<speed>5.5</speed>'})),
  );

  expect(trip?.maxSpeedMps).toBe(5.5);
});

test('keeps a flight at 250 m/s without speeds', async () => {
  const trip = await importTrack(
    buildGpxSegment(index => ({northM: index * 500})),
  );

  expect(trip).toMatchObject({
    distanceM: expect.closeTo(50_000),
    maxSpeedMps: expect.closeTo(250),
  });
});

test('keeps an inaccurate last leg that holds most of the distance', async () => {
  const trip = await importTrack(
    buildGpxSegment(index =>
      index > 80
        ? {northM: 800 + (index - 80) * 100, children: '<hAcc>65</hAcc>'}
        : {},
    ),
  );

  expect(trip?.distanceM).toBeCloseTo(2800);
});

test('does not count a single jump to another city', async () => {
  const trip = await importTrack(
    buildGpxSegment(index => ({eastM: index > 50 ? 80_000 : 0})),
  );

  // The recorder drops the point before the jump and the four after it.
  expect(trip?.distanceM).toBeCloseTo(940);
});

test('orders segments by time and counts no gap between them', async () => {
  const trip = await importTrack(
    buildGpxSegment(index => ({timeS: 3600 + index * 2, eastM: 5000})),
    '<trkseg/>',
    buildGpxSegment(),
  );

  expect(trip).toMatchObject({
    startedAt: '2026-06-01T08:00:00.000Z',
    endedAt: '2026-06-01T09:03:20.000Z',
    distanceM: expect.closeTo(2000),
    totalTimeS: 400,
  });
});

test.each<TrackCase>([
  ['overlaps the first in time', () => ({eastM: 5000})],
  ['has no times', () => ({eastM: 5000, timeS: null})],
])('keeps a second segment that %s', async (_kind, getOverrides) => {
  const trip = await importTrack(
    buildGpxSegment(),
    buildGpxSegment(getOverrides, 51),
  );

  expect(trip).toMatchObject({
    distanceM: expect.closeTo(1500),
    totalTimeS: 300,
  });
});

test('loses only one step when the clock is set back an hour', async () => {
  const trip = await importTrack(
    buildGpxSegment(index => ({timeS: index * 2 - (index > 10 ? 3600 : 0)})),
  );

  expect(trip).toMatchObject({distanceM: expect.closeTo(990), totalTimeS: 198});
});

test('names an unnamed track by its local time of day', async () => {
  const segment = buildGpxSegment().replace(/T08(.{10})Z/g, 'T19$1+09:00');

  expect(
    await importIntoEmptyApp(buildGpx(`<trk>${segment}</trk>`)),
  ).toMatchObject([
    {
      name: 'Evening trip',
      startedAt: '2026-06-01T10:00:00.000Z',
      utcOffsetMinutes: 540,
    },
  ]);
});
