import type {StartListening} from '../types';

export function addDownsamplingListeners(
  _startListening: StartListening,
): void {}
