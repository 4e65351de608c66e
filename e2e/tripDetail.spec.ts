import type {Page} from '@playwright/test';
import type {AppDriver} from './AppDriver';
import {expect, test} from './fixtures';
import {getPosition, startDrag} from './pointerActions';
import {openSampleTrip, waitForRoute} from './tripDetailActions';
import {waitUntilStable} from './waitUntilStable';

const VALUE_AXIS_WIDTH = 38;

async function moveNorthInBackground(app: AppDriver) {
  await app.enterBackground();
  await app.move({speedMps: 5, headingDeg: 0, durationS: 120});
  await app.enterForeground();
}

/** Records 1.2 km due north in 240 s, with a pause of an hour halfway, and stops. */
async function recordStraightTrip(app: AppDriver, page: Page) {
  await app.launch();
  await app.startTrip();
  await moveNorthInBackground(app);
  await app.pressButton('Pause');
  await app.advanceTime(3_600_000);
  await app.pressButton('Resume');
  await moveNorthInBackground(app);
  await app.finishTrip();
  await waitForRoute(page);
}

/** Returns the marker's position on a straight route: 0 at the start marker and 1 at the end marker. */
async function getMarkerFraction(page: Page) {
  const start = await getPosition(page.getByTestId('start-marker'));
  const end = await getPosition(page.getByTestId('end-marker'));
  const cursor = await getPosition(page.getByTestId('cursor-marker'));
  return (cursor.y - start.y) / (end.y - start.y);
}

async function getRouteHeight(page: Page) {
  await page.evaluate(waitUntilStable);
  const start = await getPosition(page.getByTestId('start-marker'));
  const end = await getPosition(page.getByTestId('end-marker'));
  return start.y - end.y;
}

async function dragChartTo(page: Page, name: string, fraction: number) {
  const chart = page.getByRole('slider', {name});
  const left = (await getPosition(chart, 0)).x + VALUE_AXIS_WIDTH;
  const {x: right, y} = await getPosition(chart, 1);
  await startDrag(page, {x: left, y}, {x: left + fraction * (right - left), y});
  await page.mouse.up();
}

async function openRenameSheet(app: AppDriver, page: Page) {
  await openSampleTrip(app, page, {route: 'walk'});
  await app.pressButton('More actions');
  await app.pressButton('Rename');
  await expect(page.getByLabel('Trip name')).toBeFocused();
}

test.describe('replay', () => {
  test.beforeEach(async ({app, page}) => {
    await page.clock.install({time: 0});
    await recordStraightTrip(app, page);
    await page.clock.pauseAt(3_600_000);
  });

  async function startReplay(page: Page, rate: string) {
    await page.getByRole('radio', {name: rate}).click();
    await page.getByRole('button', {name: 'Replay'}).click();
    await expect(page.getByRole('button', {name: 'Pause'})).toBeVisible();
  }

  test('acceptance check 11: at 60× the marker reaches the end in duration ÷ 60', async ({
    page,
  }) => {
    await startReplay(page, '60×');

    await page.clock.runFor(3900);
    const fractionBeforeEnd = await getMarkerFraction(page);
    await page.clock.runFor(200);

    expect(fractionBeforeEnd).toBeGreaterThan(0.95);
    expect(fractionBeforeEnd).toBeLessThan(0.98);
    expect(await getMarkerFraction(page)).toBeCloseTo(1, 3);
    await expect(page.getByRole('button', {name: 'Replay'})).toBeVisible();
  });

  test('changes rate while it runs', async ({page}) => {
    await startReplay(page, '10×');
    await page.clock.runFor(6000);

    await page.getByRole('radio', {name: '60×'}).click();
    await page.clock.runFor(2000);

    expect(await getMarkerFraction(page)).toBeCloseTo(0.75, 1);
  });

  test('keeps its position while paused', async ({page}) => {
    await startReplay(page, '60×');
    await page.clock.runFor(1000);

    await page.getByRole('button', {name: 'Pause'}).click();
    await page.clock.runFor(2000);

    expect(await getMarkerFraction(page)).toBeCloseTo(0.25, 1);
  });

  test('continues from where the chart is dragged', async ({page}) => {
    await startReplay(page, '60×');

    await dragChartTo(page, 'Speed', 0.6);
    await page.clock.runFor(1000);

    expect(await getMarkerFraction(page)).toBeCloseTo(0.85, 1);
  });
});

