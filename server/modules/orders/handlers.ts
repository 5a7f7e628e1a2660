import { affectsStock, assertItemMovable } from '@midmak/domain/rules/orders';
import type { Context, ModuleHandlers } from '../../context';
import { markChanged, writeStore } from '../../writes/storeWrite';
import { requireOwnRecord } from '../ownership';
import { loadOrderedProducts } from '../products/queries';
import { findOrder, listOrders } from './queries';
import { transitionOrder } from './transition';

export const orderHandlers = {
  listOrders: (context, { input, caller }) => listOrders(context, { ...input, storeId: caller.storeId }),

  async getOrder(context, { input, caller }) {
    return requireOwnRecord(await findOrder(context, input.id), caller);
  },

  async transitionOrder(context, request) {
    const { input, caller } = request;
    const target = {
      storeId: caller.storeId,
      loadFacts: (transaction: Context) =>
        Promise.all([
          findOrder(transaction, input.id),
          affectsStock(input.to) ? loadOrderedProducts(transaction, input.id) : [],
        ]),
    };
    await writeStore(context, request, target, (transaction, [order, products]) =>
      transitionOrder(transaction, requireOwnRecord(order, caller), products, input),
    );
    return requireOwnRecord(await findOrder(context, input.id), caller);
  },

  async moveOrderItem(context, request) {
    const { input, caller } = request;
    await writeStore(context, request, caller, async (transaction) => {
      const { db, store } = transaction;
      const order = requireOwnRecord(await findOrder(transaction, input.id), caller);
      assertItemMovable(order, await loadOrderedProducts(transaction, order.id), input);
      await db
        .updateTable('orderItems')
        .set({ warehouseId: input.warehouseId })
        .where('orderId', '=', order.id)
        .where('itemIndex', '=', input.itemIndex)
        .execute();
      await db.updateTable('orders').set({ revision: store.revision }).where('id', '=', order.id).execute();
      markChanged(transaction, 'orders');
    });
    return requireOwnRecord(await findOrder(context, input.id), caller);
  },
} satisfies ModuleHandlers;
