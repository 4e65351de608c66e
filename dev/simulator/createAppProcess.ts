import type {Services} from '../../src/services/Services';
import type {Unsubscribe} from '../../src/services/Unsubscribe';
import type {SensorFeed} from './createSensorFeed';
import {waitForNextTask} from './waitForNextTask';

export interface AppProcess {
  id: string;
  services: Services;
  /** Resolves when the app has no database call in progress. */
  waitUntilIdle(): Promise<void>;
  /** Ends the app's subscriptions and timers and blocks its database calls, without notifying it. */
  terminate(): void;
}

/** Wraps `services` for one launch, so that a terminated app's store can no longer act. */
export function createAppProcess(
  services: Services,
  sensorFeed: SensorFeed,
): AppProcess {
  const {
    appLifecycle,
    clock,
    connectivity,
    files,
    locationSource,
    sensorSource,
    sql,
  } = services;
  const subscriptions = new Set<Unsubscribe>();
  let isTerminated = false;
  let pendingCallCount = 0;

  function trackSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    subscriptions.add(unsubscribe);
    if (isTerminated) {
      unsubscribe();
    }
    return () => {
      subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  }

  /** Runs `call` in a later task, as the phone's database thread does. */
  async function deferCall<Result>(
    call: () => Promise<Result>,
  ): Promise<Result> {
    pendingCallCount += 1;
    try {
      await waitForNextTask();
      return isTerminated ? new Promise(() => {}) : await call();
    } finally {
      pendingCallCount -= 1;
    }
  }

  return {
    id: services.createId(),
    services: {
      ...services,
      appLifecycle: {
        ...appLifecycle,
        watchAppState: listener =>
          trackSubscription(appLifecycle.watchAppState(listener)),
      },
      clock: {
        ...clock,
        setTimer: (callback, delayMs) =>
          trackSubscription(clock.setTimer(callback, delayMs)),
      },
      connectivity: {
        watchConnection: listener =>
          trackSubscription(connectivity.watchConnection(listener)),
      },
      files: {
        ...files,
        watchOpenedFiles: listener =>
          trackSubscription(files.watchOpenedFiles(listener)),
      },
      locationSource: {
        watchFixes(observer) {
          queueMicrotask(() => sensorFeed.emitInitialValue('location'));
          return trackSubscription(locationSource.watchFixes(observer));
        },
      },
      sensorSource: {
        ...sensorSource,
        watchHeading: listener =>
          trackSubscription(sensorSource.watchHeading(listener)),
        watchGravity: listener =>
          trackSubscription(sensorSource.watchGravity(listener)),
        watchPressure(listener) {
          queueMicrotask(() => sensorFeed.emitInitialValue('pressure'));
          return trackSubscription(sensorSource.watchPressure(listener));
        },
      },
      syncStore: {
        ...services.syncStore,
        watchAccount: listener =>
          trackSubscription(services.syncStore.watchAccount(listener)),
      },
      sql: {
        openConnection: () => deferCall(sql.openConnection),
        executeQuery: (query, params) =>
          deferCall(() => sql.executeQuery(query, params)),
        executeBatch: statements =>
          deferCall(() => sql.executeBatch(statements)),
      },
    },
    async waitUntilIdle() {
      do {
        await waitForNextTask();
      } while (pendingCallCount > 0);
    },
    terminate() {
      isTerminated = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      services.setKeepAwake(false);
    },
  };
}
