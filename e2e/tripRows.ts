import {expect, type Locator, type Page} from '@playwright/test';

export const SHORT_SWIPE_DISTANCE = 110;

export function getTripRow(page: Page, tripName: string) {
  return page
    .getByTestId('trip-list')
    .getByRole('button')
    .filter({has: page.getByText(tripName, {exact: true})});
}

export async function getBoundingBox(locator: Locator) {
  await expect(locator).toBeVisible();
  return locator.evaluate(element => {
    const {top, left, right} = element.getBoundingClientRect();
    return {top, left, right};
  });
}

/** Drags `row` to the left with the pointer, by default far enough to delete its trip. */
export async function swipeRow(row: Locator, distance = 260) {
  const {mouse} = row.page();
  await row.hover();
  const {top, right} = await getBoundingBox(row);
  await mouse.move(right - 30, top + 30);
  await mouse.down();
  await mouse.move(right - 30 - distance, top + 30, {steps: 12});
  await mouse.up();
}
