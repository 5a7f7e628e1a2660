import type { ProductStock, StockLine } from '../contract/products';
import type { Warehouse } from '../contract/warehouses';

export const DEFAULT_LOW_STOCK_THRESHOLD = 10;

export type WarehouseState = Pick<Warehouse, 'id' | 'active'>;

export function getStockLineId(productId: string, warehouseId: string): string {
  return `${productId}_${warehouseId}`;
}

export function findStockLine(product: ProductStock, warehouseId: string): StockLine | undefined {
  return product.stockLines.find((line) => line.warehouseId === warehouseId);
}

/** The product's line in the warehouse, or the empty line that linking them would create. */
export function getOrCreateStockLine(
  product: ProductStock,
  warehouseId: string,
  warehouses: readonly WarehouseState[],
): StockLine {
  return (
    findStockLine(product, warehouseId) ?? {
      id: getStockLineId(product.id, warehouseId),
      productId: product.id,
      warehouseId,
      warehouseActive: warehouses.some((warehouse) => warehouse.id === warehouseId && warehouse.active),
      quantity: 0,
      reserved: 0,
      lowStockThreshold: DEFAULT_LOW_STOCK_THRESHOLD,
    }
  );
}

export function upsertStockLine<State extends ProductStock>(product: State, line: StockLine): State {
  const stockLines = findStockLine(product, line.warehouseId)
    ? product.stockLines.map((other) => (other.warehouseId === line.warehouseId ? line : other))
    : [...product.stockLines, line];
  return { ...product, stockLines };
}

export function removeStockLines<State extends ProductStock>(
  product: State,
  warehouseIds: readonly string[],
): State {
  return {
    ...product,
    stockLines: product.stockLines.filter((line) => !warehouseIds.includes(line.warehouseId)),
  };
}

export function applyWarehouseState<State extends ProductStock>(
  product: State,
  warehouse: WarehouseState,
): State {
  const line = findStockLine(product, warehouse.id);
  return line ? upsertStockLine(product, { ...line, warehouseActive: warehouse.active }) : product;
}

export function getUnreservedQuantity(line: StockLine): number {
  return line.quantity - line.reserved;
}

/** What an order can reserve: nothing where the line is missing or its warehouse is inactive. */
export function getLineAvailability(line: StockLine | undefined): number {
  return line?.warehouseActive ? Math.max(0, getUnreservedQuantity(line)) : 0;
}

export function isLineLow(line: StockLine): boolean {
  return line.warehouseActive && getUnreservedQuantity(line) <= line.lowStockThreshold;
}

/** A line before and after a write. `before` is absent for a new link, and `after` for a removed one. */
export interface StockLineDiff {
  productId: string;
  warehouseId: string;
  before: StockLine | undefined;
  after: StockLine | undefined;
  quantityBefore: number;
  quantityAfter: number;
}

/** The lines whose stored values differ between two states of a product. */
export function diffStockLines(previous: ProductStock | null, next: ProductStock): StockLineDiff[] {
  const allLines = [...(previous?.stockLines ?? []), ...next.stockLines];
  const warehouseIds = [...new Set(allLines.map((line) => line.warehouseId))];
  return warehouseIds
    .map((warehouseId) => {
      const before = previous ? findStockLine(previous, warehouseId) : undefined;
      const after = findStockLine(next, warehouseId);
      return {
        productId: next.id,
        warehouseId,
        before,
        after,
        quantityBefore: before?.quantity ?? 0,
        quantityAfter: after?.quantity ?? 0,
      };
    })
    .filter(
      ({ before, after }) =>
        before?.quantity !== after?.quantity ||
        before?.reserved !== after?.reserved ||
        before?.lowStockThreshold !== after?.lowStockThreshold,
    );
}
