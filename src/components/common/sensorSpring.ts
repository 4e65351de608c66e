import type {WithSpringConfig} from 'react-native-reanimated';

/** Critically damped. Unlike a timing, a spring keeps its velocity when the next sample changes its target. */
export const SENSOR_SPRING: WithSpringConfig = {
  mass: 1,
  stiffness: 400,
  damping: 40,
};
