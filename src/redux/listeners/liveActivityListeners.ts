import type {StartListening} from '../types';

export function addLiveActivityListeners(
  _startListening: StartListening,
): void {}
