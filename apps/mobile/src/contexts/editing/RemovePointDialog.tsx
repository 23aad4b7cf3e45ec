import type { ReactElement } from 'react';

import { useDeletePointMutation, type Point } from '../../api/api.generated';
import { ConfirmDialog } from '../../design';
import type { OverlayProps } from '../../state/useOverlays';

interface RemovePointDialogProps extends OverlayProps {
  title: string;
  point: Pick<Point, 'id' | 'text'>;
}

export function RemovePointDialog({ point, ...dialogProps }: RemovePointDialogProps): ReactElement {
  const [deletePoint] = useDeletePointMutation();
  return (
    <ConfirmDialog
      {...dialogProps}
      message={`“${point.text}” is removed for good. The transcript stays as it is.`}
      confirmLabel="Remove"
      isDestructive
      onConfirm={() => deletePoint({ id: point.id }).unwrap()}
    />
  );
}
