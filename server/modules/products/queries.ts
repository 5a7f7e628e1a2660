import { sql, type SelectQueryBuilder } from 'kysely';
import { requireRecord } from '@midmak/domain/contract/errors';
import type { Product, ProductStock, StockLine } from '@midmak/domain/contract/products';
import { deriveProductFields, getSkuKey } from '@midmak/domain/rules/products';
import { getStockLineId } from '@midmak/domain/rules/stockLines';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { isAnyOf, isInSubquery } from '../../db/expressions';
import { precompileQuery } from '../../db/precompile';
import type { DB } from '../../db/schema.generated';
import { streamBatches } from '../../db/streaming';
import { ROWS_PER_BATCH } from '../../sheets/batchSize';

type StockLineTuple = [
  warehouseId: string,
  warehouseActive: boolean,
  quantity: number,
  reserved: number,
  lowStockThreshold: number,
];
type ProductRow = Omit<Product, keyof ReturnType<typeof deriveProductFields> | 'stockLines'> & {
  stockLines: StockLineTuple[];
};

/** Tuples cost a fraction of objects to build and parse, which matters for a page of products. */
const stockLineTuples = sql<StockLineTuple[]>`array_to_json(array(
  select json_build_array(warehouse_id, active, quantity, reserved, low_stock_threshold)
  from stock_lines join warehouses on warehouses.id = warehouse_id
  where product_id = products.id
  order by warehouses.sequence
))`;

/** The driver parses JSON natively, and an array character by character. */
const photoIdsJson = sql<string[]>`to_json(photo_ids)`;

export function selectProducts(db: Database): SelectQueryBuilder<DB, 'products', ProductRow> {
  return db
    .selectFrom('products')
    .select(['id', 'storeId', 'sequence', 'nameAr', 'nameEn', 'category', 'unit', 'price', 'compareAtPrice'])
    .select(['sku', 'description', 'status', 'ratingAvg', 'ratingCount', 'updatedAt'])
    .select(['deletedAt', photoIdsJson.as('photoIds'), stockLineTuples.as('stockLines')]);
}

function mapStockLine(productId: string, tuple: StockLineTuple): StockLine {
  const [warehouseId, warehouseActive, quantity, reserved, lowStockThreshold] = tuple;
  return {
    id: getStockLineId(productId, warehouseId),
    productId,
    warehouseId,
    warehouseActive,
    quantity,
    reserved,
    lowStockThreshold,
  };
}

export function mapProductRow(context: Context, row: ProductRow): Product {
  const state = { ...row, stockLines: row.stockLines.map((tuple) => mapStockLine(row.id, tuple)) };
  const { photoUrls, thumbnailUrl, totalQuantity, availableQuantity } = deriveProductFields(
    state,
    context.apiUrl,
  );
  // Properties added after a spread would give each product a hidden class of its own, at three times the cost.
  return { photoUrls, thumbnailUrl, totalQuantity, availableQuantity, ...state };
}

const selectProductsByIds = precompileQuery<{ ids: readonly string[] }>()((db, param) =>
  selectProducts(db).where(isAnyOf('id', param('ids'))),
);

/** Finds a product of any store, deleted or not. */
export async function findProduct(context: Context, id: string): Promise<Product | undefined> {
  const [row] = await selectProductsByIds(context.db, { ids: [id] });
  return row && mapProductRow(context, row);
}

/** Leaves out the ids that are unknown, deleted or another store's. */
export async function loadProducts(
  context: Context,
  storeId: string,
  ids: readonly string[],
): Promise<Product[]> {
  const rows = await selectProductsByIds(context.db, { ids });
  return rows
    .filter((row) => row.storeId === storeId && !row.deletedAt)
    .map((row) => mapProductRow(context, row));
}

const selectProductsByOrderId = precompileQuery<{ orderId: string }>()((db, param) => {
  const productIds = db.selectFrom('orderItems').select('productId').where('orderId', '=', param('orderId'));
  return selectProducts(db).where(isInSubquery('id', productIds));
});

export async function loadOrderedProducts(context: Context, orderId: string): Promise<Product[]> {
  const rows = await selectProductsByOrderId(context.db, { orderId });
  return rows.map((row) => mapProductRow(context, row));
}

/** The store's products, oldest first. */
export async function* streamProducts(context: Context, storeId: string): AsyncGenerator<Product[]> {
  const query = selectProducts(context.db)
    .where('storeId', '=', storeId)
    .where('deletedAt', 'is', null)
    .where('sequence', 'is not', null)
    .orderBy('sequence');
  for await (const rows of streamBatches(query, ROWS_PER_BATCH))
    yield rows.map((row) => mapProductRow(context, row));
}

export async function* streamLinkedProducts(
  { db }: Context,
  warehouseId: string,
): AsyncGenerator<ProductStock[]> {
  const productIds = db.selectFrom('stockLines').select('productId').where('warehouseId', '=', warehouseId);
  const query = db
    .selectFrom('products')
    .select(['id', 'status', stockLineTuples.as('stockLines')])
    .where(isInSubquery('id', productIds));
  for await (const rows of streamBatches(query, ROWS_PER_BATCH)) {
    yield rows.map((row) => ({
      ...row,
      stockLines: row.stockLines.map((tuple) => mapStockLine(row.id, tuple)),
    }));
  }
}

export async function getProduct(context: Context, storeId: string, id: string): Promise<Product> {
  return requireRecord((await loadProducts(context, storeId, [id]))[0]);
}

export async function isSkuTaken(
  { db }: Context,
  storeId: string,
  product: { id: string; sku?: string },
): Promise<boolean> {
  if (product.sku === undefined) return false;
  const owner = await db
    .selectFrom('products')
    .select('id')
    .where('skuKey', '=', getSkuKey(product.sku))
    .where('storeId', '=', storeId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return owner !== undefined && owner.id !== product.id;
}
