import initSqlJs from 'sql.js';
import {createFakeClock} from '../dev/fakes/createFakeClock';
import {
  createFakeServices,
  type FakeServices,
} from '../dev/fakes/createFakeServices';
import {
  createSqlJsDriver,
  type FakeSqlDriver,
} from '../dev/fakes/createSqlJsDriver';
import {createAppStore, type AppStore} from '../src/redux/store';
import {launchApp} from '../src/redux/thunks/launchApp';

export type TestServices = FakeServices & {sql: FakeSqlDriver};

export interface TestApp {
  services: TestServices;
  store: AppStore;
}

const {setImmediate: waitForNextTask} = jest.requireActual(
  'node:timers/promises',
);

/** Resolves when all work that needs no timer is done. The fakes answer in microtasks. */
export function waitUntilIdle(): Promise<void> {
  return waitForNextTask();
}

export async function createTestServices(
  overrides: Partial<TestServices> = {},
): Promise<TestServices> {
  const {Database} = await initSqlJs();
  const sql = overrides.sql ?? createSqlJsDriver(new Database());
  return {...createFakeServices({...overrides, sql}), sql};
}

/** Launches the real store on real SQLite, without any screen. */
export async function launchTestApp(
  overrides: Partial<TestServices> = {},
): Promise<TestApp> {
  const services = await createTestServices(overrides);
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  await waitUntilIdle();
  return {services, store};
}

/** Abandons `app` as a kill does, and launches again on what the device keeps. */
export function relaunchTestApp(
  {services}: TestApp,
  downtimeMs = 60_000,
): Promise<TestApp> {
  const {sql, keyValueStorage, permissions, liveActivity} = services;
  const clock = createFakeClock(services.clock.getTimeMs() + downtimeMs);
  return launchTestApp({
    sql,
    keyValueStorage,
    permissions,
    liveActivity,
    clock,
  });
}
