import { sql, type RawBuilder } from 'kysely';
import { requireRecord } from '@midmak/domain/contract/errors';
import type { ImportPreview, ImportResult } from '@midmak/domain/contract/imports';
import type { ImportCommand, ImportFacts } from '@midmak/domain/rules/imports/commands';
import { getSkuKey } from '@midmak/domain/rules/products';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/expressions';
import { findProductsWithOpenOrders } from '../orders/openOrders';
import { mapProductRow, selectProducts } from '../products/queries';
import { loadWarehouses } from '../warehouses/queries';

export async function getImportPreview({ db }: Context, storeId: string, id: string): Promise<ImportPreview> {
  const query = db
    .selectFrom('imports')
    .select('preview')
    .where('id', '=', id)
    .where('storeId', '=', storeId);
  return requireRecord(await query.executeTakeFirst()).preview;
}

/** Resolves with null for an import that has not been applied. */
export async function getImportResult(
  { db }: Context,
  storeId: string,
  id: string,
): Promise<ImportResult | null> {
  const query = db.selectFrom('imports').select('result').where('id', '=', id).where('storeId', '=', storeId);
  return requireRecord(await query.executeTakeFirst()).result;
}

export async function* loadCommandBatches(
  { db }: Context,
  importId: string,
): AsyncGenerator<ImportCommand[]> {
  const query = db.selectFrom('importBatches').select('commands').where('importId', '=', importId);
  for (let batchIndex = 0; ; batchIndex += 1) {
    const batch = await query.where('batchIndex', '=', batchIndex).executeTakeFirst();
    if (!batch) return;
    yield batch.commands;
  }
}

/**
 * One probe of the SKU index for each SKU. With `store_id = …` in place of the row comparison, the planner
 * reads the whole store instead, since an import outgrows the store's statistics.
 */
function selectIdsBySku(storeId: string, skus: readonly string[]): RawBuilder<string[]> {
  return sql`array(
    select product.id from unnest(${skus.map(getSkuKey)}::text[]) as key, lateral (
      select id from products
      where (sku_key, store_id) between (key, ${storeId}::uuid) and (key, ${storeId}::uuid) and deleted_at is null
      order by sku_key, store_id limit 1
    ) as product
  )`;
}

export async function loadImportFacts(
  context: Context,
  storeId: string,
  skus: readonly string[],
): Promise<ImportFacts> {
  const rows = await selectProducts(context.db)
    .where(isAnyOf('id', selectIdsBySku(storeId, skus)))
    .execute();
  const products = new Map(rows.map((row) => [getSkuKey(row.sku), mapProductRow(context, row)]));
  const productIds = rows.map((row) => row.id);
  return {
    warehouses: await loadWarehouses(context, storeId),
    findProductBySku: (sku) => products.get(getSkuKey(sku)),
    idsWithOpenOrders: await findProductsWithOpenOrders(context, productIds),
  };
}

export async function getProductCount({ db }: Context, storeId: string): Promise<number> {
  const query = db.selectFrom('stores').select('productCount').where('id', '=', storeId);
  return (await query.executeTakeFirstOrThrow()).productCount;
}
