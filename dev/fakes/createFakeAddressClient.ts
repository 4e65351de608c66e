import type {AddressClient} from '../../src/services/AddressClient';
import type {Clock} from '../../src/services/Clock';
import type {FakeConnectivity} from './createFakeConnectivity';

export type FakeAddressClient = AddressClient;

export function createFakeAddressClient(
  _clock: Clock,
  _connectivity: FakeConnectivity,
): FakeAddressClient {
  return {
    fetchAddress: async () => '5 Avenue Anatole France, 75007 Paris, France',
  };
}
