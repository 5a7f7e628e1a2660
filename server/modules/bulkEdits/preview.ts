import { createFieldError } from '@midmak/domain/contract/errors';
import type { ParsedInput } from '@midmak/domain/contract/routes';
import { addToBulkEdit, createBulkEditRecord, createProductEdit } from '@midmak/domain/rules/bulkEdits';
import type { Context } from '../../context';
import { findUpload } from '../uploads/queries';
import { loadSelection } from './queries';

async function assertOwnPhoto(context: Context, storeId: string, photoId: string): Promise<void> {
  const upload = await findUpload(context, photoId);
  if (upload?.storeId !== storeId || upload.purpose !== 'product') {
    throw createFieldError('action.photoId', 'upload_not_found');
  }
}

/** Plans and stores a bulk edit. `transaction` does not hold the store's lock. */
export async function createBulkEditPreview(
  transaction: Context,
  { id, storeId }: { id: string; storeId: string },
  { selection, action }: ParsedInput<'previewBulkEdit'>,
): Promise<void> {
  const { db } = transaction;
  if (action.kind === 'add_photo') await assertOwnPhoto(transaction, storeId, action.photoId);

  const record = createBulkEditRecord(id, 'previewed');
  let batchIndex = 0;
  for await (const products of loadSelection(transaction, storeId, selection)) {
    const edits = products.flatMap(
      (product) => addToBulkEdit(record, product, () => createProductEdit(product, action))?.edit ?? [],
    );
    await db
      .insertInto('bulkEditBatches')
      .values({ storeId, bulkEditId: id, batchIndex, edits: JSON.stringify(edits) })
      .execute();
    batchIndex += 1;
  }

  const createdAt = transaction.getNow();
  await db
    .insertInto('bulkEdits')
    .values({ id, storeId, action: JSON.stringify(action), record: JSON.stringify(record), createdAt })
    .execute();
}
