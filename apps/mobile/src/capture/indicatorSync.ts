import {
  BACKGROUND_UPLOAD_TIMEOUT_MS,
  type CaptureCommand,
  type CaptureIndicatorState,
} from '../native/captureIndicator';
import { createSerialQueue } from '../state/serialQueue';
import { createService, type Service, type ServiceContext } from '../state/service';
import type { RootState } from '../state/store';
import { watchState } from '../state/watchState';
import type { CaptureController } from './captureController';
import { WARNING_NOTICES } from './captureTexts';
import { selectCaptureStatus, selectIsUploading } from './selectors';

/**
 * Mirrors the capture on the lock screen, and passes its buttons to `controller`. After Stop, it
 * keeps the process running until the upload completes, cannot proceed, or times out.
 */
export function startIndicatorSync(
  { store, dependencies }: ServiceContext,
  controller: CaptureController
): Service {
  const { appLifecycle, captureIndicator, permissions, reportError } = dependencies;
  const enqueue = createSerialQueue();
  const commandHandlers: Record<CaptureCommand, () => void> = {
    pause: controller.pauseCapture,
    resume: controller.resumeCapture,
    stop: controller.stopCapture,
  };
  let uploadTimer: ReturnType<typeof setTimeout> | undefined;

  function showIndicator(): void {
    enqueue(async () => {
      const state = getIndicatorState();
      if (state) await captureIndicator.show(state);
    }).catch(reportError);
  }

  function beginUpload(): void {
    uploadTimer = setTimeout(hideIndicator, BACKGROUND_UPLOAD_TIMEOUT_MS);
    enqueue(() => captureIndicator.beginUpload()).catch(reportError);
  }

  function hideIndicator(): void {
    clearTimeout(uploadTimer);
    enqueue(() => captureIndicator.hide()).catch(reportError);
  }

  function getIndicatorState(): CaptureIndicatorState | null {
    const { status, warning } = store.getState().capture;
    if (status === 'idle' || status === 'starting' || status === 'stopping') return null;
    const elapsedMs = controller.getElapsedMs();
    return { status, elapsedMs, warning: warning && WARNING_NOTICES[warning].title };
  }

  // A Live Activity outlives a process that crashed.
  hideIndicator();

  return createService([
    () => clearTimeout(uploadTimer),
    captureIndicator.onCommand(command => commandHandlers[command]()),
    watchState(store, state => state.capture.warning, showIndicator),
    watchState(store, selectCaptureStatus, (status, previousStatus) => {
      if (status === 'idle' || status === 'starting') return;
      if (status === 'stopping') return beginUpload();
      // The previous capture's timeout must not hide this capture's indicator.
      clearTimeout(uploadTimer);
      showIndicator();
      // Android 13 hides the timer without this permission. Asking now does not delay recording.
      if (previousStatus === 'starting') {
        permissions.requestNotifications().then(showIndicator, reportError);
      }
    }),
    watchState(store, selectHasBackgroundWork, hasBackgroundWork => {
      if (!hasBackgroundWork) hideIndicator();
    }),
    // The indicator cannot start in the background, so a failed first attempt is repeated here.
    appLifecycle.subscribe(isForeground => {
      if (isForeground) showIndicator();
    }),
  ]);
}

function selectHasBackgroundWork(state: RootState): boolean {
  return selectCaptureStatus(state) !== 'idle' || selectIsUploading(state);
}
