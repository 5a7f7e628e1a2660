import { sql, type SelectQueryBuilder } from 'kysely';
import type { Order, OrderDetail, OrderFilter } from '@midmak/domain/contract/orders';
import type { Page, PageInput } from '@midmak/domain/contract/route';
import { buildUploadUrl } from '@midmak/domain/contract/urls';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { formatTimestamp, isAnyOf } from '../../db/expressions';
import { cutPage, getPageBounds, mapPage } from '../../db/pagination';
import { precompileQuery } from '../../db/precompile';
import type { DB } from '../../db/schema.generated';
import { getSearchParams, selectPageIds, type PageParams } from '../../db/search';

type OrderRow = Omit<Order, 'proofPhotoUrl'>;

function selectOrders(db: Database): SelectQueryBuilder<DB, 'orders', OrderRow> {
  return db
    .selectFrom('orders')
    .select(['id', 'storeId', 'sequence', 'revision', 'externalId', 'number', 'status', 'itemCount'])
    .select(['buyerName', 'buyerPhone', 'buyerCity', 'addressText', 'note', 'proofUploadId'])
    .select(['subtotal', 'deliveryFee', 'commission', 'total', 'refundedAmount', 'createdAt', 'deliveredAt']);
}

/** The price is cast, because a numeric inside JSON would be parsed as a float. */
const orderItems = sql<OrderDetail['items']>`(select coalesce(json_agg(item), '[]') from (
  select order_id as "orderId", product_id as "productId", warehouse_id as "warehouseId",
    warehouses.name as "warehouseName", name_snapshot as "nameSnapshot", name_en_snapshot as "nameEnSnapshot",
    sku, unit, qty, unit_price::text as "unitPrice"
  from order_items join warehouses on warehouses.id = warehouse_id
  where order_id = orders.id order by item_index
) as item)`;

/** The enum lists the statuses in the order in which an order passes them. */
const statusEvents = sql<OrderDetail['events']>`(select coalesce(json_agg(event), '[]') from (
  select order_id as "orderId", from_status as "from", to_status as "to", by_uid as "byUid", reason,
    ${formatTimestamp('at')} as at
  from status_events where order_id = orders.id order by from_status
) as event)`;

export function selectOrderDetails(
  db: Database,
): SelectQueryBuilder<DB, 'orders', Omit<OrderDetail, 'proofPhotoUrl'>> {
  return selectOrders(db).select([orderItems.as('items'), statusEvents.as('events')]);
}

export function mapOrderRow<Row extends OrderRow>(
  context: Context,
  row: Row,
): Row & Pick<Order, 'proofPhotoUrl'> {
  return { proofPhotoUrl: row.proofUploadId && buildUploadUrl(context.apiUrl, row.proofUploadId), ...row };
}

const selectOrderById = precompileQuery<{ id: string }>()((db, param) =>
  selectOrderDetails(db).where('id', '=', param('id')),
);

/** Finds an order of any store. */
export async function findOrder(context: Context, id: string): Promise<OrderDetail | undefined> {
  const [row] = await selectOrderById(context.db, { id });
  return row && mapOrderRow(context, row);
}

type ListFilter = OrderFilter & { storeId?: string };

const selectOrderPage = precompileQuery<ListFilter & PageParams>()((db, param, hasParam) => {
  const indexed = hasParam('status') ? [sql<boolean>`status = ${param('status')}`] : [];
  return selectOrders(db)
    .where(isAnyOf('id', selectPageIds('orders', { indexed }, param, hasParam)))
    .orderBy('sequence', 'desc');
});

export async function listOrders(context: Context, filter: ListFilter & PageInput): Promise<Page<Order>> {
  const rows = await selectOrderPage(context.db, {
    ...filter,
    ...getSearchParams(filter.q),
    ...getPageBounds(filter),
  });
  return mapPage(cutPage(rows, filter), (row) => mapOrderRow(context, row));
}
