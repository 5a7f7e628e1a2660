import { createFieldError } from '@midmak/domain/contract/errors';
import type { Product, ProductFilter, ProductUpdate } from '@midmak/domain/contract/products';
import type { Page, PageInput } from '@midmak/domain/contract/route';
import { isOpenStatus } from '@midmak/domain/rules/orders';
import { getDisplayStatus, getProductSearchText, getSkuKey, isLowStock } from '@midmak/domain/rules/products';
import {
  planProductCreation,
  planProductDeletion,
  planProductUpdate,
  type ProductFacts,
} from '@midmak/domain/rules/productWrites';
import { findStockLine } from '@midmak/domain/rules/stockLines';
import { matchesSearchQuery } from '@midmak/domain/rules/text';
import type { FakeHandlers } from '../context';
import { cutPage } from '../table';
import { writeStore, type FakeWrite } from '../writes';
import {
  getStoreProduct,
  listStoreProducts,
  listStoreWarehouses,
  planWithReservations,
  saveProductChanges,
} from './catalogue';
import { requireUploads } from './uploads';

function searchProducts(products: readonly Product[], filter: ProductFilter & PageInput): Page<Product> {
  const matches = products
    .filter((product) => !filter.status || getDisplayStatus(product) === filter.status)
    .filter((product) => !filter.category || product.category === filter.category)
    .filter((product) => !filter.lowStock || isLowStock(product))
    .filter((product) => !filter.warehouseId || findStockLine(product, filter.warehouseId))
    .filter((product) => !filter.q || matchesSearchQuery(getProductSearchText(product), filter.q));
  return cutPage(matches, filter);
}

function loadProductFacts(write: FakeWrite, { id, sku }: { id: string; sku?: string }): ProductFacts {
  const { db, storeId } = write;
  const otherProducts = listStoreProducts(write, storeId).filter((product) => product.id !== id);
  return {
    warehouses: listStoreWarehouses(write, storeId),
    isSkuTaken:
      sku !== undefined && otherProducts.some((product) => getSkuKey(product.sku) === getSkuKey(sku)),
    hasOpenOrders: db.orders
      .listRows({ storeId })
      .some((order) => isOpenStatus(order.status) && order.items.some((item) => item.productId === id)),
  };
}

export function updateProduct(write: FakeWrite, update: ProductUpdate): void {
  const before = getStoreProduct(write, write.storeId, update.id);
  const after = planWithReservations(write, before.id, update.stockLines, () =>
    planProductUpdate(before, update, loadProductFacts(write, update)),
  );
  requireUploads(write, after.photoIds, 'product', 'photoIds');
  saveProductChanges(write, [{ before, after }], { reason: 'counted' });
  for (const review of write.db.reviews.listRows({ productId: after.id })) {
    write.db.reviews.updateRow(review.id, { productNameAr: after.nameAr, productNameEn: after.nameEn });
  }
}

export const productHandlers = {
  listProducts: (context, { input, caller }) =>
    searchProducts(listStoreProducts(context, caller.storeId), input),
  listPlatformProducts: ({ db }, { input }) =>
    searchProducts(db.products.listRows({ storeId: input.storeId, status: 'published' }), input),
  getProduct: (context, { input, caller }) => getStoreProduct(context, caller.storeId, input.id),
  getPlatformProduct: ({ db }, { input }) => db.products.getRow(input.id, { status: 'published' }),

  createProduct(context, request) {
    const { input, caller } = request;
    const recordId = writeStore(context, request, caller, (write) => {
      const creation = { ...input, id: input.id ?? write.recordId };
      if (write.db.products.findRow(creation.id)) throw createFieldError('id', 'id_taken');
      const after = planProductCreation(creation, loadProductFacts(write, creation));
      requireUploads(write, after.photoIds, 'product', 'photoIds');
      saveProductChanges(write, [{ before: null, after }], { reason: 'created' });
    });
    return context.db.products.getRow(input.id ?? recordId);
  },

  updateProduct(context, request) {
    writeStore(context, request, request.caller, (write) => updateProduct(write, request.input));
    return context.db.products.getRow(request.input.id);
  },

  deleteProduct(context, request) {
    const { id } = request.input;
    writeStore(context, request, request.caller, (write) => {
      const before = getStoreProduct(write, write.storeId, id);
      const after = planProductDeletion(before, loadProductFacts(write, { id }).hasOpenOrders);
      saveProductChanges(write, [{ before, after }], { reason: 'deleted' });
      write.db.products.updateRow(id, { deletedAt: write.now });
    });
    return context.db.products.getRow(id);
  },
} satisfies FakeHandlers;
