import type {Page} from '@playwright/test';
import type {AppDriver} from './AppDriver';
import {expect, test} from './fixtures';
import {getPosition} from './pointerActions';
import {getTripRow, SHORT_SWIPE_DISTANCE, swipeRow} from './tripListActions';

const EMPTY_MESSAGE = 'No trips yet — tap Start on Speed';
const CLOSED_ROW_LEFT = 20;

function scrollList(page: Page, top: number) {
  return page
    .getByTestId('trip-list')
    .evaluate((list, offset) => (list.scrollTop = offset), top);
}

/** Records a "Morning trip", and returns from its detail screen to the list. */
async function recordTrip(app: AppDriver) {
  await app.startTrip();
  await app.move({speedMps: 5, durationS: 10});
  await app.finishTrip();
  await app.pressButton('Back');
  await app.openTab('Trips');
}

test('acceptance check 3: shows the empty message on a fresh install', async ({
  app,
  page,
}) => {
  await app.launch();

  await app.openTab('Trips');

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test.describe('with one trip, swiped to delete', () => {
  test.beforeEach(async ({app, page}) => {
    await app.launch({sampleTrips: [{route: 'walk', name: 'Castle walk'}]});
    await app.openTab('Trips');
    await app.disableToastTimeouts();
    await swipeRow(getTripRow(page, 'Castle walk'));
    await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  });

  test('acceptance check 9: keeps the trip after Undo', async ({app, page}) => {
    await app.pressButton('Undo');
    await expect(getTripRow(page, 'Castle walk')).toBeVisible();

    await app.relaunch();
    await app.openTab('Trips');

    await expect(getTripRow(page, 'Castle walk')).toBeVisible();
  });

  test('keeps the trip deleted after leaving the app', async ({app, page}) => {
    await expect(page.getByText('Trip deleted')).toBeVisible();
    await app.enterBackground();
    await app.relaunch();
    await app.openTab('Trips');

    await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  });
});

test.describe('with the sample trips', () => {
  test.beforeEach(async ({app}) => {
    await app.launch({sampleTrips: true});
    await app.openTab('Trips');
  });

  test('opens a trip on a tap', async ({page}) => {
    await getTripRow(page, 'Morning run').click();

    await expect(
      page.getByRole('heading', {name: 'Morning run'}),
    ).toBeVisible();
  });

  test('deletes with the button that a short swipe uncovers', async ({
    app,
    page,
  }) => {
    await swipeRow(getTripRow(page, 'Morning run'), SHORT_SWIPE_DISTANCE);

    await app.pressButton('Delete');

    await expect(getTripRow(page, 'Morning run')).toBeHidden();
  });

  test('closes a swiped row when another is swiped', async ({page}) => {
    const firstRow = getTripRow(page, 'Rhine loop');
    await swipeRow(firstRow, SHORT_SWIPE_DISTANCE);

    await swipeRow(getTripRow(page, 'Morning run'), SHORT_SWIPE_DISTANCE);

    await expect
      .poll(() => getPosition(firstRow, 0))
      .toMatchObject({x: CLOSED_ROW_LEFT});
  });

  test('restores two deletes in a row with one Undo', async ({app, page}) => {
    await app.disableToastTimeouts();
    await swipeRow(getTripRow(page, 'Morning run'));
    await expect(page.getByText(/^5 trips/)).toBeVisible();
    await swipeRow(getTripRow(page, 'Rhine loop'));
    await expect(page.getByText(/^4 trips/)).toBeVisible();

    await app.pressButton('Undo');

    await expect(page.getByText(/^6 trips/)).toBeVisible();
  });

  test('searches names, ignoring case and accents', async ({page}) => {
    await page.getByRole('searchbox').pressSequentially('SÚMMIT');

    await expect(page.getByTestId('trip-list').getByRole('button')).toHaveText([
      /Kuegrat summit hike/,
    ]);
  });

  test('leads from a search without a match back to all trips', async ({
    app,
    page,
  }) => {
    await page.getByRole('searchbox').fill('%');
    await expect(page.getByText('No trips found')).toBeVisible();

    await app.pressButton('Show all trips');

    await expect(getTripRow(page, 'Rhine loop')).toBeVisible();
  });
});

test.describe('with three pages of trips', () => {
  test.beforeEach(async ({app, page}) => {
    await app.launch({
      sampleTrips: Array.from({length: 65}, (_, index) => ({
        route: 'walk',
        name: `Walk ${index + 1}`,
        daysAgo: 30 + index,
      })),
    });
    await app.openTab('Trips');
    await expect(getTripRow(page, 'Walk 1')).toBeVisible();
  });

  test('loads pages until the oldest trip', async ({page}) => {
    await expect(async () => {
      await scrollList(page, 100_000);

      await expect(getTripRow(page, 'Walk 65')).toBeInViewport({timeout: 500});
    }).toPass();
  });

  test('shows a trip of a new month at the top', async ({app, page}) => {
    await recordTrip(app);

    await expect(page.getByText('September 2026')).toBeInViewport();
    await expect(getTripRow(page, 'Morning trip')).toBeInViewport({ratio: 1});
  });

  test('never shows a recycled row as swiped', async ({page}) => {
    await swipeRow(getTripRow(page, 'Walk 2'), SHORT_SWIPE_DISTANCE);

    await scrollList(page, 2000);
    await expect(getTripRow(page, 'Walk 2')).toBeHidden();

    const rowLefts = await page
      .getByRole('button', {name: /^Walk/})
      .evaluateAll(rows => rows.map(row => row.getBoundingClientRect().left));
    expect(new Set(rowLefts)).toEqual(new Set([CLOSED_ROW_LEFT]));
  });

  test.describe('scrolled down', () => {
    test.beforeEach(async ({page}) => {
      await scrollList(page, 2000);
      await getTripRow(page, 'Walk 21').hover();
    });

    test('keeps its position when a trip is added', async ({app, page}) => {
      const row = getTripRow(page, 'Walk 21');
      const expectedPosition = await getPosition(row);

      await recordTrip(app);
      await expect(page.getByText(/^66 trips/)).toBeVisible();

      await expect.poll(() => getPosition(row)).toEqual(expectedPosition);
    });

    test('keeps its position after a visit to a trip', async ({app, page}) => {
      const row = getTripRow(page, 'Walk 21');
      const expectedPosition = await getPosition(row);

      await row.click();
      await app.pressButton('Back');

      await expect.poll(() => getPosition(row)).toEqual(expectedPosition);
    });

    test('returns to the top on a second tab press', async ({app, page}) => {
      await app.openTab('Trips');

      await expect(getTripRow(page, 'Walk 1')).toBeInViewport();
    });
  });
});
