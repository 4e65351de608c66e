import type {Locator, Page} from '@playwright/test';
import {getPosition, startDrag} from './pointerActions';

export const SHORT_SWIPE_DISTANCE = 110;

export function getTripRow(page: Page, tripName: string) {
  return page
    .getByTestId('trip-list')
    .getByRole('button')
    .filter({has: page.getByText(tripName, {exact: true})});
}

/** Drags `row` to the left with the pointer, by default far enough to delete its trip. */
export async function swipeRow(row: Locator, distance = 260) {
  const page = row.page();
  await row.hover();
  const {x, y} = await getPosition(row, 0.9);
  await startDrag(page, {x, y}, {x: x - distance, y});
  await page.mouse.up();
}
