import {useEffect, useState, type ComponentType} from 'react';
import {useServices} from '../hooks/useServices';
import type {TileMapProps} from '../services/TileMap';
import {GoogleMap} from './GoogleMap';
import {startGoogleMaps} from './startGoogleMaps';

/** The map mounts only after the SDK has accepted `apiKey`. Otherwise `onLoad` is never called, and the grid stays. */
export function createGoogleTileMap(
  apiKey: string,
): ComponentType<TileMapProps> {
  return function GoogleTileMap(props) {
    const {logError} = useServices();
    const [isSdkReady, setIsSdkReady] = useState(false);
    useEffect(() => {
      startGoogleMaps(apiKey).then(setIsSdkReady, error =>
        logError('starting Google Maps failed', error),
      );
    }, [logError]);
    return isSdkReady ? <GoogleMap {...props} /> : null;
  };
}
