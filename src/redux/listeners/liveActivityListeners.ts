import type {Services} from '../../services/Services';
import {selectLiveActivityStatus} from '../selectors/liveActivitySelectors';
import {selectFormatter} from '../selectors/localeSelectors';
import {appStateChanged} from '../slices/deviceSlice';
import {launchStarted} from '../slices/interfaceSlice';
import {fixReceived} from '../slices/readingsSlice';
import type {RootState, StartListening} from '../types';
import {
  createLiveActivityController,
  type LiveActivityController,
} from './createLiveActivityController';

interface ListenerApi {
  getState: () => RootState;
  extra: Services;
}

export function addLiveActivityListeners(startListening: StartListening): void {
  let controller: LiveActivityController | undefined;

  function getController({
    getState,
    extra,
  }: ListenerApi): LiveActivityController {
    controller ??= createLiveActivityController(getState, extra);
    return controller;
  }

  // At launch the status is `hidden`, which ends the activity of a killed process.
  // A pause is not throttled, because iOS may suspend the app right after it.
  startListening({
    predicate: (action, state, previousState) =>
      launchStarted.match(action) ||
      selectLiveActivityStatus(state) !==
        selectLiveActivityStatus(previousState),
    effect: (_action, api) => getController(api).sendUpdate(),
  });

  startListening({
    predicate: (action, state) =>
      fixReceived.match(action) &&
      selectLiveActivityStatus(state) === 'recording',
    effect: (_action, api) => getController(api).sendThrottledUpdate(),
  });

  // A paused activity gets no regular update that would apply a new unit or language.
  startListening({
    predicate: (_action, state, previousState) =>
      selectLiveActivityStatus(state) === 'paused' &&
      selectFormatter(state) !== selectFormatter(previousState),
    effect: (_action, api) => getController(api).sendThrottledUpdate(),
  });

  // iOS ends an activity after 8 hours, and starts one only for an active app.
  startListening({
    actionCreator: appStateChanged,
    effect({payload: appState}, api) {
      if (appState === 'active' && !api.extra.liveActivity.isRunning()) {
        getController(api).sendUpdate();
      }
    },
  });
}
