import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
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

export function selectOrderDetails(
  db: Database,
): SelectQueryBuilder<DB, 'orders', Omit<OrderDetail, 'proofPhotoUrl'>> {
  return selectOrders(db).select((eb) => [
    jsonArrayFrom(
      eb
        .selectFrom('orderItems')
        .innerJoin('warehouses', 'warehouses.id', 'orderItems.warehouseId')
        .select(['orderId', 'productId', 'warehouseId', 'warehouses.name as warehouseName'])
        .select(['nameSnapshot', 'nameEnSnapshot', 'sku', 'unit', 'qty'])
        // A numeric inside JSON would be parsed as a float.
        .select((item) => item.cast<string>('unitPrice', 'text').as('unitPrice'))
        .whereRef('orderId', '=', 'orders.id')
        .orderBy('itemIndex'),
    ).as('items'),
    jsonArrayFrom(
      eb
        .selectFrom('statusEvents')
        .select([
          'orderId',
          'fromStatus as from',
          'toStatus as to',
          'byUid',
          'reason',
          formatTimestamp('at').as('at'),
        ])
        .whereRef('orderId', '=', 'orders.id')
        // The enum lists the statuses in the order in which an order passes them.
        .orderBy('fromStatus'),
    ).as('events'),
  ]);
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
