import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { ApiError } from '@midmak/domain/contract/errors';
import { PLATFORM_ACTOR } from '@midmak/domain/contract/orders';
import type { Context, SigningContext } from '../context';
import { hashSha256, signText } from '../crypto';
import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import type { ApiRequest } from '../http/handlers';

const SECRET_INPUT_FIELDS = ['password', 'newPassword'];

export type WriteRequest = Pick<ApiRequest, 'routeName' | 'caller' | 'file' | 'idempotencyKey'> & {
  input: object;
};

/** An id of the marketplace's own, unique within its route and parent record. */
export interface ExternalKey {
  parentId: string;
  externalId: string;
}

interface WriteKey {
  scope: string;
  key: string;
  reuseCode: 'idempotency_key_reused' | 'external_id_reused';
}

export function getActorId(request: WriteRequest): string {
  return request.caller?.userId ?? PLATFORM_ACTOR;
}

export function listWriteKeys(request: WriteRequest, externalKey?: ExternalKey): WriteKey[] {
  const keys: WriteKey[] = [];
  if (externalKey) {
    keys.push({
      scope: `${request.routeName}:${externalKey.parentId}`,
      key: externalKey.externalId,
      reuseCode: 'external_id_reused',
    });
  }
  if (request.idempotencyKey) {
    keys.push({
      scope: getActorId(request),
      key: request.idempotencyKey,
      reuseCode: 'idempotency_key_reused',
    });
  }
  return keys;
}

export function hashInput(context: SigningContext, { routeName, input, file }: WriteRequest): string {
  const fields = Object.entries(input).filter(([name]) => !SECRET_INPUT_FIELDS.includes(name));
  const text = JSON.stringify([routeName, fields, file && hashSha256(file.content)]);
  return signText(context.settings.authSecret, 'idempotency', text);
}

async function findStoredRecordId(
  db: Database,
  { scope, key, reuseCode }: WriteKey,
  inputHash: string,
): Promise<string | undefined> {
  const stored = await db
    .selectFrom('idempotencyKeys')
    .select(['inputHash', 'recordId'])
    .where('scope', '=', scope)
    .where('key', '=', key)
    .executeTakeFirst();
  if (stored && stored.inputHash !== inputHash) throw new ApiError(reuseCode);
  return stored?.recordId;
}

/** Returns the first write's record id for a repeat. The insert waits for a concurrent write with the same key. */
async function claimKey(
  db: Database,
  writeKey: WriteKey,
  inputHash: string,
  recordId: string,
): Promise<string | undefined> {
  const { numAffectedRows } = await sql`
    insert into idempotency_keys (scope, key, input_hash, record_id)
    values (${writeKey.scope}, ${writeKey.key}, ${inputHash}, ${recordId})
    on conflict do nothing
  `.execute(db);
  return numAffectedRows ? undefined : findStoredRecordId(db, writeKey, inputHash);
}

/** The record id of an earlier write with this request's key, for handlers that work before they write. */
export async function findCompletedWrite(
  context: Context,
  request: WriteRequest,
): Promise<string | undefined> {
  const [writeKey] = listWriteKeys(request);
  return writeKey && findStoredRecordId(context.db, writeKey, hashInput(context, request));
}

/**
 * Runs `write` in a transaction that also stores the request's keys, or skips it for a repeat.
 * `write` receives the id for a record that it creates; a repeat resolves with the same id.
 */
export function writeOnce(
  context: Context,
  request: WriteRequest,
  write: (transaction: Transaction, recordId: string) => Promise<void>,
  options: { externalKey?: ExternalKey; recordId?: string } = {},
): Promise<string> {
  const { externalKey, recordId = randomUUID() } = options;
  const inputHash = hashInput(context, request);

  return context.runTransaction(async (transaction) => {
    let storedRecordId: string | undefined;
    for (const writeKey of listWriteKeys(request, externalKey)) {
      storedRecordId =
        (await claimKey(transaction.db, writeKey, inputHash, storedRecordId ?? recordId)) ?? storedRecordId;
    }
    if (storedRecordId) return storedRecordId;
    await write(transaction, recordId);
    return recordId;
  });
}
