import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../services/Connectivity';

export function createNativeConnectivity(): Connectivity {
  // By default NetInfo polls a Google server. Without that, only `isConnected` is meaningful.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    watchConnection: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected === true),
      ),
  };
}
