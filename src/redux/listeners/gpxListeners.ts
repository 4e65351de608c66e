import {
  importRequested,
  selectRunningTransfer,
} from '../slices/gpxTransferSlice';
import {launchCompleted} from '../slices/interfaceSlice';
import {importGpxFiles} from '../thunks/gpxImportThunks';
import type {StartListening} from '../types';

export function addGpxListeners(startListening: StartListening): void {
  startListening({
    actionCreator: launchCompleted,
    effect(_action, {dispatch, extra: {files}}) {
      files.watchOpenedFiles(path => dispatch(importRequested([path])));
    },
  });

  startListening({
    actionCreator: importRequested,
    async effect({payload: paths}, {dispatch, getState, condition}) {
      // Another app can open a file at any time, also during a transfer.
      while (selectRunningTransfer(getState())) {
        await condition((_action, state) => !selectRunningTransfer(state));
      }
      await dispatch(importGpxFiles(paths));
    },
  });
}
