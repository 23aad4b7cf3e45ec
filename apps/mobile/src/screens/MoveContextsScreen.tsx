import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagedList } from '../api/paging';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { useListContextPagesInfiniteQuery } from '../contexts/list/contextPagesApi';
import { Button, Chip, formatCount, Screen, spacing, StackHeader } from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { useOverlays } from '../state/useOverlays';
import { MovableContextList } from '../workspaces/MovableContextList';
import { MoveToWorkspaceSheet } from '../workspaces/MoveToWorkspaceSheet';
import { useContextSelection } from '../workspaces/useContextSelection';
import { WorkspacePickerSheet } from '../workspaces/WorkspacePickerSheet';

export function MoveContextsScreen({ navigation }: RootScreenProps<'MoveContexts'>): ReactElement {
  const [{ id: workspaceId, name }, setSource] = useState(useCurrentWorkspace());
  const list = usePagedList(useListContextPagesInfiniteQuery({ workspaceId, isOwned: 'true' }));
  const { contextIds, isAllSelected, isSelectingAll, toggleId, toggleAll } =
    useContextSelection(list);
  const { openOverlay, getOverlayProps } = useOverlays<'source' | 'destination'>();
  const hasContexts = Boolean(list.currentData?.length);
  const hasSelection = contextIds.length > 0;
  const moveLabel = `Move ${formatCount(contextIds.length, 'context')}`;

  const selectAllButton = (
    <Button
      label={isAllSelected ? 'Clear' : 'Select all'}
      variant="text"
      isLoading={isSelectingAll}
      onPress={toggleAll}
    />
  );

  return (
    <Screen>
      <StackHeader title="Move contexts" trailing={hasContexts && selectAllButton} />
      <View style={styles.source}>
        <Chip
          variant="tonal"
          label={`From ${name}`}
          trailingIcon="chevron-down"
          onPress={() => openOverlay('source')}
        />
      </View>
      <MovableContextList
        key={workspaceId}
        list={list}
        selectedIds={contextIds}
        onToggle={toggleId}
        onChangeSource={() => openOverlay('source')}
      />
      {hasContexts && (
        <Button
          label={hasSelection ? moveLabel : 'Choose what to move'}
          isDisabled={!hasSelection}
          onPress={() => openOverlay('destination')}
          style={styles.moveButton}
        />
      )}
      <WorkspacePickerSheet
        {...getOverlayProps('source')}
        title="Move from"
        excludedId={workspaceId}
        onSelect={setSource}
      />
      <MoveToWorkspaceSheet
        {...getOverlayProps('destination')}
        workspaceId={workspaceId}
        contextIds={contextIds}
        onMoved={() => navigation.goBack()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', paddingHorizontal: spacing.gutter },
  moveButton: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
});
