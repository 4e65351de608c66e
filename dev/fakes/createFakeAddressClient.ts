import {ADDRESS_TIMEOUT_MS} from '../../src/domain/address';
import type {Coordinates} from '../../src/domain/coordinates';
import type {AddressClient} from '../../src/services/AddressClient';
import type {Clock} from '../../src/services/Clock';
import type {FakeConnectivity} from './createFakeConnectivity';

interface FakeResponse {
  mode: 'fixed' | 'delayed' | 'error';
  text: string;
  /** Applies in the `delayed` mode. Above the client's timeout, the request fails at that timeout. */
  delayMs: number;
}

export interface FakeAddressClient extends AddressClient {
  /** The argument of every `fetchAddress` call, in order. */
  readonly requests: Coordinates[];
  setResponse(changes: Partial<FakeResponse>): void;
}

export function createFakeAddressClient(
  clock: Clock,
  connectivity: FakeConnectivity,
): FakeAddressClient {
  const requests: Coordinates[] = [];
  let response: FakeResponse = {
    mode: 'fixed',
    text: '5 Avenue Anatole France, 75007 Paris, France',
    delayMs: 4000,
  };

  return {
    requests,
    setResponse(changes) {
      response = {...response, ...changes};
    },
    async fetchAddress(coordinates) {
      requests.push(coordinates);
      const {mode, text, delayMs} = response;
      if (mode === 'error' || !connectivity.isOnline()) {
        throw new Error('address server is unreachable');
      }
      if (mode === 'delayed') {
        await new Promise<void>(resolve =>
          clock.setTimer(resolve, Math.min(delayMs, ADDRESS_TIMEOUT_MS)),
        );
        if (delayMs > ADDRESS_TIMEOUT_MS) {
          throw new Error(`timeout of ${ADDRESS_TIMEOUT_MS} ms exceeded`);
        }
      }
      return text;
    },
  };
}
