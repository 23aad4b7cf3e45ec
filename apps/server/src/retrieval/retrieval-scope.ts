import { buildReadableCondition } from '../authorization/context-access.js';
import type { ConversationType } from '../summarization/conversation-types.js';

export interface AgentAccess {
  kind: 'agent';
  memberId: string;
  askerId: string;
  participantIds: string[];
  /** True when the member has auto-reply on, or mentioned their own agent. */
  hasConsent: boolean;
}

export type Access = { kind: 'asker'; askerId: string } | AgentAccess;

/** The contexts that a retrieval may read. Each optional field narrows it. */
export interface RetrievalScope {
  workspaceId: string;
  access: Access;
  spaceId?: string;
  contextIds?: string[];
  contextType?: ConversationType;
  startedRange?: { start: string; end: string } | null;
}

/** Adds a value to a statement's parameters, and returns its placeholder. */
export type BindParameter = (value: unknown) => string;

/** Returns the user from whose contexts an answer comes. */
export function getSourceUserId(access: Access): string {
  return access.kind === 'agent' ? access.memberId : access.askerId;
}

/** Builds the SQL condition of `scope` on the table alias `context`. */
export function buildScopeCondition(scope: RetrievalScope, bind: BindParameter): string {
  const { access, spaceId, contextIds, contextType, startedRange } = scope;
  return [
    `context.workspace_id = ${bind(scope.workspaceId)}`,
    buildReadableCondition('context', bind(getSourceUserId(access))),
    access.kind === 'agent' && buildAgentCondition(access, bind),
    spaceId && `context.space_id = ${bind(spaceId)}`,
    contextIds && `context.id = ANY (${bind(contextIds)})`,
    contextType && `context.type = ${bind(contextType)}`,
    startedRange &&
      `context.started_at BETWEEN ${bind(startedRange.start)} AND ${bind(startedRange.end)}`,
  ]
    .filter(Boolean)
    .join(' AND ');
}

function buildAgentCondition(access: AgentAccess, bind: BindParameter): string {
  const isReadableByAll = `NOT EXISTS (
    SELECT 1 FROM unnest(${bind([access.askerId, ...access.participantIds])}::uuid[]) participant(id)
    WHERE NOT ${buildReadableCondition('context', 'participant.id')}
  )`;
  return access.hasConsent
    ? `(${buildQuotableCondition(bind(access.memberId))} OR ${isReadableByAll})`
    : isReadableByAll;
}

/** The contexts that a consenting member's agent may quote to anyone. */
export function buildQuotableCondition(memberIdSql: string): string {
  return `(context.owner_id = ${memberIdSql} AND NOT context.is_private)`;
}
