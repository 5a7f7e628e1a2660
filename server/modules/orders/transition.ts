import { sql } from 'kysely';
import type { OrderDetail, OrderTransition } from '@midmak/domain/contract/orders';
import type { Product } from '@midmak/domain/contract/products';
import { affectsStock, planOrderTransition } from '@midmak/domain/rules/orders';
import { queueWebhook } from '../../jobs/webhooks';
import { markChanged, type StoreTransaction } from '../../writes/storeWrite';
import { appendLedgerEntries } from '../finance/save';
import { loadProducts } from '../products/queries';
import { saveStockChanges } from '../products/save';
import { recordSale } from '../sales/save';
import { claimUploads } from '../uploads/queries';

export function loadOrderedProducts(
  transaction: StoreTransaction,
  order: { items: readonly { productId: string }[] },
): Promise<Product[]> {
  const productIds = order.items.map((item) => item.productId);
  return loadProducts(transaction, transaction.storeId, productIds);
}

export async function transitionOrder(
  transaction: StoreTransaction,
  order: OrderDetail,
  command: OrderTransition,
): Promise<void> {
  const { db, storeId, store, now, actorId } = transaction;
  const products = affectsStock(command.to) ? await loadOrderedProducts(transaction, order) : [];
  const plan = planOrderTransition(order, products, command, now);
  if (command.proofUploadId)
    await claimUploads(transaction, [command.proofUploadId], 'proof', 'proofUploadId');

  await sql`
    with event as (
      insert into status_events (store_id, order_id, from_status, to_status, at, by_uid, reason)
      values (${storeId}, ${order.id}, ${order.status}, ${command.to}, ${now}, ${actorId}, ${command.reason})
    )
    update orders set
      status = ${command.to}, revision = ${store.revision},
      delivered_at = ${plan.deliveredAt}, proof_upload_id = ${command.proofUploadId}
    where id = ${order.id}
  `.execute(db);
  await saveStockChanges(transaction, plan.stockChanges, { reason: 'shipped', orderId: order.id });
  await appendLedgerEntries(transaction, plan.ledgerEntries);
  if (plan.deliveredAt) await recordSale(transaction, order);

  await queueWebhook(transaction, 'order.status_changed', {
    orderId: order.id,
    externalId: order.externalId,
    status: command.to,
  });
  markChanged(transaction, 'orders', 'home');
}
