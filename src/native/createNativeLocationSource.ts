import Geolocation from '@react-native-community/geolocation';
import type {LocationSource} from '../services/LocationSource';
import {convertPosition} from './conversions';

/**
 * The library's patch in patches/ keeps the watch running in the background.
 * Never call `getCurrentPosition`: it ends a running watch.
 */
export function createNativeLocationSource(): LocationSource {
  Geolocation.setRNConfiguration({skipPermissionRequests: true});
  return {
    watchFixes(observer) {
      const watchId = Geolocation.watchPosition(
        position => observer.onFix(convertPosition(position)),
        error => {
          // The other codes report a temporary loss of signal, after which the watch continues.
          if (error.code === error.PERMISSION_DENIED) {
            observer.onPermissionDenied();
          }
        },
        {enableHighAccuracy: true, distanceFilter: 0},
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
