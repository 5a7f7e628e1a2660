import type { ProductCreation, ProductUpdate, StockLineUpdate } from '@midmak/domain/contract/products';
import {
  applyProductCreation,
  applyProductUpdate,
  createEmptyUpdate,
  isEmptyUpdate,
  pickProductFields,
} from '@midmak/domain/rules/productUpdates';
import { getProductUpdate, type Edit } from './edits';

/** Keeps the later values, and the earlier expectations: those are what the server last confirmed. */
function mergeLines(earlier: StockLineUpdate | undefined, later: StockLineUpdate): StockLineUpdate {
  if (!earlier) return later;
  const isNewLink = earlier.expectedQuantity === null;
  return {
    warehouseId: later.warehouseId,
    quantity: later.quantity ?? earlier.quantity,
    expectedQuantity: (earlier.quantity === undefined ? later : earlier).expectedQuantity,
    lowStockThreshold: later.lowStockThreshold ?? earlier.lowStockThreshold,
    expectedLowStockThreshold: (earlier.lowStockThreshold === undefined && !isNewLink ? later : earlier)
      .expectedLowStockThreshold,
  };
}

function mergeUpdates(earlier: ProductUpdate, later: ProductUpdate): ProductUpdate {
  const lines = new Map(earlier.stockLines.map((line) => [line.warehouseId, line]));
  const unlinkedIds = new Set(earlier.unlinkedWarehouseIds);
  for (const line of later.stockLines) {
    // Linking again cancels an unlink. The server then still has the line, which was empty.
    const nextLine = unlinkedIds.delete(line.warehouseId) ? { ...line, expectedQuantity: 0 } : line;
    lines.set(line.warehouseId, mergeLines(lines.get(line.warehouseId), nextLine));
  }
  for (const warehouseId of later.unlinkedWarehouseIds) {
    // Unlinking cancels a link that the server never had.
    if (lines.get(warehouseId)?.expectedQuantity === null) lines.delete(warehouseId);
    else unlinkedIds.add(warehouseId);
  }
  return {
    ...earlier,
    ...pickProductFields(later),
    expected: { ...later.expected, ...earlier.expected },
    stockLines: [...lines.values()],
    unlinkedWarehouseIds: [...unlinkedIds],
  };
}

function mergeIntoCreation(creation: ProductCreation, update: ProductUpdate): ProductCreation {
  const product = applyProductUpdate(applyProductCreation(creation, []), update, []);
  const stockLines = product.stockLines.map(({ warehouseId, quantity, lowStockThreshold }) => ({
    warehouseId,
    quantity,
    lowStockThreshold,
  }));
  return { ...product, stockLines };
}

function filterLines(
  update: ProductUpdate,
  isIncluded: (warehouseId: string) => boolean,
): Pick<ProductUpdate, 'stockLines' | 'unlinkedWarehouseIds'> {
  return {
    stockLines: update.stockLines.filter((line) => isIncluded(line.warehouseId)),
    unlinkedWarehouseIds: update.unlinkedWarehouseIds.filter(isIncluded),
  };
}

export function isCorrectable(edit: Edit): boolean {
  return edit.route === 'createProduct' || getProductUpdate(edit) !== null;
}

/**
 * Merges a product's later updates into its rejected edit, so that a correction replaces the rejected
 * value. A line change that follows an adjustment of that line keeps its position.
 */
export function mergeEdits(rejectedEdit: Edit, laterEdits: readonly Edit[], productId: string): Edit[] {
  let merged = getProductUpdate(rejectedEdit) ?? createEmptyUpdate(productId);
  const remainingEdits: Edit[] = [];
  const adjustedWarehouseIds = new Set<string>();

  for (const edit of laterEdits) {
    const update = getProductUpdate(edit);
    if (!update) {
      if (edit.route === 'adjustStock') adjustedWarehouseIds.add(edit.input.warehouseId);
      remainingEdits.push(edit);
      continue;
    }
    merged = mergeUpdates(merged, {
      ...update,
      ...filterLines(update, (id) => !adjustedWarehouseIds.has(id)),
    });
    const remainder = {
      ...createEmptyUpdate(productId),
      ...filterLines(update, (id) => adjustedWarehouseIds.has(id)),
    };
    if (!isEmptyUpdate(remainder)) remainingEdits.push({ route: 'updateProduct', input: remainder });
  }

  const mergedEdit: Edit =
    rejectedEdit.route === 'createProduct'
      ? { route: 'createProduct', input: mergeIntoCreation(rejectedEdit.input, merged) }
      : { route: 'updateProduct', input: merged };
  return [mergedEdit, ...remainingEdits];
}
