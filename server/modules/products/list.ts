import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Product, ProductFilter } from '@midmak/domain/contract/products';
import type { Page, PageInput } from '@midmak/domain/contract/route';
import type { Context } from '../../context';
import { equalsEnumValue, getSearchPatterns, isInSubquery, matchesSearch } from '../../db/expressions';
import { cutPage, getPageBounds, limitToPage, mapPage, type PageBounds } from '../../db/pagination';
import { precompileQuery } from '../../db/precompile';
import { mapProductRow, selectProducts } from './queries';

const SMALL_WAREHOUSE_PRODUCT_COUNT = 2000;

type ListFilter = ProductFilter & { storeId?: string; isPublished?: true };
type PageParams = Omit<ListFilter, 'q'> & PageBounds & { searchPatterns?: string[] };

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

/** The inner query reads an index alone, so products that do not match cost no table access. */
const selectProductPage = precompileQuery<PageParams>()((db, param, hasParam) => {
  let ids = db.selectFrom('products').select('id').where('deletedAt', 'is', null);
  if (hasParam('storeId')) ids = ids.where('storeId', '=', param('storeId'));
  if (hasParam('isPublished')) ids = ids.where(equalsEnumValue('status', 'published'));
  if (hasParam('status')) ids = ids.where('displayStatus', '=', param('status'));
  if (hasParam('category')) ids = ids.where('category', '=', param('category'));
  if (hasParam('lowStock')) ids = ids.where(sql<boolean>`is_low_stock`);
  if (hasParam('searchPatterns')) ids = ids.where(matchesSearch(param('searchPatterns')));
  if (hasParam('warehouseId')) ids = ids.where(isLinkedTo(param('warehouseId')));
  return selectProducts(db)
    .where(isInSubquery('id', limitToPage(ids, 'products', param)))
    .orderBy('sequence', 'desc');
});

export async function listProducts(context: Context, filter: ListFilter & PageInput): Promise<Page<Product>> {
  const rows = await selectProductPage(context.db, {
    searchPatterns: getSearchPatterns(filter.q),
    ...filter,
    ...getPageBounds(filter),
    lowStock: filter.lowStock || undefined,
  });
  return mapPage(cutPage(rows, filter), (row) => mapProductRow(context, row));
}
