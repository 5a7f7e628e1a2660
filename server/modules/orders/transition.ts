import { sql } from 'kysely';
import type { OrderDetail, OrderTransition } from '@midmak/domain/contract/orders';
import type { Product } from '@midmak/domain/contract/products';
import { planOrderTransition } from '@midmak/domain/rules/orders';
import { queueWebhook } from '../../jobs/webhooks';
import { markChanged, type StoreTransaction } from '../../writes/storeWrite';
import { appendLedgerEntries } from '../finance/save';
import { saveStockChanges } from '../products/save';
import { recordSale } from '../sales/save';
import { claimUploads } from '../uploads/queries';

/** `products` are the ordered ones. A transition that does not affect stock needs none. */
export async function transitionOrder(
  transaction: StoreTransaction,
  order: OrderDetail,
  products: readonly Product[],
  command: OrderTransition,
): Promise<void> {
  const { storeId, store, now, actorId } = transaction;
  const plan = planOrderTransition(order, products, command, now);
  if (command.proofUploadId)
    await claimUploads(transaction, [command.proofUploadId], 'proof', 'proofUploadId');

  transaction.sendStatement(sql`
    with event as (
      insert into status_events (store_id, order_id, from_status, to_status, at, by_uid, reason)
      values (${storeId}, ${order.id}, ${order.status}, ${command.to}, ${now}, ${actorId}, ${command.reason})
    )
    update orders set
      status = ${command.to}, revision = ${store.revision},
      delivered_at = ${plan.deliveredAt}, proof_upload_id = ${command.proofUploadId}
    where id = ${order.id}
  `);
  saveStockChanges(transaction, plan.stockChanges, { reason: 'shipped', orderId: order.id });
  appendLedgerEntries(transaction, plan.ledgerEntries);
  if (plan.deliveredAt) recordSale(transaction, order);

  queueWebhook(transaction, 'order.status_changed', {
    orderId: order.id,
    externalId: order.externalId,
    status: command.to,
  });
  markChanged(transaction, 'orders', 'home');
}
