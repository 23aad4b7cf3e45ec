import type { CaptureIndicatorState } from '../native/captureIndicator';
import { createSerialQueue } from '../state/serialQueue';
import { createService, type Service, type ServiceContext } from '../state/service';
import { watchState } from '../state/watchState';
import type { CaptureController } from './captureController';
import { WARNING_NOTICES } from './captureTexts';
import { selectCaptureStatus } from './selectors';

/** Mirrors the capture on the lock screen, and passes its buttons to `controller`. */
export function startIndicatorSync(
  { store, dependencies }: ServiceContext,
  controller: CaptureController
): Service {
  const { appLifecycle, captureIndicator, permissions, reportError } = dependencies;
  const enqueue = createSerialQueue();

  function showIndicator(): void {
    enqueue(async () => {
      const state = getIndicatorState();
      if (state) await captureIndicator.show(state);
    }).catch(reportError);
  }

  function hideIndicator(): void {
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
    captureIndicator.onCommand(command => controller[command]()),
    watchState(store, state => state.capture.warning, showIndicator),
    watchState(store, selectCaptureStatus, (status, previousStatus) => {
      if (status === 'idle') return hideIndicator();
      showIndicator();
      // Android 13 hides the timer without this permission. Asking now does not delay recording.
      if (previousStatus === 'starting') {
        permissions.requestNotifications().then(showIndicator, reportError);
      }
    }),
    // The indicator cannot start in the background, so a failed first attempt is repeated here.
    appLifecycle.subscribe(isForeground => {
      if (isForeground) showIndicator();
    }),
  ]);
}
