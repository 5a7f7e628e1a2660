import { OPEN_ORDER_STATUSES, RESERVING_ORDER_STATUSES } from '@midmak/domain/rules/orders';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/expressions';

const MAX_NAMED_ORDERS = 20;

export async function hasOpenOrders({ db }: Context, storeId: string): Promise<boolean> {
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('storeId', '=', storeId)
    .where(isAnyOf('status', OPEN_ORDER_STATUSES))
    .limit(1)
    .executeTakeFirst();
  return order !== undefined;
}

export async function findProductsWithOpenOrders(
  { db }: Context,
  productIds: readonly string[],
): Promise<Set<string>> {
  const rows = await db
    .selectFrom('orderItems')
    .innerJoin('orders', 'orders.id', 'orderItems.orderId')
    .select('productId')
    .distinct()
    .where(isAnyOf('productId', productIds))
    .where(isAnyOf('status', OPEN_ORDER_STATUSES))
    .execute();
  return new Set(rows.map((row) => row.productId));
}

export async function listReservingOrderNumbers(
  { db }: Context,
  productId: string,
  warehouseId: string,
): Promise<string[]> {
  const orderIds = db
    .selectFrom('orderItems')
    .select('orderId')
    .where('productId', '=', productId)
    .where('warehouseId', '=', warehouseId);
  const orders = await db
    .selectFrom('orders')
    .select('number')
    .where('id', 'in', orderIds)
    .where(isAnyOf('status', RESERVING_ORDER_STATUSES))
    .orderBy('number')
    .limit(MAX_NAMED_ORDERS)
    .execute();
  return orders.map((order) => order.number);
}
