import {createGravitySample, INITIAL_READINGS} from '../dev/simulator/readings';

export function buildGravitySample(pitchDeg: number, rollDeg = 0) {
  return createGravitySample({...INITIAL_READINGS, pitchDeg, rollDeg});
}
