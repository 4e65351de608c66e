import {getTripRow, SHORT_SWIPE_DISTANCE, swipeRow} from '../tripListActions';
import {expect, test} from './fixtures';

test('loading', async ({app, page, t, captureState}) => {
  await app.launch();
  await page.evaluate(() => {
    window.simulator.services.sql.executeQuery = () => new Promise(() => {});
  });
  // `openTab` would wait for the stalled query.
  await page.getByRole('tab', {name: t('common.tabs.Trips')}).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState('trips-loading');
});

test('empty', async ({app, page, t, captureState}) => {
  await app.launch();
  await app.openTab('Trips');
  await expect(page.getByText(t('trips.empty'))).toBeVisible();
  await captureState('trips-empty');
});

test('load error', async ({app, page, t, captureState, allowConsoleError}) => {
  allowConsoleError(/reading the trip list failed/);
  await app.launch();
  await app.setState({storageFault: 'unavailable'});
  await app.openTab('Trips');
  await expect(page.getByText(t('trips.loadFailed'))).toBeVisible();
  await captureState('trips-load-error');
});

test('long name and no times', async ({app, page, captureState}) => {
  await app.launch({
    sampleTrips: [
      {
        route: 'hike',
        name: 'Over the Fürstensteig to Kuegrat and back down before sunset',
        daysAgo: 1,
      },
      {route: 'walk', name: 'Planned route', daysAgo: 2, totalTimeS: null},
    ],
  });
  await app.openTab('Trips');
  await expect(page.getByTestId('thumbnail-route')).toHaveCount(2);
  await captureState('trips-long-name-and-no-times');
});

test.describe('with the sample trips', () => {
  test.beforeEach(async ({app, page}) => {
    await app.launch({sampleTrips: true});
    await app.openTab('Trips');
    await expect(page.getByTestId('thumbnail-route').first()).toBeVisible();
  });

  test('list', ({captureState}) => captureState('trips-list'));

  test('row swiped', async ({page, captureState}) => {
    await swipeRow(getTripRow(page, 'Morning run'), SHORT_SWIPE_DISTANCE);
    await captureState('trips-row-swiped');
  });

  test('undo toast', async ({app, page, t, captureState}) => {
    await app.disableToastTimeouts();
    await swipeRow(getTripRow(page, 'Morning run'));
    await expect(getTripRow(page, 'Morning run')).toBeHidden();
    await expect(page.getByText(t('trips.undo'))).toBeVisible();
    await captureState('trips-undo-toast');
  });

  test('no search match', async ({page, t, captureState}) => {
    await page.getByRole('searchbox').fill('Matterhorn');
    await expect(page.getByText(t('trips.noMatch'))).toBeVisible();
    await captureState('trips-no-search-match');
  });
});
