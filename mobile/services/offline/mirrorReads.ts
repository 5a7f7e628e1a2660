import type { OrderDetail, OrderFilter, OrderStatus } from '@midmak/domain/contract/orders';
import type { Product, ProductFilter } from '@midmak/domain/contract/products';
import type { Page } from '@midmak/domain/contract/route';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { isSameFieldValue } from '@midmak/domain/rules/productUpdates';
import { buildLikePatterns } from '@midmak/domain/rules/text';
import type { SqlExecutor, SqlValue } from '../database/localDatabase';
import { selectJson } from '../database/rows';
import type { LocalProduct } from './edits';

const PAGE_SIZE = 50;
const PRODUCT_JSON = 'coalesce(edited_json, server_json) as json';

/** An SQL condition with one parameter. It is left out when the value is undefined. */
type Condition = [clause: string, value: SqlValue | undefined];

export type WarehouseTotals = Pick<Warehouse, 'id' | 'productCount' | 'totalUnits'>;

function joinConditions(conditions: readonly Condition[]): { clauses: string; params: SqlValue[] } {
  const applied = conditions.filter(
    (condition): condition is [string, SqlValue] => condition[1] !== undefined,
  );
  return {
    clauses: applied.map(([clause]) => `and ${clause}`).join(' '),
    params: applied.map(([, value]) => value),
  };
}

function buildSearchConditions(query = ''): Condition[] {
  return buildLikePatterns(query).map((pattern) => ["search_text like ? escape '\\'", pattern]);
}

function buildProductConditions(filter: ProductFilter): Condition[] {
  return [
    ['display_status = ?', filter.status],
    ['category = ?', filter.category],
    ['is_low_stock = ?', filter.lowStock ? 1 : undefined],
    ['instr(quantities_json, ?)', filter.warehouseId],
    ...buildSearchConditions(filter.q),
  ];
}

async function selectPage<Item extends { sequence: number }>(
  sql: SqlExecutor,
  query: string,
  conditions: Condition[],
  cursor?: string,
): Promise<Page<Item>> {
  const { clauses, params } = joinConditions([
    ...conditions,
    ['sequence < ?', cursor ? Number(cursor) : undefined],
  ]);
  const items = await selectJson<Item>(
    sql,
    `${query} ${clauses} order by sequence desc limit ${PAGE_SIZE}`,
    params,
  );
  return { items, nextCursor: items.length === PAGE_SIZE ? String(items.at(-1)?.sequence) : null };
}

export function listProducts(
  sql: SqlExecutor,
  filter: ProductFilter,
  cursor?: string,
): Promise<Page<LocalProduct>> {
  return selectPage(
    sql,
    `select ${PRODUCT_JSON} from products where is_visible = 1`,
    buildProductConditions(filter),
    cursor,
  );
}

export async function countProducts(sql: SqlExecutor, filter: ProductFilter): Promise<number> {
  const { clauses, params } = joinConditions(buildProductConditions(filter));
  const [row] = await sql.getAllAsync<{ count: number }>(
    `select count(*) as count from products where is_visible = 1 ${clauses}`,
    params,
  );
  return row?.count ?? 0;
}

export async function listProductIds(sql: SqlExecutor, filter: ProductFilter): Promise<string[]> {
  const { clauses, params } = joinConditions(buildProductConditions(filter));
  const rows = await sql.getAllAsync<{ id: string }>(
    `select id from products where is_visible = 1 ${clauses}`,
    params,
  );
  return rows.map((row) => row.id);
}

export function findProducts(sql: SqlExecutor, ids: readonly string[]): Promise<LocalProduct[]> {
  // With `is_visible = 1`, SQLite could scan the filter index instead of looking the ids up.
  const query = `select ${PRODUCT_JSON} from products where is_visible and id in (select value from json_each(?))`;
  return selectJson(sql, query, [JSON.stringify(ids)]);
}

export async function findServerProduct(sql: SqlExecutor, id: string): Promise<Product | null> {
  const query = 'select server_json as json from products where id = ? and server_json is not null';
  return (await selectJson<Product>(sql, query, [id]))[0] ?? null;
}

/** Whether the mirror already holds each of `products` as its server copy. */
export async function hasServerProducts(sql: SqlExecutor, products: readonly Product[]): Promise<boolean> {
  for (const product of products) {
    if (!isSameFieldValue(await findServerProduct(sql, product.id), product)) return false;
  }
  return true;
}

export function listWarehouses(sql: SqlExecutor): Promise<Warehouse[]> {
  return selectJson(sql, 'select json from warehouses order by sequence');
}

/** Summed from the products, so that queued edits count. */
export function listWarehouseTotals(sql: SqlExecutor): Promise<WarehouseTotals[]> {
  return sql.getAllAsync(
    `select line.key as id, count(*) as productCount, sum(line.value) as totalUnits
     from products, json_each(quantities_json) as line where is_visible = 1 group by line.key`,
    [],
  );
}

export function listOpenOrders(
  sql: SqlExecutor,
  filter: OrderFilter,
  cursor?: string,
): Promise<Page<OrderDetail>> {
  return selectPage(
    sql,
    'select json from open_orders where true',
    [['status = ?', filter.status], ...buildSearchConditions(filter.q)],
    cursor,
  );
}

export async function findOpenOrder(sql: SqlExecutor, id: string): Promise<OrderDetail | null> {
  return (await selectJson<OrderDetail>(sql, 'select json from open_orders where id = ?', [id]))[0] ?? null;
}

export async function hasOpenOrders(sql: SqlExecutor, productId: string): Promise<boolean> {
  const rows = await sql.getAllAsync('select 1 from open_orders where instr(json, ?) limit 1', [
    `"productId":"${productId}"`,
  ]);
  return rows.length > 0;
}

export async function countOpenOrders(sql: SqlExecutor): Promise<Partial<Record<OrderStatus, number>>> {
  const rows = await sql.getAllAsync<{ status: OrderStatus; count: number }>(
    'select status, count(*) as count from open_orders group by status',
    [],
  );
  return Object.fromEntries(rows.map((row) => [row.status, row.count]));
}
