import { DateTime } from 'luxon';

import type { ServiceContext } from '../state/service';
import { MIN_CAPTURE_BYTES } from './audioFormat';
import { outcomeAdded, type StopReason } from './captureSlice';
import { finalizeChunkFiles, getCaptureDirectory } from './chunkFiles';
import type { CaptureDetails, CaptureManifest } from './manifest';
import type { ManifestStore } from './manifestStore';

export interface CaptureTarget {
  userId: string;
  workspaceId: string;
  spaceId: string | null;
}

/** Every change that recording or the user makes to a capture on this device. */
export interface CaptureStorage {
  /** Loads the manifests, and finalizes a capture that the last process left unfinished. */
  restoreCaptures: () => Promise<void>;
  /** Resolves to the new context id. */
  createCapture: (target: CaptureTarget) => Promise<string>;
  /** Saves `changes`, and lets the upload queue act on them at once. */
  updateCapture: (contextId: string, changes: Partial<CaptureManifest>) => Promise<void>;
  updateDetails: (contextId: string, changes: Partial<CaptureDetails>) => Promise<void>;
  /** Queues what is on disk for upload. Resolves to false when it was too short to keep. */
  finalizeCapture: (contextId: string, reason: StopReason) => Promise<boolean>;
  discardCapture: (contextId: string) => Promise<void>;
}

export function createCaptureStorage(
  { store, dependencies }: ServiceContext,
  manifestStore: ManifestStore,
  flushUploads: () => void
): CaptureStorage {
  const { clock, fileStore, generateId } = dependencies;

  function updateCapture(contextId: string, changes: Partial<CaptureManifest>): Promise<void> {
    const persistence = manifestStore.updateManifest(contextId, changes);
    flushUploads();
    return persistence;
  }

  async function discardCapture(contextId: string): Promise<void> {
    // No request precedes the first chunk or Stop, so the server has nothing to delete.
    if (manifestStore.getManifest(contextId)?.byteCount === 0)
      return manifestStore.removeManifest(contextId);
    await updateCapture(contextId, { stage: 'discarded' });
    await fileStore.deletePath(getCaptureDirectory(contextId));
  }

  async function finalizeCapture(contextId: string, reason: StopReason): Promise<boolean> {
    const byteCount = await finalizeChunkFiles(fileStore, contextId);
    const isSaved = byteCount >= MIN_CAPTURE_BYTES;
    const userId = manifestStore.getManifest(contextId)?.userId;
    if (userId && (reason !== 'user' || !isSaved)) {
      store.dispatch(outcomeAdded({ contextId, userId, reason, isSaved }));
    }
    if (isSaved) await updateCapture(contextId, { stage: 'uploading', byteCount });
    else await discardCapture(contextId);
    return isSaved;
  }

  return {
    updateCapture,
    discardCapture,
    finalizeCapture,

    async restoreCaptures() {
      await manifestStore.loadManifests();
      flushUploads();
      for (const { contextId, stage } of manifestStore.listManifests()) {
        if (stage === 'recording') await finalizeCapture(contextId, 'crash');
      }
    },

    async createCapture({ userId, workspaceId, spaceId }) {
      const contextId = generateId();
      await manifestStore.addManifest({
        contextId,
        userId,
        workspaceId,
        startedAt: new Date(clock.getTimeMs()).toISOString(),
        timeZone: DateTime.local().zoneName,
        details: { spaceId, isPrivate: null, note: '' },
        hasUnsentDetails: false,
        isCreatedOnServer: false,
        stage: 'recording',
        byteCount: 0,
        sentChunkIndexes: [],
        rejection: null,
      });
      return contextId;
    },

    async updateDetails(contextId, changes) {
      const manifest = manifestStore.getManifest(contextId);
      if (!manifest) return;
      const details = { ...manifest.details, ...changes };
      await manifestStore.updateManifest(contextId, { details, hasUnsentDetails: true });
    },
  };
}
