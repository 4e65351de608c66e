import type {Locator, Page} from '@playwright/test';

interface Position {
  x: number;
  y: number;
}

/** Returns the page position at `xFraction` of the element's width and half its height. */
export function getPosition(locator: Locator, xFraction = 0.5) {
  return locator.evaluate((element, fraction) => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + fraction * width, y: y + height / 2};
  }, xFraction);
}

/** Presses at `from` and moves to `to`, without releasing. */
export async function startDrag(page: Page, from: Position, to: Position) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 12});
}

/** Presses the element without releasing. */
export async function startLongPress(locator: Locator) {
  await locator.hover();
  await locator.page().mouse.down();
}
