import type { SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Order, OrderDetail, OrderFilter } from '@midmak/domain/contract/orders';
import type { Page, PageInput } from '@midmak/domain/contract/route';
import { buildUploadUrl } from '@midmak/domain/contract/urls';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { formatTimestamp, getSearchPatterns, isInSubquery, matchesSearch } from '../../db/expressions';
import { cutPage, getPageBounds, limitToPage, mapPage, type PageBounds } from '../../db/pagination';
import { precompileQuery } from '../../db/precompile';
import type { DB } from '../../db/schema.generated';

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
type PageParams = Omit<ListFilter, 'q'> & PageBounds & { searchPatterns?: string[] };

/** The inner query reads an index alone, so orders that do not match cost no table access. */
const selectOrderPage = precompileQuery<PageParams>()((db, param, hasParam) => {
  let ids = db.selectFrom('orders').select('id');
  if (hasParam('storeId')) ids = ids.where('storeId', '=', param('storeId'));
  if (hasParam('status')) ids = ids.where('status', '=', param('status'));
  if (hasParam('searchPatterns')) ids = ids.where(matchesSearch(param('searchPatterns')));
  return selectOrders(db)
    .where(isInSubquery('id', limitToPage(ids, 'orders', param)))
    .orderBy('sequence', 'desc');
});

export async function listOrders(context: Context, filter: ListFilter & PageInput): Promise<Page<Order>> {
  const searchPatterns = getSearchPatterns(filter.q);
  const rows = await selectOrderPage(context.db, { searchPatterns, ...filter, ...getPageBounds(filter) });
  return mapPage(cutPage(rows, filter), (row) => mapOrderRow(context, row));
}
