import type { EntityManager } from 'typeorm';

import { getContextRow, getOwnedContextId } from '../authorization/context-row-access.js';
import { assertContextReady, editContext } from '../contexts/context-change.js';
import { Context, Point, Segment, Speaker } from '../database/entities/index.js';
import type { Dependencies } from '../dependencies.js';
import { BadRequestError, NotFoundError } from '../http/errors.js';
import { indexContext } from '../retrieval/search-index.js';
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
  return editContext(dependencies, userId, contextId, async ({ manager }, context) => {
    assertContextReady(context);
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
    return savePoint(manager, point, changes, dependencies.getNow());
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
  return editContext(dependencies, userId, contextId, async ({ manager }) => {
    const point = await getContextRow(manager, Point, contextId, pointId);
    return savePoint(manager, point, changes, dependencies.getNow());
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
  await editContext(dependencies, userId, contextId, async (transaction, context) => {
    const { manager } = transaction;
    const point = await getContextRow(manager, Point, contextId, pointId);
    if (point.kind === 'summary') {
      const dismissedSegmentIds = [...context.dismissedSegmentIds, point.sourceSegmentId];
      await manager.update(Context, contextId, { dismissedSegmentIds });
    }
    // The cascade alone would remove the to-do without invalidating the Team lists.
    await deleteTodos(transaction, contextId);
    await manager.delete(Point, pointId);
    await indexContext(manager, contextId);
  });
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
  manager: EntityManager,
  point: Point,
  { text, done, dueDate, ownerSpeakerId }: PointChanges,
  now: Date
): Promise<PointView> {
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
    await indexContext(manager, point.contextId);
  }

  const view = (await listPointViews(manager, point.contextId)).find(({ id }) => id === point.id);
  if (!view) {
    throw new NotFoundError('point', point.id);
  }
  return view;
}
