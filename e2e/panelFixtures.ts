import type {FrameLocator, Locator} from '@playwright/test';
import {test as base, expect} from './fixtures';

/** Opens the preview beside its panel, with the clock running, and passes the first-launch screen. */
export const test = base.extend<{phone: FrameLocator; panel: Locator}>({
  viewport: {width: 1280, height: 720},
  panel: ({page}, provide) =>
    provide(page.getByRole('complementary', {name: 'Simulator'})),
  phone: [
    async ({page, panel}, provide) => {
      const phone = page.frameLocator('iframe');
      await page.goto('/');
      await panel.getByLabel('Addresses').selectOption('Fake: fixed');
      await pressButton(phone, 'Continue');
      await openTab(phone, 'Speed');
      await provide(phone);
    },
    {auto: true},
  ],
});

export function pressButton(scope: FrameLocator | Locator, name: string) {
  return scope.getByRole('button', {name, exact: true}).click();
}

export function openTab(phone: FrameLocator, name: string) {
  return phone.getByRole('tab', {name}).click();
}

/** Presses a button that is disabled while its action runs, and waits for that action to end. */
export async function runPanelAction(panel: Locator, name: string) {
  await pressButton(panel, name);
  await expect(panel.getByRole('button', {name})).toBeEnabled();
}

export {expect};
