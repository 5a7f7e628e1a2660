import { sql } from 'kysely';
import type { OrderPlacement } from '@midmak/domain/contract/orders';
import { planOrderPlacement, type OrderPlan } from '@midmak/domain/rules/orderPlacement';
import { getOrderSearchText } from '@midmak/domain/rules/orders';
import { selectJsonRows } from '../../db/expressions';
import { markChanged, type StoreTransaction } from '../../writes/storeWrite';
import { createNotifications } from '../notifications/save';
import { loadProducts } from '../products/queries';
import { loadWarehouses } from '../warehouses/queries';

function insertOrder(transaction: StoreTransaction, placement: OrderPlacement, plan: OrderPlan): void {
  const { storeId, store, now, recordId } = transaction;
  const searchText = getOrderSearchText({ number: plan.number, buyerName: placement.buyerName });
  const items = selectJsonRows(
    plan.items.map((item, itemIndex) => ({ ...item, itemIndex })),
    {
      itemIndex: 'integer',
      productId: 'uuid',
      warehouseId: 'uuid',
      nameSnapshot: 'text',
      nameEnSnapshot: 'text',
      sku: 'text',
      unit: 'product_unit',
      qty: 'integer',
      unitPrice: 'numeric',
    },
  );
  transaction.sendStatement(sql`
    with new_order as (
      insert into orders (
        id, store_id, revision, external_id, number, status, created_at, search_text,
        buyer_name, buyer_phone, buyer_city, address_text, note,
        item_count, subtotal, delivery_fee, commission, total
      ) values (
        ${recordId}, ${storeId}, ${store.revision}, ${placement.externalId}, ${plan.number}, 'new', ${now},
        ${searchText}, ${placement.buyerName}, ${placement.buyerPhone}, ${placement.buyerCity},
        ${placement.addressText}, ${placement.note}, ${plan.items.length}, ${plan.subtotal},
        ${placement.deliveryFee}, ${placement.commission}, ${plan.total}
      )
    ), new_items as (
      insert into order_items (
        item_index, product_id, warehouse_id, name_snapshot, name_en_snapshot, sku, unit, qty, unit_price,
        store_id, order_id
      )
      select source.*, ${storeId}, ${recordId} from ${items}
    )
    update stores set order_count = order_count + 1 where id = ${storeId}
  `);
}

export async function placeOrder(transaction: StoreTransaction, placement: OrderPlacement): Promise<void> {
  const { storeId, store } = transaction;
  const productIds = placement.items.map((item) => item.productId);
  const [products, warehouses] = await Promise.all([
    loadProducts(transaction, storeId, productIds),
    loadWarehouses(transaction, storeId),
  ]);
  const plan = planOrderPlacement(placement, { products, warehouses, orderCount: store.orderCount });
  insertOrder(transaction, placement, plan);
  createNotifications(transaction, [
    { kind: 'new_order', recordId: transaction.recordId, orderNumber: plan.number, amount: plan.total },
  ]);
  markChanged(transaction, 'orders', 'home');
}
