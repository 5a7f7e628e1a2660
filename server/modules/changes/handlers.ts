import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import {
  cutFeedStream,
  decodeFeedCursor,
  encodeFeedCursor,
  type FeedPosition,
} from '@midmak/domain/rules/changeFeed';
import { OPEN_ORDER_STATUSES } from '@midmak/domain/rules/orders';
import type { ModuleHandlers } from '../../context';
import { isAnyOf } from '../../db/expressions';
import type { DB } from '../../db/schema.generated';
import { mapOrderRow, selectOrderDetails } from '../orders/queries';
import { mapProductRow, selectProducts } from '../products/queries';
import { selectWarehouses } from '../warehouses/queries';
import { appendCheckpoint, verifyCheckpoint } from './checkpoints';

interface StreamRange {
  storeId: string;
  baseRevision: number;
  storeRevision: number;
  limit: number;
}

/** Reads no row beyond `storeRevision`: a write that commits meanwhile belongs to the next request. */
function readStream<Table extends 'products' | 'orders', Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  isLive: RawBuilder<SqlBool>,
  position: FeedPosition,
  range: StreamRange,
): Promise<Row[]> {
  return query
    .where(
      sql<SqlBool>`store_id = ${range.storeId}
        and (revision, sequence) > (${position.revision}, ${position.sequence})
        and revision <= ${range.storeRevision}
        and (${isLive} or revision > ${range.baseRevision})`,
    )
    .orderBy(sql`revision, sequence`)
    .limit(range.limit + 1)
    .execute();
}

export const changeHandlers = {
  async listChanges(context, { input, caller: { storeId } }) {
    const { db } = context;
    const { limit } = input;
    const store = await db
      .selectFrom('stores')
      .select(['revision', 'productCount'])
      .where('id', '=', storeId)
      .executeTakeFirstOrThrow();
    const position = input.cursor && (await verifyCheckpoint(context, storeId, input.cursor));
    const cursor = decodeFeedCursor(position, store.revision);
    const range = { storeId, baseRevision: cursor.baseRevision, storeRevision: store.revision, limit };

    const productRows = await readStream(
      selectProducts(db).select('revision'),
      sql`deleted_at is null`,
      cursor.products,
      range,
    );
    const orderRows = await readStream(
      selectOrderDetails(db),
      isAnyOf('status', OPEN_ORDER_STATUSES),
      cursor.orders,
      range,
    );
    const warehouses = await selectWarehouses(db)
      .where('storeId', '=', storeId)
      .where('revision', '>=', cursor.products.revision)
      .execute();

    const products = cutFeedStream(productRows, limit, store.revision);
    const orders = cutFeedStream(orderRows, limit, store.revision);
    const nextPosition = encodeFeedCursor({
      ...cursor,
      products: products.position,
      orders: orders.position,
    });
    return {
      products: products.rows.map(({ revision: _revision, ...row }) => mapProductRow(context, row)),
      orders: orders.rows.map((row) => mapOrderRow(context, row)),
      warehouses,
      productCount: store.productCount,
      cursor: await appendCheckpoint(context, storeId, nextPosition),
      hasMore: products.hasMore || orders.hasMore,
    };
  },
} satisfies ModuleHandlers;
