import { sql } from 'kysely';
import { requireRecord } from '@midmak/domain/contract/errors';
import type { Home } from '@midmak/domain/contract/home';
import { OPEN_TICKET_STATUSES } from '@midmak/domain/rules/tickets';
import { getPeriodStart, getStoreDate } from '@midmak/domain/rules/time';
import type { ModuleHandlers } from '../../context';
import { getFinanceSummary } from '../finance/queries';
import { getStore } from '../stores/queries';

/** The app shows "99+" beyond this, so counting further would be wasted. */
const MAX_COUNTED_NOTIFICATIONS = 100;

export const homeHandlers = {
  async getHome(context, { caller: { storeId } }) {
    const { currency } = await getStore(context, storeId);
    const dayStart = getPeriodStart(getStoreDate(context.getNow(), currency), currency);
    const { rows } = await sql<Omit<Home, 'finance'>>`
      select
        count(*) filter (where created_at >= ${dayStart}) as new_orders_today,
        count(*) as new_orders,
        (select count(*) from products where store_id = ${storeId} and is_low_stock) as low_stock_count,
        (select count(*) from tickets
          where store_id = ${storeId} and status = any(${OPEN_TICKET_STATUSES})) as open_tickets,
        (select count(*) from reviews where store_id = ${storeId} and not read_by_seller) as unread_reviews,
        (select count(*) from (
          select from notifications where store_id = ${storeId} and not is_read limit ${MAX_COUNTED_NOTIFICATIONS}
        ) as unread) as unread_notifications
      from orders
      where store_id = ${storeId} and status = 'new'
    `.execute(context.db);
    return { ...requireRecord(rows[0]), finance: await getFinanceSummary(context, storeId) };
  },
} satisfies ModuleHandlers;
