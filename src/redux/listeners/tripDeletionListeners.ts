import type {StartListening} from '../types';

export function addTripDeletionListeners(
  _startListening: StartListening,
): void {}
