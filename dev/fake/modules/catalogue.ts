import { randomUUID } from 'node:crypto';
import type { Product } from '@midmak/domain/contract/products';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { describeLowStock } from '@midmak/domain/rules/notifications';
import { RESERVING_ORDER_STATUSES } from '@midmak/domain/rules/orders';
import { affectsLowStockCount, deriveProductFields, type ProductChange } from '@midmak/domain/rules/products';
import { isBelowReservedError, nameReservingOrders } from '@midmak/domain/rules/reservations';
import { diffStockLines, type StockLineDiff } from '@midmak/domain/rules/stockLines';
import type { MovementCause } from '@midmak/server/modules/stock/statements';
import { markChanged } from '@midmak/server/writes/storeWrite';
import type { FakeContext } from '../context';
import type { FakeWrite } from '../writes';
import { createNotifications } from './notifications';

export function getStoreProduct({ db }: FakeContext, storeId: string, id: string): Product {
  return db.products.getRow(id, { storeId, deletedAt: null });
}

export function listStoreProducts({ db }: FakeContext, storeId: string): Product[] {
  return db.products.listRows({ storeId, deletedAt: null });
}

export function listStoreWarehouses({ db }: FakeContext, storeId: string): Warehouse[] {
  return db.warehouses.listRows({ storeId, deletedAt: null });
}

/** Runs `plan`, and adds the numbers of the reserving orders to each `below_reserved` error that it throws. */
export function planWithReservations<Plan>(
  { db, storeId }: FakeWrite,
  productId: string,
  commandLines: readonly { warehouseId: string }[],
  plan: () => Plan,
): Plan {
  try {
    return plan();
  } catch (error) {
    if (!isBelowReservedError(error)) throw error;
    const reservations = db.orders
      .listRows({ storeId })
      .filter((order) => RESERVING_ORDER_STATUSES.includes(order.status))
      .flatMap((order) => order.items.map((item) => ({ ...item, orderNumber: order.number })))
      .filter((item) => item.productId === productId);
    throw nameReservingOrders(error, commandLines, reservations);
  }
}

/** Updates the warehouse's totals, and records a movement if the quantity changed. */
function saveStockDiff(
  write: FakeWrite,
  diff: StockLineDiff,
  { reason, note = null, orderId }: MovementCause,
): void {
  const { db, storeId } = write;
  const { before, after, ...quantities } = diff;
  const warehouse = db.warehouses.getRow(diff.warehouseId);
  db.warehouses.updateRow(warehouse.id, {
    productCount: warehouse.productCount + (after ? 1 : 0) - (before ? 1 : 0),
    totalUnits: warehouse.totalUnits + diff.quantityAfter - diff.quantityBefore,
  });
  db.revisions.set(warehouse.id, db.revision);
  if (diff.quantityAfter === diff.quantityBefore) return;

  const { nameAr, nameEn, unit } = db.products.getRow(diff.productId);
  db.movements.saveRow({
    ...quantities,
    id: randomUUID(),
    storeId,
    sequence: db.movements.takeSequence(),
    nameAr,
    nameEn,
    unit,
    warehouseName: warehouse.name,
    reason,
    note,
    orderId: orderId ?? null,
    orderNumber: orderId ? db.orders.getRow(orderId).number : null,
    byUid: write.actorId,
    at: write.now,
  });
}

export function saveProductChanges(
  write: FakeWrite,
  changes: readonly ProductChange[],
  cause: MovementCause,
): void {
  const { db, storeId, now, apiUrl } = write;
  for (const { before, after } of changes) {
    const storedFields = db.products.findRow(after.id) ?? {
      storeId,
      sequence: db.products.takeSequence(),
      ratingAvg: 0,
      ratingCount: 0,
      deletedAt: null,
    };
    // The API lists a product's lines in the order of their warehouses.
    const stockLines = listStoreWarehouses(write, storeId).flatMap((warehouse) =>
      after.stockLines.filter((line) => line.warehouseId === warehouse.id),
    );
    db.products.saveRow({
      ...storedFields,
      ...after,
      ...deriveProductFields(after, apiUrl),
      stockLines,
      updatedAt: now,
    });
    db.revisions.set(after.id, db.revision);
    for (const diff of diffStockLines(before, after)) saveStockDiff(write, diff, cause);
    markChanged(write, 'catalogue');
  }
  if (changes.some(affectsLowStockCount)) markChanged(write, 'home');
  createNotifications(write, describeLowStock(changes));
}
