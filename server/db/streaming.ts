import { Readable } from 'node:stream';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import type { Streamable } from 'kysely';
import pg from 'pg';
import { getRowMapper, type Row, type RowMapper } from './rows';

const MAX_BUFFERED_ROWS = 500;

/**
 * Yields the rows of one statement as they arrive, and pauses the socket while the consumer is behind.
 * pg-cursor and pg-query-stream do not work on a pipelined connection.
 */
export async function* streamRows(client: pg.PoolClient, config: pg.QueryArrayConfig): AsyncGenerator<Row> {
  const socket = client.connection.stream;
  const rows = new Readable({
    objectMode: true,
    highWaterMark: MAX_BUFFERED_ROWS,
    read: () => socket.resume(),
  });
  const completion = new Promise<void>((resolve) => {
    const query = new pg.Query(config, (error) => {
      if (error) rows.destroy(error);
      else rows.push(null);
      resolve();
    });
    let mapRow: RowMapper | undefined;
    client.query(query).on('row', (values, result) => {
      // pg also collects the rows of a query that has a callback or a timeout.
      result?.rows.pop();
      mapRow ??= getRowMapper(result?.fields ?? []);
      if (!rows.destroyed && !rows.push(mapRow(values))) socket.pause();
    });
  });
  try {
    yield* rows;
  } finally {
    // The connection is free only after the last row, also if the consumer has stopped early.
    socket.resume();
    await completion;
  }
}

/**
 * Reads a result of any size with one statement, and lets other requests run between batches.
 * In a transaction, await no other query before the last batch: it would wait behind this one.
 */
export async function* streamBatches<Item>(
  query: Streamable<Item>,
  batchSize: number,
): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const row of query.stream()) {
    if (batch.push(row) < batchSize) continue;
    yield batch;
    batch = [];
    await waitForNextTurn();
  }
  if (batch.length > 0) yield batch;
}
