import { sql } from 'kysely';
import type { ProductStock } from '@midmak/domain/contract/products';
import { affectsLowStockCount } from '@midmak/domain/rules/products';
import { diffStockLines, type StockLineDiff } from '@midmak/domain/rules/stockLines';
import { markChanged, type StoreTransaction } from '../../writes/storeWrite';
import { streamLinkedProducts } from '../products/queries';
import { announceProductChanges } from '../products/save';
import { buildAvailabilityUpdate, deriveAvailabilityRow, type AvailabilityRow } from '../products/statements';
import { buildStockWrites } from '../stock/statements';

/**
 * Applies `update` to every product of the warehouse, with one read and one write. It is for a change that
 * alters no quantity, and so causes neither a movement nor a low-stock notification.
 */
export async function updateLinkedProducts(
  transaction: StoreTransaction,
  warehouseId: string,
  update: (product: ProductStock) => ProductStock,
): Promise<void> {
  const rows: AvailabilityRow[] = [];
  const diffs: StockLineDiff[] = [];
  for await (const products of streamLinkedProducts(transaction, warehouseId)) {
    for (const before of products) {
      const after = update(before);
      rows.push(deriveAvailabilityRow(after));
      diffs.push(...diffStockLines(before, after));
      if (affectsLowStockCount({ before, after })) markChanged(transaction, 'home');
    }
  }
  if (rows.length === 0) return;

  const stockWrites = buildStockWrites(transaction, diffs, { reason: 'counted' });
  transaction.sendStatement(sql`${stockWrites} ${buildAvailabilityUpdate(transaction, rows)}`);
  announceProductChanges(
    transaction,
    rows.map((row) => row.id),
  );
}
