import type { ProductUpdate } from '@midmak/domain/contract/products';
import { planProductUpdate } from '@midmak/domain/rules/productWrites';
import type { StoreTransaction } from '../../writes/storeWrite';
import { findProductsWithOpenOrders } from '../orders/openOrders';
import { planWithReservations } from '../stock/reservations';
import { claimUploads } from '../uploads/queries';
import { loadWarehouses } from '../warehouses/queries';
import { getProduct, isSkuTaken } from './queries';
import { saveProductChanges } from './save';

export async function updateProduct(transaction: StoreTransaction, update: ProductUpdate): Promise<void> {
  const { storeId } = transaction;
  const before = await getProduct(transaction, storeId, update.id);
  const facts = {
    warehouses: update.stockLines.length > 0 ? await loadWarehouses(transaction, storeId) : [],
    isSkuTaken: await isSkuTaken(transaction, storeId, update),
    hasOpenOrders:
      update.unit !== undefined && (await findProductsWithOpenOrders(transaction, [before.id])).size > 0,
  };
  const after = await planWithReservations(transaction, before.id, update.stockLines, () =>
    planProductUpdate(before, update, facts),
  );
  await claimUploads(transaction, update.photoIds ?? [], 'product', 'photoIds');
  saveProductChanges(transaction, [{ before, after }], { reason: 'counted' });
}
