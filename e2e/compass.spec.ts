import type {Page} from '@playwright/test';
import {expect, test} from './fixtures';
import {getPosition, startLongPress} from './pointerActions';

const EIFFEL_TOWER = {lat: 48.858222, lon: 2.2945};

/** Returns the start marker's angle on screen, clockwise from the top of the dial. */
async function getStartMarkerAngleDeg(page: Page) {
  const dial = await getPosition(page.getByTestId('dial-face'));
  const marker = await getPosition(page.getByTestId('start-marker'));
  return (Math.atan2(marker.x - dial.x, dial.y - marker.y) * 180) / Math.PI;
}

test('acceptance check 2: shows coordinates in DMS', async ({app, page}) => {
  await app.launch({settings: {coordFormat: 'dms'}});
  await app.setFix(EIFFEL_TOWER);

  await app.openTab('Compass');

  await expect(page.getByText('48°51′29.6″N 2°17′40.2″E')).toBeVisible();
});

test('acceptance check 10: shows coordinates but no address while offline', async ({
  app,
  page,
}) => {
  await app.launch({isOnline: false});
  await app.setFix(EIFFEL_TOWER);

  await app.openTab('Compass');

  await expect(page.getByText('48.858222, 2.294500')).toBeVisible();
  await expect(page.getByText('Address unavailable')).toBeVisible();
});

test('acceptance check 12: falls back to Magnetic with a note when there is no fix', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Compass');

  await app.pressButton('North reference: Magnetic');

  await expect(page.getByText('True north needs a location fix')).toBeVisible();
  await expect(page.getByLabel('North reference')).toHaveText('Magnetic');
});

test('copies the coordinates on a long press', async ({app, page}) => {
  await app.launch();
  await app.openTab('Compass');
  await app.setFix(EIFFEL_TOWER);
  await app.disableToastTimeouts();

  await startLongPress(page.getByText('48.858222, 2.294500'));

  await expect(page.getByText('Coordinates copied')).toBeVisible();
  expect(
    await page.evaluate(() => window.simulator.services.device.clipboardText),
  ).toBe('48.858222, 2.294500');
});

test('shows the cached address after an offline relaunch', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Compass');
  await app.setFix(EIFFEL_TOWER);
  await app.setState({isOnline: false});

  await app.relaunch();
  await app.openTab('Compass');
  await app.setFix(EIFFEL_TOWER);

  await expect(page.getByText('5 Avenue Anatole France')).toBeVisible();
});

for (const northRef of ['magnetic', 'true'] as const) {
  test(`marks the start on the right after a right turn, with ${northRef} north`, async ({
    app,
    page,
  }) => {
    await app.launch({settings: {northRef}});
    await app.startTrip();
    await app.setFix({headingDeg: 10, declinationDeg: 20});
    await app.move({speedMps: 10, durationS: 20});

    await app.openTab('Compass');
    await app.setState({readings: {headingDeg: 100}});

    await expect.poll(() => getStartMarkerAngleDeg(page)).toBeCloseTo(90, 0);
  });
}
