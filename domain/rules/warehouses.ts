import { ApiError } from '../contract/errors';
import { LIMITS } from '../contract/limits';
import type { Warehouse } from '../contract/warehouses';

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
