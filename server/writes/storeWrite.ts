import type { Selectable } from 'kysely';
import { ApiError, requireRecord } from '@midmak/domain/contract/errors';
import type { ChangeHint, Topic } from '@midmak/domain/contract/live';
import type { Context } from '../context';

import { precompileQuery } from '../db/precompile';
import type { Stores } from '../db/schema.generated';
import type { Transaction } from '../db/transaction';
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
export interface StoreTransaction extends Context, Transaction {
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

interface WriteTarget<Facts> {
  storeId: string;
  externalKey?: ExternalKey;
  /** Reads under the lock. Its queries are sent right behind the lock, which saves a round trip. */
  loadFacts?: (transaction: Context) => Promise<Facts>;
}

/** Updating no key column takes the row lock FOR NO KEY UPDATE, which foreign key checks do not wait for. */
const lockStore = precompileQuery<{ storeId: string }>()((db, param) =>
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
export async function writeStore<Facts = undefined>(
  context: Context,
  request: WriteRequest,
  { storeId, externalKey, loadFacts }: WriteTarget<Facts>,
  write: (transaction: StoreTransaction, facts: Facts) => Promise<void> | void,
): Promise<string> {
  const hint: ChangeHint = { topics: [] };

  async function lockAndWrite({ db, sendStatement }: Transaction, recordId: string): Promise<void> {
    const [stores, facts] = await Promise.all([lockStore(db, { storeId }), loadFacts?.({ ...context, db })]);
    const store = requireRecord(stores[0]);
    if (store.closedAt && request.caller) throw new ApiError('unauthorized');
    const transaction = {
      sendStatement,
      storeId,
      store,
      now: context.getNow(),
      actorId: getActorId(request),
      recordId,
      hint,
      ...context,
      db,
    };
    await write(transaction, facts as Facts);
  }

  const recordId = await context.storeQueue.runTask(storeId, () =>
    writeOnce(context, request, lockAndWrite, { externalKey }),
  );
  if (hint.topics.length > 0) context.live.publishHint(storeId, hint);
  return recordId;
}
