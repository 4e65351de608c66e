import type {
  GravitySample,
  HeadingSample,
  SensorAvailability,
} from '../domain/sensorSamples';
import type {Unsubscribe} from './Unsubscribe';

/** Each sensor supports one watch at a time. A missing sensor never calls its listener. */
export interface SensorSource {
  getAvailability(): SensorAvailability;
  watchHeading(listener: (sample: HeadingSample) => void): Unsubscribe;
  /** Needs the Motion & Fitness permission. */
  watchPressure(listener: (pressureHPa: number) => void): Unsubscribe;
  /** Delivers 30 samples a second. */
  watchGravity(listener: (sample: GravitySample) => void): Unsubscribe;
}
