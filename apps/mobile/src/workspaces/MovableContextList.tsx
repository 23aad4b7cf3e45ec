import type { ReactElement } from 'react';

import type { ContextListItem } from '../api/api.generated';
import type { PagedList } from '../api/paging';
import { ContextCheckboxRow } from '../contexts/list/ContextCheckboxRow';
import { Button, EmptyState, ListSkeleton, PanelList, QueryView } from '../design';

interface MovableContextListProps {
  list: PagedList<ContextListItem>;
  selectedIds: string[];
  onToggle: (contextId: string) => void;
  onChangeSource: () => void;
}

export function MovableContextList({
  list,
  selectedIds,
  onToggle,
  onChangeSource,
}: MovableContextListProps): ReactElement {
  function renderRow(context: ContextListItem): ReactElement {
    const isChecked = selectedIds.includes(context.id);
    return <ContextCheckboxRow context={context} isChecked={isChecked} onToggle={onToggle} />;
  }

  const emptyState = (
    <EmptyState
      illustration="waveform"
      title="Nothing to move"
      message="You haven’t captured a conversation in this workspace."
      action={<Button label="Move from another one" onPress={onChangeSource} />}
    />
  );

  return (
    <QueryView
      query={list}
      skeleton={<ListSkeleton hasLabel={false} />}
      isEmpty={contexts => contexts.length === 0}
      emptyState={emptyState}
    >
      {contexts => (
        <PanelList
          sections={[{ key: 'contexts', data: contexts }]}
          getKey={context => context.id}
          renderRow={renderRow}
          onRefresh={list.refetch}
          onEndReached={list.loadMore}
          isLoadingMore={list.isLoadingMore}
        />
      )}
    </QueryView>
  );
}
