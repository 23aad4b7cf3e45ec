import { selectSessionToken, selectUserId } from '../../auth/authSlice';
import { createService, type Service, type ServiceContext } from '../../state/service';
import { watchState } from '../../state/watchState';
import { uploadAttempted } from '../captureSlice';
import type { CaptureManifest } from '../manifest';
import type { ManifestStore } from '../manifestStore';
import { planUploadStep, type UploadStep } from './uploadPlan';
import { runUploadStep } from './uploadSteps';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface UploadQueue extends Service {
  /** Sends whatever is pending now, without waiting for the retry delay. */
  flush: () => void;
}

/** Sends the signed-in user's captures one request at a time, the newest capture first. */
export function startUploadQueue(
  context: ServiceContext,
  manifestStore: ManifestStore
): UploadQueue {
  const { store } = context;
  const { appLifecycle, networkMonitor, reportError, socket } = context.dependencies;
  /** Captures that wait for the retry timer or an event, so that they block no other capture. */
  const deferredIds = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isOnline = false;
  let isDraining = false;

  function findTask(): { manifest: CaptureManifest; step: UploadStep } | null {
    if (!isOnline) return null;
    const userId = selectUserId(store.getState());
    for (const manifest of manifestStore.listManifests()) {
      if (manifest.userId !== userId || deferredIds.has(manifest.contextId)) continue;
      const step = planUploadStep(manifest);
      if (step) return { manifest, step };
    }
    return null;
  }

  async function drainQueue(): Promise<void> {
    if (isDraining) return;
    isDraining = true;
    for (let task = findTask(); task; task = findTask()) {
      const { manifest, step } = task;
      const { contextId } = manifest;
      // Deferring before the request lets a flush that arrives during the request take effect.
      deferredIds.add(contextId);
      const result = await runUploadStep({ ...context, manifestStore, manifest }, step).catch(
        reportError
      );
      if (result === 'continue') deferredIds.delete(contextId);
      if (result === 'retry') scheduleRetry();
      store.dispatch(uploadAttempted({ contextId, hasFailed: result === 'retry' }));
    }
    if (retryTimer === undefined) retryDelayMs = FIRST_RETRY_DELAY_MS;
    isDraining = false;
  }

  function scheduleRetry(): void {
    if (retryTimer !== undefined || !isOnline) return;
    retryTimer = setTimeout(flushQueue, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function flushQueue(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    deferredIds.clear();
    void drainQueue();
  }

  function checkProcessingContexts(): void {
    for (const { contextId, stage } of manifestStore.listManifests()) {
      if (stage === 'processing') deferredIds.delete(contextId);
    }
    void drainQueue();
  }

  const service = createService([
    watchState(store, selectSessionToken, flushQueue),
    networkMonitor.subscribe(isNetworkAvailable => {
      isOnline = isNetworkAvailable;
      flushQueue();
    }),
    appLifecycle.subscribe(isForeground => {
      if (isForeground) flushQueue();
    }),
    socket.onConnectionChange(isConnected => {
      if (isConnected) flushQueue();
    }),
    socket.onEvent('cache:invalidate', ({ tags }) => {
      if (tags.includes('Contexts')) checkProcessingContexts();
    }),
    () => {
      isOnline = false;
      clearTimeout(retryTimer);
    },
  ]);
  return { ...service, flush: flushQueue };
}
