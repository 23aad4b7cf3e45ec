import { selectUserId } from '../auth/authSlice';
import type { CaptureRequestSource } from '../native/captureShortcuts';
import { navigateWhenReady } from '../navigation/navigationRef';
import { createService, type Service, type ServiceContext } from '../state/service';
import { watchState } from '../state/watchState';
import { selectCurrentWorkspace } from '../state/workspaceSlice';
import type { CaptureController } from './captureController';
import { startFailureChanged } from './captureSlice';

/** After a sign-in that took longer, Capture opens without starting the microphone. */
const START_TIMEOUT_MS = 5 * 60_000;

export interface CaptureRequests {
  requestCapture: (source: CaptureRequestSource | 'button', spaceId?: string) => void;
  /** Repeats the last request, with its Space, after a start failure. */
  retryCapture: () => void;
}

/** Handles capture requests from every source. Recording waits for a session and a workspace. */
export function startCaptureRequests(
  { store, dependencies }: ServiceContext,
  controller: CaptureController
): Service & CaptureRequests {
  const { captureShortcuts, clock } = dependencies;
  let pendingStart: { spaceId: string | null; requestedAtMs: number } | null = null;
  let lastSpaceId: string | undefined;

  const requestCapture: CaptureRequests['requestCapture'] = (source, spaceId) => {
    lastSpaceId = spaceId;
    store.dispatch(startFailureChanged(null));
    // Any app or web page can send a link, so a link never turns the microphone on.
    if (source !== 'link') {
      pendingStart = { spaceId: spaceId ?? null, requestedAtMs: clock.getTimeMs() };
      startPendingCapture();
    }
    navigateWhenReady('Capture');
  };

  function startPendingCapture(): void {
    const userId = selectUserId(store.getState());
    const workspace = selectCurrentWorkspace(store.getState());
    if (!pendingStart || !userId || !workspace) return;

    const { spaceId, requestedAtMs } = pendingStart;
    pendingStart = null;
    if (clock.getTimeMs() - requestedAtMs > START_TIMEOUT_MS) return;
    void controller.startCapture({ userId, workspaceId: workspace.id, spaceId });
  }

  const service = createService([
    watchState(store, selectCurrentWorkspace, startPendingCapture),
    captureShortcuts.onCaptureRequest(requestCapture),
  ]);
  return { ...service, requestCapture, retryCapture: () => requestCapture('button', lastSpaceId) };
}
