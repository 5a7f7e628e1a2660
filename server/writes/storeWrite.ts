import type { Selectable } from 'kysely';
import { ApiError, requireRecord } from '@midmak/domain/contract/errors';
import type { ChangeHint, Topic } from '@midmak/domain/contract/live';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { precompile } from '../db/precompile';
import type { Stores } from '../db/schema.generated';
import { getActorId, writeOnce, type ExternalKey, type WriteRequest } from './idempotency';

const LOCKED_COLUMNS = [
  'ownerUid',
  'currency',
  'revision',
  'productCount',
  'orderCount',
  'mutedNotificationKinds',
  'closedAt',
] as const;

/** A context whose `db` is a transaction that holds one store's lock. */
export interface StoreTransaction extends Context {
  storeId: string;
  /** `revision` is this write's own: rows that carry it appear in the change feed. */
  store: Pick<Selectable<Stores>, (typeof LOCKED_COLUMNS)[number]>;
  now: string;
  actorId: string;
  /** The id for the record that this write creates. */
  recordId: string;
  /** Sent to the store's open apps after the commit. */
  hint: ChangeHint;
}

interface WriteTarget {
  storeId: string;
  externalKey?: ExternalKey;
}

/** Updating no key column takes the row lock FOR NO KEY UPDATE, which foreign key checks do not wait for. */
const lockStore = precompile<{ storeId: string }>()((db, param) =>
  db
    .updateTable('stores')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', param('storeId'))
    .returning(LOCKED_COLUMNS),
);

export function markChanged(transaction: Pick<StoreTransaction, 'hint'>, ...topics: Topic[]): void {
  transaction.hint.topics = [...new Set([...transaction.hint.topics, ...topics])];
}

/** Runs `write` once per idempotency key, under the store's lock. Resolves with `recordId`. */
export async function writeStore(
  context: Context,
  request: WriteRequest,
  { storeId, externalKey }: WriteTarget,
  write: (transaction: StoreTransaction) => Promise<void>,
): Promise<string> {
  const hint: ChangeHint = { topics: [] };

  async function lockAndWrite(db: Database, recordId: string): Promise<void> {
    const store = requireRecord((await lockStore(db, { storeId }))[0]);
    if (store.closedAt && request.caller) throw new ApiError('unauthorized');
    await write({
      ...context,
      db,
      storeId,
      store,
      now: context.getNow(),
      actorId: getActorId(request),
      recordId,
      hint,
    });
  }

  const recordId = await context.storeQueue.runTask(storeId, () =>
    writeOnce(context, request, lockAndWrite, { externalKey }),
  );
  if (hint.topics.length > 0) context.live.publishHint(storeId, hint);
  return recordId;
}
