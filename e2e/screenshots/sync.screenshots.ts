import type {Page} from '@playwright/test';
import {expect, test} from './fixtures';

const SYNC_ON = {syncEnabled: true, lastSyncAt: '2026-09-18T16:12:00.000Z'};

async function scrollToText(page: Page, text: string) {
  const element = page.getByText(text);
  await expect(element).toBeVisible();
  await element.evaluate(node => node.scrollIntoView({block: 'center'}));
}

test('off', async ({app, page, t, captureState}) => {
  await app.launch();
  await app.openTab('Settings');
  await scrollToText(page, t('sync.off'));
  await captureState('settings-sync-off');
});

test('running', async ({app, page, t, captureState}) => {
  await app.launch({
    settings: SYNC_ON,
    sampleTrips: true,
    beforeLaunch: () => {
      const {requestLog, setRequestHook} = window.simulator.services.syncStore;
      setRequestHook(async () => {
        if (requestLog.filter(name => name === 'saveRecord').length === 3) {
          await new Promise(() => {});
        }
      });
    },
  });
  await app.openTab('Settings');
  await scrollToText(page, t('sync.upload', {current: 3, total: 6}));
  await captureState('settings-sync-running');
});

test('done', async ({app, page, t, captureState}) => {
  await app.launch({settings: SYNC_ON});
  await app.openTab('Settings');
  await scrollToText(page, t('sync.title'));
  await expect(page.getByText(t('sync.running'))).toBeHidden();
  await captureState('settings-sync-done');
});

const FAULTS = [
  ['offline', {service: 'unreachable'}, 'notice.offline'],
  ['storage-full', {service: 'storageFull'}, 'notice.storageFull'],
  ['failed', {service: 'busy'}, 'notice.failed'],
  ['signed-out', {account: 'signedOut'}, 'notice.signedOut'],
  ['account-changed', {account: 'otherAccount'}, 'notice.accountChanged'],
  ['unavailable', {account: 'noEntitlement'}, 'unavailable'],
] as const;

for (const [name, conditions, textKey] of FAULTS) {
  test(name, async ({app, page, t, captureState}) => {
    await app.launch({settings: SYNC_ON});
    await page.evaluate(async changes => {
      window.simulator.services.syncStore.setConditions(changes);
      await window.simulator.waitUntilIdle();
      await window.simulator.addSampleTrips([{route: 'walk'}]);
    }, conditions);
    await app.openTab('Settings');
    await scrollToText(page, t(`sync.${textKey}`));
    await captureState(`settings-sync-${name}`);
  });
}

test('data deleted', async ({app, page, t, captureState}) => {
  await app.launch({settings: SYNC_ON});
  await app.openTab('Settings');
  await app.enterBackground();
  await page.evaluate(() =>
    window.simulator.services.syncStore.deleteCloudData(),
  );
  await app.enterForeground();
  await scrollToText(page, t('sync.notice.dataDeleted'));
  await captureState('settings-sync-data-deleted');
});
