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

export function announceProductChanges(transaction: StoreTransaction, changedIds: readonly string[]): void {
  markChanged(transaction, 'catalogue');
  for (const productIds of splitIntoChunks(changedIds, PRODUCT_BATCH_SIZE)) {
    queueWebhook(transaction, 'product.changed', { productIds });
  }
}

export function addToProductCount(transaction: StoreTransaction, delta: number): void {
  if (delta === 0) return;
  transaction.sendStatement(
    sql`update stores set product_count = product_count + ${delta} where id = ${transaction.storeId}`,
  );
}

function saveChanges(
  transaction: StoreTransaction,
  changes: readonly ProductChange[],
  cause: MovementCause,
  buildProductWrite: typeof buildProductUpsert,
): void {
  if (changes.length === 0) return;
  const products = changes.map((change) => change.after);
  const diffs = changes.flatMap(({ before, after }) => diffStockLines(before, after));
  transaction.sendStatement(
    sql`${buildStockWrites(transaction, diffs, cause)} ${buildProductWrite(transaction, products)}`,
  );

  if (changes.some(affectsLowStockCount)) markChanged(transaction, 'home');
  createNotifications(transaction, describeLowStock(changes));
  announceProductChanges(
    transaction,
    products.map((product) => product.id),
  );
}

/** Saves new and changed products with their stock lines, in one statement. */
export function saveProductChanges(
  transaction: StoreTransaction,
  changes: readonly ProductChange[],
  cause: MovementCause,
): void {
  saveChanges(transaction, changes, cause, buildProductUpsert);
  addToProductCount(transaction, changes.filter((change) => !change.before).length);
}

/** Saves changes that touch stock lines and no other field. */
export function saveStockChanges(
  transaction: StoreTransaction,
  changes: readonly ProductChange[],
  cause: MovementCause,
): void {
  return saveChanges(transaction, changes, cause, buildAvailabilityUpdate);
}
