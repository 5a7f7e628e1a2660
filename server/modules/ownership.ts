import { requireRecord } from '@midmak/domain/contract/errors';

/** Answers for another store's record exactly as for a missing one. */
export function requireOwnRecord<Value extends { storeId: string }>(
  record: Value | undefined,
  owner: { storeId: string },
): Value {
  return requireRecord(record?.storeId === owner.storeId ? record : undefined);
}
