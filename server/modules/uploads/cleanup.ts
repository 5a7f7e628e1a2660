import { sql } from 'kysely';
import { FILE_VARIANTS } from '@midmak/domain/contract/uploads';
import type { Context } from '../../context';
import type { StoreTransaction } from '../../writes/storeWrite';
import { getFileKey } from './queries';

export async function deleteUploadFiles(context: Context, uploadId: string): Promise<void> {
  for (const variant of FILE_VARIANTS) await context.fileStore.deleteFile(getFileKey(uploadId, variant));
}

/**
 * Resolves with the ids of the store's ticket attachments. The caller deletes their files after its
 * commit; the rows in `pending_uploads` let the clean-up finish that if it is interrupted.
 */
export async function deleteAttachmentRows({ db, storeId }: StoreTransaction): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with deleted as (
      delete from uploads where store_id = ${storeId} and purpose = 'ticket' returning id, last_used_at
    )
    insert into pending_uploads (id, created_at) select id, last_used_at from deleted returning id
  `.execute(db);
  return rows.map((row) => row.id);
}

/**
 * Deletes the uploads that no record refers to and that were last used before `cutoff`, and the files of
 * uploads that were interrupted before it. An id stays in `pending_uploads` until its files are gone.
 */
export async function deleteUnusedUploads(context: Context, cutoff: string): Promise<void> {
  const { db } = context;
  await sql`
    with used (id) as (
      select unnest(photo_ids) from products
      union all select unnest(attachment_ids) from ticket_messages
      union all select proof_upload_id from orders where proof_upload_id is not null
    ), deleted as (
      delete from uploads
      where last_used_at < ${cutoff} and not exists (select from used where used.id = uploads.id)
      returning id, last_used_at
    )
    insert into pending_uploads (id, created_at) select id, last_used_at from deleted
  `.execute(db);

  const orphans = await db
    .selectFrom('pendingUploads')
    .select('id')
    .where('createdAt', '<', cutoff)
    .execute();
  for (const { id } of orphans) {
    await deleteUploadFiles(context, id);
    await db.deleteFrom('pendingUploads').where('id', '=', id).execute();
  }
}
