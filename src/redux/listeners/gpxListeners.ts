import type {StartListening} from '../types';

export function addGpxListeners(_startListening: StartListening): void {}
