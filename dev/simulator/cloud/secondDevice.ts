import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import {markTripPendingDelete} from '../../../src/database/pendingDeleteRepository';
import {settingsChanged} from '../../../src/redux/slices/settingsSlice';
import {selectSync} from '../../../src/redux/slices/syncSlice';
import {createAppStore} from '../../../src/redux/store';
import {launchApp} from '../../../src/redux/thunks/launchApp';
import {renameTrip} from '../../../src/redux/thunks/renameTrip';
import {syncNow} from '../../../src/redux/thunks/syncThunks';
import {completeDeletions} from '../../../src/redux/thunks/tripDeletionThunks';
import type {AppDispatch, AppThunk} from '../../../src/redux/types';
import type {SqlDriver} from '../../../src/services/SqlDriver';
import {createFakeSyncStore} from '../../../test/createFakeSyncStore';
import type {FakeCloud} from '../../../test/fakeCloud';
import type {FakeClock} from '../../fakes/createFakeClock';
import {createFakeConnectivity} from '../../fakes/createFakeConnectivity';
import {createFakeServices} from '../../fakes/createFakeServices';
import {createSqlJsDriver} from '../../fakes/createSqlJsDriver';
import {storeSampleTrips} from '../../sampleData/sampleTrips';

/** Launches the real store without a screen, on its own empty database. */
export async function launchSecondDevice(
  cloud: FakeCloud,
  clock: FakeClock,
): Promise<AppDispatch> {
  const {Database} = await initSqlJs({locateFile: () => sqlWasmUrl});
  const {dispatch} = createAppStore(
    createFakeServices({
      clock,
      sql: createSqlJsDriver(new Database()),
      syncStore: createFakeSyncStore(createFakeConnectivity(), cloud),
      logError: console.error,
    }),
  );
  await dispatch(launchApp());
  return dispatch;
}

/** Syncs, applies `edit` and syncs again. Rejects when the edit did not reach the cloud. */
export function syncEdit(edit: AppThunk): AppThunk {
  return async (dispatch, getState) => {
    dispatch(settingsChanged({syncEnabled: true}));
    await dispatch(syncNow());
    await dispatch(edit);
    await dispatch(syncNow());
    const {failure, stopReason} = selectSync(getState());
    if (failure || stopReason) {
      throw new Error(`second device did not sync: ${failure ?? stopReason}`);
    }
  };
}

async function getNewestTripId(sql: SqlDriver): Promise<string> {
  const [trip] = await sql.executeQuery<{id: string}>(
    'SELECT id FROM visible_trips ORDER BY startedAt DESC LIMIT 1',
  );
  if (!trip) {
    throw new Error('iCloud has no trip');
  }
  return trip.id;
}

export function recordTrip(): AppThunk {
  return async (_dispatch, _getState, services) => {
    await storeSampleTrips(services, [
      {name: 'Walk from second iPhone', route: 'walk', startHour: 20},
    ]);
  };
}

export function renameNewestTrip(): AppThunk {
  return async (dispatch, _getState, {sql}) =>
    dispatch(
      renameTrip(await getNewestTripId(sql), 'Renamed on second iPhone'),
    );
}

export function deleteNewestTrip(): AppThunk {
  return async (dispatch, _getState, {sql}) => {
    const tripId = await getNewestTripId(sql);
    await markTripPendingDelete(sql, tripId);
    await dispatch(completeDeletions([tripId]));
  };
}
