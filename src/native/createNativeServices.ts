import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import Config from 'react-native-config';
import HapticFeedback from 'react-native-haptic-feedback';
import {getCountry, getLocales, uses24HourClock} from 'react-native-localize';
import {NitroModules} from 'react-native-nitro-modules';
import uuid from 'react-native-uuid';
import type {LiveActivity} from '../../modules/rhumb-native/specs/LiveActivity.nitro';
import type {SystemServices} from '../../modules/rhumb-native/specs/SystemServices.nitro';
import {createAddressClient} from '../api/createAddressClient';
import type {Services} from '../services/Services';
import {createGoogleTileMap} from './createGoogleTileMap';
import {createNativeConnectivity} from './createNativeConnectivity';
import {createNativeFiles} from './createNativeFiles';
import {createNativeLocationSource} from './createNativeLocationSource';
import {createNativeSensorSource} from './createNativeSensorSource';
import {createNativeSyncStore} from './createNativeSyncStore';
import {createNitroSqlDriver} from './createNitroSqlDriver';
import {nativeAppLifecycle} from './nativeAppLifecycle';
import {NativeGradient} from './NativeGradient';
import {nativePermissions} from './nativePermissions';
import {parseConfiguration} from './parseConfiguration';
import {systemClock} from './systemClock';

const HAPTIC_TYPES = {
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createNativeServices(): Services {
  const {addressServerUrl, tileMapApiKey} = parseConfiguration(Config);
  const system =
    NitroModules.createHybridObject<SystemServices>('SystemServices');
  return {
    addressClient: createAddressClient(addressServerUrl),
    appLifecycle: nativeAppLifecycle,
    appVersion: system.getAppVersion(),
    clock: systemClock,
    connectivity: createNativeConnectivity(),
    feedback: {
      playHaptic: kind => HapticFeedback.trigger(HAPTIC_TYPES[kind]),
      playAlertSound: () => system.playAlertSound(),
    },
    files: createNativeFiles(),
    keyValueStorage: AsyncStorage,
    liveActivity: NitroModules.createHybridObject<LiveActivity>('LiveActivity'),
    locationSource: createNativeLocationSource(),
    permissions: nativePermissions,
    sensorSource: createNativeSensorSource(),
    sql: createNitroSqlDriver(),
    syncStore: createNativeSyncStore(),
    Gradient: NativeGradient,
    TileMap: tileMapApiKey ? createGoogleTileMap(tileMapApiKey) : null,
    copyToClipboard: text => Clipboard.setString(text),
    createId: () => uuid.v4(),
    getDeviceLocale: () => ({
      languageTags: getLocales().map(({languageTag}) => languageTag),
      regionCode: getCountry(),
      uses24HourClock: uses24HourClock(),
    }),
    logError: (message, error) => console.error(message, error),
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  };
}
