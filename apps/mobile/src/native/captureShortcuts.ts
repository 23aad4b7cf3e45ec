import type { Unsubscribe } from './subscription';

/**
 * `system`: a control that only the user can trigger (shortcut, tile, assistant, notification).
 * `link`: a request that another app or a web page can send, which must not start the microphone.
 */
export type CaptureRequestSource = 'system' | 'link';

export interface CaptureShortcuts {
  /** Calls `listener` in the foreground only. Also delivers the request that launched the app. */
  onCaptureRequest(listener: (source: CaptureRequestSource) => void): Unsubscribe;
  setStartNotificationEnabled(isEnabled: boolean): Promise<void>;
}
