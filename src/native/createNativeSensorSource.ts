import {NitroModules} from 'react-native-nitro-modules';
import type {SensorSource as HybridSensorSource} from '../../modules/rhumb-native/specs/SensorSource.nitro';
import type {SensorSource} from '../services/SensorSource';
import {convertHeading, convertKPaToHPa} from './conversions';

const GRAVITY_INTERVAL_S = 1 / 30;

export function createNativeSensorSource(): SensorSource {
  const sensors =
    NitroModules.createHybridObject<HybridSensorSource>('SensorSource');
  return {
    getAvailability: () => ({
      hasMagnetometer: sensors.hasMagnetometer(),
      hasBarometer: sensors.hasBarometer(),
      hasMotionSensor: sensors.hasMotionSensor(),
    }),
    watchHeading(listener) {
      sensors.startHeadingUpdates((...values) =>
        listener(convertHeading(...values)),
      );
      return () => sensors.stopHeadingUpdates();
    },
    watchPressure(listener) {
      sensors.startPressureUpdates(pressureKPa =>
        listener(convertKPaToHPa(pressureKPa)),
      );
      return () => sensors.stopPressureUpdates();
    },
    watchGravity(listener) {
      sensors.startGravityUpdates(GRAVITY_INTERVAL_S, (x, y, z) =>
        listener({x, y, z}),
      );
      return () => sensors.stopGravityUpdates();
    },
  };
}
