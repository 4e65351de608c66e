import type {Page} from '@playwright/test';
import {expect, test} from './fixtures';

function getStatistic(page: Page, name: string) {
  return page.getByRole('group', {name, exact: true});
}

test('acceptance check 1: shows 36 for 10 m/s after switching the unit to km/h', async ({
  app,
  page,
}) => {
  await app.launch({isFreshInstall: true, languageTag: 'en-US'});
  await app.pressButton('Continue');
  await app.openTab('Speed');
  await app.setFix({speedMps: 10});

  await app.pressButton('Speed unit: mph');
  await app.pressButton('Speed unit: m/s');

  await expect(
    page.getByRole('img', {name: 'Current speed: 36 km/h'}),
  ).toHaveText('36');
});

test('acceptance check 4: saves 1.00 km at an average of 18 km/h for 1 km in 200 s', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.startTrip();

  await app.move({speedMps: 5, durationS: 200});
  await app.finishTrip();

  await expect(getStatistic(page, 'Moving time: 3:20')).toBeVisible();
  await expect(getStatistic(page, 'Distance: 1.00 km')).toBeVisible();
  await expect(getStatistic(page, 'Average: 18 km/h')).toBeVisible();
});

test('acceptance check 5: excludes 500 m moved during a pause from the distance', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.startTrip();
  await app.move({speedMps: 20, durationS: 30});

  await app.pressButton('Pause');
  await app.move({speedMps: 20, durationS: 25});
  await app.pressButton('Resume');
  await app.move({speedMps: 20, durationS: 30});
  await app.finishTrip();

  await expect(getStatistic(page, 'Moving time: 1:00')).toBeVisible();
  await expect(getStatistic(page, 'Distance: 1.20 km')).toBeVisible();
});

test('acceptance check 6: stores a point for each second of 2 locked minutes with Always permission', async ({
  app,
  page,
}) => {
  await app.launch({permissions: {location: 'always'}});
  await app.startTrip();

  await app.enterBackground();
  await app.move({speedMps: 10, durationS: 120});
  await app.enterForeground();

  await expect(getStatistic(page, 'Distance: 1.20 km')).toBeVisible();
  const points = await page.evaluate(() =>
    window.simulator.services.sql.executeQuery('SELECT t FROM track_points'),
  );
  expect(points).toHaveLength(121);
});

test('acceptance check 7: pauses with a notice in the background with foreground-only permission', async ({
  app,
  page,
}) => {
  await app.launch({
    permissions: {location: 'whenInUse'},
    promptAnswer: 'deny',
  });
  await app.startTrip();
  await app.move({speedMps: 10, durationS: 10});

  await app.enterBackground();
  await app.move({speedMps: 10, durationS: 60});
  await app.enterForeground();

  await expect(page.getByRole('dialog')).toContainText('Your trip was paused');
  await expect(page.getByText('Recording paused')).toBeVisible();
  await expect(getStatistic(page, 'Time: 0:10')).toBeVisible();
});

test('continues a trip after a kill, without the time that the app was not running', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.startTrip();
  await app.move({speedMps: 20, durationS: 30});

  await app.terminate();
  await app.move({speedMps: 20, durationS: 100});
  await app.enterForeground();
  await page.getByRole('dialog').getByRole('button', {name: 'Resume'}).click();
  await app.waitUntilIdle();
  await app.move({speedMps: 20, durationS: 30});

  await expect(getStatistic(page, 'Distance: 1.20 km')).toBeVisible();
  await expect(getStatistic(page, 'Time: 1:00')).toBeVisible();
});

test('finishes a trip with all its points after a reload in mid-recording', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.startTrip();
  await app.move({speedMps: 25, durationS: 40});

  await page.reload();
  await app.pressButton('Finish');

  await expect(getStatistic(page, 'Moving time: 0:40')).toBeVisible();
  await expect(getStatistic(page, 'Distance: 1.00 km')).toBeVisible();
});

test('lists a trip after a reload that directly follows Stop', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.startTrip();
  await app.move({speedMps: 25, durationS: 40});
  await app.finishTrip();

  await page.reload();
  await app.openTab('Trips');

  await expect(
    page.getByRole('button', {name: /Morning trip.*1\.00\skm/}),
  ).toBeVisible();
});
