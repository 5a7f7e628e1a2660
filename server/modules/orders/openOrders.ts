import { OPEN_ORDER_STATUSES, RESERVING_ORDER_STATUSES } from '@midmak/domain/rules/orders';
import type { Reservation } from '@midmak/domain/rules/reservations';
import type { Context } from '../../context';
import { isAnyOf, lookUpRow } from '../../db/expressions';
import { markChanged, type StoreTransaction } from '../../writes/storeWrite';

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
    .crossJoinLateral(lookUpRow('orders', 'orderItems.orderId'))
    .select('productId')
    .distinct()
    .where(isAnyOf('productId', productIds))
    .where(isAnyOf('status', OPEN_ORDER_STATUSES))
    .execute();
  return new Set(rows.map((row) => row.productId));
}

export function listReservations({ db }: Context, productId: string): Promise<Reservation[]> {
  return db
    .selectFrom('orderItems')
    .crossJoinLateral(lookUpRow('orders', 'orderItems.orderId'))
    .select(['warehouseId', 'number as orderNumber'])
    .where('productId', '=', productId)
    .where(isAnyOf('status', RESERVING_ORDER_STATUSES))
    .orderBy('orders.sequence')
    .execute();
}

/** Order items carry their warehouse's name, so the change feed must send these orders again. */
export async function announceRenamedWarehouse(
  transaction: StoreTransaction,
  warehouseId: string,
): Promise<void> {
  await transaction.db
    .updateTable('orders')
    .set({ revision: transaction.store.revision })
    .where('storeId', '=', transaction.storeId)
    .where(isAnyOf('status', OPEN_ORDER_STATUSES))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('orderItems')
          .select('orderId')
          .whereRef('orderId', '=', 'orders.id')
          .where('warehouseId', '=', warehouseId),
      ),
    )
    .execute();
  markChanged(transaction, 'orders');
}
