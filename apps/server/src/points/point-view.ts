import type { EntityManager } from 'typeorm';

import type { PointView } from './point.schemas.js';

export function listPointViews(manager: EntityManager, contextId: string): Promise<PointView[]> {
  return manager.query(
    `SELECT point.id, point.context_id AS "contextId", point.kind, point.section, point.text,
       point."order", point.source_segment_id AS "sourceSegmentId",
       segment.start_ms AS "sourceStartMs", point.owner_speaker_id AS "ownerSpeakerId",
       COALESCE(speaker.name, speaker.label) AS "ownerName", point.due_date::text AS "dueDate",
       point.done_at IS NOT NULL AS done, point.edited_at AS "editedAt"
     FROM points point
     JOIN segments segment ON segment.id = point.source_segment_id
     LEFT JOIN speakers speaker ON speaker.id = point.owner_speaker_id
     WHERE point.context_id = $1
     ORDER BY point.kind, point.section, point."order", segment.index`,
    [contextId]
  );
}
