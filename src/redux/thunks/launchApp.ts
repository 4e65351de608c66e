import {NewerDatabaseError, openDatabase} from '../../database/openDatabase';
import {readSettings} from '../../database/settingsRepository';
import {removeStagedTrips} from '../../database/tripRepository';
import {parseSettings} from '../../domain/settings';
import {
  launchCompleted,
  launchFailed,
  launchStarted,
} from '../slices/interfaceSlice';
import {settingsLoaded} from '../slices/settingsSlice';
import type {AppThunk} from '../types';
import {refreshDeviceState} from './deviceThunks';
import {recoverTrip} from './recoverTrip';

function loadSettings(): AppThunk {
  return async (
    dispatch,
    _getState,
    {keyValueStorage, getDeviceLocale, logError},
  ) => {
    const {regionCode} = getDeviceLocale();
    try {
      dispatch(settingsLoaded(await readSettings(keyValueStorage, regionCode)));
    } catch (error) {
      logError('reading settings failed', error);
      dispatch(settingsLoaded(parseSettings({}, regionCode)));
    }
  };
}

export function launchApp(): AppThunk {
  return async (dispatch, _getState, {sql, logError}) => {
    dispatch(launchStarted());
    await Promise.all([
      dispatch(refreshDeviceState()),
      dispatch(loadSettings()),
    ]);
    try {
      await openDatabase(sql);
    } catch (error) {
      logError('opening the database failed', error);
      dispatch(
        launchFailed(
          error instanceof NewerDatabaseError
            ? 'storageTooNew'
            : 'storageUnavailable',
        ),
      );
      return;
    }
    // Staged trips are hidden, so a full disk that prevents their removal need not block the launch.
    await removeStagedTrips(sql).catch(error =>
      logError('removing staged trips failed', error),
    );

    // Recovery is queued before any screen can start a trip, but the first screen does not wait for it.
    const recovery = dispatch(recoverTrip());
    dispatch(launchCompleted());
    await recovery;
  };
}
