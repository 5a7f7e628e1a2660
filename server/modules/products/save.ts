import { sql } from 'kysely';
import { splitIntoChunks } from '@midmak/domain/rules/collections';
import { describeLowStock } from '@midmak/domain/rules/notifications';
import { affectsLowStockCount, type ProductChange } from '@midmak/domain/rules/products';
import { diffStockLines } from '@midmak/domain/rules/stockLines';
import { queueWebhook } from '../../jobs/webhooks';
import { markChanged, type StoreTransaction } from '../../writes/storeWrite';
import { createNotifications } from '../notifications/save';
import { buildStockWrites, type MovementCause } from '../stock/statements';
import { buildAvailabilityUpdate, buildProductUpsert } from './statements';

/** The number of products that a bulk write loads and saves at a time, which bounds its memory. */
export const PRODUCT_BATCH_SIZE = 2500;

export async function announceProductChanges(
  transaction: StoreTransaction,
  changedIds: readonly string[],
): Promise<void> {
  markChanged(transaction, 'catalogue');
  for (const productIds of splitIntoChunks(changedIds, PRODUCT_BATCH_SIZE)) {
    await queueWebhook(transaction, 'product.changed', { productIds });
  }
}

export async function addToProductCount(transaction: StoreTransaction, delta: number): Promise<void> {
  if (delta === 0) return;
  await transaction.db
    .updateTable('stores')
    .set((eb) => ({ productCount: eb('productCount', '+', delta) }))
    .where('id', '=', transaction.storeId)
    .execute();
}

async function saveChanges(
  transaction: StoreTransaction,
  changes: readonly ProductChange[],
  cause: MovementCause,
  buildProductWrite: typeof buildProductUpsert,
): Promise<void> {
  if (changes.length === 0) return;
  const products = changes.map((change) => change.after);
  const diffs = changes.flatMap(({ before, after }) => diffStockLines(before, after));
  await sql`${buildStockWrites(transaction, diffs, cause)} ${buildProductWrite(transaction, products)}`.execute(
    transaction.db,
  );

  if (changes.some(affectsLowStockCount)) markChanged(transaction, 'home');
  await createNotifications(transaction, describeLowStock(changes));
  await announceProductChanges(
    transaction,
    products.map((product) => product.id),
  );
}

/** Saves new and changed products with their stock lines, in one statement. */
export async function saveProductChanges(
  transaction: StoreTransaction,
  changes: readonly ProductChange[],
  cause: MovementCause,
): Promise<void> {
  await saveChanges(transaction, changes, cause, buildProductUpsert);
  await addToProductCount(transaction, changes.filter((change) => !change.before).length);
}

/** Saves changes that touch stock lines and no other field. */
export function saveStockChanges(
  transaction: StoreTransaction,
  changes: readonly ProductChange[],
  cause: MovementCause,
): Promise<void> {
  return saveChanges(transaction, changes, cause, buildAvailabilityUpdate);
}
