import { getContextRow, getOwnedContextId } from '../authorization/context-row-access.js';
import { eraseOutdatedWording } from '../citations/citation-erasure.js';
import { announceCitationChange } from '../citations/citation-events.js';
import { editPoints } from '../contexts/context-change.js';
import { Context, Point, Segment, Speaker } from '../database/entities/index.js';
import type { Transaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { BadRequestError, NotFoundError } from '../http/errors.js';
import { reindexSegment } from '../retrieval/search-index.js';
import { findOrCreateOwnerSpeaker } from '../speakers/speaker-rows.js';
import { SECTIONS_BY_TYPE, type SummarySection } from '../summarization/conversation-types.js';
import { deleteTodos } from '../todos/todo-sync.js';
import { listPointViews } from './point-view.js';
import type { NewPoint, PointChanges, PointView } from './point.schemas.js';

export function createPoint(
  dependencies: Dependencies,
  userId: string,
  contextId: string,
  { kind, section, sourceSegmentId, ...changes }: NewPoint
): Promise<PointView> {
  return editPoints(dependencies, userId, contextId, async (transaction, context) => {
    const { manager } = transaction;
    await getContextRow(manager, Segment, contextId, sourceSegmentId);
    const point = manager.create(Point, {
      contextId,
      kind,
      sourceSegmentId,
      section: kind === 'summary' ? resolveSection(context, section) : null,
      order: ((await manager.maximum(Point, 'order', { contextId, kind })) ?? -1) + 1,
    });
    if (kind === 'commitment' && changes.ownerSpeakerId === undefined) {
      point.ownerSpeakerId = (await findOrCreateOwnerSpeaker(manager, context)).id;
    }
    return savePoint(transaction, point, changes, dependencies.getNow());
  });
}

export async function updatePoint(
  dependencies: Dependencies,
  userId: string,
  pointId: string,
  changes: PointChanges
): Promise<PointView> {
  const contextId = await getOwnedContextId(
    dependencies.dataSource.manager,
    userId,
    Point,
    pointId
  );
  return editPoints(dependencies, userId, contextId, async transaction => {
    const point = await getContextRow(transaction.manager, Point, contextId, pointId);
    if (changes.text !== undefined && changes.text !== point.text) {
      await eraseTextFromAnswers(transaction, point);
    }
    return savePoint(transaction, point, changes, dependencies.getNow());
  });
}

export async function deletePoint(
  dependencies: Dependencies,
  userId: string,
  pointId: string
): Promise<void> {
  const contextId = await getOwnedContextId(
    dependencies.dataSource.manager,
    userId,
    Point,
    pointId
  );
  await editPoints(dependencies, userId, contextId, async (transaction, context) => {
    const { manager } = transaction;
    const point = await getContextRow(manager, Point, contextId, pointId);
    if (point.kind === 'summary') {
      const dismissedSegmentIds = [...context.dismissedSegmentIds, point.sourceSegmentId];
      await manager.update(Context, contextId, { dismissedSegmentIds });
    }
    // The cascade alone would remove the to-do without invalidating the Team lists.
    await deleteTodos(transaction, contextId);
    await manager.delete(Point, pointId);
    await reindexSegment(manager, point.sourceSegmentId);
    await eraseTextFromAnswers(transaction, point);
  });
}

async function eraseTextFromAnswers(transaction: Transaction, point: Point): Promise<void> {
  await eraseOutdatedWording(transaction, [point.sourceSegmentId]);
  await announceCitationChange(transaction, point.contextId);
}

function resolveSection(context: Context, section: SummarySection | undefined): SummarySection {
  const sections = SECTIONS_BY_TYPE[context.type];
  if (section && !sections.includes(section)) {
    const message = `section ${section} does not exist in type ${context.type}`;
    throw new BadRequestError('invalid_section', message);
  }
  return section ?? sections[0];
}

async function savePoint(
  transaction: Transaction,
  point: Point,
  { text, done, dueDate, ownerSpeakerId }: PointChanges,
  now: Date
): Promise<PointView> {
  const { manager } = transaction;
  if (point.kind !== 'commitment' && (done || dueDate || ownerSpeakerId)) {
    const message = `done, dueDate and ownerSpeakerId require kind commitment, got ${point.kind}`;
    throw new BadRequestError('not_a_commitment', message);
  }
  if (ownerSpeakerId) {
    await getContextRow(manager, Speaker, point.contextId, ownerSpeakerId);
  }
  const isTextChanged = text !== undefined && text !== point.text;
  if (isTextChanged) {
    point.text = text;
    point.editedAt = now;
  }
  if (done !== undefined) {
    point.doneAt = done ? (point.doneAt ?? now) : null;
  }
  // `merge` skips undefined values.
  await manager.save(manager.merge(Point, point, { dueDate, ownerSpeakerId }));
  if (isTextChanged) {
    await reindexSegment(manager, point.sourceSegmentId);
  }

  const view = (await listPointViews(manager, point.contextId)).find(({ id }) => id === point.id);
  if (!view) {
    throw new NotFoundError('point', point.id);
  }
  return view;
}
