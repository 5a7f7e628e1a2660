import { randomUUID } from 'node:crypto';
import { ApiError } from '@midmak/domain/contract/errors';
import type { ChangeHint } from '@midmak/domain/contract/live';
import {
  getActorId,
  hashInput,
  listWriteKeys,
  type ExternalKey,
  type WriteRequest,
} from '@midmak/server/writes/idempotency';
import type { FakeContext } from './context';

export interface FakeWrite extends FakeContext {
  storeId: string;
  now: string;
  actorId: string;
  /** The id for the record that this write creates. */
  recordId: string;
  hint: ChangeHint;
}

/**
 * Runs `write` once per idempotency key, and returns the id that it was given. There is no lock and no
 * rollback: `write` must be synchronous, and must throw only before its first change.
 */
export function writeOnce(
  context: FakeContext,
  request: WriteRequest,
  write: (recordId: string) => void,
  externalKey?: ExternalKey,
): string {
  const { writeKeys } = context.db;
  const inputHash = hashInput(context, request);
  const keys = listWriteKeys(request, externalKey).map(({ scope, key, reuseCode }) => {
    const id = `${scope} ${key}`;
    const stored = writeKeys.findRow(id);
    if (stored && stored.inputHash !== inputHash) throw new ApiError(reuseCode);
    return { id, recordId: stored?.recordId };
  });

  const storedRecordId = keys.find((key) => key.recordId)?.recordId;
  const recordId = storedRecordId ?? randomUUID();
  if (!storedRecordId) write(recordId);
  for (const { id } of keys) writeKeys.saveRow({ id, inputHash, recordId });
  return recordId;
}

/** `writeOnce` for a store's data: it also raises the revision and sends the hint. */
export function writeStore(
  context: FakeContext,
  request: WriteRequest,
  target: { storeId: string; externalKey?: ExternalKey },
  applyWrite: (write: FakeWrite) => void,
): string {
  function writeAndAnnounce(recordId: string): void {
    const storeId = context.db.stores.getRow(target.storeId).id;
    const hint: ChangeHint = { topics: [] };
    context.db.revision += 1;
    applyWrite({ ...context, storeId, now: context.getNow(), actorId: getActorId(request), recordId, hint });
    if (hint.topics.length > 0) context.live.publishHint(storeId, hint);
  }

  return writeOnce(context, request, writeAndAnnounce, target.externalKey);
}
