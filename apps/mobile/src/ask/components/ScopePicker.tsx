import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';

import {
  useGetContextQuery,
  useListContextsQuery,
  useListSpacesQuery,
  type ContextListItem,
  type Space,
} from '../../api/api.generated';
import {
  ActionSheet,
  Chip,
  conversationTypeStyles,
  formatCount,
  formatDay,
  type IconName,
} from '../../design';
import { useTodayMs } from '../../state/useTodayMs';
import type { AskTarget } from '../askTarget';

const RECENT_CONTEXT_COUNT = 5;

type Scope = Omit<AskTarget, 'workspaceId'>;

interface ScopeOption extends Scope {
  label: string;
  detail?: string;
  icon: IconName;
}

const ALL_OPTION: ScopeOption = {
  scope: 'all',
  label: 'All',
  detail: 'Every conversation in this workspace',
  icon: 'layers-outline',
};

interface ScopePickerProps {
  target: AskTarget;
  onChange: (scope: Scope) => void;
}

/** The header chip that shows what Ask looks in, and its sheet. */
export function ScopePicker({ target, onChange }: ScopePickerProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const options = useScopeOptions(target);
  const selected = options.find(option => option.scopeId === target.scopeId);
  const selectedLabel =
    selected?.label ?? (target.scope === 'space' ? 'This Space' : 'This conversation');
  const actions = options.map(({ scope, scopeId, ...appearance }) => ({
    ...appearance,
    key: scopeId ?? scope,
    isSelected: scopeId === target.scopeId,
    onPress: () => onChange({ scope, scopeId }),
  }));

  return (
    <>
      <Chip
        variant="tonal"
        icon={selected?.icon}
        trailingIcon="chevron-down"
        label={selectedLabel}
        accessibilityLabel={`Look in: ${selectedLabel}`}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title="Look in"
        actions={actions}
      />
    </>
  );
}

function useScopeOptions({ workspaceId, scope, scopeId }: AskTarget): ScopeOption[] {
  const todayMs = useTodayMs();
  const spaces = useListSpacesQuery({ workspaceId }).currentData?.items ?? [];
  const recent =
    useListContextsQuery({ workspaceId, limit: RECENT_CONTEXT_COUNT }).currentData?.items ?? [];
  const current = useGetContextQuery(
    scope === 'context' && scopeId ? { id: scopeId } : skipToken
  ).currentData;
  const others = recent.filter(({ id, status }) => status === 'ready' && id !== current?.id);
  const contexts = current ? [current, ...others] : others;
  return [
    ALL_OPTION,
    ...spaces.map(toSpaceOption),
    ...contexts.map(context => toContextOption(context, todayMs)),
  ];
}

function toSpaceOption({ id, name, contextCount }: Space): ScopeOption {
  return {
    scope: 'space',
    scopeId: id,
    label: name,
    detail: formatCount(contextCount, 'context'),
    icon: 'folder-outline',
  };
}

function toContextOption(
  { id, title, type, startedAt, timeZone }: ContextListItem,
  todayMs: number
): ScopeOption {
  return {
    scope: 'context',
    scopeId: id,
    label: title,
    detail: formatDay(startedAt, todayMs, timeZone),
    icon: conversationTypeStyles[type].icon,
  };
}
