import type { ReactElement } from 'react';

import type { Space } from '../api/api.generated';
import { usePagedList } from '../api/paging';
import { ContextCheckboxRow } from '../contexts/list/ContextCheckboxRow';
import { useListContextPagesInfiniteQuery } from '../contexts/list/contextPagesApi';
import { Button, ListSkeleton, Panel, QueryView, Text } from '../design';

interface ContextPickerProps {
  space: Space;
  selectedIds: ReadonlySet<string>;
  onToggle: (contextId: string) => void;
}

/** The user's own contexts that are not in `space`. */
export function ContextPicker({ space, selectedIds, onToggle }: ContextPickerProps): ReactElement {
  const { workspaceId } = space;
  const list = usePagedList(useListContextPagesInfiniteQuery({ workspaceId, isOwned: 'true' }));
  const contexts = list.currentData?.filter(context => context.spaceId !== space.id) ?? [];

  return (
    <>
      <QueryView
        query={list}
        skeleton={<ListSkeleton rowCount={3} hasLabel={false} hasGutter={false} />}
        isEmpty={() => contexts.length === 0}
        emptyState={
          <Text color="textSecondary" align="center">
            No recent conversations to add
          </Text>
        }
      >
        {() => (
          <Panel>
            {contexts.map(context => (
              <ContextCheckboxRow
                key={context.id}
                context={context}
                isChecked={selectedIds.has(context.id)}
                onToggle={onToggle}
              />
            ))}
          </Panel>
        )}
      </QueryView>
      {list.hasMore && (
        <Button
          label="Show earlier"
          variant="text"
          isLoading={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </>
  );
}
