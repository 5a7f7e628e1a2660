import { requireRecord } from '@midmak/domain/contract/errors';
import type { Product, ProductState } from '@midmak/domain/contract/products';
import { createEmptyUpdate } from '@midmak/domain/rules/productUpdates';
import { findStockLine, getOrCreateStockLine, type WarehouseState } from '@midmak/domain/rules/stockLines';
import { planStockAdjustment, planStockCount, planStockTransfer } from '@midmak/domain/rules/stockWrites';
import type { Context, ModuleHandlers } from '../../context';
import type { ApiRequest } from '../../http/handlers';
import { writeStore, type StoreTransaction } from '../../writes/storeWrite';
import { requireOwnRecord } from '../ownership';
import { findProduct, getProduct } from '../products/queries';
import { saveStockChanges } from '../products/save';
import { updateProduct } from '../products/update';
import { loadWarehouses } from '../warehouses/queries';
import { listStockMovements } from './queries';
import { planWithReservations } from './reservations';
import type { MovementCause } from './statements';

interface StockCommand {
  /** The lines that the command names. */
  lines: { warehouseId: string }[];
  cause: MovementCause;
  plan: (product: ProductState, warehouses: readonly WarehouseState[]) => ProductState;
}

/** The product's own lines tell the state of its warehouses, so only a new link needs a query. */
async function getWarehouseStates(
  transaction: StoreTransaction,
  product: Product,
  command: StockCommand,
): Promise<WarehouseState[]> {
  const isNewLink = command.lines.some((line) => !findStockLine(product, line.warehouseId));
  if (isNewLink) return loadWarehouses(transaction, transaction.storeId);
  return product.stockLines.map((line) => ({ id: line.warehouseId, active: line.warehouseActive }));
}

async function runStockCommand(
  context: Context,
  request: ApiRequest<'setStockLine' | 'adjustStock' | 'transferStock'>,
  command: StockCommand,
): Promise<Product> {
  const { productId } = request.input;
  const { storeId } = request.caller;
  const loadFacts = (transaction: Context): Promise<Product> => getProduct(transaction, storeId, productId);
  await writeStore(context, request, { storeId, loadFacts }, async (transaction, before) => {
    const warehouses = await getWarehouseStates(transaction, before, command);
    const after = await planWithReservations(transaction, productId, command.lines, () =>
      command.plan(before, warehouses),
    );
    saveStockChanges(transaction, [{ before, after }], command.cause);
  });
  return requireOwnRecord(await findProduct(context, productId), request.caller);
}

export const stockHandlers = {
  listStockMovements: (context, { input, caller }) => listStockMovements(context, caller.storeId, input),

  async setStockLine(context, request) {
    const { input } = request;
    const product = await runStockCommand(context, request, {
      lines: [input],
      cause: { reason: 'counted' },
      plan: (before, warehouses) => planStockCount(before, input, warehouses),
    });
    return getOrCreateStockLine(product, input.warehouseId, []);
  },

  adjustStock(context, request) {
    const { input } = request;
    return runStockCommand(context, request, {
      lines: [input],
      cause: { reason: input.reason, note: input.note },
      plan: (before, warehouses) => planStockAdjustment(before, input, warehouses),
    });
  },

  transferStock(context, request) {
    const { input } = request;
    return runStockCommand(context, request, {
      lines: [{ warehouseId: input.fromWarehouseId }, { warehouseId: input.toWarehouseId }],
      cause: { reason: 'transferred' },
      plan: (before, warehouses) => planStockTransfer(before, input, warehouses),
    });
  },

  async deleteStockLine(context, request) {
    const { productId, warehouseId } = request.input;
    await writeStore(context, request, request.caller, async (transaction) => {
      requireRecord(
        findStockLine(await getProduct(transaction, transaction.storeId, productId), warehouseId),
      );
      await updateProduct(transaction, {
        ...createEmptyUpdate(productId),
        unlinkedWarehouseIds: [warehouseId],
      });
    });
    return requireOwnRecord(await findProduct(context, productId), request.caller);
  },
} satisfies ModuleHandlers;
