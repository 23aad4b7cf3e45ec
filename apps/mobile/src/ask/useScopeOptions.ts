import { skipToken } from '@reduxjs/toolkit/query';

import { useGetContextQuery, useListSpacesQuery, type ContextListItem } from '../api/api.generated';
import { useRecentContexts } from '../contexts/list/useRecentContexts';
import {
  conversationTypeStyles,
  formatCount,
  formatDay,
  type IconName,
  type SoftColorName,
} from '../design';
import { assignSpaceColors } from '../spaces/spaceColors';
import { useTodayMs } from '../state/useTodayMs';
import type { AskTarget } from './askTarget';

const RECENT_CONTEXT_COUNT = 5;

interface ScopeOption extends Omit<AskTarget, 'workspaceId'> {
  group?: string;
  label: string;
  detail: string;
  icon: IconName;
  color?: SoftColorName;
}

const ALL_OPTION: ScopeOption = {
  scope: 'all',
  label: 'All',
  detail: 'The whole workspace',
  icon: 'layers-outline',
  color: 'green',
};

/** The workspace, the Spaces that hold contexts, and the recent contexts. Includes `target`. */
export function useScopeOptions(target: AskTarget): ScopeOption[] {
  const spaceOptions = useSpaceOptions(target);
  const contextOptions = useContextOptions(target);
  return [ALL_OPTION, ...spaceOptions, ...contextOptions];
}

function useSpaceOptions({ workspaceId, scopeId }: AskTarget): ScopeOption[] {
  const spaces = useListSpacesQuery({ workspaceId }).currentData?.items ?? [];
  const colorsById = assignSpaceColors(spaces);
  return spaces
    .filter(({ id, contextCount }) => contextCount > 0 || id === scopeId)
    .map(({ id, name, contextCount }) => ({
      scope: 'space',
      scopeId: id,
      group: 'Spaces',
      label: name,
      detail: formatCount(contextCount, 'context'),
      icon: 'folder-outline',
      color: colorsById.get(id),
    }));
}

function useContextOptions({ workspaceId, scope, scopeId }: AskTarget): ScopeOption[] {
  const todayMs = useTodayMs();
  const recentContexts = useRecentContexts(workspaceId) ?? [];
  const { currentData: selectedContext } = useGetContextQuery(
    scope === 'context' && scopeId ? { id: scopeId } : skipToken
  );
  const otherContexts = recentContexts
    .filter(({ id, status }) => status === 'ready' && id !== selectedContext?.id)
    .slice(0, RECENT_CONTEXT_COUNT);
  const contexts = selectedContext ? [selectedContext, ...otherContexts] : otherContexts;
  return contexts.map(context => toContextOption(context, todayMs));
}

function toContextOption(
  { id, title, type, startedAt, timeZone }: ContextListItem,
  todayMs: number
): ScopeOption {
  return {
    ...conversationTypeStyles[type],
    scope: 'context',
    scopeId: id,
    group: 'Recent conversations',
    label: title,
    detail: formatDay(startedAt, todayMs, timeZone),
  };
}
