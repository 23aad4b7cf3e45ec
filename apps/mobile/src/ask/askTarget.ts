import type { AskScope } from '../api/api.generated';

/** What a question is about: a whole workspace, or the Space or context `scopeId`. */
export interface AskTarget {
  workspaceId: string;
  scope: AskScope;
  scopeId?: string;
}
