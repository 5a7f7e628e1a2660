import type { ChangePage } from '@midmak/domain/contract/changes';
import type { OrderDetail } from '@midmak/domain/contract/orders';
import type { Product } from '@midmak/domain/contract/products';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { getOrderSearchText, isOpenStatus } from '@midmak/domain/rules/orders';
import { getDisplayStatus, getProductSearchText, isLowStock } from '@midmak/domain/rules/products';
import { writeValue } from '../database/keyValues';
import type { SqlExecutor, SqlValue } from '../database/localDatabase';
import { deleteRows, replaceRows } from '../database/rows';
import { isPendingDeletion, projectProduct, type LocalProduct, type OutboxEntry } from './edits';
import { listWarehouses } from './mirrorReads';

interface ServerCopy {
  id: string;
  /** Null where the server has no such product. */
  product: Product | null;
}

function buildProductRow(
  product: LocalProduct,
  serverProduct: Product | null,
  entries: readonly OutboxEntry[],
): SqlValue[] {
  const quantities = Object.fromEntries(product.stockLines.map((line) => [line.warehouseId, line.quantity]));
  return [
    product.id,
    product.sequence,
    Number(!isPendingDeletion(entries)),
    getDisplayStatus(product),
    product.category,
    Number(isLowStock(product)),
    getProductSearchText(product),
    JSON.stringify(quantities),
    serverProduct && JSON.stringify(serverProduct),
    entries.length > 0 ? JSON.stringify(product) : null,
  ];
}

/** Stores each product as the server sent it, and as it is shown with the user's outbox applied. */
export async function saveProducts(
  sql: SqlExecutor,
  copies: readonly ServerCopy[],
  outboxEntries: readonly OutboxEntry[],
): Promise<LocalProduct[]> {
  const warehouses = outboxEntries.length > 0 ? await listWarehouses(sql) : [];
  const savedProducts: LocalProduct[] = [];
  const rows: SqlValue[][] = [];
  const removedCopies: ServerCopy[] = [];

  for (const copy of copies) {
    const serverProduct = copy.product?.deletedAt ? null : copy.product;
    const entries = outboxEntries.filter((entry) => entry.product.id === copy.id);
    const product = projectProduct(serverProduct, entries, warehouses);
    if (product) {
      savedProducts.push(product);
      rows.push(buildProductRow(product, serverProduct, entries));
    } else {
      removedCopies.push(copy);
    }
  }
  await replaceRows(sql, 'products', rows);
  await deleteRows(sql, 'products', removedCopies);
  return savedProducts;
}

async function saveWarehouses(sql: SqlExecutor, warehouses: readonly Warehouse[]): Promise<void> {
  const rows = warehouses
    .filter((warehouse) => !warehouse.deletedAt)
    .map((warehouse) => [warehouse.id, warehouse.sequence, JSON.stringify(warehouse)]);
  await replaceRows(sql, 'warehouses', rows);
  await deleteRows(
    sql,
    'warehouses',
    warehouses.filter((warehouse) => warehouse.deletedAt),
  );
}

async function saveOrders(sql: SqlExecutor, orders: readonly OrderDetail[]): Promise<void> {
  const rows = orders
    .filter((order) => isOpenStatus(order.status))
    .map((order) => [
      order.sequence,
      order.id,
      order.status,
      getOrderSearchText(order),
      JSON.stringify(order),
    ]);
  await replaceRows(sql, 'open_orders', rows);
  await deleteRows(
    sql,
    'open_orders',
    orders.filter((order) => !isOpenStatus(order.status)),
  );
}

export async function saveChangePage(
  sql: SqlExecutor,
  page: ChangePage,
  outboxEntries: readonly OutboxEntry[],
): Promise<void> {
  await saveWarehouses(sql, page.warehouses);
  await saveProducts(
    sql,
    page.products.map((product) => ({ id: product.id, product })),
    outboxEntries,
  );
  await saveOrders(sql, page.orders);
}

export async function clearMirror(sql: SqlExecutor): Promise<void> {
  for (const table of ['products', 'warehouses', 'open_orders']) {
    await sql.runAsync(`delete from ${table}`, []);
  }
  await writeValue(sql, 'feed', null);
}
