import type {FakeConnectivity} from '../dev/fakes/createFakeConnectivity';
import type {SyncStore} from '../src/services/SyncStore';

export type FakeSyncStore = SyncStore;

export function createFakeSyncStore(
  _connectivity: FakeConnectivity,
): FakeSyncStore {
  return {isSupported: () => true};
}
