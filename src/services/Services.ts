import type {ComponentType} from 'react';
import type {DeviceLocale} from '../domain/language';
import type {AddressClient} from './AddressClient';
import type {AppLifecycle} from './AppLifecycle';
import type {Clock} from './Clock';
import type {Connectivity} from './Connectivity';
import type {Feedback} from './Feedback';
import type {Files} from './Files';
import type {GradientProps} from './Gradient';
import type {KeyValueStorage} from './KeyValueStorage';
import type {LiveActivity} from './LiveActivity';
import type {LocationSource} from './LocationSource';
import type {Permissions} from './Permissions';
import type {SensorSource} from './SensorSource';
import type {SqlDriver} from './SqlDriver';
import type {SyncStore} from './SyncStore';
import type {TileMapProps} from './TileMap';

/** Everything that the device provides. An entry point builds it and passes it to `App`. */
export interface Services {
  addressClient: AddressClient;
  appLifecycle: AppLifecycle;
  appVersion: string;
  clock: Clock;
  connectivity: Connectivity;
  feedback: Feedback;
  files: Files;
  keyValueStorage: KeyValueStorage;
  liveActivity: LiveActivity;
  locationSource: LocationSource;
  permissions: Permissions;
  sensorSource: SensorSource;
  sql: SqlDriver;
  syncStore: SyncStore;
  Gradient: ComponentType<GradientProps>;
  /** Null when the tile map is disabled or has no key; routes then draw on the grid. */
  TileMap: ComponentType<TileMapProps> | null;
  copyToClipboard(text: string): void;
  /** Returns a version 4 UUID. */
  createId(): string;
  getDeviceLocale(): DeviceLocale;
  /** Writes an unexpected failure to the device log. Nothing leaves the phone. */
  logError(message: string, error: unknown): void;
  setKeepAwake(isEnabled: boolean): void;
}
