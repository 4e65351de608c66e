import type {DeviceLocale} from '../../src/domain/language';
import type {HapticKind} from '../../src/services/Feedback';
import type {Services} from '../../src/services/Services';
import {
  createFakeSyncStore,
  type FakeSyncStore,
} from '../../test/createFakeSyncStore';
import {
  createFakeAddressClient,
  type FakeAddressClient,
} from './createFakeAddressClient';
import {
  createFakeAppLifecycle,
  type FakeAppLifecycle,
} from './createFakeAppLifecycle';
import {createFakeClock, type FakeClock} from './createFakeClock';
import {
  createFakeConnectivity,
  type FakeConnectivity,
} from './createFakeConnectivity';
import {createFakeFiles, type FakeFiles} from './createFakeFiles';
import {
  createFakeLiveActivity,
  type FakeLiveActivity,
} from './createFakeLiveActivity';
import {
  createFakeLocationSource,
  type FakeLocationSource,
} from './createFakeLocationSource';
import {
  createFakePermissions,
  type FakePermissions,
} from './createFakePermissions';
import {
  createFakeSensorSource,
  type FakeSensorSource,
} from './createFakeSensorSource';
import {createMemoryStorage} from './createMemoryStorage';

/** The inputs and outputs of the services that are single functions. */
interface FakeDevice {
  locale: DeviceLocale;
  clipboardText: string;
  isKeptAwake: boolean;
  playedFeedback: (HapticKind | 'alertSound')[];
  loggedErrors: {message: string; error: unknown}[];
}

export interface FakeServices extends Services {
  addressClient: FakeAddressClient;
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  device: FakeDevice;
  files: FakeFiles;
  liveActivity: FakeLiveActivity;
  locationSource: FakeLocationSource;
  permissions: FakePermissions;
  sensorSource: FakeSensorSource;
  syncStore: FakeSyncStore;
}

/** Imports nothing from React Native, so that command-line tools can use it. */
export function createFakeServices(
  overrides: Pick<Services, 'sql'> & Partial<FakeServices>,
): FakeServices {
  const clock = overrides.clock ?? createFakeClock();
  const connectivity = overrides.connectivity ?? createFakeConnectivity();
  const device: FakeDevice = overrides.device ?? {
    locale: {languageTags: ['en'], regionCode: 'LI', uses24HourClock: true},
    clipboardText: '',
    isKeptAwake: false,
    playedFeedback: [],
    loggedErrors: [],
  };
  return {
    addressClient: createFakeAddressClient(clock, connectivity),
    appLifecycle: createFakeAppLifecycle(),
    appVersion: '1.0.0',
    clock,
    connectivity,
    device,
    feedback: {
      playHaptic: kind => device.playedFeedback.push(kind),
      playAlertSound: () => device.playedFeedback.push('alertSound'),
    },
    files: createFakeFiles(),
    keyValueStorage: createMemoryStorage(),
    liveActivity: createFakeLiveActivity(),
    locationSource: createFakeLocationSource(),
    permissions: createFakePermissions(),
    sensorSource: createFakeSensorSource(),
    syncStore: createFakeSyncStore(connectivity),
    Gradient: () => null,
    TileMap: null,
    copyToClipboard(text) {
      device.clipboardText = text;
    },
    createId: () => crypto.randomUUID(),
    getDeviceLocale: () => device.locale,
    logError: (message, error) => device.loggedErrors.push({message, error}),
    setKeepAwake(isEnabled) {
      device.isKeptAwake = isEnabled;
    },
    ...overrides,
  };
}
