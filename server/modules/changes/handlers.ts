import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import {
  cutFeedStream,
  decodeFeedCursor,
  encodeFeedCursor,
  type FeedPosition,
} from '@midmak/domain/rules/changeFeed';
import { OPEN_ORDER_STATUSES } from '@midmak/domain/rules/orders';
import type { ModuleHandlers } from '../../context';
import type { DB } from '../../db/schema.generated';
import { mapOrderRow, selectOrderDetails } from '../orders/queries';
import { mapProductRow, selectProducts } from '../products/queries';
import { selectWarehouses } from '../warehouses/queries';
import { appendCheckpoint, verifyCheckpoint } from './checkpoints';

/** Only literals let the planner match this to the predicate of the index `orders_open`. */
const isOpenOrder = sql<SqlBool>`status in (${sql.join(OPEN_ORDER_STATUSES.map((status) => sql.lit(status)))})`;

interface StreamRange {
  storeId: string;
  baseRevision: number;
  storeRevision: number;
  limit: number;
}

/** Reads no row beyond `storeRevision`: a write that commits meanwhile belongs to the next request. */
async function readStream<Table extends 'products' | 'orders', Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  isLive: RawBuilder<SqlBool>,
  position: FeedPosition,
  range: StreamRange,
): Promise<Row[]> {
  const { storeId, baseRevision, storeRevision, limit } = range;
  const selectRange = (after: FeedPosition, lastRevision: number): SelectQueryBuilder<DB, Table, Row> =>
    query
      .where(
        sql<SqlBool>`store_id = ${storeId}
          and (revision, sequence) > (${after.revision}, ${after.sequence}) and revision <= ${lastRevision}`,
      )
      .orderBy(sql`revision, sequence`)
      .limit(limit + 1);
  if (position.revision > baseRevision) return selectRange(position, storeRevision).execute();

  // A query of their own lets the live rows use an index that skips the store's closed orders.
  const liveRows: Row[] = await selectRange(position, baseRevision).where(isLive).execute();
  const laterRows: Row[] = await selectRange(
    { revision: baseRevision + 1, sequence: 0 },
    storeRevision,
  ).execute();
  return [...liveRows, ...laterRows];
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
    const orderRows = await readStream(selectOrderDetails(db), isOpenOrder, cursor.orders, range);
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
