import {test as base, expect} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {Language} from '../src/domain/language';
import {createI18n} from '../src/i18n/createI18n';
import {AppDriver} from './AppDriver';
import {runAddressServer, SERVER_START_TIMEOUT_MS} from './runAddressServer';

interface Fixtures {
  app: AppDriver;
  language: Language;
  t: TFunction;
  /** Permits console errors that match `pattern`. Any other console or page error fails the test. */
  allowConsoleError: (pattern: RegExp) => void;
}

export const test = base.extend<Fixtures>({
  language: ['en', {option: true}],
  t: ({language}, provide) => provide(createI18n(language).t),
  app: ({page, language, t}, provide) =>
    provide(new AppDriver(page, language, t)),
  allowConsoleError: [
    async ({page}, provide) => {
      const allowedPatterns: RegExp[] = [];
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });

      await provide(pattern => allowedPatterns.push(pattern));

      const unexpectedErrors = errors.filter(
        error => !allowedPatterns.some(pattern => pattern.test(error)),
      );
      expect(unexpectedErrors, 'console and page errors').toEqual([]);
    },
    {auto: true},
  ],
});

/** Also runs the Django server, which needs PostgreSQL. It has one port, so only one test may use it. */
export const testWithServer = test.extend<{addressServer: void}>({
  addressServer: [
    ({}, provide) => runAddressServer(provide),
    {auto: true, timeout: 2 * SERVER_START_TIMEOUT_MS},
  ],
});

export {expect};
