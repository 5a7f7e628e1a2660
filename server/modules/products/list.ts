import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Product, ProductFilter } from '@midmak/domain/contract/products';
import type { Page, PageInput } from '@midmak/domain/contract/route';
import type { Context } from '../../context';
import { equalsEnumValue, isAnyOf } from '../../db/expressions';
import { cutPage, getPageBounds, mapPage } from '../../db/pagination';
import { precompileQuery } from '../../db/precompile';
import { getSearchParams, selectPageIds, type PageParams } from '../../db/search';
import { mapProductRow, selectProducts } from './queries';

const SMALL_WAREHOUSE_PRODUCT_COUNT = 2000;

type ListFilter = ProductFilter & { storeId?: string; isPublished?: true };

/**
 * A small warehouse's products may lie anywhere in the store, so its lines are read once into a hash table.
 * A large one fills a page after a few products, so each of those is looked up.
 */
function isLinkedTo(warehouseId: Expression<string>): RawBuilder<SqlBool> {
  return sql`case
    when (select product_count from warehouses where id = ${warehouseId}) > ${SMALL_WAREHOUSE_PRODUCT_COUNT}
    then (select true from stock_lines where product_id = products.id and warehouse_id = ${warehouseId})
    else id in (select product_id from stock_lines where warehouse_id = ${warehouseId})
  end`;
}

const selectProductPage = precompileQuery<ListFilter & PageParams>()((db, param, hasParam) => {
  const indexed: RawBuilder<SqlBool>[] = [sql`deleted_at is null`];
  if (hasParam('isPublished')) indexed.push(equalsEnumValue('status', 'published'));
  if (hasParam('status')) indexed.push(sql`display_status = ${param('status')}`);
  if (hasParam('category')) indexed.push(sql`category = ${param('category')}`);
  if (hasParam('lowStock')) indexed.push(sql`is_low_stock`);
  const lookup = hasParam('warehouseId') ? isLinkedTo(param('warehouseId')) : undefined;
  return selectProducts(db)
    .where(isAnyOf('id', selectPageIds('products', { indexed, lookup }, param, hasParam)))
    .orderBy('sequence', 'desc');
});

export async function listProducts(context: Context, filter: ListFilter & PageInput): Promise<Page<Product>> {
  const rows = await selectProductPage(context.db, {
    ...filter,
    ...getSearchParams(filter.q),
    ...getPageBounds(filter),
    lowStock: filter.lowStock || undefined,
  });
  return mapPage(cutPage(rows, filter), (row) => mapProductRow(context, row));
}
