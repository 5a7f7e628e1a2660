import { sql } from 'kysely';
import type { BulkAction, BulkEdit, BulkSelection } from '@midmak/domain/contract/bulkEdits';
import { requireRecord } from '@midmak/domain/contract/errors';
import type { Product } from '@midmak/domain/contract/products';
import type { ProductEdit } from '@midmak/domain/rules/bulkEdits';
import { splitIntoChunks } from '@midmak/domain/rules/collections';
import type { Context } from '../../context';
import { isAnyOf, isInSubquery } from '../../db/expressions';
import { ROWS_PER_BATCH } from '../../sheets/batchSize';
import { listProducts } from '../products/list';
import { mapProductRow, selectProducts } from '../products/queries';

export async function getBulkEdit(
  { db }: Context,
  storeId: string,
  id: string,
): Promise<{ action: BulkAction; record: BulkEdit }> {
  const query = db.selectFrom('bulkEdits').select(['action', 'record']).where('storeId', '=', storeId);
  return requireRecord(await query.where('id', '=', id).executeTakeFirst());
}

export interface EditBatch {
  batchIndex: number;
  edits: ProductEdit[];
  /** The edited products by id, deleted ones included. */
  products: Map<string, Product>;
}

export async function loadEditBatch(
  context: Context,
  bulkEditId: string,
  batchIndex: number,
): Promise<EditBatch | undefined> {
  const { db } = context;
  const batchQuery = db.selectFrom('bulkEditBatches').where((eb) => eb.and({ bulkEditId, batchIndex }));
  const productIds = batchQuery.select(sql`(json_array_elements(edits) ->> 'productId')::uuid`.as('id'));
  const [batch, rows] = await Promise.all([
    batchQuery.select('edits').executeTakeFirst(),
    selectProducts(db).where(isInSubquery('id', productIds)).execute(),
  ]);
  const products = new Map(rows.map((row) => [row.id, mapProductRow(context, row)]));
  return batch && { batchIndex, edits: batch.edits, products };
}

/** In the order of `ids`, deleted products included. An id that is not the store's is `not_found`. */
async function getProductsByIds(
  context: Context,
  storeId: string,
  ids: readonly string[],
): Promise<Product[]> {
  const rows = await selectProducts(context.db).where(isAnyOf('id', ids)).execute();
  const ownRows = new Map(rows.filter((row) => row.storeId === storeId).map((row) => [row.id, row]));
  return ids.map((id) => mapProductRow(context, requireRecord(ownRows.get(id))));
}

export async function* loadSelection(
  context: Context,
  storeId: string,
  selection: BulkSelection,
): AsyncGenerator<Product[]> {
  if ('productIds' in selection) {
    for (const ids of splitIntoChunks(selection.productIds, ROWS_PER_BATCH)) {
      yield getProductsByIds(context, storeId, ids);
    }
    return;
  }
  let cursor: string | undefined;
  do {
    const page = await listProducts(context, {
      ...selection.filter,
      storeId,
      limit: ROWS_PER_BATCH,
      cursor,
    });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
