import type { ReactElement } from 'react';

import {
  useCreateSpaceMutation,
  useListSpacesQuery,
  useRenameSpaceMutation,
  type Space,
} from '../api/api.generated';
import { UserFacingError } from '../api/errorMessages';
import { FormSheet } from '../design';
import type { OverlayProps } from '../state/useOverlays';

const MAX_SPACE_NAME_LENGTH = 60;

interface SpaceNameSheetProps extends OverlayProps {
  workspaceId: string;
  /** The Space to rename. Without it, the sheet creates one. */
  space?: Space;
  onCreated?: (space: Space) => void;
}

export function SpaceNameSheet({
  workspaceId,
  space,
  onCreated,
  ...overlayProps
}: SpaceNameSheetProps): ReactElement {
  const spaces =
    useListSpacesQuery({ workspaceId }, { skip: !overlayProps.isVisible }).currentData?.items ?? [];
  const [createSpace] = useCreateSpaceMutation();
  const [renameSpace] = useRenameSpaceMutation();

  async function saveName(name: string): Promise<void> {
    const isDuplicate = spaces.some(
      other => other.id !== space?.id && other.name.toLowerCase() === name.toLowerCase()
    );
    if (isDuplicate) throw new UserFacingError('There’s already a Space with that name.');

    if (space) {
      await renameSpace({ id: space.id, body: { name } }).unwrap();
    } else {
      const createdSpace = await createSpace({ body: { workspaceId, name } }).unwrap();
      onCreated?.(createdSpace);
    }
  }

  return (
    <FormSheet
      {...overlayProps}
      title={space ? 'Rename Space' : 'New Space'}
      description="Everyone in the workspace sees its name, but not what you put in it."
      label="Name"
      placeholder="A client, a project, a hiring loop"
      maxLength={MAX_SPACE_NAME_LENGTH}
      initialValue={space?.name}
      submitLabel={space ? 'Save' : 'Create Space'}
      onSubmit={saveName}
    />
  );
}
