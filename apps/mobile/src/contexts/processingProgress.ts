import type { ContextListItem } from '../api/api.generated';

/** From 0 to 1. The summary is one further step after the last chunk. */
export function getProcessingProgress(context: ContextListItem): number {
  return context.processedChunkCount / ((context.chunkCount ?? context.receivedChunkCount) + 1);
}
