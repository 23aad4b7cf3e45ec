import type { ReactElement } from 'react';

import { useUpdateContextMutation, type Space } from '../api/api.generated';
import { BottomSheet, Button, formatCount, InlineError, useSubmission } from '../design';
import type { OverlayProps } from '../state/useOverlays';
import { useSelection } from '../state/useSelection';
import { ContextPicker } from './ContextPicker';

interface AddContextsSheetProps extends OverlayProps {
  space: Space;
}

export function AddContextsSheet({
  space,
  isVisible,
  onClose,
}: AddContextsSheetProps): ReactElement {
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  const { isSubmitting, errorMessage, submit, clearError } = useSubmission();
  const [updateContext] = useUpdateContextMutation();

  function closeSheet(): void {
    setSelectedIds(new Set());
    clearError();
    onClose();
  }

  // The update is idempotent, so a retry after a partial failure is safe.
  async function addContexts(): Promise<void> {
    for (const id of selectedIds) {
      await updateContext({ id, contextChanges: { spaceId: space.id } }).unwrap();
    }
    closeSheet();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={`Add to ${space.name}`}
      description="What you add leaves any other Space. Nothing is shared."
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button
            label={selectedIds.size > 0 ? `Add ${formatCount(selectedIds.size, 'context')}` : 'Add'}
            isLoading={isSubmitting}
            isDisabled={selectedIds.size === 0}
            onPress={() => submit(addContexts)}
          />
        </>
      }
    >
      <ContextPicker space={space} selectedIds={selectedIds} onToggle={toggleId} />
    </BottomSheet>
  );
}
