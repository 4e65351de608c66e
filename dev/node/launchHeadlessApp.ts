import {createAppStore, type AppStore} from '../../src/redux/store';
import {launchApp} from '../../src/redux/thunks/launchApp';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {createNativeSqlDriver} from './createNativeSqlDriver';

export interface HeadlessApp {
  services: FakeServices;
  store: AppStore;
  /** Resolves when every fix and command so far is stored. */
  waitForRecorder(): Promise<void>;
}

/** Launches the real store without any screen, by default on an empty in-memory database. */
export async function launchHeadlessApp(
  overrides: Partial<FakeServices> = {},
): Promise<HeadlessApp> {
  const services = createFakeServices({
    logError: console.error,
    ...overrides,
    sql: overrides.sql ?? createNativeSqlDriver(),
  });
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  return {
    services,
    store,
    waitForRecorder: () =>
      store.dispatch((_dispatch, _getState, {enqueueRecorderTask}) =>
        enqueueRecorderTask(() => Promise.resolve()),
      ),
  };
}
