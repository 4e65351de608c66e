import type {PermissionState} from '../../src/domain/permissionState';
import type {SensorAvailability} from '../../src/domain/sensorSamples';
import type {StorageFault} from '../fakes/createSqlJsDriver';
import {INITIAL_READINGS, type Readings} from './readings';

export const SIMULATOR_STATE_KEY = 'simulator:state';

export type TrackName = 'walk' | 'ride' | 'drive' | 'file';

export interface SimulatorState {
  appStatus: 'foreground' | 'background' | 'terminated';
  timeMs: number;
  /** When false at page load, only `advanceTime`, `setFix` and `move` change the time. */
  isClockRunning: boolean;
  /** Simulated seconds per real second. */
  clockRate: number;
  trackName: TrackName;
  trackPositionMs: number;
  isPlaying: boolean;
  readings: Readings;
  permissions: PermissionState;
  promptAnswer: 'allow' | 'deny';
  sensors: SensorAvailability;
  isOnline: boolean;
  storageFault: StorageFault;
  /** BCP 47. A tag without a region implies the language's most likely one. */
  languageTag: string;
  uses24HourClock: boolean;
  colorScheme: 'browser' | 'light' | 'dark';
  /** `server` is the real client; the others are modes of the fake. */
  addressSource: 'server' | 'fixed' | 'delayed' | 'error';
}

/** Returns the state of a fresh install with the ride playing. */
function createInitialState(): SimulatorState {
  return {
    appStatus: 'foreground',
    timeMs: Date.now(),
    isClockRunning: true,
    clockRate: 1,
    trackName: 'ride',
    trackPositionMs: 0,
    isPlaying: true,
    readings: INITIAL_READINGS,
    permissions: {
      location: 'undetermined',
      isLocationPrecise: true,
      motion: 'undetermined',
    },
    promptAnswer: 'allow',
    sensors: {hasMagnetometer: true, hasBarometer: true, hasMotionSensor: true},
    isOnline: true,
    storageFault: 'none',
    languageTag: 'en-CH',
    uses24HourClock: true,
    colorScheme: 'browser',
    addressSource: 'server',
  };
}

export function loadSimulatorState(): SimulatorState {
  const state: SimulatorState = {
    ...createInitialState(),
    ...JSON.parse(localStorage.getItem(SIMULATOR_STATE_KEY) ?? '{}'),
  };
  // After fast playback the stored time is ahead of the real time, and must not go backwards.
  return state.isClockRunning
    ? {...state, timeMs: Math.max(state.timeMs, Date.now())}
    : state;
}

export function saveSimulatorState(state: SimulatorState): void {
  localStorage.setItem(SIMULATOR_STATE_KEY, JSON.stringify(state));
}
