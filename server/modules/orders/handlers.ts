import { assertItemMovable } from '@midmak/domain/rules/orders';
import type { ModuleHandlers } from '../../context';
import { markChanged, writeStore } from '../../writes/storeWrite';
import { requireOwnRecord } from '../ownership';
import { findOrder, listOrders } from './queries';
import { loadOrderedProducts, transitionOrder } from './transition';

export const orderHandlers = {
  listOrders: (context, { input, caller }) => listOrders(context, { ...input, storeId: caller.storeId }),

  async getOrder(context, { input, caller }) {
    return requireOwnRecord(await findOrder(context, input.id), caller);
  },

  async transitionOrder(context, request) {
    const { input, caller } = request;
    await writeStore(context, request, caller, async (transaction) => {
      await transitionOrder(
        transaction,
        requireOwnRecord(await findOrder(transaction, input.id), caller),
        input,
      );
    });
    return requireOwnRecord(await findOrder(context, input.id), caller);
  },

  async moveOrderItem(context, request) {
    const { input, caller } = request;
    await writeStore(context, request, caller, async (transaction) => {
      const { db, store } = transaction;
      const order = requireOwnRecord(await findOrder(transaction, input.id), caller);
      assertItemMovable(order, await loadOrderedProducts(transaction, order), input);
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
