import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {FileFault} from '../dev/fakes/createFakeFiles';

/** Presses Import on the Trips screen, and picks one file for each entry of `textsByFileName`. */
export async function pickFiles(
  page: Page,
  t: TFunction,
  textsByFileName: Record<string, string>,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: t('gpx.import.actionLabel')}).click();
  await (
    await fileChooser
  ).setFiles(
    Object.entries(textsByFileName).map(([name, text]) => ({
      name,
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(text),
    })),
  );
}

export function setFileFault(page: Page, fault: FileFault, delayCallCount = 0) {
  return page.evaluate(
    parameters => window.simulator.services.files.setFault(...parameters),
    [fault, delayCallCount] as const,
  );
}
