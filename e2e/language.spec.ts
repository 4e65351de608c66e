import type {Page} from '@playwright/test';
import type {AppDriver} from './AppDriver';
import {expect, test} from './fixtures';

function getTab(page: Page, name: string) {
  return page.getByRole('tab', {name, exact: true});
}

/** Starts from English as the system language, and stays on the language list. */
async function selectLanguage(app: AppDriver, page: Page, name: string) {
  await app.openTab('Settings');
  await app.pressButton('Language: System');
  await page.getByRole('radio', {name}).click();
  await app.waitUntilIdle();
}

const COMPASS_TAB_NAMES = {
  'de-AT': 'Kompass',
  'es-MX': 'Brújula',
  'fr-CA': 'Boussole',
  'pt-BR': 'Bússola',
  'ru-RU': 'Компас',
  'ja-JP': 'コンパス',
  'zh-Hans-CN': '指南针',
};

for (const [languageTag, tabName] of Object.entries(COMPASS_TAB_NAMES)) {
  test(`follows the system language ${languageTag}`, async ({app, page}) => {
    await app.launch({languageTag});

    await expect(getTab(page, tabName)).toBeVisible();
  });
}

test('falls back to English for an unsupported system language', async ({
  app,
  page,
}) => {
  await app.launch({languageTag: 'it-IT'});

  await expect(getTab(page, 'Compass')).toBeVisible();
});

test('applies a selected language without a relaunch', async ({app, page}) => {
  await app.launch();

  await selectLanguage(app, page, 'Deutsch');

  await expect(page.getByRole('heading', {name: 'Sprache'})).toBeVisible();
});

test('keeps the selected language after a relaunch', async ({app, page}) => {
  await app.launch();
  await selectLanguage(app, page, 'Deutsch');

  await app.relaunch();

  await expect(getTab(page, 'Kompass')).toBeVisible();
});

test('returns to the system language when System is selected', async ({
  app,
  page,
}) => {
  await app.launch({languageTag: 'fr-FR', settings: {locale: 'en'}});
  await app.openTab('Settings');
  await app.pressButton('Language: English');

  await page.getByRole('radio', {name: 'System'}).click();

  await expect(page.getByRole('heading', {name: 'Langue'})).toBeVisible();
});

test('continues a recording in the newly selected language', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.startTrip();
  await app.move({speedMps: 5, durationS: 100});

  await selectLanguage(app, page, 'Русский');
  await app.pressButton('Назад');
  await app.move({speedMps: 5, durationS: 100});

  await expect(
    page.getByRole('button', {name: 'Идёт запись, 3:20 · 1,00 км'}),
  ).toBeVisible();
});
