import type { ImportResult } from '@midmak/domain/contract/imports';
import { planImportCommand, type ImportCommand } from '@midmak/domain/rules/imports/commands';
import { hasTurnedLow, type ProductChange } from '@midmak/domain/rules/products';
import { assertProductCapacity } from '@midmak/domain/rules/productWrites';
import type { StoreTransaction } from '../../writes/storeWrite';
import { saveProductChanges } from '../products/save';
import { getImportPreview, getImportResult, loadCommandBatches, loadImportFacts } from './queries';

/** Resolves with the changes of the commands that still apply, and adds each outcome to `result`. */
async function planBatch(
  transaction: StoreTransaction,
  commands: readonly ImportCommand[],
  result: ImportResult,
): Promise<ProductChange[]> {
  const skus = commands.map((command) => command.sku);
  const facts = await loadImportFacts(transaction, transaction.storeId, skus);
  const changes: ProductChange[] = [];
  for (const command of commands) {
    const outcome = planImportCommand(command, facts);
    if ('change' in outcome) {
      changes.push(outcome.change);
      result.counts[outcome.change.before ? 'update' : 'create'] += 1;
    } else {
      result.skipped.push({ row: command.row, ...outcome.error, value: command.sku });
      result.counts.invalid += 1;
    }
  }
  assertProductCapacity(transaction.store.productCount, result.counts.create);
  return changes;
}

function muteLowStock(transaction: StoreTransaction): StoreTransaction {
  const { store } = transaction;
  return {
    ...transaction,
    store: { ...store, mutedNotificationKinds: [...store.mutedNotificationKinds, 'low_stock'] },
  };
}

/** Does nothing for an import that is already applied. */
export async function applyImport(transaction: StoreTransaction, id: string): Promise<void> {
  const { db, storeId } = transaction;
  if (await getImportResult(transaction, storeId, id)) return;

  const { counts } = await getImportPreview(transaction, storeId, id);
  const result: ImportResult = { id, counts: { ...counts, create: 0, update: 0 }, skipped: [] };
  // The cap on low-stock notifications holds for one save, so only one batch of the import may send them.
  let hasNotified = false;
  for await (const commands of loadCommandBatches(transaction, id)) {
    const changes = await planBatch(transaction, commands, result);
    saveProductChanges(hasNotified ? muteLowStock(transaction) : transaction, changes, {
      reason: 'imported',
    });
    hasNotified ||= changes.some(hasTurnedLow);
  }

  await db.updateTable('imports').set('result', JSON.stringify(result)).where('id', '=', id).execute();
  await db.deleteFrom('importBatches').where('importId', '=', id).execute();
}
