import type {Page} from '@playwright/test';
import {expect, test} from './fixtures';

function getPhone(page: Page) {
  return page.frameLocator('iframe');
}

function getSyncSwitch(page: Page) {
  return getPhone(page).getByRole('switch', {name: 'iCloud sync'});
}

function openTab(page: Page, name: string) {
  return getPhone(page).getByRole('tab', {name}).click();
}

async function editOnSecondPhone(page: Page, name: string) {
  const button = page.getByRole('button', {name});
  await button.click();
  await expect(button).toBeEnabled();
  await page.getByRole('button', {name: 'Reopen app to sync'}).click();
}

test.use({viewport: {width: 1280, height: 900}});

test.beforeEach(async ({page}) => {
  await page.goto('/');
  await page.getByLabel('Addresses').selectOption('Fake: fixed');
  await getPhone(page).getByRole('button', {name: 'Continue'}).click();
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: 'Add sample trips'}).click();
  await expect(page.getByText('Add sample trips')).toBeEnabled();
  await openTab(page, 'Settings');
  await getSyncSwitch(page).click();
  await expect(page.getByLabel('Trips in iCloud')).toHaveText('6');
  await expect(getPhone(page).getByText(/^Last synced/)).toBeVisible();
});

test('follows a trip that a second iPhone records, renames and deletes', async ({
  page,
}) => {
  const phone = getPhone(page);
  await openTab(page, 'Trips');

  await editOnSecondPhone(page, 'Record a trip');
  await expect(phone.getByText('Walk from second iPhone')).toBeVisible();

  await editOnSecondPhone(page, 'Rename newest');
  await expect(phone.getByText('Renamed on second iPhone')).toBeVisible();

  await editOnSecondPhone(page, 'Delete newest');
  await expect(phone.getByText('Renamed on second iPhone')).toBeHidden();
});

test('uploads to another account only when asked, even after a reload', async ({
  page,
}) => {
  const acceptButton = getPhone(page).getByRole('button', {
    name: 'Sync with this account',
  });
  await page.getByLabel('iCloud account').selectOption('Another account');
  await expect(acceptButton).toBeVisible();

  await page.reload();
  await openTab(page, 'Settings');
  await expect(getSyncSwitch(page)).not.toBeChecked();
  await expect(page.getByLabel('Trips in iCloud')).toHaveText('0');

  await acceptButton.click();
  await expect(page.getByLabel('Trips in iCloud')).toHaveText('6');
});

test('keeps the simulated iCloud across a reload', async ({page}) => {
  await getSyncSwitch(page).click();

  await page.reload();

  await expect(page.getByLabel('Trips in iCloud')).toHaveText('6');
});
