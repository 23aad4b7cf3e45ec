import { useState } from 'react';

export interface Selection {
  selectedIds: ReadonlySet<string>;
  setSelectedIds: (ids: ReadonlySet<string>) => void;
  toggleId: (id: string) => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function toggleId(id: string): void {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (ids.has(id)) ids.delete(id);
      else ids.add(id);
      return ids;
    });
  }

  return { selectedIds, setSelectedIds, toggleId };
}
