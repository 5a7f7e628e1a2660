import { requireRecord } from '@midmak/domain/contract/errors';
import type { Product, ProductState } from '@midmak/domain/contract/products';
import { createEmptyUpdate } from '@midmak/domain/rules/productUpdates';
import { findStockLine, getOrCreateStockLine, type WarehouseState } from '@midmak/domain/rules/stockLines';
import { planStockAdjustment, planStockCount, planStockTransfer } from '@midmak/domain/rules/stockWrites';
import type { ApiRequest } from '@midmak/server/http/handlers';
import type { MovementCause } from '@midmak/server/modules/stock/statements';
import type { FakeContext, FakeHandlers } from '../context';
import { cutPage } from '../table';
import { writeStore } from '../writes';
import { getStoreProduct, listStoreWarehouses, planWithReservations, saveProductChanges } from './catalogue';
import { updateProduct } from './products';

function runStockCommand<Request extends ApiRequest<'setStockLine' | 'adjustStock' | 'transferStock'>>(
  context: FakeContext,
  request: Request,
  plan: (
    product: ProductState,
    command: Request['input'],
    warehouses: readonly WarehouseState[],
  ) => ProductState,
  cause: MovementCause,
): Product {
  const { input, caller } = request;
  writeStore(context, request, caller, (write) => {
    const before = getStoreProduct(write, caller.storeId, input.productId);
    const after = planWithReservations(write, before.id, 'warehouseId' in input ? [input] : [], () =>
      plan(before, input, listStoreWarehouses(write, caller.storeId)),
    );
    saveProductChanges(write, [{ before, after }], cause);
  });
  return context.db.products.getRow(input.productId);
}

export const stockHandlers = {
  transferStock: (context, request) =>
    runStockCommand(context, request, planStockTransfer, { reason: 'transferred' }),
  adjustStock: (context, request) => runStockCommand(context, request, planStockAdjustment, request.input),

  setStockLine(context, request) {
    const product = runStockCommand(context, request, planStockCount, { reason: 'counted' });
    return getOrCreateStockLine(product, request.input.warehouseId, []);
  },

  deleteStockLine(context, request) {
    const { productId, warehouseId } = request.input;
    writeStore(context, request, request.caller, (write) => {
      requireRecord(findStockLine(getStoreProduct(write, write.storeId, productId), warehouseId));
      updateProduct(write, { ...createEmptyUpdate(productId), unlinkedWarehouseIds: [warehouseId] });
    });
    return context.db.products.getRow(productId);
  },

  listStockMovements({ db }, { input, caller: { storeId } }) {
    const movements = db.movements
      .listRows({ storeId, productId: input.productId, warehouseId: input.warehouseId })
      .map(({ storeId: _storeId, ...movement }) => movement);
    return cutPage(movements, input);
  },
} satisfies FakeHandlers;
