import {defineConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {PHONE_MODELS} from './dev/phone/phoneModels';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The defaults differ from those of `npm run dev`, so that both can run at once.
const previewPort = process.env.RHUMB_PREVIEW_PORT ?? '5183';
export const serverPort = process.env.RHUMB_SERVER_PORT ?? '8010';
const baseURL = `http://localhost:${previewPort}`;

function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!chromiumPath) {
    throw new Error(
      `CHROMIUM_PATH must be set, or PATH must contain one of ${CHROMIUM_NAMES.join(', ')}`,
    );
  }
  return chromiumPath;
}

// A bundle loads several times faster than the dev server's modules. Development mode keeps React's warnings.
export const previewServer = {
  name: 'preview',
  command:
    'vite build --config dev/vite.config.mts --mode development && vite preview --config dev/vite.config.mts',
  env: {
    NODE_ENV: 'development',
    RHUMB_PREVIEW_PORT: previewPort,
    RHUMB_SERVER_PORT: serverPort,
  },
  url: baseURL,
  timeout: 300_000,
};

const {width, height} = PHONE_MODELS.medium;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/playwright',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL,
    viewport: {width, height},
    timezoneId: 'Europe/Vaduz',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: [previewServer],
});
