import type { Updateable } from 'kysely';
import { applyWarehouseState } from '@midmak/domain/rules/stockLines';
import {
  assertWarehouseCapacity,
  assertWarehouseDeletable,
  unlinkDeletedWarehouse,
} from '@midmak/domain/rules/warehouses';
import type { ModuleHandlers } from '../../context';
import type { Warehouses } from '../../db/schema.generated';
import { markChanged, writeStore, type StoreTransaction } from '../../writes/storeWrite';
import { announceRenamedWarehouse } from '../orders/openOrders';
import { updateLinkedProducts } from './linkedProducts';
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
      await updateLinkedProducts(transaction, id, (product) => unlinkDeletedWarehouse(product, id));
      await saveWarehouse(transaction, id, { active: false, deletedAt: transaction.now });
    });
    return getWarehouseRecord(context, request.caller.storeId, id);
  },
} satisfies ModuleHandlers;
