import type {
  GravitySample,
  HeadingSample,
  SensorAvailability,
} from '../../src/domain/sensorSamples';
import type {SensorSource} from '../../src/services/SensorSource';
import {createEmitter} from './createEmitter';

/** A sample for a missing sensor is dropped. */
export interface FakeSensorSource extends SensorSource {
  setAvailability(changes: Partial<SensorAvailability>): void;
  emitHeading(sample: HeadingSample): void;
  emitPressure(pressureHPa: number): void;
  emitGravity(sample: GravitySample): void;
  isWatching(sensor: 'heading' | 'pressure' | 'gravity'): boolean;
}

export function createFakeSensorSource(): FakeSensorSource {
  const emitters = {
    heading: createEmitter<HeadingSample>(1),
    pressure: createEmitter<number>(1),
    gravity: createEmitter<GravitySample>(1),
  };
  let availability: SensorAvailability = {
    hasMagnetometer: true,
    hasBarometer: true,
    hasMotionSensor: true,
  };

  return {
    getAvailability: () => availability,
    watchHeading: emitters.heading.subscribe,
    watchPressure: emitters.pressure.subscribe,
    watchGravity: emitters.gravity.subscribe,
    setAvailability(changes) {
      availability = {...availability, ...changes};
    },
    emitHeading(sample) {
      if (availability.hasMagnetometer) {
        emitters.heading.emit(sample);
      }
    },
    emitPressure(pressureHPa) {
      if (availability.hasBarometer) {
        emitters.pressure.emit(pressureHPa);
      }
    },
    emitGravity(sample) {
      if (availability.hasMotionSensor) {
        emitters.gravity.emit(sample);
      }
    },
    isWatching: sensor => emitters[sensor].hasListeners(),
  };
}
