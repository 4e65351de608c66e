import {createAddressClient} from '../../src/api/createAddressClient';
import {createBrowserFiles} from '../fakes/createBrowserFiles';
import {createFakeClock} from '../fakes/createFakeClock';
import {createFakePermissions} from '../fakes/createFakePermissions';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import type {FakeSqlDriver} from '../fakes/createSqlJsDriver';
import {SvgGradient} from '../fakes/SvgGradient';
import {
  createBrowserSyncStore,
  type BrowserSyncStore,
} from './cloud/createBrowserSyncStore';
import type {StateStore} from './createStateStore';
import {createPersistentSqlDriver} from './storage/createPersistentSqlDriver';

export type BrowserServices = FakeServices & {
  sql: FakeSqlDriver;
  syncStore: BrowserSyncStore;
};

/** Creates the fakes, with browser storage. Their changes of time and permission reach `store`. */
export async function createBrowserServices(
  store: StateStore,
): Promise<BrowserServices> {
  const sql = await createPersistentSqlDriver();
  const clock = createFakeClock(store.getState().timeMs);
  const permissions = createFakePermissions();

  const services = createFakeServices({
    sql,
    clock: {
      ...clock,
      getUtcOffsetMinutes: timeMs => 0 - new Date(timeMs).getTimezoneOffset(),
      advanceTime(durationMs) {
        clock.advanceTime(durationMs);
        store.setState({timeMs: clock.getTimeMs()});
      },
    },
    permissions: {
      ...permissions,
      async requestPermission(name) {
        await permissions.requestPermission(name);
        store.setState({permissions: permissions.getState()});
      },
    },
    keyValueStorage: {
      getItem: async key => localStorage.getItem(`app:${key}`),
      setItem: async (key, value) => localStorage.setItem(`app:${key}`, value),
    },
    files: createBrowserFiles(),
    Gradient: SvgGradient,
    logError: (message, error) => console.error(message, error),
  });
  const serverClient = createAddressClient('/api');

  return {
    ...services,
    sql,
    syncStore: await createBrowserSyncStore(services.syncStore),
    addressClient: {
      ...services.addressClient,
      fetchAddress(coordinates) {
        const {addressSource, isOnline} = store.getState();
        // The fake rejects while the simulator is offline, whereas the browser's network stays up.
        const client =
          addressSource === 'server' && isOnline
            ? serverClient
            : services.addressClient;
        return client.fetchAddress(coordinates);
      },
    },
  };
}
