import { sql } from 'kysely';
import { FILE_VARIANTS } from '@midmak/domain/contract/uploads';
import type { Context } from '../../context';
import { getFileKey } from './queries';

export async function deleteUploadFiles(context: Context, uploadId: string): Promise<void> {
  for (const variant of FILE_VARIANTS) await context.fileStore.deleteFile(getFileKey(uploadId, variant));
}

/** Deletes the uploads that no record refers to and that were last used before `cutoff`. */
export async function deleteUnusedUploads(context: Context, cutoff: string): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    with used (id) as (
      select unnest(photo_ids) from products
      union all select unnest(attachment_ids) from ticket_messages
      union all select proof_upload_id from orders where proof_upload_id is not null
    )
    delete from uploads
    where last_used_at < ${cutoff} and not exists (select from used where used.id = uploads.id)
    returning id
  `.execute(context.db);
  for (const { id } of rows) await deleteUploadFiles(context, id);
}
