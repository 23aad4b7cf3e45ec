import type { ReactElement } from 'react';

import type { Person } from '../../api/api.generated';
import { ConfirmDialog } from '../../design';

interface AddMembersDialogProps {
  members: readonly Person[];
  isVisible: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function AddMembersDialog({
  members,
  ...dialogProps
}: AddMembersDialogProps): ReactElement | null {
  if (members.length === 0) return null;
  const names = members.map(member => member.displayName).join(', ');
  const isOne = members.length === 1;
  return (
    <ConfirmDialog
      {...dialogProps}
      title={`Add ${isOne ? names : `${members.length} people`} to this chat?`}
      message={`${isOne ? 'They' : names} will see this message and everything after it, but nothing earlier.`}
      confirmLabel="Add and send"
    />
  );
}
