import { createSerialQueue } from '../state/serialQueue';
import type { ServiceContext } from '../state/service';
import { getCaptureDirectory } from './chunkFiles';
import type { CaptureManifest } from './manifest';
import {
  manifestRemoved,
  manifestSaved,
  selectManifests,
  selectManifestsById,
} from './manifestsSlice';

const KEY_PREFIX = 'capture/manifest/';

/** Keeps each manifest in the Redux store and under its own storage key. */
export interface ManifestStore {
  loadManifests(): Promise<void>;
  listManifests(): CaptureManifest[];
  getManifest(contextId: string): CaptureManifest | undefined;
  /** Persists the manifest and creates its audio directory. Rejects when the disk is full. */
  addManifest(manifest: CaptureManifest): Promise<void>;
  /** Applies `changes` synchronously, then persists them. */
  updateManifest(contextId: string, changes: Partial<CaptureManifest>): Promise<void>;
  /** Deletes the audio, then the manifest. */
  removeManifest(contextId: string): Promise<void>;
}

export function createManifestStore({ store, dependencies }: ServiceContext): ManifestStore {
  const { fileStore, keyValueStore, reportError } = dependencies;
  const enqueue = createSerialQueue();

  function getManifest(contextId: string): CaptureManifest | undefined {
    return selectManifestsById(store.getState())[contextId];
  }

  function persistManifest(manifest: CaptureManifest): Promise<void> {
    const key = KEY_PREFIX + manifest.contextId;
    return enqueue(() => keyValueStore.setItem(key, JSON.stringify(manifest)));
  }

  return {
    getManifest,
    listManifests: () => selectManifests(store.getState()),

    async loadManifests() {
      const keys = (await keyValueStore.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
      for (const json of await Promise.all(keys.map(key => keyValueStore.getItem(key)))) {
        if (json) store.dispatch(manifestSaved(JSON.parse(json) as CaptureManifest));
      }
    },

    async addManifest(manifest) {
      await fileStore.createDirectory(getCaptureDirectory(manifest.contextId));
      await persistManifest(manifest);
      store.dispatch(manifestSaved(manifest));
    },

    async updateManifest(contextId, changes) {
      const previous = getManifest(contextId);
      // A response that arrives after Discard must not restore the capture.
      if (!previous || previous.stage === 'discarded') return;
      const manifest = { ...previous, ...changes };
      store.dispatch(manifestSaved(manifest));
      // A full disk must not block the upload. A stale manifest only repeats idempotent requests.
      await persistManifest(manifest).catch(reportError);
    },

    async removeManifest(contextId) {
      store.dispatch(manifestRemoved(contextId));
      await fileStore.deletePath(getCaptureDirectory(contextId));
      await enqueue(() => keyValueStore.removeItem(KEY_PREFIX + contextId));
    },
  };
}
