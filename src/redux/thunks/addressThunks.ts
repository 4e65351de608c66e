import {
  cacheAddress,
  findCacheCandidate,
} from '../../database/addressCacheRepository';
import {
  listEndpointsWithoutAddress,
  writeTripAddress,
} from '../../database/tripAddressRepository';
import {
  ADDRESS_FALLBACK_RADIUS_M,
  ADDRESS_MATCH_RADIUS_M,
  ADDRESS_REQUEST_INTERVAL_MS,
  findNearestAddress,
  roundCoordinates,
  type CachedAddress,
} from '../../domain/address';
import type {Coordinates} from '../../domain/coordinates';
import {selectCompassLookupFix} from '../selectors/addressSelectors';
import {
  addressFetched,
  addressRequested,
  addressRequestFailed,
  nearbyAddressFound,
  rateLimitExpired,
  selectAddressState,
  startLookupFinished,
  startLookupQueued,
} from '../slices/addressSlice';
import {selectIsOnline} from '../slices/deviceSlice';
import {selectGpsStatus} from '../slices/readingsSlice';
import {tripsChanged} from '../slices/tripsSlice';
import type {AppThunk} from '../types';

function findKnownAddress(
  position: Coordinates,
  radiusM: number,
): AppThunk<Promise<CachedAddress | null>> {
  return async (_dispatch, getState, {sql}) => {
    const candidate = await findCacheCandidate(sql, position, radiusM);
    const {lastFetchedAddress} = selectAddressState(getState());
    return findNearestAddress(
      [lastFetchedAddress, candidate],
      position,
      radiusM,
    );
  };
}

/** Stores the trip's addresses that are known. Resolves with the positions that need a request. */
function fillTripAddresses(tripId: string): AppThunk<Promise<Coordinates[]>> {
  return async (dispatch, _getState, {sql, logError}) => {
    const unresolvedPositions: Coordinates[] = [];
    for (const endpoint of await listEndpointsWithoutAddress(sql, tripId)) {
      const address = await dispatch(
        findKnownAddress(endpoint, ADDRESS_MATCH_RADIUS_M),
      );
      if (!address) {
        unresolvedPositions.push(endpoint);
        continue;
      }
      try {
        await writeTripAddress(sql, endpoint, address.text);
        dispatch(tripsChanged({needsUpload: true}));
      } catch (error) {
        logError(`writing ${endpoint.field} failed`, error);
      }
    }
    return unresolvedPositions;
  };
}

/** Gives Compass the nearest known address. Resolves with its position if that needs a request. */
function fillCompassAddress(): AppThunk<Promise<Coordinates[]>> {
  return async (dispatch, getState) => {
    const fix = selectCompassLookupFix(getState());
    const {nearbyAddress} = selectAddressState(getState());
    if (
      !fix ||
      findNearestAddress([nearbyAddress], fix, ADDRESS_MATCH_RADIUS_M)
    ) {
      return [];
    }
    const address = await dispatch(
      findKnownAddress(fix, ADDRESS_FALLBACK_RADIUS_M),
    );
    if (address) {
      dispatch(nearbyAddressFound(address));
    }
    // A request for an old fix would delay the address of the next one by the rate limit.
    const isFixCurrent = selectGpsStatus(getState()) !== 'noFix';
    const match = findNearestAddress([address], fix, ADDRESS_MATCH_RADIUS_M);
    return isFixCurrent && !match ? [fix] : [];
  };
}

/** Resolves when the next request is allowed. */
function requestAddress({lat, lon}: Coordinates): AppThunk {
  return async (dispatch, _getState, {addressClient, clock, sql, logError}) => {
    dispatch(addressRequested());
    const interval = new Promise<void>(resolve =>
      clock.setTimer(resolve, ADDRESS_REQUEST_INTERVAL_MS),
    );
    try {
      const text = await addressClient.fetchAddress(
        roundCoordinates({lat, lon}),
      );
      const fetchedAt = new Date(clock.getTimeMs()).toISOString();
      const address = {lat, lon, text, fetchedAt};
      dispatch(addressFetched(address));
      await cacheAddress(sql, address).catch(error =>
        logError('caching an address failed', error),
      );
    } catch {
      // The error is not logged, because it contains the coordinates.
      dispatch(addressRequestFailed());
    }
    await interval;
    dispatch(rateLimitExpired());
  };
}

/** Serves every current lookup from the cache, and starts one request if the rate limit allows. */
export function resolveAddresses(): AppThunk {
  return async (dispatch, getState) => {
    const {startedTripId, openedTripId} = selectAddressState(getState());
    const positions: Coordinates[] = [];
    if (startedTripId) {
      positions.push(...(await dispatch(fillTripAddresses(startedTripId))));
      if (positions.length === 0) {
        dispatch(startLookupFinished());
      }
    }
    if (openedTripId && openedTripId !== startedTripId) {
      positions.push(...(await dispatch(fillTripAddresses(openedTripId))));
    }
    positions.push(...(await dispatch(fillCompassAddress())));

    const {isRateLimited, failureCount} = selectAddressState(getState());
    // Each failure selects the next position, so that one without an address cannot starve the others.
    const position = positions[failureCount % positions.length];
    if (position && !isRateLimited && selectIsOnline(getState())) {
      // Not awaited: the cache keeps serving during the request and its interval.
      dispatch(requestAddress(position));
    }
  };
}

/** The first point may replace an outlier, whose address the trip must not keep. */
export function queueStartLookup(tripId: string): AppThunk {
  return async (dispatch, _getState, {sql}) => {
    await writeTripAddress(sql, {tripId, field: 'startAddress'}, null);
    dispatch(startLookupQueued(tripId));
  };
}
