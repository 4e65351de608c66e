import {defineConfig} from '@playwright/test';
import {PHONE_MODELS, type PhoneModel} from '../../dev/phone/phoneModels';
import baseConfig, {previewServer} from '../../playwright.config';
import {LANGUAGES} from '../../src/domain/language';

function getViewport({width, height}: PhoneModel) {
  return {viewport: {width, height}};
}

const VARIANT_OPTIONS: Record<string, object> = {
  default: {},
  small: getViewport(PHONE_MODELS.small),
  large: getViewport(PHONE_MODELS.large),
  'large-text': {fontScale: 1.65},
  ...Object.fromEntries(LANGUAGES.map(language => [language, {language}])),
};

/** `variant` is one or more keys of `VARIANT_OPTIONS`, joined by "+". */
function createProject(variant: string) {
  const options = variant.split('+').map(key => {
    if (!(key in VARIANT_OPTIONS)) {
      throw new Error(
        `VARIANTS must consist of ${Object.keys(VARIANT_OPTIONS).join(', ')}, got "${key}"`,
      );
    }
    return VARIANT_OPTIONS[key];
  });
  return {name: variant, use: Object.assign({}, ...options)};
}

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  outputDir: '../../output/playwright',
  projects: (process.env.VARIANTS ?? 'default').split(',').map(createProject),
  // Reduce Motion stops the endless animations, so that each state has a final frame.
  use: {...baseConfig.use, contextOptions: {reducedMotion: 'reduce'}},
  webServer: {...previewServer, cwd: '../..'},
});
