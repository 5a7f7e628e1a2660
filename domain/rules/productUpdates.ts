import {
  PRODUCT_FIELD_NAMES,
  type ProductCreation,
  type ProductFieldName,
  type ProductFields,
  type ProductState,
  type ProductUpdate,
} from '../contract/products';
import type { StockCount } from '../contract/stock';
import { getOrCreateStockLine, removeStockLines, upsertStockLine, type WarehouseState } from './stockLines';

export function isSameFieldValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The named product fields that `source` defines. */
export function pickProductFields(
  source: Partial<ProductFields>,
  fieldNames: readonly ProductFieldName[] = PRODUCT_FIELD_NAMES,
): Partial<ProductFields> {
  const definedNames = fieldNames.filter((name) => source[name] !== undefined);
  return Object.fromEntries(definedNames.map((name) => [name, source[name]]));
}

export function createEmptyUpdate(productId: string): ProductUpdate {
  return { id: productId, expected: {}, stockLines: [], unlinkedWarehouseIds: [] };
}

export function isEmptyUpdate(update: ProductUpdate): boolean {
  const fieldCount = Object.keys(pickProductFields(update)).length;
  return fieldCount + update.stockLines.length + update.unlinkedWarehouseIds.length === 0;
}

/** The update that sets those of `fields` that differ from the product, each with its expected value. */
export function createFieldUpdate(product: ProductState, fields: Partial<ProductFields>): ProductUpdate {
  const changedNames = PRODUCT_FIELD_NAMES.filter(
    (name) => fields[name] !== undefined && !isSameFieldValue(fields[name], product[name]),
  );
  return {
    ...createEmptyUpdate(product.id),
    ...pickProductFields(fields, changedNames),
    expected: pickProductFields(product, changedNames),
  };
}

export function createStockCountUpdate({ productId, ...line }: StockCount): ProductUpdate {
  return { ...createEmptyUpdate(productId), stockLines: [line] };
}

/** Applies an update with no check. `planProductUpdate` checks it; the app shows queued edits with it. */
export function applyProductUpdate<State extends ProductState>(
  product: State,
  update: ProductUpdate,
  warehouses: readonly WarehouseState[],
): State {
  let updated = { ...product, ...pickProductFields(update) };
  for (const { warehouseId, quantity, lowStockThreshold } of update.stockLines) {
    const line = getOrCreateStockLine(updated, warehouseId, warehouses);
    updated = upsertStockLine(updated, {
      ...line,
      quantity: quantity ?? line.quantity,
      lowStockThreshold: lowStockThreshold ?? line.lowStockThreshold,
    });
  }
  return removeStockLines(updated, update.unlinkedWarehouseIds);
}

/** Builds a new product with no check. */
export function applyProductCreation(
  creation: ProductCreation,
  warehouses: readonly WarehouseState[],
): ProductState {
  const update = { ...createEmptyUpdate(creation.id), stockLines: creation.stockLines };
  return applyProductUpdate<ProductState>({ ...creation, stockLines: [] }, update, warehouses);
}
