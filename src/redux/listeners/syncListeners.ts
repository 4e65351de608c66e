import type {StartListening} from '../types';

export function addSyncListeners(_startListening: StartListening): void {}
