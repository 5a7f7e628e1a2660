import type { Updateable } from 'kysely';
import type { ProductState } from '@midmak/domain/contract/products';
import { splitIntoChunks } from '@midmak/domain/rules/collections';
import { applyWarehouseState, removeStockLines } from '@midmak/domain/rules/stockLines';
import { assertWarehouseCapacity, assertWarehouseDeletable } from '@midmak/domain/rules/warehouses';
import type { ModuleHandlers } from '../../context';
import type { Warehouses } from '../../db/schema.generated';
import { markChanged, writeStore, type StoreTransaction } from '../../writes/storeWrite';
import { announceRenamedWarehouse } from '../orders/openOrders';
import { loadProducts } from '../products/queries';
import { PRODUCT_BATCH_SIZE, saveStockChanges } from '../products/save';
import { getWarehouse, getWarehouseRecord, listWarehouses, loadWarehouses } from './queries';

async function saveWarehouse(
  transaction: StoreTransaction,
  id: string,
  fields: Updateable<Warehouses>,
): Promise<void> {
  await transaction.db
    .updateTable('warehouses')
    .set({ ...fields, revision: transaction.store.revision })
    .where('id', '=', id)
    .execute();
  markChanged(transaction, 'catalogue');
}

/** For a change that alters what is available but no quantity, and so leaves no movement. */
async function updateLinkedProducts(
  transaction: StoreTransaction,
  warehouseId: string,
  update: (product: ProductState) => ProductState,
): Promise<void> {
  const lines = await transaction.db
    .selectFrom('stockLines')
    .select('productId')
    .where('warehouseId', '=', warehouseId)
    .execute();
  for (const batch of splitIntoChunks(lines, PRODUCT_BATCH_SIZE)) {
    const products = await loadProducts(
      transaction,
      transaction.storeId,
      batch.map((line) => line.productId),
    );
    const changes = products.map((before) => ({ before, after: update(before) }));
    saveStockChanges(transaction, changes, { reason: 'counted' });
  }
}

export const warehouseHandlers = {
  listWarehouses: (context, { input, caller }) => listWarehouses(context, caller.storeId, input),
  getWarehouse: (context, { input, caller }) => getWarehouse(context, caller.storeId, input.id),

  async createWarehouse(context, request) {
    const id = await writeStore(context, request, request.caller, async (transaction) => {
      const { db, storeId, store, now, recordId } = transaction;
      assertWarehouseCapacity((await loadWarehouses(transaction, storeId)).length);
      await db
        .insertInto('warehouses')
        .values({ ...request.input, id: recordId, storeId, revision: store.revision, createdAt: now })
        .execute();
      markChanged(transaction, 'catalogue');
    });
    return getWarehouseRecord(context, request.caller.storeId, id);
  },

  async updateWarehouse(context, request) {
    const { id, ...fields } = request.input;
    await writeStore(context, request, request.caller, async (transaction) => {
      const warehouse = await getWarehouse(transaction, transaction.storeId, id);
      const { active = warehouse.active, name = warehouse.name } = fields;
      if (active !== warehouse.active) {
        await updateLinkedProducts(transaction, id, (product) =>
          applyWarehouseState(product, { id, active }),
        );
      }
      if (name !== warehouse.name) await announceRenamedWarehouse(transaction, id);
      await saveWarehouse(transaction, id, fields);
    });
    return getWarehouseRecord(context, request.caller.storeId, id);
  },

  async deleteWarehouse(context, request) {
    const { id } = request.input;
    await writeStore(context, request, request.caller, async (transaction) => {
      assertWarehouseDeletable(await getWarehouse(transaction, transaction.storeId, id));
      await updateLinkedProducts(transaction, id, (product) => removeStockLines(product, [id]));
      await saveWarehouse(transaction, id, { active: false, deletedAt: transaction.now });
    });
    return getWarehouseRecord(context, request.caller.storeId, id);
  },
} satisfies ModuleHandlers;
