import type { ProductState, ProductUpdate, StockLineUpdate } from '@midmak/domain/contract/products';
import {
  findConflicts,
  type Conflict,
  type FieldConflict,
  type LineConflict,
} from '@midmak/domain/rules/productConflicts';
import { getProductUpdate, type OutboxEntry } from './edits';

export function hasConflict({ error }: OutboxEntry): boolean {
  return error?.code === 'stock_changed' || error?.code === 'product_changed';
}

export function listConflicts(entry: OutboxEntry, serverProduct: ProductState): Conflict[] {
  const update = getProductUpdate(entry.edit);
  if (!update) return [];
  // An edit may name photos by local ids, which differ from the server's without being a conflict.
  const isPhotoConflict = entry.error?.fields?.some((field) => field.path === 'photoIds');
  return findConflicts(serverProduct, update).filter(
    (conflict) => conflict.path !== 'photoIds' || isPhotoConflict,
  );
}

/** The quantity with the seller's difference applied to the server's value. */
export function getRebasedQuantity({ current, expected, requested }: LineConflict): number {
  return (current ?? 0) + requested - (expected ?? 0);
}

export function resolveFieldConflict(
  update: ProductUpdate,
  { path }: FieldConflict,
  serverProduct: ProductState,
  choice: 'server' | 'local',
): ProductUpdate {
  if (choice === 'server')
    return { ...update, [path]: undefined, expected: { ...update.expected, [path]: undefined } };
  return { ...update, expected: { ...update.expected, [path]: serverProduct[path] } };
}

/** `value` is undefined to keep the server's. */
export function resolveLineConflict(
  update: ProductUpdate,
  conflict: LineConflict,
  value: number | undefined,
): ProductUpdate {
  function resolveLine(line: StockLineUpdate): StockLineUpdate[] {
    if (value === undefined && conflict.current === null) return [];
    const resolved =
      conflict.kind === 'quantity'
        ? { ...line, quantity: value, expectedQuantity: conflict.current }
        : { ...line, lowStockThreshold: value, expectedLowStockThreshold: conflict.current ?? undefined };
    return resolved.quantity === undefined && resolved.lowStockThreshold === undefined ? [] : [resolved];
  }

  const keepsStock = conflict.kind === 'quantity' && (value ?? conflict.current ?? 0) > 0;
  return {
    ...update,
    stockLines: update.stockLines.flatMap((line) =>
      line.warehouseId === conflict.warehouseId ? resolveLine(line) : [line],
    ),
    unlinkedWarehouseIds: update.unlinkedWarehouseIds.filter(
      (id) => !(keepsStock && id === conflict.warehouseId),
    ),
  };
}
