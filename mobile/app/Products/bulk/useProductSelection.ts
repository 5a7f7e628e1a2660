import { useState } from 'react';
import { useSession } from '@/context/SessionContext';
import { useSelection } from '@/hooks/useSelection';
import { listProductIds } from '@/services/offline/mirrorReads';
import type { BulkSelection } from '@midmak/domain/contract/bulkEdits';
import type { ProductFilter } from '@midmak/domain/contract/products';

export interface ProductSelection {
  isActive: boolean;
  isAllSelected: boolean;
  selectedCount: number;
  /** What to send to the server: the filter when all that match are selected, else the ids. */
  target: BulkSelection;
  /** Undefined outside selection mode. */
  isSelected(id: string): boolean | undefined;
  start: () => void;
  startWith: (id: string) => void;
  stop: () => void;
  toggleId: (id: string) => void;
  toggleAll: () => void;
}

export function useProductSelection(filter: ProductFilter, matchCount: number): ProductSelection {
  const { database } = useSession();
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  // "All" belongs to one filter, so that widening the search cannot silently widen the selection.
  const [selectedFilterKey, setSelectedFilterKey] = useState<string | null>(null);
  const filterKey = JSON.stringify(filter);
  const isAllSelected = selectedFilterKey === filterKey;

  function selectOnly(ids: ReadonlySet<string> | null): void {
    setSelectedFilterKey(null);
    setSelectedIds(ids);
  }

  async function selectAllExcept(excludedId: string): Promise<void> {
    const ids = await listProductIds(database, filter);
    selectOnly(new Set(ids.filter((id) => id !== excludedId)));
  }

  return {
    isActive: selectedIds !== null,
    isAllSelected,
    selectedCount: isAllSelected ? matchCount : (selectedIds?.size ?? 0),
    target: isAllSelected ? { filter } : { productIds: [...(selectedIds ?? [])] },
    isSelected: (id) => (selectedIds ? isAllSelected || selectedIds.has(id) : undefined),
    start: () => selectOnly(new Set()),
    startWith: toggleId,
    stop: () => selectOnly(null),
    toggleId: isAllSelected ? selectAllExcept : toggleId,
    toggleAll() {
      selectOnly(new Set());
      if (!isAllSelected) setSelectedFilterKey(filterKey);
    },
  };
}
