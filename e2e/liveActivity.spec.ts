import {expect, test} from './fixtures';

// The simulator panel shows only in a window wider than a phone.
test.use({viewport: {width: 1280, height: 900}});

test.beforeEach(async ({page}) => {
  const phone = page.frameLocator('iframe');
  await page.goto('/');
  await page.getByLabel('Addresses').selectOption('Fake: fixed');
  await phone.getByRole('button', {name: 'Continue'}).click();
  await phone.getByRole('tab', {name: 'Speed'}).click();
  await phone.getByRole('button', {name: 'Start', exact: true}).click();
  await page.getByRole('button', {name: '10×'}).click();
});

test('shows the speed, time and distance of the ride on the Lock Screen', async ({
  page,
}) => {
  const lockScreen = page.getByRole('figure', {name: 'Lock Screen'});

  await expect(lockScreen.getByRole('definition')).toHaveText([
    /^\d\d km\/h$/,
    /^\d+:\d\d/,
    /^\d\.[1-9]\d km$/,
  ]);
});

test('marks the Lock Screen as stale after the app is terminated', async ({
  page,
}) => {
  const lockScreen = page.getByRole('figure', {name: 'Lock Screen'});
  await expect(lockScreen).toContainText('Recording');

  await page.getByRole('button', {name: 'Terminated'}).click();

  await expect(lockScreen).toContainText('Not updating');
});
