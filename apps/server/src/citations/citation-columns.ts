/**
 * Selects the fields of `citationSchema`, except `canOpen`, from the aliases `context`, `segment`
 * and `speaker`. `viewerIdSql` is a placeholder, never user input.
 */
export function buildCitationColumns(viewerIdSql: string): string {
  return `context.id AS "contextId", segment.id AS "segmentId", segment.text AS quote,
    COALESCE(speaker.name, speaker.label) AS "speakerName",
    speaker.user_id IS NOT DISTINCT FROM ${viewerIdSql} AS "isViewerSpeaking",
    segment.start_ms AS "startMs", context.title AS "contextTitle", context.type AS "contextType",
    context.started_at AS "contextStartedAt"`;
}
