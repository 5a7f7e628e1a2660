import { sql, type RawBuilder } from 'kysely';
import type { MovementReason } from '@midmak/domain/contract/stock';
import type { StockLineDiff } from '@midmak/domain/rules/stockLines';
import type { StoreTransaction } from '../../writes/storeWrite';

/** Why quantities changed. It is recorded on each movement. */
export interface MovementCause {
  reason: MovementReason;
  note?: string | null;
  orderId?: string;
}

/**
 * A WITH clause that writes the changed lines, a movement for each changed quantity, and the totals of
 * their warehouses. This is the only statement that writes them, so the three cannot disagree.
 */
export function buildStockWrites(
  transaction: StoreTransaction,
  diffs: readonly StockLineDiff[],
  cause: MovementCause,
): RawBuilder<unknown> {
  const { storeId, store, actorId, now } = transaction;
  return sql`
    with diffs as (
      select * from unnest(
        ${diffs.map((diff) => diff.productId)}::uuid[],
        ${diffs.map((diff) => diff.warehouseId)}::uuid[],
        ${diffs.map((diff) => diff.before !== undefined)}::boolean[],
        ${diffs.map((diff) => diff.after !== undefined)}::boolean[],
        ${diffs.map((diff) => diff.quantityBefore)}::integer[],
        ${diffs.map((diff) => diff.quantityAfter)}::integer[],
        ${diffs.map((diff) => diff.after?.reserved)}::integer[],
        ${diffs.map((diff) => diff.after?.lowStockThreshold)}::integer[]
      ) as source (
        product_id, warehouse_id, was_linked, is_linked, quantity_before, quantity_after, reserved, threshold
      )
    ), saved_lines as (
      insert into stock_lines (store_id, product_id, warehouse_id, quantity, reserved, low_stock_threshold)
      select ${storeId}, product_id, warehouse_id, quantity_after, reserved, threshold from diffs where is_linked
      on conflict (product_id, warehouse_id) do update set
        quantity = excluded.quantity, reserved = excluded.reserved,
        low_stock_threshold = excluded.low_stock_threshold
    ), deleted_lines as (
      delete from stock_lines using diffs
      where not is_linked
        and stock_lines.product_id = diffs.product_id and stock_lines.warehouse_id = diffs.warehouse_id
    ), movements as (
      insert into stock_movements (
        product_id, warehouse_id, quantity_before, quantity_after, store_id, reason, note, order_id, by_uid, at
      )
      select product_id, warehouse_id, quantity_before, quantity_after,
        ${storeId}, ${cause.reason}, ${cause.note ?? null}, ${cause.orderId ?? null}, ${actorId}, ${now}
      from diffs where quantity_after <> quantity_before
    ), warehouse_totals as (
      update warehouses set
        product_count = product_count + link_delta, total_units = total_units + unit_delta,
        revision = ${store.revision}
      from (
        select warehouse_id,
          sum(is_linked::integer - was_linked::integer) as link_delta,
          sum(quantity_after - quantity_before) as unit_delta
        from diffs group by warehouse_id
      ) as deltas
      where warehouses.id = deltas.warehouse_id and (link_delta <> 0 or unit_delta <> 0)
    )
  `;
}
