import { In, IsNull, Not, type EntityManager } from 'typeorm';

import { announceContextChange } from '../contexts/context-change.js';
import { lockContext } from '../contexts/context-lock.js';
import { Context, Point } from '../database/entities/index.js';
import { insertRows } from '../database/insert-rows.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import type { WorkerDependencies } from '../jobs/job.js';
import { indexContext } from '../retrieval/search-index.js';
import { MAX_POINT_COUNT, SECTIONS_BY_TYPE } from '../summarization/conversation-types.js';
import type { RegenerationPayload } from './processing.queues.js';
import { loadTranscript, toSummaryInput } from './summary-input.js';
import { toPointRows } from './summary-points.js';

/** Replaces the unedited summary points after a type change. Decisions and commitments stay. */
export async function regenerateSummary(
  dependencies: WorkerDependencies,
  payload: RegenerationPayload
): Promise<void> {
  const { contextId, type } = payload;
  const { manager } = dependencies.dataSource;
  const context = await manager.findOneBy(Context, { id: contextId, type, isSummaryPending: true });
  const transcript = await loadTranscript(manager, contextId);
  if (!context || transcript.segments.length === 0) {
    return keepSummary(dependencies, payload);
  }
  const summary = await dependencies.summarizer.summarizeConversation({
    ...toSummaryInput(context, transcript),
    type,
  });
  const points = toPointRows(contextId, summary, transcript).filter(row => row.kind === 'summary');
  await completeRegeneration(dependencies, payload, points);
}

/** Ends a type change without new points; the existing ones move to the new type's sections. */
export function keepSummary(
  dependencies: Dependencies,
  payload: RegenerationPayload
): Promise<void> {
  return completeRegeneration(dependencies, payload, null);
}

function completeRegeneration(
  dependencies: Dependencies,
  { contextId, type }: RegenerationPayload,
  generatedPoints: Partial<Point>[] | null
): Promise<void> {
  return runTransaction(dependencies, async transaction => {
    const { manager } = transaction;
    const context = await lockContext(manager, { id: contextId, type, isSummaryPending: true });
    if (!context) {
      return;
    }
    if (generatedPoints) {
      await replaceUneditedPoints(manager, context, generatedPoints);
      await indexContext(manager, contextId);
    }
    const sections = SECTIONS_BY_TYPE[type];
    await manager.update(
      Point,
      { contextId, section: Not(In(sections)) },
      { section: sections[0] }
    );
    await manager.update(Context, contextId, { isSummaryPending: false });
    await announceContextChange(transaction, contextId);
  });
}

async function replaceUneditedPoints(
  manager: EntityManager,
  context: Context,
  generatedPoints: Partial<Point>[]
): Promise<void> {
  const summaryPoints = { contextId: context.id, kind: 'summary' } as const;
  await manager.delete(Point, { ...summaryPoints, editedAt: IsNull() });
  const editedPoints = await manager.findBy(Point, summaryPoints);
  const excludedSegmentIds = new Set<string | undefined>([
    ...context.dismissedSegmentIds,
    ...editedPoints.map(point => point.sourceSegmentId),
  ]);
  const newPoints = generatedPoints
    .filter(point => !excludedSegmentIds.has(point.sourceSegmentId))
    .slice(0, Math.max(MAX_POINT_COUNT - editedPoints.length, 0));
  await insertRows(manager, Point, newPoints);
}
