import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ScreenName} from '../../domain/screenName';
import type {TranslationKey} from '../../i18n/TranslationKey';

export type LaunchFailure = 'storageUnavailable' | 'storageTooNew';

interface InterfaceState {
  launchStatus: 'loading' | 'ready' | LaunchFailure;
  focusedScreen: ScreenName | null;
  /** An object, so that showing the same message again restarts its timer. */
  toast: {messageKey: TranslationKey} | null;
}

const initialState: InterfaceState = {
  launchStatus: 'loading',
  focusedScreen: null,
  toast: null,
};

export const interfaceSlice = createSlice({
  name: 'interface',
  initialState,
  reducers: {
    launchStarted(state) {
      state.launchStatus = 'loading';
    },
    /** Settings and permissions are loaded and the database is open. Dispatched once. */
    launchCompleted(state) {
      state.launchStatus = 'ready';
    },
    launchFailed(state, action: PayloadAction<LaunchFailure>) {
      state.launchStatus = action.payload;
    },
    screenFocused(state, action: PayloadAction<ScreenName | null>) {
      state.focusedScreen = action.payload;
    },
    toastShown(state, action: PayloadAction<TranslationKey>) {
      state.toast = {messageKey: action.payload};
    },
    toastExpired(state) {
      state.toast = null;
    },
  },
  selectors: {
    selectLaunchStatus: state => state.launchStatus,
    selectFocusedScreen: state => state.focusedScreen,
    selectToast: state => state.toast,
  },
});

export const {
  launchStarted,
  launchCompleted,
  launchFailed,
  screenFocused,
  toastShown,
  toastExpired,
} = interfaceSlice.actions;
export const {selectLaunchStatus, selectFocusedScreen, selectToast} =
  interfaceSlice.selectors;
