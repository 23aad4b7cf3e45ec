import { useState } from 'react';

export interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
}

interface Overlays<Name> {
  openOverlay: (name: Name) => void;
  getOverlayProps: (name: Name) => OverlayProps;
}

/** Tracks which one of a component's sheets and dialogs is open. */
export function useOverlays<Name extends string>(): Overlays<Name> {
  const [openName, setOpenName] = useState<Name | null>(null);

  return {
    openOverlay: setOpenName,
    getOverlayProps: name => ({
      isVisible: openName === name,
      onClose: () => setOpenName(currentName => (currentName === name ? null : currentName)),
    }),
  };
}
