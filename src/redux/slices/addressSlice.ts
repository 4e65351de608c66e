import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CachedAddress} from '../../domain/address';

/** Ends the retries of a recording, which may run for hours. Trip detail fills the address in later. */
const MAX_START_FAILURE_COUNT = 3;

interface AddressState {
  /** True from a request until the rate limit allows the next one. */
  isRateLimited: boolean;
  hasLastRequestFailed: boolean;
  /** Failed requests since a trip last asked for an address. */
  failureCount: number;
  /** Also kept here, so that lookups work while the cache cannot be written. */
  lastFetchedAddress: CachedAddress | null;
  /** The nearest known address when Compass last checked. The position may have left it since. */
  nearbyAddress: CachedAddress | null;
  /** The recorded trip whose first point still needs an address. */
  startedTripId: string | null;
  /** The trip that Trip detail shows without its start or end address. */
  openedTripId: string | null;
}

const initialState: AddressState = {
  isRateLimited: false,
  hasLastRequestFailed: false,
  failureCount: 0,
  lastFetchedAddress: null,
  nearbyAddress: null,
  startedTripId: null,
  openedTripId: null,
};

export const addressSlice = createSlice({
  name: 'address',
  initialState,
  reducers: {
    addressRequested(state) {
      state.isRateLimited = true;
    },
    addressFetched(state, action: PayloadAction<CachedAddress>) {
      state.lastFetchedAddress = action.payload;
      state.hasLastRequestFailed = false;
    },
    addressRequestFailed(state) {
      state.hasLastRequestFailed = true;
      state.failureCount += 1;
      if (state.failureCount >= MAX_START_FAILURE_COUNT) {
        state.startedTripId = null;
      }
    },
    rateLimitExpired(state) {
      state.isRateLimited = false;
    },
    nearbyAddressFound(state, action: PayloadAction<CachedAddress>) {
      state.nearbyAddress = action.payload;
    },
    startLookupQueued(state, action: PayloadAction<string>) {
      state.startedTripId = action.payload;
      state.failureCount = 0;
    },
    startLookupFinished(state) {
      state.startedTripId = null;
    },
    openedTripChanged(state, action: PayloadAction<string | null>) {
      state.openedTripId = action.payload;
      state.failureCount = 0;
    },
  },
  selectors: {
    selectAddressState: state => state,
  },
});

export const {
  addressRequested,
  addressFetched,
  addressRequestFailed,
  rateLimitExpired,
  nearbyAddressFound,
  startLookupQueued,
  startLookupFinished,
  openedTripChanged,
} = addressSlice.actions;
export const {selectAddressState} = addressSlice.selectors;
