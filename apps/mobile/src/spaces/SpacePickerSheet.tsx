import { useState, type ReactElement } from 'react';

import { useCreateSpaceMutation, useListSpacesQuery } from '../api/api.generated';
import { describeError } from '../api/errorMessages';
import { ActionSheet, Button, FormSheet, InlineError, Spinner, type SheetAction } from '../design';

const MAX_SPACE_NAME_LENGTH = 60;

interface SpacePickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  workspaceId: string;
  selectedSpaceId: string | null;
  /** Receives null for "No Space", and the id of a Space that the user has just created. */
  onSelect: (spaceId: string | null) => void;
}

export function SpacePickerSheet({
  isVisible,
  onClose,
  title = 'Choose a Space',
  workspaceId,
  selectedSpaceId,
  onSelect,
}: SpacePickerSheetProps): ReactElement {
  const { currentData, error } = useListSpacesQuery({ workspaceId }, { skip: !isVisible });
  const [createSpace] = useCreateSpaceMutation();
  const [isCreating, setIsCreating] = useState(false);
  const options = [{ id: null, name: 'No Space' }, ...(currentData?.items ?? [])];

  const actions = options.map(({ id, name }): SheetAction => ({
    key: id ?? 'none',
    label: name,
    icon: id === null ? 'folder-remove-outline' : 'folder-outline',
    isSelected: id === selectedSpaceId,
    onPress: () => onSelect(id),
  }));

  function openForm(): void {
    onClose();
    setIsCreating(true);
  }

  async function createAndSelectSpace(name: string): Promise<void> {
    const space = await createSpace({ body: { workspaceId, name } }).unwrap();
    onSelect(space.id);
  }

  const footer = (
    <>
      {!currentData && (error ? <InlineError message={describeError(error)} /> : <Spinner />)}
      <Button label="New Space" icon="plus" variant="tonal" onPress={openForm} />
    </>
  );

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={title}
        actions={actions}
        footer={footer}
      />
      <FormSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        title="New Space"
        label="Name"
        placeholder="A client, a project, a hiring loop"
        maxLength={MAX_SPACE_NAME_LENGTH}
        submitLabel="Create Space"
        onSubmit={createAndSelectSpace}
      />
    </>
  );
}
