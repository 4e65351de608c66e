import {NitroModules} from 'react-native-nitro-modules';
import type {GoogleMapsSdk} from '../../modules/rhumb-native/specs/GoogleMapsSdk.nitro';

/**
 * Resolves with whether a Google map may be mounted; mounting one earlier crashes the app.
 * The SDK sends diagnostics to Google once it runs, so call this only when a map is about to show.
 * Repeated calls are harmless.
 */
export async function startGoogleMaps(apiKey: string): Promise<boolean> {
  return NitroModules.createHybridObject<GoogleMapsSdk>(
    'GoogleMapsSdk',
  ).provideApiKey(apiKey);
}
