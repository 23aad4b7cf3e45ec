import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ContextListItem } from '../api/api.generated';
import { usePagedList } from '../api/paging';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { useListContextPagesInfiniteQuery } from '../contexts/list/contextPagesApi';
import {
  Button,
  CheckboxMark,
  EmptyState,
  formatCount,
  PanelList,
  QueryView,
  Screen,
  spacing,
  StackHeader,
} from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { DatedContextRow } from '../sharing/DatedContextRow';
import { ChooseWorkspaceButton } from '../workspaces/ChooseWorkspaceButton';
import { MoveToWorkspaceSheet } from '../workspaces/MoveToWorkspaceSheet';
import { useContextSelection } from '../workspaces/useContextSelection';

export function MoveContextsScreen({ navigation }: RootScreenProps<'MoveContexts'>): ReactElement {
  const { id: workspaceId, name } = useCurrentWorkspace();
  const list = usePagedList(useListContextPagesInfiniteQuery({ workspaceId, isOwned: 'true' }));
  const { contextIds, isAllSelected, isSelectingAll, toggleId, toggleAll } =
    useContextSelection(list);
  const [isMoving, setIsMoving] = useState(false);
  const hasContexts = Boolean(list.currentData?.length);
  const hasSelection = contextIds.length > 0;

  function renderRow(context: ContextListItem): ReactElement {
    const isChecked = contextIds.includes(context.id);
    return (
      <DatedContextRow
        context={context}
        role="checkbox"
        aria-checked={isChecked}
        trailing={<CheckboxMark isChecked={isChecked} />}
        onPress={() => toggleId(context.id)}
      />
    );
  }

  const selectAllButton = (
    <Button
      label={isAllSelected ? 'Clear' : 'Select all'}
      variant="text"
      isLoading={isSelectingAll}
      onPress={toggleAll}
    />
  );
  const emptyState = (
    <EmptyState
      illustration="waveform"
      title="Nothing to move"
      message="You can move the conversations you captured. Switch to the workspace that holds them."
      action={<ChooseWorkspaceButton />}
    />
  );

  return (
    <Screen>
      <StackHeader
        title="Move contexts"
        subtitle={`From ${name}`}
        trailing={hasContexts && selectAllButton}
      />
      <QueryView query={list} isEmpty={() => !hasContexts} emptyState={emptyState}>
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
      {hasContexts && (
        <Button
          label={
            hasSelection
              ? `Move ${formatCount(contextIds.length, 'context')}`
              : 'Choose what to move'
          }
          isDisabled={!hasSelection}
          onPress={() => setIsMoving(true)}
          style={styles.moveButton}
        />
      )}
      <MoveToWorkspaceSheet
        isVisible={isMoving}
        onClose={() => setIsMoving(false)}
        workspaceId={workspaceId}
        contextIds={contextIds}
        onMoved={() => navigation.goBack()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  moveButton: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
});
