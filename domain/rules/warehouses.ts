import { ApiError } from '../contract/errors';
import { LIMITS } from '../contract/limits';
import type { ProductStock } from '../contract/products';
import type { Warehouse } from '../contract/warehouses';
import { losesLastLink } from './products';
import { removeStockLines } from './stockLines';

export function assertWarehouseCapacity(warehouseCount: number): void {
  if (warehouseCount >= LIMITS.storeWarehouses) throw new ApiError('too_many_warehouses');
}

/** Reserved stock is part of the quantity, so a warehouse with no units has no reservations. */
export function isWarehouseDeletable(warehouse: Pick<Warehouse, 'totalUnits'>): boolean {
  return warehouse.totalUnits === 0;
}

export function assertWarehouseDeletable(warehouse: Warehouse): void {
  if (isWarehouseDeletable(warehouse)) return;
  const message = `The warehouse holds ${warehouse.totalUnits} units`;
  throw new ApiError('warehouse_not_empty', { message, current: warehouse });
}

/** The product once the warehouse is deleted. Refuses what unlinking the product by itself would refuse. */
export function unlinkDeletedWarehouse<State extends ProductStock>(
  product: State,
  warehouseId: string,
): State {
  const unlinked = removeStockLines(product, [warehouseId]);
  if (product.status === 'published' && losesLastLink(product, unlinked)) {
    const message = `The published product ${product.id} has no other active warehouse`;
    throw new ApiError('warehouse_in_use', { message });
  }
  return unlinked;
}
