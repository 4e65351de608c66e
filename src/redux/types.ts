import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import type {EnqueueTask} from './createSerialQueue';
import type {rootReducer} from './rootReducer';

/** The extra argument of thunks and listeners. */
export interface StoreServices extends Services {
  /** Orders fixes, Start, Pause, Resume and Stop, so that each sees the stored result of the one before. */
  enqueueRecorderTask: EnqueueTask;
  /** Keeps sync to one run at a time. */
  enqueueSyncTask: EnqueueTask;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreServices,
  UnknownAction
>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreServices
>;
