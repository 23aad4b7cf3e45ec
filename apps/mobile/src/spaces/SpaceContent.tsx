import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Space } from '../api/api.generated';
import { AskComposer } from '../ask/components/AskComposer';
import { SuggestionChips } from '../ask/components/SuggestionChips';
import { ContextList } from '../contexts/list/ContextList';
import type { ContextSections } from '../contexts/list/useContextSections';
import { Button, EmptyState, spacing } from '../design';
import { CaptureButton } from '../home/CaptureButton';
import { AddContextsSheet } from './AddContextsSheet';

interface SpaceContentProps {
  space: Space;
  list: ContextSections;
}

export function SpaceContent({ space, list }: SpaceContentProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const { id: spaceId, workspaceId } = space;

  const addButton = (
    <Button
      label="Add conversations"
      icon="plus"
      variant="text"
      onPress={() => setIsAdding(true)}
      style={styles.addButton}
    />
  );
  const emptyState = (
    <EmptyState
      illustration="spaces"
      title="Nothing here yet"
      message="Capture a conversation in this Space, or add ones you already have."
      action={
        <View style={styles.actions}>
          <CaptureButton spaceId={spaceId} />
          {addButton}
        </View>
      }
    />
  );

  return (
    <>
      <ContextList list={list} emptyState={emptyState} footer={addButton} />
      {list.currentData?.length !== 0 && (
        <>
          <SuggestionChips target={{ workspaceId, scope: 'space', scopeId: spaceId }} />
          <AskComposer scope="space" scopeId={spaceId} />
        </>
      )}
      <AddContextsSheet space={space} isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center' },
  addButton: { alignSelf: 'center', marginTop: spacing.sm },
});
