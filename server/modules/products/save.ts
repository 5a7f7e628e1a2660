import { sql, type RawBuilder } from 'kysely';
import type { ProductState } from '@midmak/domain/contract/products';
import { splitIntoChunks } from '@midmak/domain/rules/collections';
import { describeLowStock } from '@midmak/domain/rules/notifications';
import { affectsLowStockCount, type ProductChange } from '@midmak/domain/rules/products';
import { diffStockLines } from '@midmak/domain/rules/stockLines';
import { queueWebhook } from '../../jobs/webhooks';
import { markChanged, type StoreTransaction } from '../../writes/storeWrite';
import { createNotifications } from '../notifications/save';
import { buildStockWrites, type MovementCause } from '../stock/statements';
import {
  buildAvailabilityUpdate,
  buildListingUpdate,
  buildProductUpsert,
  deriveAvailabilityRow,
} from './statements';

const PRODUCT_IDS_PER_WEBHOOK = 2500;

export function announceProductChanges(transaction: StoreTransaction, changedIds: readonly string[]): void {
  markChanged(transaction, 'catalogue');
  const payloads = splitIntoChunks(changedIds, PRODUCT_IDS_PER_WEBHOOK).map((productIds) => ({ productIds }));
  queueWebhook(transaction, 'product.changed', ...payloads);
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
  buildProductWrite: (products: ProductState[]) => RawBuilder<unknown>,
): void {
  if (changes.length === 0) return;
  const products = changes.map((change) => change.after);
  const diffs = changes.flatMap(({ before, after }) => diffStockLines(before, after));
  transaction.sendStatement(
    sql`${buildStockWrites(transaction, diffs, cause)} ${buildProductWrite(products)}`,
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
  saveChanges(transaction, changes, cause, (products) => buildProductUpsert(transaction, products));
  addToProductCount(transaction, changes.filter((change) => !change.before).length);
}

/** Saves changes that touch stock lines and no other field. */
export function saveStockChanges(
  transaction: StoreTransaction,
  changes: readonly ProductChange[],
  cause: MovementCause,
): void {
  saveChanges(transaction, changes, cause, (products) =>
    buildAvailabilityUpdate(transaction, products.map(deriveAvailabilityRow)),
  );
}

/** Saves changes of prices, photos and status. They alter no quantity, so no movement carries the reason. */
export function saveListingChanges(transaction: StoreTransaction, changes: readonly ProductChange[]): void {
  saveChanges(transaction, changes, { reason: 'counted' }, (products) =>
    buildListingUpdate(transaction, products),
  );
}
