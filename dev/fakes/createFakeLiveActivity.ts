import type {
  LiveActivity,
  LiveActivityContent,
} from '../../src/services/LiveActivity';

export interface FakeLiveActivity extends LiveActivity {
  /** Counts the calls that succeeded. */
  readonly callCounts: {start: number; update: number};
  /** Returns what the Lock Screen shows, or null when no activity is running. */
  getContent(): LiveActivityContent | null;
  /** Acts as the switch in the system settings: turning it off ends the activity. */
  setIsAllowed(isAllowed: boolean): void;
  /** Makes every asynchronous call reject. */
  setIsFailing(isFailing: boolean): void;
  /** Ends the activity without telling the app, as a swipe or the 8-hour limit does. */
  dismissActivity(): void;
}

export function createFakeLiveActivity(): FakeLiveActivity {
  const callCounts = {start: 0, update: 0};
  const system = {isAllowed: true, isFailing: false};
  let shownContent: LiveActivityContent | null = null;

  function throwIfFailing(): void {
    if (system.isFailing) {
      throw new Error('ActivityKit request failed');
    }
  }

  return {
    callCounts,
    isAllowed: () => system.isAllowed,
    isRunning: () => shownContent !== null,
    async startActivity(content) {
      throwIfFailing();
      if (!system.isAllowed) {
        throw new Error('activities are disabled in the system settings');
      }
      callCounts.start += 1;
      shownContent = content;
    },
    async updateActivity(content) {
      throwIfFailing();
      if (shownContent) {
        callCounts.update += 1;
        shownContent = content;
      }
    },
    async endActivities() {
      throwIfFailing();
      shownContent = null;
    },
    getContent: () => shownContent,
    setIsAllowed(isAllowed) {
      system.isAllowed = isAllowed;
      shownContent = isAllowed ? shownContent : null;
    },
    setIsFailing(isFailing) {
      system.isFailing = isFailing;
    },
    dismissActivity() {
      shownContent = null;
    },
  };
}
