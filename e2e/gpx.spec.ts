import {readFile} from 'node:fs/promises';
import {buildGpx} from '../test/gpxBuilders';
import {expect, test} from './fixtures';
import {pickFiles, setFileFault} from './gpxActions';
import {openListedTrip} from './tripDetailActions';

test.describe('from the Trips screen', () => {
  test.beforeEach(async ({app}) => {
    await app.launch();
    await app.openTab('Trips');
  });

  test('imports a picked file and opens its trip', async ({app, page, t}) => {
    await pickFiles(page, t, {'ride.gpx': buildGpx()});
    await expect(page.getByText('1 trip imported')).toBeVisible();
    await app.pressButton('Show trip');

    await expect(page.getByRole('heading', {name: 'Ride'})).toBeVisible();
    await expect(page.getByRole('button', {name: 'Replay'})).toBeVisible();
  });

  test('offers no replay for a track without times', async ({app, page, t}) => {
    await pickFiles(page, t, {
      'plan.gpx': buildGpx().replace(/<time>.*<\/time>/g, ''),
    });
    await app.pressButton('Show trip');

    await expect(page.getByRole('heading', {name: 'Ride'})).toBeVisible();
    await expect(page.getByText('Moving time')).toBeVisible();
    await expect(page.getByRole('button', {name: 'Replay'})).toBeHidden();
  });

  test('names the cause of a refused file and imports the other', async ({
    page,
    t,
  }) => {
    await pickFiles(page, t, {
      'cut.gpx': buildGpx().slice(0, 900),
      'ride.gpx': buildGpx(),
    });

    await expect(page.getByText('1 trip imported')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveText(/cut\.gpx.*is cut short/);
  });

  test('replaces the progress of a slow import with its result', async ({
    page,
    t,
  }) => {
    await setFileFault(page, 'stalled');
    await pickFiles(page, t, {'ride.gpx': buildGpx()});
    await expect(page.getByText('Importing trips')).toBeInViewport();

    await setFileFault(page, 'none');

    await expect(page.getByText('Importing trips')).toBeHidden();
    await expect(page.getByText('1 trip imported')).toBeInViewport();
  });

  test('cancels an import', async ({app, page, t}) => {
    await setFileFault(page, 'stalled');
    await pickFiles(page, t, {'ride.gpx': buildGpx()});

    await app.pressButton('Cancel');
    await setFileFault(page, 'none');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText('No trips yet')).toBeVisible();
  });
});

test('imports a file that another app opens', async ({app, page}) => {
  await app.launch();

  await page.evaluate(
    text =>
      window.simulator.services.files.openFile({
        name: 'ride.gpx',
        bytes: new TextEncoder().encode(text),
      }),
    buildGpx(),
  );
  await app.pressButton('Show trip');

  await expect(page.getByRole('heading', {name: 'Ride'})).toBeVisible();
});

test('exports one trip under its date and name', async ({app, page}) => {
  await app.launch({
    sampleTrips: [{route: 'hike', name: 'A & B <1/2>', daysAgo: 3}],
  });
  await openListedTrip(app, page, 'A & B <1/2>');

  const download = page.waitForEvent('download');
  await app.pressButton('Export as GPX');

  expect((await download).suggestedFilename()).toBe('2026-09-16 A & B 1 2.gpx');
});

test('duplicates nothing when the export of all trips is imported', async ({
  app,
  page,
  t,
}) => {
  await app.launch({sampleTrips: true});
  await app.openTab('Settings');
  const download = page.waitForEvent('download');
  await app.pressButton('Export all trips');
  const text = await readFile(await (await download).path(), 'utf8');

  await app.openTab('Trips');
  await pickFiles(page, t, {'all.gpx': text});

  await expect(page.getByText('6 trips were already in Rhumb.')).toBeVisible();
});
