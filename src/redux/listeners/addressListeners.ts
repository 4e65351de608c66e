import type {StartListening} from '../types';

export function addAddressListeners(_startListening: StartListening): void {}
