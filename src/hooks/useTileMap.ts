import {useCallback, useEffect, useState} from 'react';
import {useAppSelector} from '../redux/hooks';
import {
  selectIsInForeground,
  selectIsOnline,
} from '../redux/slices/deviceSlice';
import type {Services} from '../services/Services';
import {useServices} from './useServices';

const LOAD_TIMEOUT_MS = 6000;

type TileMapStatus = 'loading' | 'loaded' | 'unavailable';

interface TileMapState {
  /** Null while no tile map may be mounted. It stays mounted after the timeout, so late tiles still appear. */
  TileMap: Services['TileMap'];
  status: TileMapStatus;
  onLoad: () => void;
}

/** Decides between tiles and the grid. The provider reports no failure, so being offline or slow counts as one. */
export function useTileMap(isAllowed: boolean): TileMapState {
  const {TileMap} = useServices();
  const canLoadTiles = useAppSelector(
    state => selectIsOnline(state) && selectIsInForeground(state),
  );
  const isMounted = TileMap !== null && isAllowed && canLoadTiles;
  const [status, setStatus] = useState<TileMapStatus>('loading');
  const onLoad = useCallback(() => setStatus('loaded'), []);

  if (!isMounted && status !== 'loading') {
    setStatus('loading');
  }

  useEffect(() => {
    if (!isMounted || status !== 'loading') {
      return;
    }
    const timeoutId = setTimeout(
      () => setStatus('unavailable'),
      LOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isMounted, status]);

  return isMounted
    ? {TileMap, status, onLoad}
    : {TileMap: null, status: 'unavailable', onLoad};
}
