import {
  ApiError,
  assertNoFieldErrors,
  createFieldError,
  requireRecord,
  type FieldError,
} from '../contract/errors';
import { LIMITS } from '../contract/limits';
import type { ProductState, StockLine } from '../contract/products';
import type { StockAdjustment, StockCount, StockTransfer } from '../contract/stock';
import { applyProductUpdate, createStockCountUpdate } from './productUpdates';
import {
  findStockLine,
  getOrCreateStockLine,
  getUnreservedQuantity,
  upsertStockLine,
  type WarehouseState,
} from './stockLines';

type Warehouses = readonly WarehouseState[];

export function findQuantityErrors(line: StockLine, path: string): FieldError[] {
  if (line.quantity < line.reserved) return [{ path, code: 'below_reserved', limit: line.reserved }];
  if (line.quantity > LIMITS.quantity) return [{ path, code: 'too_big', limit: LIMITS.quantity }];
  return [];
}

function assertValidQuantities(product: ProductState): void {
  assertNoFieldErrors(product.stockLines.flatMap((line) => findQuantityErrors(line, 'quantity')));
}

function assertWarehouseExists(warehouses: Warehouses, warehouseId: string, path: string): void {
  if (!warehouses.some(({ id }) => id === warehouseId)) throw createFieldError(path, 'warehouse_not_found');
}

function addQuantity<State extends ProductState>(
  product: State,
  warehouseId: string,
  delta: number,
  warehouses: Warehouses,
): State {
  const line = getOrCreateStockLine(product, warehouseId, warehouses);
  return upsertStockLine(product, { ...line, quantity: Math.max(0, line.quantity + delta) });
}

export function planStockCount(
  product: ProductState,
  count: StockCount,
  warehouses: Warehouses,
): ProductState {
  const line = findStockLine(product, count.warehouseId) ?? null;
  if (!line) requireRecord(warehouses.find(({ id }) => id === count.warehouseId));
  if ((line?.quantity ?? null) !== count.expectedQuantity)
    throw new ApiError('stock_changed', { current: line });

  const updated = applyProductUpdate(product, createStockCountUpdate(count), warehouses);
  assertValidQuantities(updated);
  return updated;
}

/** Applies an adjustment with no check. `planStockAdjustment` checks it. */
export function applyStockAdjustment<State extends ProductState>(
  product: State,
  adjustment: StockAdjustment,
  warehouses: Warehouses,
): State {
  const delta = adjustment.reason === 'received' ? adjustment.quantity : -adjustment.quantity;
  return addQuantity(product, adjustment.warehouseId, delta, warehouses);
}

export function planStockAdjustment(
  product: ProductState,
  adjustment: StockAdjustment,
  warehouses: Warehouses,
): ProductState {
  assertWarehouseExists(warehouses, adjustment.warehouseId, 'warehouseId');
  if (adjustment.reason === 'written_off') {
    const { quantity } = getOrCreateStockLine(product, adjustment.warehouseId, warehouses);
    if (adjustment.quantity > quantity) throw createFieldError('quantity', 'insufficient_stock', quantity);
    if (!adjustment.note) throw createFieldError('note', 'required');
  }
  const updated = applyStockAdjustment(product, adjustment, warehouses);
  assertValidQuantities(updated);
  return updated;
}

export function planStockTransfer(
  product: ProductState,
  transfer: StockTransfer,
  warehouses: Warehouses,
): ProductState {
  const { fromWarehouseId, toWarehouseId, quantity } = transfer;
  assertWarehouseExists(warehouses, fromWarehouseId, 'fromWarehouseId');
  assertWarehouseExists(warehouses, toWarehouseId, 'toWarehouseId');
  if (fromWarehouseId === toWarehouseId) throw createFieldError('toWarehouseId', 'same_warehouse');

  const unreserved = getUnreservedQuantity(getOrCreateStockLine(product, fromWarehouseId, warehouses));
  if (quantity > unreserved) throw createFieldError('quantity', 'insufficient_stock', unreserved);

  const debited = addQuantity(product, fromWarehouseId, -quantity, warehouses);
  const updated = addQuantity(debited, toWarehouseId, quantity, warehouses);
  assertValidQuantities(updated);
  return updated;
}
