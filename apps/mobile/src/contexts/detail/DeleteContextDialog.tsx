import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDeleteContextMutation } from '../../api/api.generated';
import { ConfirmDialog } from '../../design';
import type { OverlayProps } from '../../state/useOverlays';

interface DeleteContextDialogProps extends OverlayProps {
  contextId: string;
}

export function DeleteContextDialog({
  contextId,
  ...dialogProps
}: DeleteContextDialogProps): ReactElement {
  const navigation = useNavigation();
  const [deleteContext] = useDeleteContextMutation();

  async function deleteAndGoBack(): Promise<void> {
    await deleteContext({ id: contextId }).unwrap();
    navigation.goBack();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      title="Delete this conversation?"
      message="Its write-up, to-dos and recording are deleted for good, also for anyone you shared it with."
      confirmLabel="Delete conversation"
      isDestructive
      onConfirm={deleteAndGoBack}
    />
  );
}
