import type {Page} from '@playwright/test';
import type {AppDriver} from './AppDriver';
import {expect, test} from './fixtures';
import {getPosition} from './pointerActions';
import {openSampleTrip} from './tripDetailActions';
import {waitUntilStable} from './waitUntilStable';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Taps twice at one position. The second tap follows every animation, and the interval never ends. */
async function doubleTapButton(app: AppDriver, page: Page, name: string) {
  const button = page.getByRole('button', {name, exact: true});
  await button.hover();
  const {x, y} = await getPosition(button);
  await app.disableTimers(DOUBLE_TAP_INTERVAL_MS);
  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await page.mouse.click(x, y);
    await app.waitUntilIdle();
    await page.evaluate(waitUntilStable);
  }
}

test('a double tap on Pause does not resume', async ({app, page}) => {
  await app.launch();
  await app.startTrip();

  await doubleTapButton(app, page, 'Pause');

  await expect(page.getByText('Recording paused')).toBeVisible();
});

test('a double tap on Language selects no language', async ({app, page}) => {
  await app.launch();
  await app.openTab('Settings');

  await doubleTapButton(app, page, 'Language: System');

  await expect(page.getByRole('radio', {name: 'System'})).toBeChecked();
});

test('a double tap on More actions leaves the menu open', async ({
  app,
  page,
}) => {
  await openSampleTrip(app, page, {route: 'walk'});

  await doubleTapButton(app, page, 'More actions');

  await expect(page.getByRole('button', {name: 'Rename'})).toBeInViewport();
});
