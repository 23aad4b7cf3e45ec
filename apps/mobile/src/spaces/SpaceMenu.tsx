import type { ReactElement } from 'react';

import { useDeleteSpaceMutation, type Space } from '../api/api.generated';
import { useCurrentUser, useCurrentWorkspace } from '../auth/signedInScope';
import { ActionSheet, ConfirmDialog, IconButton, type ColorName } from '../design';
import { useOverlays } from '../state/useOverlays';
import { SpaceNameSheet } from './SpaceNameSheet';

interface SpaceMenuProps {
  space: Space;
  color?: ColorName;
  onDeleted?: () => void;
}

/** Shown only to the Space's creator and the workspace owner. */
export function SpaceMenu({ space, color, onDeleted }: SpaceMenuProps): ReactElement | null {
  const user = useCurrentUser();
  const workspace = useCurrentWorkspace();
  const [deleteSpace] = useDeleteSpaceMutation();
  const { openOverlay, getOverlayProps } = useOverlays<'menu' | 'rename' | 'delete'>();

  if (user.id !== space.createdBy && user.id !== workspace.ownerId) return null;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color={color}
        label={`Options for ${space.name}`}
        onPress={() => openOverlay('menu')}
      />
      <ActionSheet
        {...getOverlayProps('menu')}
        title={space.name}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => openOverlay('rename') },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => openOverlay('delete'),
          },
        ]}
      />
      <SpaceNameSheet
        {...getOverlayProps('rename')}
        workspaceId={space.workspaceId}
        space={space}
      />
      <ConfirmDialog
        {...getOverlayProps('delete')}
        title={`Delete ${space.name}?`}
        message="The Space goes for everyone. Its contexts are kept, and stay on Home."
        confirmLabel="Delete Space"
        isDestructive
        onConfirm={() => deleteSpace({ id: space.id }).unwrap().then(onDeleted)}
      />
    </>
  );
}
