import {
  cutFeedStream,
  decodeFeedCursor,
  encodeFeedCursor,
  type FeedPosition,
} from '@midmak/domain/rules/changeFeed';
import { isOpenStatus } from '@midmak/domain/rules/orders';
import type { FakeHandlers } from '../context';
import { listStoreProducts } from './catalogue';

function comparePositions(first: FeedPosition, second: FeedPosition): number {
  return first.revision - second.revision || first.sequence - second.sequence;
}

function listRowsAfter<Row extends FeedPosition>(rows: readonly Row[], position: FeedPosition): Row[] {
  return rows.filter((row) => comparePositions(row, position) > 0).sort(comparePositions);
}

export const changeHandlers = {
  listChanges(context, { input, caller: { storeId } }) {
    const { db } = context;
    const cursor = decodeFeedCursor(input.cursor, db.revision);
    const getRevision = (id: string): number => db.revisions.get(id) ?? 0;

    const productRows = db.products
      .listRows({ storeId })
      .map((product) => ({ product, sequence: product.sequence, revision: getRevision(product.id) }))
      .filter((row) => !row.product.deletedAt || row.revision > cursor.baseRevision);
    const orderRows = db.orders
      .listRows({ storeId })
      .filter((order) => isOpenStatus(order.status) || order.revision > cursor.baseRevision);
    const products = cutFeedStream(listRowsAfter(productRows, cursor.products), input.limit, db.revision);
    const orders = cutFeedStream(listRowsAfter(orderRows, cursor.orders), input.limit, db.revision);

    return {
      products: products.rows.map((row) => row.product),
      orders: orders.rows,
      warehouses: db.warehouses
        .listRows({ storeId })
        .filter(({ id }) => getRevision(id) >= cursor.products.revision),
      productCount: listStoreProducts(context, storeId).length,
      cursor: encodeFeedCursor({ ...cursor, products: products.position, orders: orders.position }),
      hasMore: products.hasMore || orders.hasMore,
    };
  },
} satisfies FakeHandlers;
