import {openDatabase} from '../../src/database/openDatabase';
import {writeSettings} from '../../src/database/settingsRepository';
import type {Settings} from '../../src/domain/settings';
import type {Trip} from '../../src/domain/trip';
import {
  SAMPLE_TRIPS,
  storeSampleTrips,
  type SampleTrip,
} from '../sampleData/sampleTrips';
import {applyDeviceState} from './applyDeviceState';
import {createAppProcess, type AppProcess} from './createAppProcess';
import {
  createBrowserServices,
  type BrowserServices,
} from './createBrowserServices';
import {createSensorFeed, FIX_INTERVAL_MS} from './createSensorFeed';
import {createStateStore, type StateStore} from './createStateStore';
import {
  createTrackPlayer,
  type TrackPlayer,
} from './playback/createTrackPlayer';
import {getPressureHPa, type Readings} from './readings';
import {loadSimulatorState, saveSimulatorState} from './simulatorState';
import {removePrivateFiles} from './storage/privateFiles';

export type Movement = Partial<Readings> & {
  speedMps: number;
  durationS: number;
};

/** The simulated phone. The panel and the Playwright tests control the app only through it. */
export interface Simulator extends StateStore {
  services: BrowserServices;
  player: TrackPlayer;
  /** Returns null while the app is terminated. */
  getAppProcess(): AppProcess | null;
  relaunchApp(): void;
  /** Erases everything stored and reloads the page. */
  resetPhone(): Promise<void>;
  /** Stops the app, the clock and all writing to storage until the next page load. */
  shutDown(): void;
  /** Pauses the track and sets `readings`. An altitude also sets the matching pressure. */
  overrideReadings(readings: Partial<Readings>): void;
  /** Emits one fix, first advancing the clock by 1 s if the previous fix has the current time. */
  setFix(readings: Partial<Readings>): Promise<void>;
  /** Emits a fix now and one each second for `durationS`, moving along the heading. */
  move(movement: Movement): Promise<void>;
  /** Advances the clock without any fix. */
  advanceTime(durationMs: number): Promise<void>;
  /** Replaces the stored settings, which the app reads at launch. */
  storeSettings(settings: Partial<Settings>): Promise<void>;
  /** Stores finished trips. A running app is relaunched, so that it reads them. */
  addSampleTrips(trips?: SampleTrip[]): Promise<Trip[]>;
  waitUntilIdle(): Promise<void>;
}

declare global {
  interface Window {
    simulator: Simulator;
  }
}

export async function createSimulator(): Promise<Simulator> {
  const store = createStateStore(loadSimulatorState());
  const services = await createBrowserServices(store);
  const sensorFeed = createSensorFeed(services, store);
  const player = await createTrackPlayer(services, store, sensorFeed);
  const {appLifecycle, clock} = services;
  let appProcess: AppProcess | null = null;

  function applyAppStatus(): void {
    const {appStatus} = store.getState();
    if (appStatus === 'terminated') {
      appProcess?.terminate();
      appProcess = null;
      return;
    }
    appLifecycle.setAppState('inactive');
    appLifecycle.setAppState(
      appStatus === 'foreground' ? 'active' : 'background',
    );
    appProcess ??= createAppProcess(services, sensorFeed);
  }

  async function waitUntilIdle(): Promise<void> {
    await appProcess?.waitUntilIdle();
  }

  function overrideReadings(readings: Partial<Readings>): void {
    if (store.getState().isPlaying) {
      player.pauseTrack();
    }
    if (readings.altitudeM !== undefined) {
      const pressureHPa = getPressureHPa(readings.altitudeM);
      store.setState({readings: {pressureHPa}});
    }
    store.setState({readings});
  }

  function shutDown(): void {
    stopSaving();
    store.setState({appStatus: 'terminated', isClockRunning: false});
    stopApplying();
  }

  const stopSaving = store.subscribe(() =>
    saveSimulatorState(store.getState()),
  );
  const stopApplying = store.subscribe(changes => {
    applyDeviceState(services, store.getState(), changes);
    if (changes.appStatus) {
      applyAppStatus();
    }
  });
  store.setState(store.getState());

  return {
    ...store,
    services,
    player,
    overrideReadings,
    shutDown,
    waitUntilIdle,
    getAppProcess: () => appProcess,
    relaunchApp() {
      store.setState({appStatus: 'terminated'});
      store.setState({appStatus: 'foreground'});
    },
    async resetPhone() {
      shutDown();
      await removePrivateFiles();
      Object.keys(localStorage)
        .filter(key => /^(app|simulator):/.test(key))
        .forEach(key => localStorage.removeItem(key));
      location.reload();
    },
    setFix(readings) {
      if (sensorFeed.hasFixAtCurrentTime()) {
        clock.advanceTime(FIX_INTERVAL_MS);
      }
      overrideReadings(readings);
      sensorFeed.emitReadings();
      return waitUntilIdle();
    },
    async move({durationS, ...readings}) {
      overrideReadings(readings);
      sensorFeed.emitReadings();
      for (let second = 0; second < durationS; second += 1) {
        await waitUntilIdle();
        clock.advanceTime(FIX_INTERVAL_MS);
        sensorFeed.emitNextPosition();
      }
      await waitUntilIdle();
    },
    advanceTime(durationMs) {
      clock.advanceTime(durationMs);
      return waitUntilIdle();
    },
    storeSettings: settings =>
      writeSettings(services.keyValueStorage, settings),
    async addSampleTrips(trips = SAMPLE_TRIPS) {
      const {appStatus} = store.getState();
      store.setState({appStatus: 'terminated'});
      try {
        await openDatabase(services.sql);
        return await storeSampleTrips(services, trips);
      } finally {
        store.setState({appStatus});
      }
    },
  };
}
