import type { Unsubscribe } from './subscription';

export interface CaptureIndicatorState {
  status: 'recording' | 'paused' | 'interrupted';
  /** Recorded duration. The system counts up from it while `status` is `recording`. */
  elapsedMs: number;
  /** User-facing warning, such as "No sound". */
  warning: string | null;
}

/** The longest time from `beginUpload` to `hide`. iOS grants only about 30 s of it. */
export const BACKGROUND_UPLOAD_TIMEOUT_MS = 60_000;

export type CaptureCommand = 'pause' | 'resume' | 'stop';

/**
 * The lock-screen timer: a foreground service on Android, a Live Activity on iOS.
 * Calls to `show`, `beginUpload` and `hide` must not overlap.
 */
export interface CaptureIndicator {
  /** Starts or updates the indicator. The first call must happen in the foreground. */
  show(state: CaptureIndicatorState): Promise<void>;
  /** Removes the timer, and keeps the process running without the microphone until `hide`. */
  beginUpload(): Promise<void>;
  hide(): Promise<void>;
  onCommand(listener: (command: CaptureCommand) => void): Unsubscribe;
}
