import type { SelectQueryBuilder } from 'kysely';
import { requireRecord } from '@midmak/domain/contract/errors';
import type { Page, PageInput } from '@midmak/domain/contract/route';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { fetchPage } from '../../db/pagination';
import { precompileQuery } from '../../db/precompile';
import type { DB } from '../../db/schema.generated';

export function selectWarehouses(db: Database): SelectQueryBuilder<DB, 'warehouses', Warehouse> {
  return db
    .selectFrom('warehouses')
    .select(['id', 'storeId', 'sequence', 'name', 'city', 'addressText', 'active'])
    .select(['productCount', 'totalUnits', 'createdAt', 'deletedAt']);
}

const selectStoreWarehouses = precompileQuery<{ storeId: string }>()((db, param) =>
  selectWarehouses(db)
    .where('storeId', '=', param('storeId'))
    .where('deletedAt', 'is', null)
    .orderBy('sequence'),
);

/** All warehouses of the store that are not deleted, oldest first. */
export function loadWarehouses({ db }: Context, storeId: string): Promise<Warehouse[]> {
  return selectStoreWarehouses(db, { storeId });
}

export function listWarehouses({ db }: Context, storeId: string, page: PageInput): Promise<Page<Warehouse>> {
  return fetchPage(
    selectWarehouses(db).where('storeId', '=', storeId).where('deletedAt', 'is', null),
    'warehouses',
    page,
  );
}

/** Includes a deleted warehouse, with which the repeat of a write is answered. */
export async function getWarehouseRecord({ db }: Context, storeId: string, id: string): Promise<Warehouse> {
  return requireRecord(
    await selectWarehouses(db).where('storeId', '=', storeId).where('id', '=', id).executeTakeFirst(),
  );
}

export async function getWarehouse(context: Context, storeId: string, id: string): Promise<Warehouse> {
  const warehouse = await getWarehouseRecord(context, storeId, id);
  return requireRecord(warehouse.deletedAt ? undefined : warehouse);
}
