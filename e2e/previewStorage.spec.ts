import type {Page} from '@playwright/test';
import {expect, test} from './fixtures';

/** About 13,000 points, which exceed the journal and so cause a snapshot. */
const LONG_TRIPS = Array.from({length: 12}, () => ({route: 'hike' as const}));

function runQuery(page: Page, query: string) {
  return page.evaluate(
    text => window.simulator.services.sql.executeQuery(text),
    query,
  );
}

test('keeps the writes before and after a snapshot across a reload', async ({
  app,
  page,
}) => {
  await app.launch({sampleTrips: LONG_TRIPS});
  await runQuery(page, "UPDATE trips SET name = name || ' renamed'");

  await page.reload();
  await app.openTab('Trips');

  expect(await runQuery(page, 'PRAGMA application_id')).not.toEqual([
    {application_id: 0},
  ]);
  expect(await runQuery(page, 'SELECT name FROM trips')).toEqual(
    Array(12).fill({name: 'Sample trip renamed'}),
  );
});

test('still cascades a delete after a snapshot', async ({app, page}) => {
  await app.launch();
  await app.terminate();
  await page.evaluate(
    trips => window.simulator.addSampleTrips(trips),
    LONG_TRIPS,
  );

  await runQuery(page, 'DELETE FROM trips');

  expect(await runQuery(page, 'SELECT id FROM track_points LIMIT 1')).toEqual(
    [],
  );
});

test('keeps a clock that is ahead of real time across a reload', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.setState({isClockRunning: true, timeMs: Date.UTC(2100, 0, 1)});

  await page.reload();
  await app.openTab('Speed');

  expect(
    await page.evaluate(() => window.simulator.services.clock.getTimeMs()),
  ).toBeGreaterThanOrEqual(Date.UTC(2100, 0, 1));
});

test('stops the app when a second tab opens the preview', async ({
  app,
  page,
  context,
}) => {
  await app.launch();

  await (await context.newPage()).goto('/');

  await expect(
    page.getByText('The preview is open in another tab'),
  ).toBeVisible();
});
