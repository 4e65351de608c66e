export interface LiveActivityFigure {
  label: string;
  value: string;
  /** Empty for a time and for an unknown value. */
  unit: string;
}

/** Every string is translated and formatted, so the widget extension needs no locale. iOS accepts up to 4 KB. */
export interface LiveActivityContent {
  isPaused: boolean;
  statusText: string;
  /** Replaces `statusText` from `staleAtMs` on. */
  staleText: string;
  speed: LiveActivityFigure;
  distance: LiveActivityFigure;
  /** Its value shows while paused or stale. Otherwise iOS counts up from `timerStartMs`. */
  elapsedTime: LiveActivityFigure;
  /** The current time minus the elapsed time, in epoch milliseconds. */
  timerStartMs: number;
  /** Epoch milliseconds. Absent while paused, because paused figures stay correct. */
  staleAtMs?: number;
}

/** The trip on the Lock Screen and in the Dynamic Island. An activity outlives the app's process. */
export interface LiveActivity {
  /** Returns whether the system settings allow activities. Never throws. */
  isAllowed(): boolean;
  /** Returns false once the user has dismissed the activity, or iOS has ended it after 8 hours. */
  isRunning(): boolean;
  /** Rejects in the background, and when activities are not allowed. */
  startActivity(content: LiveActivityContent): Promise<void>;
  /** Does nothing when no activity is running. */
  updateActivity(content: LiveActivityContent): Promise<void>;
  /** Removes every activity of the app at once, including those of an earlier process. */
  endActivities(): Promise<void>;
}
