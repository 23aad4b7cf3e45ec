import { useState } from 'react';

interface Sheets<Name> {
  openSheet: (name: Name) => void;
  getSheetProps: (name: Name) => { isVisible: boolean; onClose: () => void };
}

/** The visibility of a group of sheets and dialogs, of which at most one is open. */
export function useSheets<Name extends string>(): Sheets<Name> {
  const [openName, setOpenName] = useState<Name | null>(null);
  return {
    openSheet: setOpenName,
    getSheetProps: name => ({ isVisible: openName === name, onClose: () => setOpenName(null) }),
  };
}
