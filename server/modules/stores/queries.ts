import { requireRecord } from '@midmak/domain/contract/errors';
import type { Page } from '@midmak/domain/contract/route';
import type { ParsedInput } from '@midmak/domain/contract/routes';
import type { Store } from '@midmak/domain/contract/stores';
import { getTimeZone } from '@midmak/domain/rules/time';
import type { Context } from '../../context';
import { fetchPage, mapPage } from '../../db/pagination';

const STORE_COLUMNS = [
  'id',
  'sequence',
  'ownerUid',
  'name',
  'crNumber',
  'city',
  'currency',
  'createdAt',
  'closedAt',
] as const;

function mapStoreRow(row: Omit<Store, 'timeZone'>): Store {
  return { ...row, timeZone: getTimeZone(row.currency) };
}

export async function getStore({ db }: Context, id: string): Promise<Store> {
  const row = await db.selectFrom('stores').select(STORE_COLUMNS).where('id', '=', id).executeTakeFirst();
  return mapStoreRow(requireRecord(row));
}

export async function findStoreByOwner({ db }: Context, userId: string): Promise<Store | null> {
  const row = await db
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .where('ownerUid', '=', userId)
    .executeTakeFirst();
  return row ? mapStoreRow(row) : null;
}

export async function listStores(
  { db }: Context,
  input: ParsedInput<'listPlatformStores'>,
): Promise<Page<Store>> {
  let query = db.selectFrom('stores').select(STORE_COLUMNS);
  if (input.storeId) query = query.where('id', '=', input.storeId);
  if (input.status) query = query.where('closedAt', input.status === 'open' ? 'is' : 'is not', null);
  return mapPage(await fetchPage(query, 'stores', input), mapStoreRow);
}