test('dragging the speed chart moves the marker and the other cursor', async ({
  app,
  page,
}) => {
  await recordStraightTrip(app, page);

  await dragChartTo(page, 'Speed', 0.75);

  await expect(page.getByText('0.90 km · 18 km/h')).toBeVisible();
  await expect.poll(() => getMarkerFraction(page)).toBeCloseTo(0.75, 2);
  const cursors = page.getByTestId('chart-cursor');
  expect((await getPosition(cursors.nth(1))).x).toBe(
    (await getPosition(cursors.nth(0))).x,
  );
});

test('dragging a chart upward raises the sheet, above which the route fits', async ({
  app,
  page,
}) => {
  await recordStraightTrip(app, page);
  const from = await getPosition(page.getByRole('slider', {name: 'Speed'}));

  await startDrag(page, from, {x: from.x, y: from.y - 250});
  await page.mouse.up();

  const handle = page.getByRole('button', {name: 'Show more of the map'});
  await expect(handle).toBeVisible();
  expect(await getRouteHeight(page)).toBeGreaterThan(80);
  expect((await getPosition(page.getByTestId('start-marker'))).y).toBeLessThan(
    (await getPosition(handle)).y - 20,
  );
  await expect(page.getByText('Drag along the chart')).toHaveCount(2);
});

test('the scale bar matches the route', async ({app, page}) => {
  await recordStraightTrip(app, page);
  const scaleBar = page.getByTestId('scale-bar');

  const routeHeight = await getRouteHeight(page);

  await expect(scaleBar).toHaveText('500 m');
  expect((await scaleBar.boundingBox())?.width).toBeCloseTo(
    (routeHeight * 500) / 1200,
    0,
  );
});

test('a double tap zooms the grid in', async ({app, page}) => {
  await recordStraightTrip(app, page);
  const fittedHeight = await getRouteHeight(page);

  await page.getByRole('img', {name: 'Map of the route'}).dblclick();

  await expect
    .poll(() => getRouteHeight(page))
    .toBeCloseTo(2.5 * fittedHeight, 0);
});

test('a button fits the route again after a pan', async ({app, page}) => {
  await openSampleTrip(app, page, {route: 'ride'});
  const marker = page.getByTestId('start-marker');
  const fittedPosition = await getPosition(marker);
  await startDrag(page, fittedPosition, {
    x: fittedPosition.x,
    y: fittedPosition.y + 60,
  });
  await page.mouse.up();
  const getMarkerY = async () => (await getPosition(marker)).y;
  await expect.poll(getMarkerY).toBeGreaterThan(fittedPosition.y + 30);

  await app.pressButton('Show the whole route');

  await expect.poll(getMarkerY).toBeCloseTo(fittedPosition.y);
});

test('renames a trip, also in the list', async ({app, page}) => {
  await openRenameSheet(app, page);

  await page.getByLabel('Trip name').fill('  Castle walk 🏰 ');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(
    page.getByRole('heading', {name: 'Castle walk 🏰'}),
  ).toBeVisible();
  await app.pressButton('Back');
  await expect(page.getByText('Castle walk 🏰')).toBeVisible();
});

test('a tap outside the rename sheet keeps the typed name', async ({
  app,
  page,
}) => {
  await openRenameSheet(app, page);
  await page.getByLabel('Trip name').fill('Half-typed');
  // A sheet ignores every tap at first. `hover` waits until it accepts them.
  await page.getByText('10/60').hover();

  await page.mouse.click(200, 130);
  await page.evaluate(waitUntilStable);

  await expect(page.getByLabel('Trip name')).toBeInViewport();
  await expect(page.getByLabel('Trip name')).toHaveValue('Half-typed');
});

test('deletes a trip after a confirmation, and offers Undo', async ({
  app,
  page,
}) => {
  await openSampleTrip(app, page, {route: 'walk'});
  await app.disableToastTimeouts();

  await app.pressButton('More actions');
  await app.pressButton('Delete');
  await app.pressButton('Delete trip');

  await expect(page.getByRole('button', {name: 'Undo'})).toBeVisible();
  await expect(page.getByText('No trips yet')).toBeVisible();
});
