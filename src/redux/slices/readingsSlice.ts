import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  anchorAltitude,
  getFusedAltitudeM,
  INITIAL_ALTITUDE_FUSION,
  type AltitudeFusion,
} from '../../domain/recording/altitudeFusion';
import {getLiveSpeedMps, type Fix} from '../../domain/recording/fix';
import {
  FIX_TIMEOUT_MS,
  getGpsStatus,
  isSpeedReliable,
  type GpsStatus,
} from '../../domain/recording/gpsStatus';

interface ReadingsState {
  /** The latest known position. It remains after `gpsStatus` becomes `noFix`. */
  lastFix: Fix | null;
  gpsStatus: GpsStatus;
  /** Null while `gpsStatus` is `poor` or `noFix`. */
  speedMps: number | null;
  fusion: AltitudeFusion;
}

const initialState: ReadingsState = {
  lastFix: null,
  gpsStatus: 'noFix',
  speedMps: null,
  fusion: INITIAL_ALTITUDE_FUSION,
};

/** The live location and barometer values, with or without a recording. */
export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    fixReceived(
      state,
      action: PayloadAction<{fix: Fix; receivedAtMs: number}>,
    ) {
      const {fix, receivedAtMs} = action.payload;
      const previousFix = state.lastFix;
      // A previous fix that lies in the future means that the device clock was set back.
      const isOutOfOrder =
        previousFix !== null &&
        fix.t <= previousFix.t &&
        previousFix.t - Math.max(fix.t, receivedAtMs) <= FIX_TIMEOUT_MS;
      if (isOutOfOrder && state.gpsStatus !== 'noFix') {
        return;
      }
      const isCurrent = receivedAtMs - fix.t < FIX_TIMEOUT_MS;
      const gpsStatus = getGpsStatus(isCurrent ? fix.hAccM : null);
      const reliablePreviousFix = isSpeedReliable(state.gpsStatus)
        ? previousFix
        : null;

      state.speedMps = isSpeedReliable(gpsStatus)
        ? getLiveSpeedMps(fix, reliablePreviousFix)
        : null;
      if (isCurrent) {
        const intervalS = previousFix
          ? Math.max(0, fix.t - previousFix.t) / 1000
          : 0;
        state.fusion = anchorAltitude(state.fusion, fix, intervalS);
      }
      state.gpsStatus = gpsStatus;
      state.lastFix = fix;
    },
    fixExpired(state) {
      state.gpsStatus = 'noFix';
      state.speedMps = null;
    },
    pressureReceived(state, action: PayloadAction<number>) {
      state.fusion.pressureHPa = action.payload;
    },
    // The weather changes while the barometer is off, so its anchor is no longer valid.
    barometerStopped(state) {
      state.fusion = INITIAL_ALTITUDE_FUSION;
    },
  },
  selectors: {
    selectLastFix: state => state.lastFix,
    selectGpsStatus: state => state.gpsStatus,
    selectLiveSpeedMps: state => state.speedMps,
    selectAltitudeFusion: state => state.fusion,
    selectLiveAltitudeM({fusion, lastFix, gpsStatus}): number | null {
      const altGpsM = lastFix && gpsStatus !== 'noFix' ? lastFix.altGpsM : null;
      return getFusedAltitudeM(fusion, altGpsM) ?? altGpsM;
    },
  },
});

export const {fixReceived, fixExpired, pressureReceived, barometerStopped} =
  readingsSlice.actions;
export const {
  selectLastFix,
  selectGpsStatus,
  selectLiveSpeedMps,
  selectAltitudeFusion,
  selectLiveAltitudeM,
} = readingsSlice.selectors;
