import {useMemo, useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useAppDispatch} from '../redux/hooks';
import {refreshTrips} from '../redux/thunks/refreshTrips';
import {useColors} from '../theme/useColors';
import {useSetting} from './useSetting';

/** Returns a scroll view's `refreshControl`, which syncs when pulled. There is none while sync is off. */
export function useSyncRefreshControl():
  ReactElement<RefreshControlProps> | undefined {
  const dispatch = useAppDispatch();
  const {textMuted} = useColors();
  const [isSyncEnabled] = useSetting('syncEnabled');
  const [isRefreshing, setIsRefreshing] = useState(false);

  return useMemo(() => {
    async function runRefresh(): Promise<void> {
      setIsRefreshing(true);
      await dispatch(refreshTrips());
      setIsRefreshing(false);
    }
    return isSyncEnabled ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={runRefresh}
        tintColor={textMuted}
      />
    ) : undefined;
  }, [dispatch, isSyncEnabled, isRefreshing, textMuted]);
}
