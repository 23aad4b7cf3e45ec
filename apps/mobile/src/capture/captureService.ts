import { selectUserId } from '../auth/authSlice';
import { createService, type Service, type ServiceContext } from '../state/service';
import { createCaptureController, type CaptureController } from './captureController';
import { startCaptureGuards } from './captureGuards';
import { navigateAfterCapture } from './captureNavigation';
import { restoreCapturePreferences } from './capturePreferences';
import { startCaptureRequests, type CaptureRequests } from './captureRequests';
import { createCaptureStorage } from './captureStorage';
import { startIndicatorSync } from './indicatorSync';
import type { CaptureDetails } from './manifest';
import { createManifestStore } from './manifestStore';
import { createLevelHistory, type LevelHistory } from './recording/levelHistory';
import { selectActiveManifest } from './selectors';
import { startUploadQueue } from './upload/uploadQueue';

export interface CaptureService
  extends
    Service,
    CaptureRequests,
    Pick<CaptureController, 'pauseCapture' | 'resumeCapture' | 'stopCapture' | 'discardCapture'> {
  levels: LevelHistory;
  updateDetails: (contextId: string, changes: Partial<CaptureDetails>) => Promise<void>;
  retryUpload: (contextId: string) => Promise<void>;
  moveUpload: (contextId: string, workspaceId: string) => Promise<void>;
  discardUpload: (contextId: string) => Promise<void>;
  /** Deletes the captures of a deleted account from this device, the current one included. */
  eraseUserAudio: (userId: string) => Promise<void>;
}

export function startCaptureService(context: ServiceContext): CaptureService {
  const { store, dependencies } = context;
  const levels = createLevelHistory();
  const manifestStore = createManifestStore(context);
  const uploadQueue = startUploadQueue(context, manifestStore);
  const storage = createCaptureStorage(context, manifestStore, uploadQueue.flush);
  const controller = createCaptureController(context, { storage, levels, onEnded: handleEnd });
  const requests = startCaptureRequests(context, controller);

  function handleEnd(savedContextId: string | null): void {
    const ownerId =
      savedContextId === null ? undefined : manifestStore.getManifest(savedContextId)?.userId;
    navigateAfterCapture(ownerId === selectUserId(store.getState()) ? savedContextId : null);
  }

  store.dispatch(restoreCapturePreferences()).catch(dependencies.reportError);

  return {
    ...createService([
      controller.dispose,
      requests.dispose,
      uploadQueue.dispose,
      startIndicatorSync(context, controller).dispose,
      startCaptureGuards(context, controller).dispose,
    ]),
    levels,
    pauseCapture: controller.pauseCapture,
    resumeCapture: controller.resumeCapture,
    stopCapture: controller.stopCapture,
    discardCapture: controller.discardCapture,
    requestCapture: requests.requestCapture,
    retryCapture: requests.retryCapture,
    updateDetails: storage.updateDetails,
    discardUpload: storage.discardCapture,
    retryUpload: contextId => storage.updateCapture(contextId, { rejection: null }),

    async moveUpload(contextId, workspaceId) {
      await storage.updateDetails(contextId, { spaceId: null });
      const changes = { workspaceId, isCreatedOnServer: false, rejection: null };
      await storage.updateCapture(contextId, changes);
    },

    async eraseUserAudio(userId) {
      const isUserCapturing = selectActiveManifest(store.getState())?.userId === userId;
      if (isUserCapturing) await controller.discardCapture();
      for (const manifest of manifestStore.listManifests()) {
        if (manifest.userId === userId) await manifestStore.removeManifest(manifest.contextId);
      }
    },
  };
}
