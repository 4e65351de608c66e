import initSqlJs from 'sql.js';
import {createFakeClock} from '../dev/fakes/createFakeClock';
import {createSqlJsDriver} from '../dev/fakes/createSqlJsDriver';
import {SyncError} from '../src/domain/sync/SyncError';
import type {FakeCloud} from './fakeCloud';
import {waitUntilIdle, type TestApp} from './launchTestApp';
import {launchDevice, setSyncEnabled} from './syncDevices';

interface SuspendedCall {
  resume(): void;
  fail(): void;
}

/**
 * A device whose store is suspended before every SQL call, request and response. The test's own
 * calls on `services.sql` are not, so it can edit trips between any two steps of a run.
 */
export interface SteppedDevice extends TestApp {
  resumeCalls(callCount: number): Promise<void>;
  failNextCall(): void;
  /** Abandons the suspended calls, as a kill does. */
  relaunch(): Promise<void>;
  /** Resumes every call, now and later. */
  stopSuspending(): void;
  closeDatabase(): void;
}

export async function launchSteppedDevice(
  cloud: FakeCloud,
  startTimeMs: number,
): Promise<SteppedDevice> {
  const database = new (await initSqlJs()).Database();
  const sql = createSqlJsDriver(database);
  let suspendedCalls: SuspendedCall[] = [];
  let isSuspending = false;

  function suspendCall(error: Error) {
    return new Promise<void>((resume, reject) =>
      isSuspending
        ? suspendedCalls.push({resume, fail: () => reject(error)})
        : resume(),
    );
  }

  async function launchProcess(timeMs: number): Promise<TestApp> {
    const sqlError = new Error('disk I/O error');
    const requestError = new SyncError('offline', 'connection lost');
    suspendedCalls = [];
    isSuspending = false;
    const app = await launchDevice(cloud, {
      clock: createFakeClock(timeMs),
      sql: {
        ...sql,
        executeQuery: (query, params) =>
          suspendCall(sqlError).then(() => sql.executeQuery(query, params)),
        executeBatch: statements =>
          suspendCall(sqlError).then(() => sql.executeBatch(statements)),
      },
    });
    isSuspending = true;
    app.services.syncStore.setRequestHook(() => suspendCall(requestError));
    await setSyncEnabled(app, true);
    return {store: app.store, services: {...app.services, sql}};
  }

  const device: SteppedDevice = {
    ...(await launchProcess(startTimeMs)),
    async resumeCalls(callCount) {
      for (let count = 0; count < callCount && suspendedCalls[0]; count += 1) {
        suspendedCalls.shift()?.resume();
        await waitUntilIdle();
      }
    },
    failNextCall: () => suspendedCalls.shift()?.fail(),
    async relaunch() {
      const timeMs = device.services.clock.getTimeMs();
      Object.assign(device, await launchProcess(timeMs));
    },
    stopSuspending() {
      isSuspending = false;
      suspendedCalls.splice(0).forEach(call => call.resume());
    },
    closeDatabase: () => database.close(),
  };
  return device;
}
