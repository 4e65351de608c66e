import {buildGpx, buildGpxSegment, buildGpxTrack} from '../../test/gpxBuilders';
import {pickFiles, setFileFault} from '../gpxActions';
import {expect, test} from './fixtures';

const TOUR = buildGpx(
  [101, 400, 700, 1000]
    .map((pointCount, index) =>
      buildGpxTrack(
        buildGpxSegment(undefined, pointCount),
        `Stage ${index + 1}`,
      ),
    )
    .join(''),
);

test('import progress, result and error', async ({
  app,
  page,
  t,
  captureState,
}) => {
  await app.launch({sampleTrips: true});
  await app.openTab('Trips');

  await setFileFault(page, 'stalled', 3);
  await pickFiles(page, t, {
    'Alpine tour.gpx': TOUR,
    'Stage 1.gpx': buildGpx(),
  });
  await expect(page.getByText(t('gpx.import.progress'))).toBeInViewport();
  await captureState('trips-import-progress');

  await setFileFault(page, 'none');
  await expect(
    page.getByText(t('gpx.import.imported', {count: 4})),
  ).toBeInViewport();
  await captureState('trips-import-result');

  await app.pressButton(t('common.done'));
  await pickFiles(page, t, {
    'Mountain huts.gpx': buildGpx('<wpt lat="47" lon="9"/>'),
  });
  await expect(page.getByText(t('gpx.import.failed'))).toBeInViewport();
  await captureState('trips-import-error');
});

test('export progress and error', async ({
  app,
  page,
  t,
  captureState,
  allowConsoleError,
}) => {
  allowConsoleError(/exporting trips failed/);
  await app.launch({sampleTrips: true});
  await app.openTab('Settings');

  await setFileFault(page, 'stalled', 11);
  await app.pressButton(t('settings.exportAll'));
  await expect(page.getByText(t('gpx.export.progress'))).toBeInViewport();
  await captureState('tools-export-progress');

  await setFileFault(page, 'failing');
  await expect(page.getByText(t('gpx.export.failed'))).toBeInViewport();
  await captureState('tools-export-error');
});
