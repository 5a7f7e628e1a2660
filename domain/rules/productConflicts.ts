import {
  PRODUCT_FIELD_NAMES,
  type ProductFieldName,
  type ProductState,
  type ProductUpdate,
  type StockLineUpdate,
} from '../contract/products';
import { isSameFieldValue } from './productUpdates';
import { findStockLine } from './stockLines';

export interface FieldConflict {
  kind: 'field';
  path: ProductFieldName;
}

export interface LineConflict {
  kind: 'quantity' | 'lowStockThreshold';
  path: string;
  warehouseId: string;
  /** null stands for a warehouse that is not linked. */
  expected: number | null;
  current: number | null;
  requested: number;
}

export type Conflict = FieldConflict | LineConflict;

function findFieldConflicts(product: ProductState, update: ProductUpdate): FieldConflict[] {
  return PRODUCT_FIELD_NAMES.filter(
    (name) =>
      update[name] !== undefined &&
      !isSameFieldValue(product[name], update.expected[name]) &&
      !isSameFieldValue(product[name], update[name]),
  ).map((name) => ({ kind: 'field', path: name }));
}

function findQuantityConflicts(product: ProductState, line: StockLineUpdate, index: number): LineConflict[] {
  const { warehouseId, quantity: requested, expectedQuantity: expected = null } = line;
  const current = findStockLine(product, warehouseId)?.quantity ?? null;
  // A current quantity equal to the requested one still conflicts: both sides may have removed as much.
  if (requested === undefined || current === expected) return [];
  return [
    { kind: 'quantity', path: `stockLines.${index}.quantity`, warehouseId, expected, current, requested },
  ];
}

function findThresholdConflicts(product: ProductState, line: StockLineUpdate, index: number): LineConflict[] {
  const { warehouseId, lowStockThreshold: requested, expectedLowStockThreshold: expected } = line;
  const current = findStockLine(product, warehouseId)?.lowStockThreshold ?? null;
  if (requested === undefined || expected === undefined || current === expected || current === requested)
    return [];
  const path = `stockLines.${index}.lowStockThreshold`;
  return [{ kind: 'lowStockThreshold', path, warehouseId, expected, current, requested }];
}

/** The values that the update changes and that were changed elsewhere since the seller saw them. */
export function findConflicts(product: ProductState, update: ProductUpdate): Conflict[] {
  return [
    ...findFieldConflicts(product, update),
    ...update.stockLines.flatMap((line, index) => findQuantityConflicts(product, line, index)),
    ...update.stockLines.flatMap((line, index) => findThresholdConflicts(product, line, index)),
  ];
}
