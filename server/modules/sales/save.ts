import { sql } from 'kysely';
import type { Order } from '@midmak/domain/contract/orders';
import { getStoreDate } from '@midmak/domain/rules/time';
import type { StoreTransaction } from '../../writes/storeWrite';

/** Adds an order that is delivered now to the daily totals. */
export function recordSale(transaction: StoreTransaction, order: Order): void {
  const { storeId, store, now } = transaction;
  const date = getStoreDate(now, store.currency);
  transaction.sendStatement(sql`
    with by_product as (
      insert into daily_product_sales as saved (store_id, date, product_id, quantity, amount)
      select ${storeId}, ${date}, product_id, sum(qty), sum(qty * unit_price)
      from order_items where order_id = ${order.id} group by product_id
      on conflict (store_id, date, product_id) do update set
        quantity = saved.quantity + excluded.quantity, amount = saved.amount + excluded.amount
    )
    insert into daily_sales as saved (store_id, date, amount, order_count)
    values (${storeId}, ${date}, ${order.total}, 1)
    on conflict (store_id, date) do update set
      amount = saved.amount + excluded.amount, order_count = saved.order_count + 1
  `);
}
