import { ApiError } from '../contract/errors';

export interface FeedPosition {
  revision: number;
  sequence: number;
}

/** Products and orders are read as two streams, each in the order of (revision, sequence). */
export interface FeedCursor {
  /**
   * The store's revision when the client began. Products deleted and orders closed up to it are left
   * out, since the client never had them.
   */
  baseRevision: number;
  products: FeedPosition;
  orders: FeedPosition;
}

const START_POSITION: FeedPosition = { revision: 0, sequence: 0 };

export function decodeFeedCursor(cursor: string | undefined, storeRevision: number): FeedCursor {
  if (!cursor) return { baseRevision: storeRevision, products: START_POSITION, orders: START_POSITION };
  const [baseRevision = 0, productRevision = 0, productSequence = 0, orderRevision = 0, orderSequence = 0] =
    cursor.split('.').map(Number);
  // Only a database restored from a backup is behind a cursor that it gave out.
  if (productRevision > storeRevision + 1) throw new ApiError('cursor_expired');
  return {
    baseRevision,
    products: { revision: productRevision, sequence: productSequence },
    orders: { revision: orderRevision, sequence: orderSequence },
  };
}

export function encodeFeedCursor({ baseRevision, products, orders }: FeedCursor): string {
  return [baseRevision, products.revision, products.sequence, orders.revision, orders.sequence].join('.');
}

/** Cuts the rows of a stream, read with one more than `limit`, into a page and the position after it. */
export function cutFeedStream<Row extends FeedPosition>(
  rows: readonly Row[],
  limit: number,
  storeRevision: number,
): { rows: Row[]; position: FeedPosition; hasMore: boolean } {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    position: lastRow ?? { revision: storeRevision + 1, sequence: 0 },
    hasMore: lastRow !== undefined,
  };
}
