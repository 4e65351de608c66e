import type {CancelTimer} from '../../services/Clock';
import type {Services} from '../../services/Services';
import {createSerialQueue} from '../createSerialQueue';
import {
  selectLiveActivityContent,
  selectLiveActivityStatus,
} from '../selectors/liveActivitySelectors';
import type {RootState} from '../types';

const UPDATE_INTERVAL_MS = 5000;

/** Each method starts, updates or ends the activity, so that it matches the store. Failures are only logged. */
export interface LiveActivityController {
  sendUpdate(): void;
  /** Waits until `UPDATE_INTERVAL_MS` has passed since the last update. */
  sendThrottledUpdate(): void;
}

export function createLiveActivityController(
  getState: () => RootState,
  {liveActivity, appLifecycle, clock, logError}: Services,
): LiveActivityController {
  const enqueueTask = createSerialQueue();
  let isUpdateQueued = false;
  let lastUpdateAtMs = -Infinity;
  let cancelTimer: CancelTimer | undefined;

  async function applyState(): Promise<void> {
    isUpdateQueued = false;
    const content = selectLiveActivityContent(getState(), clock.getTimeMs());
    if (!content) {
      await liveActivity.endActivities();
    } else if (liveActivity.isRunning()) {
      await liveActivity.updateActivity(content);
    } else if (
      appLifecycle.getAppState() === 'active' &&
      liveActivity.isAllowed()
    ) {
      // An activity that iOS has ended stays on the Lock Screen for hours.
      await liveActivity.endActivities();
      await liveActivity.startActivity(content);
    }
  }

  function sendUpdate(): void {
    lastUpdateAtMs = clock.getTimeMs();
    cancelTimer?.();
    // The timer keeps the activity from going stale while no fix arrives.
    cancelTimer =
      selectLiveActivityStatus(getState()) === 'recording'
        ? clock.setTimer(sendUpdate, UPDATE_INTERVAL_MS)
        : undefined;
    if (!isUpdateQueued) {
      isUpdateQueued = true;
      enqueueTask(applyState).catch(error =>
        logError('updating the Live Activity failed', error),
      );
    }
  }

  function sendThrottledUpdate(): void {
    // The difference is negative after the device clock has been set back.
    const ageMs = Math.abs(clock.getTimeMs() - lastUpdateAtMs);
    if (ageMs >= UPDATE_INTERVAL_MS) {
      sendUpdate();
    } else {
      cancelTimer ??= clock.setTimer(sendUpdate, UPDATE_INTERVAL_MS - ageMs);
    }
  }

  return {sendUpdate, sendThrottledUpdate};
}
