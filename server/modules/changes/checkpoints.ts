import { sql } from 'kysely';
import { ApiError, requireRecord } from '@midmak/domain/contract/errors';
import type { Context } from '../../context';

/**
 * Every cursor ends in the id of a checkpoint row, which is committed after the changes that the client
 * has read. A backup that lacks one of those changes therefore lacks the row too, and the cursor stays
 * expired after a restore however far the store's revision advances.
 */
const SEPARATOR = '_';

/** Call after the page has been read. Clients at the same revision share a checkpoint. */
export async function appendCheckpoint(context: Context, storeId: string, position: string): Promise<string> {
  const { rows } = await sql<{ id: string }>`
    with store as (
      select id as store_id, revision from stores where id = ${storeId}
    ), existing as (
      select id from feed_checkpoints join store using (store_id, revision) order by id limit 1
    ), inserted as (
      insert into feed_checkpoints (store_id, revision, created_at)
      select store_id, revision, ${context.getNow()} from store where not exists (select from existing)
      returning id
    )
    select id from existing union all select id from inserted
  `.execute(context.db);
  return position + SEPARATOR + requireRecord(rows[0]).id;
}

/** Resolves with the position in `cursor`, or rejects with `cursor_expired`. */
export async function verifyCheckpoint({ db }: Context, storeId: string, cursor: string): Promise<string> {
  const [position = '', id] = cursor.split(SEPARATOR);
  const checkpoint =
    id &&
    (await db
      .selectFrom('feedCheckpoints')
      .select('id')
      .where('id', '=', id)
      .where('storeId', '=', storeId)
      .executeTakeFirst());
  if (!checkpoint) throw new ApiError('cursor_expired');
  return position;
}

/** Keeps the checkpoint of each store's current revision, so that an idle store's phones need no resync. */
export async function deleteOldCheckpoints({ db }: Context, cutoff: string): Promise<void> {
  await sql`
    delete from feed_checkpoints as checkpoint using stores
    where stores.id = checkpoint.store_id and stores.revision > checkpoint.revision
      and checkpoint.created_at < ${cutoff}
  `.execute(db);
}
