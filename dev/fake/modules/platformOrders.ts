import type { OrderPlacement } from '@midmak/domain/contract/orders';
import { planRefund } from '@midmak/domain/rules/ledger';
import { planOrderPlacement } from '@midmak/domain/rules/orderPlacement';
import { createAbortTransition } from '@midmak/domain/rules/orders';
import type { FakeHandlers } from '../context';
import { writeStore, type FakeWrite } from '../writes';
import { listStoreProducts, listStoreWarehouses } from './catalogue';
import { appendLedgerEntries } from './finance';
import { createNotifications } from './notifications';
import { listOrders, saveOrder, transitionOrder } from './orders';

function placeOrder(write: FakeWrite, placement: OrderPlacement): void {
  const { db, storeId, now, recordId } = write;
  const plan = planOrderPlacement(placement, {
    products: listStoreProducts(write, storeId),
    warehouses: listStoreWarehouses(write, storeId),
    orderCount: db.orders.listRows({ storeId }).length,
  });
  saveOrder(write, {
    ...placement,
    ...plan,
    id: recordId,
    sequence: db.orders.takeSequence(),
    status: 'new',
    refundedAmount: '0.00',
    createdAt: now,
    deliveredAt: null,
    proofUploadId: null,
    events: [],
  });
  createNotifications(write, [{ kind: 'new_order', recordId, orderNumber: plan.number, amount: plan.total }]);
}

export const platformOrderHandlers = {
  listPlatformOrders: (context, { input }) => listOrders(context, input),
  getPlatformOrder: ({ db }, { input }) => db.orders.getRow(input.id),

  placeOrder(context, request) {
    const { storeId, externalId } = request.input;
    const externalKey = { parentId: storeId, externalId };
    const id = writeStore(context, request, { storeId, externalKey }, (write) =>
      placeOrder(write, request.input),
    );
    return context.db.orders.getRow(id);
  },

  cancelPlatformOrder(context, request) {
    const { id, reason } = request.input;
    const order = context.db.orders.getRow(id);
    writeStore(context, request, order, (write) => {
      transitionOrder(write, createAbortTransition(order, reason));
      createNotifications(write, [
        { kind: 'order_cancelled', recordId: id, orderNumber: order.number, reason },
      ]);
    });
    return context.db.orders.getRow(id);
  },

  refundOrder(context, request) {
    const { id, externalId, amount } = request.input;
    const order = context.db.orders.getRow(id);
    const externalKey = { parentId: id, externalId };
    writeStore(context, request, { storeId: order.storeId, externalKey }, (write) => {
      const { refundedAmount, ledgerEntries } = planRefund(order, amount, write.now);
      saveOrder(write, { ...order, refundedAmount });
      appendLedgerEntries(write, ledgerEntries);
    });
    return context.db.orders.getRow(id);
  },
} satisfies FakeHandlers;
