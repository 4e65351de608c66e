import {FIX_TIMEOUT_MS} from '../../domain/recording/gpsStatus';
import type {ScreenName} from '../../domain/screenName';
import type {CancelTimer} from '../../services/Clock';
import {selectVisibleScreen} from '../selectors/selectVisibleScreen';
import {
  selectHasLocationPermission,
  selectPermissions,
  selectSensorAvailability,
} from '../slices/deviceSlice';
import {
  barometerStopped,
  fixExpired,
  pressureReceived,
  selectLastFix,
} from '../slices/readingsSlice';
import {selectRecordingStatus} from '../slices/recorderSlice';
import {refreshPermissions} from '../thunks/deviceThunks';
import {receiveFix} from '../thunks/receiveFix';
import type {RootState, StartListening} from '../types';
import {subscribeWhile} from './subscribeWhile';

const LOCATION_SCREENS: (ScreenName | null)[] = [
  'Compass',
  'Speed',
  'HeadUpDisplay',
];

function selectIsLocationNeeded(state: RootState): boolean {
  const isInUse =
    selectRecordingStatus(state) === 'recording' ||
    LOCATION_SCREENS.includes(selectVisibleScreen(state));
  return isInUse && selectHasLocationPermission(state);
}

function selectIsBarometerNeeded(state: RootState): boolean {
  const isInUse =
    selectRecordingStatus(state) === 'recording' ||
    selectVisibleScreen(state) === 'Speed';
  return (
    isInUse &&
    selectSensorAvailability(state).hasBarometer &&
    selectPermissions(state).motion === 'granted'
  );
}

/** Starts and stops location and barometer updates as screens and the recorder need them. */
export function addSensorListeners(startListening: StartListening): void {
  subscribeWhile(
    startListening,
    selectIsBarometerNeeded,
    (dispatch, {sensorSource}) => {
      const unsubscribe = sensorSource.watchPressure(pressureHPa =>
        dispatch(pressureReceived(pressureHPa)),
      );
      return () => {
        unsubscribe();
        dispatch(barometerStopped());
      };
    },
  );

  subscribeWhile(
    startListening,
    selectIsLocationNeeded,
    (dispatch, {locationSource}) =>
      locationSource.watchFixes({
        onFix: rawFix => dispatch(receiveFix(rawFix)),
        onPermissionDenied: () => dispatch(refreshPermissions()),
      }),
  );

  let cancelExpiry: CancelTimer | undefined;
  startListening({
    predicate: (_action, state, previousState) =>
      selectLastFix(state) !== selectLastFix(previousState),
    effect(_action, {dispatch, extra}) {
      cancelExpiry?.();
      cancelExpiry = extra.clock.setTimer(
        () => dispatch(fixExpired()),
        FIX_TIMEOUT_MS,
      );
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectHasLocationPermission(previousState) &&
      !selectHasLocationPermission(state),
    effect(_action, {dispatch}) {
      dispatch(fixExpired());
    },
  });
}
