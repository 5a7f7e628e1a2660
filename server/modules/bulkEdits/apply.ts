import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { BulkEdit } from '@midmak/domain/contract/bulkEdits';
import { ApiError, requireRecord } from '@midmak/domain/contract/errors';
import {
  addToBulkEdit,
  createAppliedRecord,
  createBulkEditRecord,
  invertProductEdit,
} from '@midmak/domain/rules/bulkEdits';
import type { StoreTransaction } from '../../writes/storeWrite';
import { saveListingChanges } from '../products/save';
import { claimUploads } from '../uploads/queries';
import { getBulkEdit, loadEditBatch, type EditBatch } from './queries';

/** Saves the batch's edits, adds their outcomes to `record`, and stores the edits that would reverse them. */
function saveBatch(
  transaction: StoreTransaction,
  { batchIndex, edits, products }: EditBatch,
  record: BulkEdit,
): void {
  const planned = edits.flatMap(
    (edit) => addToBulkEdit(record, requireRecord(products.get(edit.productId)), () => edit) ?? [],
  );
  saveListingChanges(
    transaction,
    planned.map(({ change }) => change),
  );
  const reverseEdits = planned.map(({ edit }) => invertProductEdit(edit));
  transaction.sendStatement(sql`
    update bulk_edit_batches set edits = ${JSON.stringify(reverseEdits)}
    where bulk_edit_id = ${record.id} and batch_index = ${batchIndex}
  `);
}

async function saveStoredEdits(transaction: StoreTransaction, record: BulkEdit): Promise<void> {
  const { db } = transaction;
  let nextBatch = await loadEditBatch(transaction, record.id, 0);
  while (nextBatch) {
    const batch: EditBatch = nextBatch;
    // The next read is sent first, so that the database works while this batch is planned.
    [nextBatch] = await Promise.all([
      loadEditBatch(transaction, record.id, batch.batchIndex + 1),
      waitForNextTurn().then(() => saveBatch(transaction, batch, record)),
    ]);
  }
  await db
    .updateTable('bulkEdits')
    .set('record', JSON.stringify(record))
    .where('id', '=', record.id)
    .execute();
}

/** Does nothing for a bulk edit that is already applied or undone. */
export async function applyBulkEdit(transaction: StoreTransaction, id: string): Promise<void> {
  const { action, record } = await getBulkEdit(transaction, transaction.storeId, id);
  if (record.status !== 'previewed') return;
  if (action.kind === 'add_photo')
    await claimUploads(transaction, [action.photoId], 'product', 'action.photoId');
  await saveStoredEdits(transaction, createAppliedRecord(record));
}

/** Does nothing for a bulk edit that is already undone. */
export async function undoBulkEdit(transaction: StoreTransaction, id: string): Promise<void> {
  const { record } = await getBulkEdit(transaction, transaction.storeId, id);
  if (record.status === 'previewed') throw new ApiError('bulk_edit_not_applied');
  if (record.status === 'applied') await saveStoredEdits(transaction, createBulkEditRecord(id, 'undone'));
}
