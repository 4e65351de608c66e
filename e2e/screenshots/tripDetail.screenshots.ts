import type {SampleTrip} from '../../dev/sampleData/sampleTrips';
import {getPosition, startDrag} from '../pointerActions';
import {openListedTrip, openSampleTrip} from '../tripDetailActions';
import {expect, test} from './fixtures';

const RIDE = {
  name: 'Rhine loop',
  route: 'ride',
  startAddress: 'Städtle 32, 9490 Vaduz, Liechtenstein',
  endAddress: 'Äulestrasse 30, 9490 Vaduz, Liechtenstein',
} satisfies SampleTrip;

const TRIPS_BY_STATE: Record<string, Partial<SampleTrip>> = {
  'several-segments': {name: 'Interval run', route: 'run', segmentCount: 4},
  'no-altitude': {pointOverrides: {altFusedM: null}},
  'no-times': {
    name: 'Planned hike',
    route: 'hike',
    pointOverrides: {t: null, speedMps: null},
  },
  'no-movement': {
    name: 'Lunch break',
    route: 'walk',
    pointOverrides: {lat: 47.139, lon: 9.5225, speedMps: 0, altFusedM: 460},
  },
  'long-name': {
    name: 'Sunday drive through the Rhine valley with the entire family',
    route: 'drive',
    daysAgo: 400,
    startHour: 23.8,
  },
};

test('sheet positions', async ({app, page, t, captureState}) => {
  await openSampleTrip(app, page, RIDE);
  await captureState('trip-detail-sheet-middle');
  await app.pressButton(t('tripDetail.sheet.expand'));
  await captureState('trip-detail-sheet-highest');
  await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
  await captureState('trip-detail-splits');
  await app.pressButton(t('tripDetail.sheet.collapse'));
  await captureState('trip-detail-sheet-lowest');
});

test('cursor', async ({app, page, t, captureState}) => {
  await openSampleTrip(app, page, RIDE);
  const chart = page.getByRole('slider', {name: t('common.statistics.speed')});
  await startDrag(
    page,
    await getPosition(chart, 0.3),
    await getPosition(chart, 0.6),
  );
  await captureState('trip-detail-dragging');
  await page.mouse.up();
  await page.getByRole('radio').first().click();
  await app.pressButton(t('tripDetail.replay.play'));
  await captureState('trip-detail-replaying');
  await app.pressButton(t('tripDetail.replay.pause'));
  await page.getByTestId('cursor-marker').dblclick();
  await captureState('trip-detail-zoomed');
});

for (const [stateName, trip] of Object.entries(TRIPS_BY_STATE)) {
  test(stateName, async ({app, page, t, captureState}) => {
    await openSampleTrip(app, page, {...RIDE, ...trip});
    await captureState(`trip-detail-${stateName}`);
    await app.pressButton(t('tripDetail.sheet.expand'));
    await captureState(`trip-detail-${stateName}-highest`);
  });
}

test('no addresses', async ({app, page, captureState}) => {
  await app.launch({
    sampleTrips: [{name: 'Castle walk', route: 'walk'}],
    isOnline: false,
  });
  await openListedTrip(app, page, 'Castle walk');
  await expect(page.getByTestId('start-marker')).toBeVisible();
  await captureState('trip-detail-no-addresses');
});

test('rename and delete', async ({app, page, t, captureState}) => {
  await openSampleTrip(app, page, RIDE);
  await app.pressButton(t('tripDetail.menu'));
  await captureState('trip-detail-menu');
  await app.pressButton(t('tripDetail.rename.action'));
  const field = page.getByLabel(t('tripDetail.rename.label'));
  await expect(field).toBeFocused();
  await captureState('trip-detail-rename');
  await field.fill(' ');
  await app.pressButton(t('common.save'));
  await captureState('trip-detail-rename-error');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('tripDetail.menu'));
  await app.pressButton(t('tripDetail.delete.action'));
  await captureState('trip-detail-delete');
});

test('loading', async ({app, page, t, captureState}) => {
  await app.launch({sampleTrips: [RIDE]});
  await app.openTab('Trips');
  await page.evaluate(() => {
    const {sql} = window.simulator.services;
    const {executeQuery} = sql;
    sql.executeQuery = (query, params) =>
      query.includes('downsampled_tracks')
        ? new Promise(() => {})
        : executeQuery(query, params);
  });
  await page.getByText(RIDE.name).click();
  await expect(page.getByLabel(t('tripDetail.menu'))).toBeVisible();
  await captureState('trip-detail-loading');
});

test('no longer exists', async ({app, page, t, captureState}) => {
  await app.launch({sampleTrips: [RIDE]});
  await app.openTab('Trips');
  await page.evaluate(() =>
    window.simulator.services.sql.executeQuery('DELETE FROM trips'),
  );
  await page.getByText(RIDE.name).click();
  await expect(page.getByText(t('tripDetail.missing.title'))).toBeVisible();
  await captureState('trip-detail-missing');
});
