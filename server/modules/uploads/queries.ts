import type { Selectable } from 'kysely';
import { createFieldError } from '@midmak/domain/contract/errors';
import type { FileVariant, UploadPurpose } from '@midmak/domain/contract/uploads';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/expressions';
import type { Uploads } from '../../db/schema.generated';
import type { StoreTransaction } from '../../writes/storeWrite';

export function getFileKey(uploadId: string, variant: FileVariant): string {
  return `${uploadId}.${variant}`;
}

export function findUpload({ db }: Context, id: string): Promise<Selectable<Uploads> | undefined> {
  return db.selectFrom('uploads').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Checks that the store has these uploads, and keeps a concurrent clean-up from deleting them. */
export async function claimUploads(
  transaction: StoreTransaction,
  uploadIds: readonly string[],
  purpose: UploadPurpose,
  path: string,
): Promise<void> {
  if (uploadIds.length === 0) return;
  const { numUpdatedRows } = await transaction.db
    .updateTable('uploads')
    .set({ lastUsedAt: transaction.now })
    .where(isAnyOf('id', uploadIds))
    .where('storeId', '=', transaction.storeId)
    .where('purpose', '=', purpose)
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) !== uploadIds.length) throw createFieldError(path, 'upload_not_found');
}
