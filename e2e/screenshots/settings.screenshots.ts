import {expect, test} from './fixtures';

test('default', async ({app, captureState}) => {
  await app.launch();
  await app.openTab('Settings');
  await captureState('settings-default');
});

test('speed alert setting', async ({app, page, t, captureState}) => {
  await app.launch();
  await app.openTab('Settings');
  await page
    .getByRole('switch', {name: t('settings.speedAlert.enable')})
    .click();
  await page.getByText(t('settings.licenses.link')).scrollIntoViewIfNeeded();
  await captureState('tools-speed-alert-setting');
});

test('Lock Screen display disabled by the system', async ({
  app,
  page,
  t,
  captureState,
}) => {
  await app.launch({
    beforeLaunch: () =>
      window.simulator.services.liveActivity.setIsAllowed(false),
  });
  await app.openTab('Settings');
  await page.getByText(t('common.openSettings')).scrollIntoViewIfNeeded();
  await captureState('settings-lock-screen-disabled');
});

const PAGE_LINK_KEYS = {
  language: 'settings.language.title',
  permissions: 'settings.permissions.title',
  privacy: 'settings.privacy.title',
  licenses: 'settings.licenses.link',
} as const;

for (const [pageName, linkKey] of Object.entries(PAGE_LINK_KEYS)) {
  test(pageName, async ({app, page, t, captureState}) => {
    await app.launch({permissions: {location: 'whenInUse'}});
    await app.openTab('Settings');
    await page.getByRole('button', {name: t(linkKey)}).click();
    await expect(
      page.getByRole('button', {name: t('common.back')}),
    ).toBeVisible();
    await captureState(`settings-${pageName}`);
  });
}
