import type {Page} from '@playwright/test';
import {expect, test} from './fixtures';

function getActivity(page: Page) {
  return page.getByRole('figure', {name: 'Lock Screen'});
}

test.beforeEach(async ({app}) => {
  await app.launch();
  await app.startTrip();
  await app.enterBackground();
  await app.move({speedMps: 10, durationS: 30});
});

test('shows the speed, time and distance on the Lock Screen', async ({
  app,
  page,
}) => {
  await app.advanceTime(5000);

  await expect(getActivity(page).getByRole('definition')).toHaveText([
    '36 km/h',
    '0:35',
    '0.30 km',
  ]);
});

test('marks the Lock Screen as stale after the app is terminated', async ({
  app,
  page,
}) => {
  await app.terminate();

  await app.advanceTime(30_000);

  await expect(getActivity(page)).toContainText('Not updating');
});
