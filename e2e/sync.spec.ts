import type {FrameLocator, Locator, Page} from '@playwright/test';
import {
  expect,
  openTab,
  pressButton,
  runPanelAction,
  test,
} from './panelFixtures';

function getSyncSwitch(phone: FrameLocator) {
  return phone.getByRole('switch', {name: 'iCloud sync'});
}

async function editOnSecondPhone(panel: Locator, name: string) {
  await runPanelAction(panel, name);
  await pressButton(panel, 'Reopen app to sync');
}

async function reloadPreview(page: Page) {
  await page.evaluate(() =>
    window.simulator.services.syncStore.waitUntilSaved(),
  );
  await page.reload();
}

test.beforeEach(async ({phone, panel}) => {
  await runPanelAction(panel, 'Add sample trips');
  await openTab(phone, 'Settings');
  await getSyncSwitch(phone).click();
  await expect(panel.getByLabel('Trips in iCloud')).toHaveText('6');
  await expect(phone.getByText(/^Last synced/)).toBeVisible();
});

test('follows a trip that a second iPhone records, renames and deletes', async ({
  phone,
  panel,
}) => {
  await openTab(phone, 'Trips');

  await editOnSecondPhone(panel, 'Record a trip');
  await expect(phone.getByText('Walk from second iPhone')).toBeVisible();

  await editOnSecondPhone(panel, 'Rename newest');
  await expect(phone.getByText('Renamed on second iPhone')).toBeVisible();

  await editOnSecondPhone(panel, 'Delete newest');
  await expect(phone.getByText('Renamed on second iPhone')).toBeHidden();
});

test('uploads to another account only when asked, even after a reload', async ({
  page,
  phone,
  panel,
}) => {
  await panel.getByLabel('iCloud account').selectOption('Another account');
  await expect(phone.getByText('Sync with this account')).toBeVisible();

  await reloadPreview(page);
  await openTab(phone, 'Settings');
  await expect(getSyncSwitch(phone)).not.toBeChecked();
  await expect(panel.getByLabel('Trips in iCloud')).toHaveText('0');

  await pressButton(phone, 'Sync with this account');
  await expect(panel.getByLabel('Trips in iCloud')).toHaveText('6');
});

test('keeps the simulated iCloud across a reload', async ({
  page,
  phone,
  panel,
}) => {
  await getSyncSwitch(phone).click();

  await reloadPreview(page);

  await expect(panel.getByLabel('Trips in iCloud')).toHaveText('6');
});
