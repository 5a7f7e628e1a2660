import type { ProductState } from '@midmak/domain/contract/products';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { applyWarehouseState, findStockLine } from '@midmak/domain/rules/stockLines';
import {
  assertWarehouseCapacity,
  assertWarehouseDeletable,
  unlinkDeletedWarehouse,
} from '@midmak/domain/rules/warehouses';
import { markChanged } from '@midmak/server/writes/storeWrite';
import type { FakeContext, FakeHandlers } from '../context';
import { cutPage } from '../table';
import { writeStore, type FakeWrite } from '../writes';
import { listStoreProducts, listStoreWarehouses, saveProductChanges } from './catalogue';
import { saveOrder } from './orders';

function getWarehouse({ db }: FakeContext, storeId: string, id: string): Warehouse {
  return db.warehouses.getRow(id, { storeId, deletedAt: null });
}

function announceWarehouse(write: FakeWrite, id: string): void {
  write.db.revisions.set(id, write.db.revision);
  markChanged(write, 'catalogue');
}

function updateLinkedProducts(
  write: FakeWrite,
  warehouseId: string,
  update: (product: ProductState) => ProductState,
): void {
  const changes = listStoreProducts(write, write.storeId)
    .filter((product) => findStockLine(product, warehouseId))
    .map((before) => ({ before, after: update(before) }));
  saveProductChanges(write, changes, { reason: 'counted' });
}

function refreshOrderItems(write: FakeWrite, warehouseId: string): void {
  for (const order of write.db.orders.listRows({ storeId: write.storeId })) {
    if (order.items.some((item) => item.warehouseId === warehouseId)) saveOrder(write, order);
  }
}

export const warehouseHandlers = {
  listWarehouses: (context, { input, caller }) =>
    cutPage(listStoreWarehouses(context, caller.storeId), input),
  getWarehouse: (context, { input, caller }) => getWarehouse(context, caller.storeId, input.id),

  createWarehouse(context, request) {
    const { warehouses } = context.db;
    const id = writeStore(context, request, request.caller, (write) => {
      assertWarehouseCapacity(listStoreWarehouses(write, write.storeId).length);
      warehouses.saveRow({
        ...request.input,
        id: write.recordId,
        storeId: write.storeId,
        sequence: warehouses.takeSequence(),
        productCount: 0,
        totalUnits: 0,
        createdAt: write.now,
        deletedAt: null,
      });
      announceWarehouse(write, write.recordId);
    });
    return warehouses.getRow(id);
  },

  updateWarehouse(context, request) {
    const { id } = request.input;
    writeStore(context, request, request.caller, (write) => {
      const before = getWarehouse(write, write.storeId, id);
      const after = write.db.warehouses.updateRow(id, request.input);
      if (after.active !== before.active) {
        updateLinkedProducts(write, id, (product) => applyWarehouseState(product, after));
      }
      if (after.name !== before.name) refreshOrderItems(write, id);
      announceWarehouse(write, id);
    });
    return context.db.warehouses.getRow(id);
  },

  deleteWarehouse(context, request) {
    const { id } = request.input;
    writeStore(context, request, request.caller, (write) => {
      assertWarehouseDeletable(getWarehouse(write, write.storeId, id));
      updateLinkedProducts(write, id, (product) => unlinkDeletedWarehouse(product, id));
      write.db.warehouses.updateRow(id, { active: false, deletedAt: write.now });
      announceWarehouse(write, id);
    });
    return context.db.warehouses.getRow(id);
  },
} satisfies FakeHandlers;
