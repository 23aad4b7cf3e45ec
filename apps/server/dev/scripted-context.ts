import { Context } from '../src/database/entities/index.js';
import { runTransaction } from '../src/database/transaction.js';
import type { Dependencies } from '../src/dependencies.js';
import { summarizeContext } from '../src/processing/summarization.service.js';
import { storeTranscript } from '../src/processing/transcript-store.js';
import type { Summarizer, TranscriptSegment } from '../src/summarization/summarization.types.js';
import { createScriptedTranscript } from './scripted-transcript.js';

export type ScriptedContextFields = Partial<Context> &
  Pick<Context, 'ownerId' | 'workspaceId' | 'startedAt' | 'timeZone'>;

/** Stores a written transcript, runs the summary step in this process, and returns the context id. */
export async function createScriptedContext(
  dependencies: Dependencies & { summarizer: Summarizer },
  fields: ScriptedContextFields,
  script: TranscriptSegment[]
): Promise<string> {
  const transcript = createScriptedTranscript(script);
  const durationSec = Math.ceil((transcript.segments.at(-1)?.endMs ?? 0) / 1000);
  const contextId = await runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    const context = await manager.save(
      manager.create(Context, { source: 'transcript_import', durationSec, ...fields })
    );
    await storeTranscript(transaction, context, transcript);
    return context.id;
  });
  await summarizeContext(dependencies, { contextId });
  return contextId;
}
