import {expect, type Page} from '@playwright/test';
import type {SampleTrip} from '../dev/sampleData/sampleTrips';
import type {AppDriver} from './AppDriver';
import {waitUntilStable} from './waitUntilStable';

export async function openListedTrip(app: AppDriver, page: Page, name: string) {
  await app.openTab('Trips');
  await page.getByText(name).click();
}

/** Launches with `trip` as the only one, and opens it. */
export async function openSampleTrip(
  app: AppDriver,
  page: Page,
  trip: SampleTrip,
) {
  const {name = 'Rhine loop'} = trip;
  await app.launch({sampleTrips: [{...trip, name}]});
  await openListedTrip(app, page, name);
  await waitForRoute(page);
}

/** Waits until the route is drawn and the screen, which ignores input at first, accepts it. */
export async function waitForRoute(page: Page) {
  await expect(page.getByTestId('start-marker')).toBeVisible();
  await expect(page.getByTestId('scale-bar')).toBeInViewport();
  await page.getByRole('heading').first().hover();
  await page.evaluate(waitUntilStable);
}
