import path from 'node:path';
import {test as base} from '../fixtures';
import {waitUntilStable} from '../waitUntilStable';
import {scaleText} from './scaleText';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/screenshots');

interface ScreenshotFixtures {
  fontScale: number;
  /** Writes the current screen in both themes, as `stateName`.png. */
  captureState: (stateName: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  fontScale: [1, {option: true}],
  captureState: ({page, fontScale}, provide, {project}) =>
    provide(async stateName => {
      const prefix = project.name === 'default' ? '' : `${project.name}-`;
      await page.evaluate(waitUntilStable);
      await page.evaluate(scaleText, fontScale);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({colorScheme});
        await page.evaluate(waitUntilStable);
        await page.screenshot({
          path: path.join(
            OUTPUT_DIRECTORY,
            prefix + colorScheme,
            `${stateName}.png`,
          ),
        });
      }
    }),
});

export {expect} from '../fixtures';
