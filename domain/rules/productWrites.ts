import { ApiError, assertNoFieldErrors, type FieldError } from '../contract/errors';
import { LIMITS } from '../contract/limits';
import {
  PRODUCT_FIELD_NAMES,
  type ProductCreation,
  type ProductState,
  type ProductUpdate,
} from '../contract/products';
import { isGreaterThan } from './money';
import { findConflicts } from './productConflicts';
import { hasActiveLink, losesLastLink } from './products';
import { applyProductCreation, applyProductUpdate } from './productUpdates';
import { findStockLine, type WarehouseState } from './stockLines';
import { findQuantityErrors } from './stockWrites';

export interface ProductFacts {
  warehouses: readonly WarehouseState[];
  /** Another product has the SKU that the command sets. */
  isSkuTaken: boolean;
  hasOpenOrders: boolean;
}

/** A blocker that a published product already had, such as a deactivated warehouse, blocks no other edit. */
function findPublishErrors(before: ProductState | null, after: ProductState): FieldError[] {
  if (after.status !== 'published') return [];
  const wasPublished = before?.status === 'published';
  const errors: FieldError[] = [];
  if (wasPublished ? losesLastLink(before, after) : !hasActiveLink(after)) {
    errors.push({ path: 'stockLines', code: 'active_warehouse_required' });
  }
  if (after.photoIds.length === 0 && (!wasPublished || before.photoIds.length > 0)) {
    errors.push({ path: 'photoIds', code: 'photo_required' });
  }
  return errors;
}

function findProductErrors(
  before: ProductState | null,
  after: ProductState,
  facts: ProductFacts,
): FieldError[] {
  const errors = findPublishErrors(before, after);
  if (after.compareAtPrice !== null && !isGreaterThan(after.compareAtPrice, after.price)) {
    errors.push({ path: 'compareAtPrice', code: 'compare_at_price_too_low' });
  }
  if (facts.isSkuTaken) errors.push({ path: 'sku', code: 'sku_taken' });
  if (before && before.unit !== after.unit && facts.hasOpenOrders) {
    errors.push({ path: 'unit', code: 'product_has_open_orders' });
  }
  return errors;
}

function findLineErrors(
  after: ProductState,
  lines: readonly { warehouseId: string }[],
  facts: ProductFacts,
): FieldError[] {
  return lines.flatMap(({ warehouseId }, index): FieldError[] => {
    if (!facts.warehouses.some((warehouse) => warehouse.id === warehouseId)) {
      return [{ path: `stockLines.${index}.warehouseId`, code: 'warehouse_not_found' }];
    }
    const line = findStockLine(after, warehouseId);
    return line ? findQuantityErrors(line, `stockLines.${index}.quantity`) : [];
  });
}

/** The same update may set a quantity to 0 and unlink its warehouse. */
function findUnlinkErrors(product: ProductState, update: ProductUpdate): FieldError[] {
  return update.unlinkedWarehouseIds.flatMap((warehouseId, index): FieldError[] => {
    const line = findStockLine(product, warehouseId);
    if (!line) return [];
    const quantity =
      update.stockLines.find((other) => other.warehouseId === warehouseId)?.quantity ?? line.quantity;
    if (quantity === 0 && line.reserved === 0) return [];
    return [{ path: `unlinkedWarehouseIds.${index}`, code: 'stock_line_not_empty' }];
  });
}

function findMissingExpectations(update: ProductUpdate): FieldError[] {
  const fieldPaths = PRODUCT_FIELD_NAMES.filter(
    (name) => update[name] !== undefined && update.expected[name] === undefined,
  ).map((name) => `expected.${name}`);
  const linePaths = update.stockLines.flatMap((line, index) =>
    line.quantity !== undefined && line.expectedQuantity === undefined
      ? [`stockLines.${index}.expectedQuantity`]
      : [],
  );
  return [...fieldPaths, ...linePaths].map((path) => ({ path, code: 'required' }));
}

function assertNoConflicts(product: ProductState, update: ProductUpdate): void {
  const fields = findConflicts(product, update).map(
    ({ kind, path }) => ({ path, code: kind === 'field' ? 'product_changed' : 'stock_changed' }) as const,
  );
  if (fields[0]) throw new ApiError(fields[0].code, { fields, current: product });
}

export function assertProductCapacity(productCount: number, addedCount: number): void {
  if (productCount + addedCount > LIMITS.storeProducts) throw new ApiError('too_many_products');
}

export function planProductCreation(creation: ProductCreation, facts: ProductFacts): ProductState {
  const product = applyProductCreation(creation, facts.warehouses);
  assertNoFieldErrors([
    ...findLineErrors(product, creation.stockLines, facts),
    ...findProductErrors(null, product, facts),
  ]);
  return product;
}

export function planProductUpdate(
  product: ProductState,
  update: ProductUpdate,
  facts: ProductFacts,
): ProductState {
  assertNoFieldErrors(findMissingExpectations(update));
  assertNoConflicts(product, update);
  const updated = applyProductUpdate(product, update, facts.warehouses);
  assertNoFieldErrors([
    ...findLineErrors(updated, update.stockLines, facts),
    ...findUnlinkErrors(product, update),
    ...findProductErrors(product, updated, facts),
  ]);
  return updated;
}

/** A deleted product is hidden and has no stock lines; its row stays for past orders. */
export function planProductDeletion(product: ProductState, hasOpenOrders: boolean): ProductState {
  if (hasOpenOrders) throw new ApiError('product_has_open_orders');
  return { ...product, status: 'hidden', photoIds: [], stockLines: [] };
}
