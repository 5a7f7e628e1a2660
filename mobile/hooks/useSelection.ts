import { useCallback, useState } from 'react';

interface Selection {
  /** Null while the list is not in selection mode. */
  selectedIds: ReadonlySet<string> | null;
  setSelectedIds: (ids: ReadonlySet<string> | null) => void;
  toggleId: (id: string) => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const toggleId = useCallback((id: string) => {
    setSelectedIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);
  return { selectedIds, setSelectedIds, toggleId };
}
