import type { ProductState } from '@midmak/domain/contract/products';
import { planProductCreation, planProductUpdate } from '@midmak/domain/rules/productWrites';
import type { WarehouseState } from '@midmak/domain/rules/stockLines';
import { planStockAdjustment, planStockCount } from '@midmak/domain/rules/stockWrites';
import { hasErrorCode } from '../api/errors';
import type { Edit } from './edits';

function planEdit(product: ProductState, edit: Edit, warehouses: readonly WarehouseState[]): void {
  // Only the server knows these two for certain.
  const facts = { warehouses, isSkuTaken: false, hasOpenOrders: false };
  if (edit.route === 'createProduct') planProductCreation(edit.input, facts);
  if (edit.route === 'updateProduct') planProductUpdate(product, edit.input, facts);
  if (edit.route === 'setStockLine') planStockCount(product, edit.input, warehouses);
  if (edit.route === 'adjustStock') planStockAdjustment(product, edit.input, warehouses);
}

/** Throws what the server's rules would, so that a mistake shows at once, offline too. */
export function checkEdit(
  product: ProductState,
  edit: Edit,
  warehouses: readonly WarehouseState[],
  isOnline: boolean,
): void {
  // A line in a deleted warehouse exists only in a queued edit, and must not block its own removal.
  const stockLines = product.stockLines.filter((line) =>
    warehouses.some(({ id }) => id === line.warehouseId),
  );
  try {
    planEdit({ ...product, stockLines }, edit, warehouses);
  } catch (error) {
    // The server's own answer leads to the conflict sheet, or names the reserving orders.
    const isLeftToServer =
      hasErrorCode(error, 'stock_changed') || (isOnline && hasErrorCode(error, 'below_reserved'));
    if (!isLeftToServer) throw error;
  }
}
