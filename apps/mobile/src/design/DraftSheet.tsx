import { useState, type ReactElement, type ReactNode } from 'react';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { ConfirmDialog } from './ConfirmDialog';

interface DraftSheetProps extends SheetProps {
  /** The form reports through `onDirtyChange` whether it holds unsaved text. */
  children: (onDirtyChange: (isDirty: boolean) => void) => ReactNode;
}

/** A sheet that asks before a dismissal discards typed text. */
export function DraftSheet({ onClose, children, ...sheetProps }: DraftSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      <BottomSheet {...sheetProps} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
        {children(setIsDirty)}
      </BottomSheet>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title="Discard what you typed?"
        message="It hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
      />
    </>
  );
}
