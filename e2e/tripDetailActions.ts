import {expect, type Locator, type Page} from '@playwright/test';
import type {SampleTrip} from '../dev/sampleData/sampleTrips';
import type {AppDriver} from './AppDriver';
import {waitUntilStable} from './screenshots/waitUntilStable';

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
  await expect(page.getByTestId('start-marker')).toBeVisible();
  await expect(page.getByTestId('scale-bar')).toBeInViewport();
  await page.evaluate(waitUntilStable);
}

/** Returns the page position at `xFraction` of the element's width and half its height. */
export function getPosition(locator: Locator, xFraction = 0.5) {
  return locator.evaluate((element, fraction) => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + fraction * width, y: y + height / 2};
  }, xFraction);
}

/** Presses at `from` and moves to `to`, without releasing. */
export async function startDrag(
  page: Page,
  from: {x: number; y: number},
  to: {x: number; y: number},
) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 12});
}
