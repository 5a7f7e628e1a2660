import { parseCents, sumCents, Totals } from './totals';

const HOLD_MS = 7 * 86_400_000;

// Each generator yields [name, actual value, expected value] for one store.

function* listFinanceChecks({ summary, ledger, withdrawals }, now) {
  const openWithdrawals = withdrawals.filter(
    ({ status }) => status === 'requested' || status === 'processing',
  );
  const balance = sumCents(ledger);
  const withdrawable =
    sumCents(ledger.filter((entry) => entry.availableAt <= now)) - sumCents(openWithdrawals);
  yield ['balance', parseCents(summary.balance), balance];
  yield ['withdrawable', parseCents(summary.withdrawable), withdrawable];
  yield ['pending dues', parseCents(summary.pendingDues), Math.max(0, balance - withdrawable)];
  yield ['at most one open withdrawal', openWithdrawals.length <= 1, true];
  for (const { id, status } of withdrawals) {
    const debitCount = ledger.filter((entry) => entry.withdrawalId === id).length;
    yield [`debit count ${id}`, debitCount, status === 'paid' ? 1 : 0];
  }
}

function* listOrderChecks({ orders, ledger }) {
  yield ['distinct order numbers', new Set(orders.map((order) => order.number)).size, orders.length];
  for (const order of orders.filter(({ status }) => status === 'delivered')) {
    const listEntries = (type) => ledger.filter((entry) => entry.type === type && entry.orderId === order.id);
    const refundedCents = parseCents(order.refundedAmount);
    const returnedCents = Math.round(
      (parseCents(order.commission) * refundedCents) / parseCents(order.total),
    );
    yield [`refunded amount ${order.id}`, refundedCents, -sumCents(listEntries('refund'))];
    yield [`returned commission ${order.id}`, sumCents(listEntries('adjustment')), returnedCents];
    yield [
      `hold ${order.id}`,
      Date.parse(listEntries('sale')[0]?.availableAt) - Date.parse(order.deliveredAt),
      HOLD_MS,
    ];
  }
}

function* listStockChecks({ products, warehouses, movements, orders }) {
  const totals = new Totals();
  for (const { productId, warehouseId, quantityBefore, quantityAfter } of movements) {
    totals.add(`moved ${productId}_${warehouseId}`, quantityAfter - quantityBefore);
  }
  const reservingOrders = orders.filter(({ status }) => status === 'accepted' || status === 'preparing');
  for (const { productId, warehouseId, qty } of reservingOrders.flatMap((order) => order.items)) {
    totals.add(`reserved ${productId}_${warehouseId}`, qty);
  }
  for (const line of products.flatMap((product) => product.stockLines)) {
    yield [`sum of movements ${line.id}`, totals.getTotal(`moved ${line.id}`), line.quantity];
    yield [`reserved ${line.id}`, line.reserved, totals.getTotal(`reserved ${line.id}`)];
    totals.add(line.warehouseId, line.quantity);
  }
  for (const { id, totalUnits } of warehouses)
    yield [`warehouse units ${id}`, totalUnits, totals.getTotal(id)];
}

export function* listInvariantChecks(snapshot, now) {
  yield* listFinanceChecks(snapshot, now);
  yield* listOrderChecks(snapshot);
  yield* listStockChecks(snapshot);
  for (const { id, ratingCount } of snapshot.products) {
    yield [
      `rating count ${id}`,
      ratingCount,
      snapshot.reviews.filter((review) => review.productId === id).length,
    ];
  }
}
