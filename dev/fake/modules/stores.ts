import { ApiError } from '@midmak/domain/contract/errors';
import { isLowStock } from '@midmak/domain/rules/products';
import { planStoreSave } from '@midmak/domain/rules/stores';
import { OPEN_TICKET_STATUSES } from '@midmak/domain/rules/tickets';
import { getStoreDate, getTimeZone } from '@midmak/domain/rules/time';
import { markChanged } from '@midmak/server/writes/storeWrite';
import type { FakeHandlers } from '../context';
import { cutPage } from '../table';
import { writeOnce, writeStore } from '../writes';
import { listStoreProducts } from './catalogue';
import { getFinanceSummary } from './finance';

export const storeHandlers = {
  getStore: ({ db }, { caller }) => db.stores.getRow(caller.storeId),
  getPlatformStore: ({ db }, { input }) => db.stores.getRow(input.id),

  listPlatformStores({ db }, { input }) {
    const stores = db.stores
      .listRows({ id: input.storeId })
      .filter((store) => !input.status || input.status === (store.closedAt ? 'closed' : 'open'));
    return cutPage(stores, input);
  },

  createStore(context, request) {
    const { stores } = context.db;
    const ownerUid = request.caller.userId;
    const fields = planStoreSave(null, request.input);
    const storeId = writeOnce(context, request, (id) => {
      if (stores.listRows({ ownerUid }).length > 0) throw new ApiError('store_exists');
      stores.saveRow({
        ...fields,
        id,
        sequence: stores.takeSequence(),
        ownerUid,
        timeZone: getTimeZone(fields.currency),
        createdAt: context.getNow(),
        closedAt: null,
      });
    });
    return stores.getRow(storeId);
  },

  updateStore(context, request) {
    const { stores } = context.db;
    writeStore(context, request, request.caller, (write) => {
      stores.updateRow(write.storeId, planStoreSave(stores.getRow(write.storeId).currency, request.input));
      markChanged(write, 'account');
    });
    return stores.getRow(request.caller.storeId);
  },

  getHome(context, { caller: { storeId } }) {
    const { db } = context;
    const { currency } = db.stores.getRow(storeId);
    const today = getStoreDate(context.getNow(), currency);
    const newOrders = db.orders.listRows({ storeId, status: 'new' });
    const tickets = db.tickets.listRows({ storeId });
    return {
      newOrdersToday: newOrders.filter((order) => getStoreDate(order.createdAt, currency) === today).length,
      newOrders: newOrders.length,
      lowStockCount: listStoreProducts(context, storeId).filter(isLowStock).length,
      openTickets: tickets.filter((ticket) => OPEN_TICKET_STATUSES.includes(ticket.status)).length,
      unreadReviews: db.reviews.listRows({ storeId, readBySeller: false }).length,
      unreadNotifications: db.notifications.listRows({ storeId, isRead: false }).length,
      finance: getFinanceSummary(context, storeId),
    };
  },
} satisfies FakeHandlers;
