import { api } from '../../api/api.generated';
import type { ServiceContext } from '../../state/service';
import { getChunkCount, type CaptureManifest } from '../manifest';
import type { ManifestStore } from '../manifestStore';
import { uploadChunk } from './uploadChunk';
import { handleUploadError, type StepResult } from './uploadErrors';
import type { UploadStep } from './uploadPlan';

const UNTRACKED = { track: false };

interface StepContext extends ServiceContext {
  manifestStore: ManifestStore;
  manifest: CaptureManifest;
}

/** Sends one request and records its result in the manifest. */
export async function runUploadStep(context: StepContext, step: UploadStep): Promise<StepResult> {
  try {
    if (step.kind === 'send_chunk') return await sendChunk(context, step.chunkIndex);
    return await STEP_HANDLERS[step.kind](context);
  } catch (error) {
    return handleUploadError(context.manifestStore, context.manifest.contextId, error);
  }
}

const STEP_HANDLERS = {
  create: createContext,
  send_details: sendDetails,
  finish: finishContext,
  check_status: checkStatus,
  delete: deleteContext,
};

async function createContext({ store, manifestStore, manifest }: StepContext): Promise<StepResult> {
  const { contextId: id, workspaceId, startedAt, timeZone, details } = manifest;
  const newContext = { id, workspaceId, startedAt, timeZone, ...details };
  await store.dispatch(api.endpoints.createContext.initiate({ newContext }, UNTRACKED)).unwrap();
  // A server that lost a finished context needs finish again, and then names the missing chunks.
  if (manifest.stage === 'processing')
    await manifestStore.updateManifest(id, { stage: 'uploading' });
  await manifestStore.updateManifest(id, { isCreatedOnServer: true });
  return 'continue';
}

async function sendDetails({ store, manifestStore, manifest }: StepContext): Promise<StepResult> {
  const { contextId: id, details } = manifest;
  const contextChanges = { ...details, isPrivate: details.isPrivate ?? undefined };
  const request = api.endpoints.updateContext.initiate({ id, contextChanges }, UNTRACKED);
  await store.dispatch(request).unwrap();
  await manifestStore.updateManifest(id, {
    hasUnsentDetails: manifestStore.getManifest(id)?.details !== details,
  });
  return 'continue';
}

async function sendChunk(context: StepContext, chunkIndex: number): Promise<StepResult> {
  const { store, manifestStore } = context;
  const { contextId, sentChunkIndexes } = context.manifest;
  await store.dispatch(uploadChunk(contextId, chunkIndex));
  await manifestStore.updateManifest(contextId, {
    sentChunkIndexes: [...sentChunkIndexes, chunkIndex],
  });
  return 'continue';
}

async function finishContext({ store, manifestStore, manifest }: StepContext): Promise<StepResult> {
  const id = manifest.contextId;
  const body = { chunkCount: getChunkCount(manifest) };
  const request = api.endpoints.finishContext.initiate({ id, body }, UNTRACKED);
  const { status, missingChunkIndexes } = await store.dispatch(request).unwrap();

  if (missingChunkIndexes.length > 0) {
    const isReceived = (chunkIndex: number): boolean => !missingChunkIndexes.includes(chunkIndex);
    await manifestStore.updateManifest(id, {
      sentChunkIndexes: manifest.sentChunkIndexes.filter(isReceived),
    });
    return 'continue';
  }
  if (status === 'ready') await manifestStore.removeManifest(id);
  else await manifestStore.updateManifest(id, { stage: 'processing' });
  return 'wait';
}

async function checkStatus({ store, manifestStore, manifest }: StepContext): Promise<StepResult> {
  const id = manifest.contextId;
  const options = { forceRefetch: true, subscribe: false };
  const { data, error } = await store.dispatch(api.endpoints.getContext.initiate({ id }, options));
  if (error) return handleUploadError(manifestStore, id, error);
  if (data?.status === 'ready') await manifestStore.removeManifest(id);
  return 'wait';
}

async function deleteContext({ store, manifestStore, manifest }: StepContext): Promise<StepResult> {
  const id = manifest.contextId;
  await store.dispatch(api.endpoints.deleteContext.initiate({ id }, UNTRACKED)).unwrap();
  await manifestStore.removeManifest(id);
  return 'continue';
}
