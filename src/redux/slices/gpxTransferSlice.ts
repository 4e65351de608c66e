import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {GpxErrorCode} from '../../domain/gpx/GpxError';

export interface ImportFailure {
  fileName: string;
  code: GpxErrorCode | 'storage';
  lineNumber?: number;
}

export interface ImportReport {
  importedTripIds: string[];
  /** The existing trips that tracks in the files are identical to. */
  duplicateTripIds: string[];
  failures: ImportFailure[];
}

interface RunningTransfer {
  status: 'importing' | 'exporting';
  fileName: string;
  percent: number;
  isCancelRequested: boolean;
}

type GpxTransfer =
  | {status: 'idle' | 'exportFailed'}
  | RunningTransfer
  | {status: 'imported'; report: ImportReport};

const IDLE = {status: 'idle'} as GpxTransfer;

function isRunning(transfer: GpxTransfer): transfer is RunningTransfer {
  return transfer.status === 'importing' || transfer.status === 'exporting';
}

/** Carries the paths of private copies, which are imported once no other transfer is running. */
export const importRequested = createAction<string[]>(
  'gpxTransfer/importRequested',
);

/** One import or export runs at a time. */
export const gpxTransferSlice = createSlice({
  name: 'gpxTransfer',
  initialState: IDLE,
  reducers: {
    transferStarted(_state, action: PayloadAction<RunningTransfer['status']>) {
      const status = action.payload;
      return {status, fileName: '', percent: 0, isCancelRequested: false};
    },
    transferProgressed(
      state,
      action: PayloadAction<{fileName: string; percent: number}>,
    ) {
      return isRunning(state) ? {...state, ...action.payload} : state;
    },
    transferCancelRequested(state) {
      return isRunning(state) ? {...state, isCancelRequested: true} : state;
    },
    importFinished(_state, action: PayloadAction<ImportReport>) {
      return {status: 'imported' as const, report: action.payload};
    },
    exportFailed: state =>
      isRunning(state) ? state : {status: 'exportFailed' as const},
    transferEnded: () => IDLE,
    transferResultDismissed: state => (isRunning(state) ? state : IDLE),
  },
  selectors: {
    selectImportReport: state =>
      state.status === 'imported' ? state.report : null,
    selectHasExportFailed: state => state.status === 'exportFailed',
    selectRunningTransfer: state => (isRunning(state) ? state : null),
  },
});

export const {
  transferStarted,
  transferProgressed,
  transferCancelRequested,
  importFinished,
  exportFailed,
  transferEnded,
  transferResultDismissed,
} = gpxTransferSlice.actions;
export const {
  selectImportReport,
  selectHasExportFailed,
  selectRunningTransfer,
} = gpxTransferSlice.selectors;
