import { formatCents, parseCents } from '../totals';
import { readRecord, sendWrite } from '../transport';

function readProduct(run, seller, random) {
  return readRecord(run, seller, 'getProduct', { id: random.pickItem(seller.productIds) });
}

export async function countStock(run, seller, random) {
  const line = random.pickItem((await readProduct(run, seller, random)).stockLines);
  const quantity = random.pickInteger(0, 150);
  const input = {
    productId: line.productId,
    warehouseId: line.warehouseId,
    quantity,
    expectedQuantity: line.quantity,
  };
  if (!(await sendWrite(run, seller, 'setStockLine', input, ['stock_changed', 'below_reserved']))) return;
  run.expected.add(`quantity ${line.id}`, quantity - line.quantity);
}

export async function adjustStock(run, seller, random) {
  const [productId, warehouseId] = [random.pickItem(seller.productIds), random.pickItem(seller.warehouseIds)];
  const reason = random.pickItem(['received', 'written_off']);
  const quantity = random.pickInteger(1, 40);
  const input = { productId, warehouseId, reason, quantity, note: 'جرد' };
  if (!(await sendWrite(run, seller, 'adjustStock', input, ['insufficient_stock', 'below_reserved']))) return;
  run.expected.add(`quantity ${productId}_${warehouseId}`, reason === 'received' ? quantity : -quantity);
}

export async function transferStock(run, seller, random) {
  const [productId, fromWarehouseId] = [
    random.pickItem(seller.productIds),
    random.pickItem(seller.warehouseIds),
  ];
  const toWarehouseId = seller.warehouseIds.find((id) => id !== fromWarehouseId);
  const quantity = random.pickInteger(1, 40);
  const input = { productId, fromWarehouseId, toWarehouseId, quantity };
  if (!(await sendWrite(run, seller, 'transferStock', input, ['insufficient_stock']))) return;
  run.expected.add(`quantity ${productId}_${fromWarehouseId}`, -quantity);
  run.expected.add(`quantity ${productId}_${toWarehouseId}`, quantity);
}

export async function changePrice(run, seller, random) {
  const { id, price } = await readProduct(run, seller, random);
  // Never repeated, because a stale save of the price that a product already has is no conflict.
  seller.lastPriceCents += random.pickInteger(1, 3);
  const input = { id, price: formatCents(seller.lastPriceCents), expected: { price } };
  if (!(await sendWrite(run, seller, 'updateProduct', input, ['product_changed']))) return;
  run.expected.add(`price ${id}`, parseCents(input.price) - parseCents(price));
}
