import { useState, type ReactElement } from 'react';

import { useListSpacesQuery } from '../api/api.generated';
import { describeError } from '../api/errorMessages';
import {
  ActionSheet,
  Button,
  InlineError,
  Spinner,
  useErrorToast,
  type SheetAction,
} from '../design';
import { SpaceNameSheet } from './SpaceNameSheet';

interface SpacePickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  workspaceId: string;
  selectedSpaceId: string | null;
  /** Receives null for "No Space", and the id of a Space that the user has just created. */
  onSelect: (spaceId: string | null) => Promise<void>;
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
  const showError = useErrorToast();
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
      <SpaceNameSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        workspaceId={workspaceId}
        onCreated={space => void onSelect(space.id).catch(showError)}
      />
    </>
  );
}
