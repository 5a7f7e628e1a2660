import type {
  Order,
  OrderDetail,
  OrderFilter,
  OrderItem,
  OrderTransition,
} from '@midmak/domain/contract/orders';
import type { Product } from '@midmak/domain/contract/products';
import type { Page, PageInput } from '@midmak/domain/contract/route';
import { buildUploadUrl } from '@midmak/domain/contract/urls';
import { assertItemMovable, getOrderSearchText, planOrderTransition } from '@midmak/domain/rules/orders';
import { matchesSearchQuery } from '@midmak/domain/rules/text';
import { markChanged } from '@midmak/server/writes/storeWrite';
import type { FakeContext, FakeHandlers } from '../context';
import { cutPage } from '../table';
import { writeStore, type FakeWrite } from '../writes';
import { listStoreProducts, saveProductChanges } from './catalogue';
import { appendLedgerEntries } from './finance';
import { requireUploads } from './uploads';

/** An order without the fields that `saveOrder` derives. */
type OrderFields = Omit<OrderDetail, 'revision' | 'itemCount' | 'proofPhotoUrl' | 'items'> & {
  items: Omit<OrderItem, 'orderId' | 'warehouseName'>[];
};

export function saveOrder(write: FakeWrite, order: OrderFields): void {
  const { db, apiUrl } = write;
  db.orders.saveRow({
    ...order,
    revision: db.revision,
    itemCount: order.items.length,
    proofPhotoUrl: order.proofUploadId && buildUploadUrl(apiUrl, order.proofUploadId),
    items: order.items.map((item) => ({
      ...item,
      orderId: order.id,
      warehouseName: db.warehouses.getRow(item.warehouseId).name,
    })),
  });
  markChanged(write, 'orders', 'home');
}

export function listOrders(
  { db }: FakeContext,
  filter: OrderFilter & PageInput & { storeId?: string },
): Page<Order> {
  const orders = db.orders
    .listRows({ storeId: filter.storeId, status: filter.status })
    .filter((order) => !filter.q || matchesSearchQuery(getOrderSearchText(order), filter.q))
    .map(({ items: _items, events: _events, ...order }) => order);
  return cutPage(orders, filter);
}

function listOrderedProducts(context: FakeContext, order: OrderDetail): Product[] {
  return listStoreProducts(context, order.storeId).filter(({ id }) =>
    order.items.some((item) => item.productId === id),
  );
}

export function transitionOrder(write: FakeWrite, command: OrderTransition): void {
  const { db, storeId, now, actorId } = write;
  const { id, to, reason, proofUploadId } = command;
  const order = db.orders.getRow(id, { storeId });
  const plan = planOrderTransition(order, listOrderedProducts(write, order), command, now);
  if (proofUploadId) requireUploads(write, [proofUploadId], 'proof', 'proofUploadId');

  const events = [...order.events, { orderId: id, from: order.status, to, at: now, byUid: actorId, reason }];
  saveOrder(write, { ...order, status: to, deliveredAt: plan.deliveredAt, proofUploadId, events });
  saveProductChanges(write, plan.stockChanges, { reason: 'shipped', orderId: id });
  appendLedgerEntries(write, plan.ledgerEntries);
}

export const orderHandlers = {
  listOrders: (context, { input, caller }) => listOrders(context, { ...input, storeId: caller.storeId }),
  getOrder: ({ db }, { input, caller: { storeId } }) => db.orders.getRow(input.id, { storeId }),

  transitionOrder(context, request) {
    writeStore(context, request, request.caller, (write) => transitionOrder(write, request.input));
    return context.db.orders.getRow(request.input.id);
  },

  moveOrderItem(context, request) {
    const { id, itemIndex, warehouseId } = request.input;
    writeStore(context, request, request.caller, (write) => {
      const order = write.db.orders.getRow(id, { storeId: write.storeId });
      assertItemMovable(order, listOrderedProducts(write, order), request.input);
      const items = order.items.map((item, index) => (index === itemIndex ? { ...item, warehouseId } : item));
      saveOrder(write, { ...order, items });
    });
    return context.db.orders.getRow(id);
  },
} satisfies FakeHandlers;
