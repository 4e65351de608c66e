import {readTextFile} from './files';

const SOURCE_PATH =
  'node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm';

// The unpatched file also contains the last line, so the three are matched together.
const PATCHED_LINES = `
  _locationManager.pausesLocationUpdatesAutomatically = NO;
  _locationManager.showsBackgroundLocationIndicator = YES;
  [self enableBackgroundLocationUpdates];
`;

/** Without the patch the app builds, but a trip stops recording when the phone locks. */
export function checkGeolocationPatch(rootDirectory: string): string[] {
  return readTextFile(rootDirectory, SOURCE_PATH).includes(PATCHED_LINES)
    ? []
    : [`${SOURCE_PATH} is not patched: run npm ci`];
}
