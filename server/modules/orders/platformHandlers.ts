import { requireRecord } from '@midmak/domain/contract/errors';
import type { OrderDetail } from '@midmak/domain/contract/orders';
import { planRefund } from '@midmak/domain/rules/ledger';
import { createAbortTransition } from '@midmak/domain/rules/orders';
import type { Context, ModuleHandlers } from '../../context';
import { markChanged, writeStore } from '../../writes/storeWrite';
import { appendLedgerEntries } from '../finance/save';
import { createNotifications } from '../notifications/save';
import { loadOrderedProducts } from '../products/queries';
import { placeOrder } from './placement';
import { findOrder, listOrders } from './queries';
import { transitionOrder } from './transition';

async function getOrder(context: Context, id: string): Promise<OrderDetail> {
  return requireRecord(await findOrder(context, id));
}

export const platformOrderHandlers = {
  listPlatformOrders: (context, { input }) => listOrders(context, input),
  getPlatformOrder: (context, { input }) => getOrder(context, input.id),

  async placeOrder(context, request) {
    const { storeId, externalId } = request.input;
    const target = { storeId, externalKey: { parentId: storeId, externalId } };
    const id = await writeStore(context, request, target, (transaction) =>
      placeOrder(transaction, request.input),
    );
    return getOrder(context, id);
  },

  async cancelPlatformOrder(context, request) {
    const { id, reason } = request.input;
    const { storeId } = await getOrder(context, id);
    await writeStore(context, request, { storeId }, async (transaction) => {
      const order = await getOrder(transaction, id);
      const products = await loadOrderedProducts(transaction, id);
      await transitionOrder(transaction, order, products, createAbortTransition(order, reason));
      createNotifications(transaction, [
        { kind: 'order_cancelled', recordId: id, orderNumber: order.number, reason },
      ]);
    });
    return getOrder(context, id);
  },

  async refundOrder(context, request) {
    const { id, externalId, amount } = request.input;
    const { storeId } = await getOrder(context, id);
    await writeStore(
      context,
      request,
      { storeId, externalKey: { parentId: id, externalId } },
      async (transaction) => {
        const { refundedAmount, ledgerEntries } = planRefund(
          await getOrder(transaction, id),
          amount,
          transaction.now,
        );
        await transaction.db
          .updateTable('orders')
          .set({ refundedAmount, revision: transaction.store.revision })
          .where('id', '=', id)
          .execute();
        appendLedgerEntries(transaction, ledgerEntries);
        markChanged(transaction, 'orders');
      },
    );
    return getOrder(context, id);
  },
} satisfies ModuleHandlers;
