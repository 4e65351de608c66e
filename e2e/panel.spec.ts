import type {Locator} from '@playwright/test';
import {getPositionAt} from '../test/trackBuilders';
import {
  expect,
  openTab,
  pressButton,
  runPanelAction,
  test,
} from './panelFixtures';

function loadFile(panel: Locator, name: string, lines: string[]) {
  return panel.getByLabel('Load GPX or sensor log').setInputFiles({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(lines.join('\n')),
  });
}

/** 1 km north in 100 s. */
const POINTS = Array.from({length: 21}, (_, index) => ({
  ...getPositionAt(index * 50),
  time: new Date(Date.UTC(2020, 0, 1, 0, 0, index * 5)),
}));

const TRACK_FILES = {
  'north.gpx': [
    '<gpx><trk><trkseg>',
    ...POINTS.map(
      ({lat, lon, time}) =>
        `<trkpt lat="${lat}" lon="${lon}"><time>${time.toISOString()}</time></trkpt>`,
    ),
    '</trkseg></trk></gpx>',
  ],
  'north.csv': [
    'timestamp_ms,lat,lon,h_acc_m,speed_mps,course_deg,alt_gps_m,v_acc_m',
    ...POINTS.map(
      ({lat, lon, time}) => `${time.getTime()},${lat},${lon},5,10,0,500,4`,
    ),
  ],
};

test('opens as a fresh install with the ride playing', async ({
  phone,
  panel,
}) => {
  await expect(
    panel.getByRole('button', {name: 'Ride', pressed: true}),
  ).toBeVisible();
  await expect(
    phone.getByRole('img', {name: /Current speed: [1-9]/}),
  ).toBeVisible();
});

for (const [fileName, lines] of Object.entries(TRACK_FILES)) {
  test(`records all of ${fileName} when Start follows loading it`, async ({
    phone,
    panel,
  }) => {
    await loadFile(panel, fileName, lines);
    await expect(panel.getByText('Ready.')).toBeVisible();
    await pressButton(panel, '60×');

    await pressButton(phone, 'Start');

    await expect(panel.getByText('The file has ended.')).toBeVisible();
    await expect(
      phone.getByRole('group', {name: 'Distance: 1.00 km'}),
    ).toBeVisible();
  });
}

test('explains why a file cannot be played', async ({panel}) => {
  await loadFile(panel, 'empty.gpx', ['<gpx></gpx>']);

  await expect(panel.getByRole('alert')).toContainText(
    'at least 2 points, got 0',
  );
});

test('replaces the track with a speed set by hand', async ({phone, panel}) => {
  await panel.getByRole('slider', {name: 'Speed'}).fill('30');

  await expect(
    phone.getByRole('img', {name: 'Current speed: 108 km/h'}),
  ).toBeVisible();
});

test('revokes the location permission', async ({phone, panel}) => {
  await panel.getByLabel('Location', {exact: true}).selectOption('Never');

  await expect(
    phone.getByText('Speed and trip recording need your location.'),
  ).toBeVisible();
});

test('shows the running trip in the panel and on the locked phone', async ({
  phone,
  panel,
}) => {
  await pressButton(phone, 'Start');
  await expect(phone.getByRole('button', {name: 'Stop'})).toBeVisible();

  await pressButton(panel, 'Background');

  await expect(panel.getByRole('figure', {name: 'Lock Screen'})).toContainText(
    'Recording',
  );
  await expect(phone.getByRole('figure', {name: 'Lock Screen'})).toContainText(
    'Recording',
  );
});

test('gives the app the selected size in points', async ({phone, panel}) => {
  await panel.getByLabel('Phone', {exact: true}).selectOption('large');

  await expect
    .poll(() =>
      phone
        .locator('body')
        .evaluate(() => [window.innerWidth, window.innerHeight]),
    )
    .toEqual([440, 956]);
});

test('erases the sample trips and the settings on reset', async ({
  phone,
  panel,
}) => {
  await runPanelAction(panel, 'Add sample trips');
  await openTab(phone, 'Trips');
  await expect(phone.getByText('Rhine loop')).toBeVisible();

  await pressButton(panel, 'Erase all and reset');
  await pressButton(phone, 'Continue');
  await openTab(phone, 'Trips');

  await expect(phone.getByText(/No trips yet/).last()).toBeVisible();
});
