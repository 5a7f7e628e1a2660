import type { BulkEdit } from '@midmak/domain/contract/bulkEdits';
import { ApiError, requireRecord } from '@midmak/domain/contract/errors';
import {
  addToBulkEdit,
  createAppliedRecord,
  createBulkEditRecord,
  invertProductEdit,
  type ProductEdit,
} from '@midmak/domain/rules/bulkEdits';
import type { StoreTransaction } from '../../writes/storeWrite';
import { saveProductChanges } from '../products/save';
import { claimUploads } from '../uploads/queries';
import { getBulkEdit, getProductsByIds } from './queries';

/** Adds each edit's outcome to `record`. Resolves with the edits that were saved. */
async function saveEdits(
  transaction: StoreTransaction,
  edits: readonly ProductEdit[],
  record: BulkEdit,
): Promise<ProductEdit[]> {
  const productIds = edits.map((edit) => edit.productId);
  const products = await getProductsByIds(transaction, transaction.storeId, productIds);
  const planned = edits.flatMap(
    (edit, index) => addToBulkEdit(record, requireRecord(products[index]), () => edit) ?? [],
  );
  const changes = planned.map(({ change }) => change);
  // No bulk edit changes a quantity, so no movement carries this reason.
  saveProductChanges(transaction, changes, { reason: 'counted' });
  return planned.map(({ edit }) => edit);
}

/** Saves the stored edits, and replaces them with the edits that would reverse what was saved. */
async function saveStoredEdits(transaction: StoreTransaction, record: BulkEdit): Promise<void> {
  const { db } = transaction;
  for (let batchIndex = 0; ; batchIndex += 1) {
    const batchKey = { bulkEditId: record.id, batchIndex };
    const batch = await db
      .selectFrom('bulkEditBatches')
      .select('edits')
      .where((eb) => eb.and(batchKey))
      .executeTakeFirst();
    if (!batch) break;
    const savedEdits = await saveEdits(transaction, batch.edits, record);
    await db
      .updateTable('bulkEditBatches')
      .set('edits', JSON.stringify(savedEdits.map(invertProductEdit)))
      .where((eb) => eb.and(batchKey))
      .execute();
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
