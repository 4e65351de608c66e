export interface HeadingSample {
  magneticHeadingDeg: number;
  /** Null while iOS cannot determine true north. */
  trueHeadingDeg: number | null;
  /** Null while iOS reports the heading as invalid. */
  accuracyDeg: number | null;
}

/** In g. The axes point right (x), to the top (y) and out of the screen (z); face up is (0, 0, −1). */
export interface GravitySample {
  x: number;
  y: number;
  z: number;
}

export interface SensorAvailability {
  hasMagnetometer: boolean;
  hasBarometer: boolean;
  hasMotionSensor: boolean;
}
