import { createFieldError, requireRecord } from '@midmak/domain/contract/errors';
import {
  assertProductCapacity,
  planProductCreation,
  planProductDeletion,
} from '@midmak/domain/rules/productWrites';
import type { ModuleHandlers } from '../../context';
import { writeStore } from '../../writes/storeWrite';
import { findProductsWithOpenOrders } from '../orders/openOrders';
import { requireOwnRecord } from '../ownership';
import { claimUploads } from '../uploads/queries';
import { loadWarehouses } from '../warehouses/queries';
import { listProducts } from './list';
import { findProduct, getProduct, isSkuTaken } from './queries';
import { addToProductCount, saveProductChanges } from './save';
import { updateProduct } from './update';

export const productHandlers = {
  listProducts: (context, { input, caller }) => listProducts(context, { ...input, storeId: caller.storeId }),
  listPlatformProducts: (context, { input }) => listProducts(context, { ...input, isPublished: true }),
  getProduct: (context, { input, caller }) => getProduct(context, caller.storeId, input.id),

  async getPlatformProduct(context, { input }) {
    const product = await findProduct(context, input.id);
    return requireRecord(product?.status === 'published' ? product : undefined);
  },

  async createProduct(context, request) {
    const { input, caller } = request;
    const recordId = await writeStore(context, request, caller, async (transaction) => {
      const creation = { ...input, id: input.id ?? transaction.recordId };
      assertProductCapacity(transaction.store.productCount, 1);
      if (input.id && (await findProduct(transaction, input.id))) throw createFieldError('id', 'id_taken');

      const after = planProductCreation(creation, {
        warehouses: await loadWarehouses(transaction, caller.storeId),
        isSkuTaken: await isSkuTaken(transaction, caller.storeId, creation),
        hasOpenOrders: false,
      });
      await claimUploads(transaction, after.photoIds, 'product', 'photoIds');
      saveProductChanges(transaction, [{ before: null, after }], { reason: 'created' });
    });
    return requireOwnRecord(await findProduct(context, input.id ?? recordId), caller);
  },

  async updateProduct(context, request) {
    await writeStore(context, request, request.caller, (transaction) =>
      updateProduct(transaction, request.input),
    );
    return requireOwnRecord(await findProduct(context, request.input.id), request.caller);
  },

  async deleteProduct(context, request) {
    const { id } = request.input;
    await writeStore(context, request, request.caller, async (transaction) => {
      const before = await getProduct(transaction, transaction.storeId, id);
      const after = planProductDeletion(
        before,
        (await findProductsWithOpenOrders(transaction, [id])).has(id),
      );
      saveProductChanges(transaction, [{ before, after }], { reason: 'deleted' });
      await transaction.db
        .updateTable('products')
        .set({ deletedAt: transaction.now })
        .where('id', '=', id)
        .execute();
      addToProductCount(transaction, -1);
    });
    return requireOwnRecord(await findProduct(context, id), request.caller);
  },
} satisfies ModuleHandlers;
