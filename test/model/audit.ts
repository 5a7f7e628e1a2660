import { listInvariantChecks } from './invariants';
import { parseCents, Totals } from './totals';
import { readRecord } from './transport';

async function readSnapshot(run, seller) {
  async function readList(name, cursor) {
    const { items, nextCursor } = await readRecord(run, seller, name, { limit: 200, cursor });
    return nextCursor ? items.concat(await readList(name, nextCursor)) : items;
  }

  const orders = [];
  for (const { id } of await readList('listOrders'))
    orders.push(await readRecord(run, seller, 'getOrder', { id }));
  return {
    orders,
    products: await readList('listProducts'),
    warehouses: await readList('listWarehouses'),
    movements: await readList('listStockMovements'),
    ledger: await readList('listLedgerEntries'),
    withdrawals: await readList('listWithdrawals'),
    reviews: await readList('listReviews'),
    summary: await readRecord(run, seller, 'getFinanceSummary'),
    ticket: await readRecord(run, seller, 'getTicket', { id: seller.ticketId }),
  };
}

/** Adds what the store holds, under the keys that the operations use in `run.expected`. */
function addStoredTotals(totals, { products, orders, ledger, withdrawals, reviews, ticket }) {
  for (const product of products) {
    totals.add(`price ${product.id}`, parseCents(product.price));
    for (const line of product.stockLines) totals.add(`quantity ${line.id}`, line.quantity);
  }
  for (const order of orders) {
    totals.add(`order ${order.externalId}`);
    for (const event of order.events) totals.add(`event ${order.id} ${event.to}`);
  }
  for (const { type, orderId, withdrawalId, reason, amount } of ledger) {
    const isReturnedCommission = type === 'adjustment' && orderId;
    if (!isReturnedCommission)
      totals.add(`ledger ${type} ${orderId ?? withdrawalId ?? reason}`, parseCents(amount));
  }
  for (const { id, amount } of withdrawals) totals.add(`withdrawal ${id}`, parseCents(amount));
  for (const { text } of reviews) totals.add(`review ${text}`);
  for (const { body } of ticket.messages) totals.add(`message ${body}`);
}

/** Counts each webhook id once, whether it has been delivered or is still queued. */
async function addWebhookTotals(totals, deployment) {
  const jobs = await deployment.runSql(
    "select payload from graphile_worker._private_jobs where payload->'event' is not null",
  );
  const eventsById = new Map([
    ...jobs.map(({ payload }) => [payload.id, payload.event]),
    ...deployment.receiver.deliveries.map(({ headers, event }) => [headers['webhook-id'], event]),
  ]);
  for (const { type, data } of eventsById.values()) {
    if (type === 'order.status_changed') totals.add(`webhook ${data.orderId} ${data.status}`);
  }
}

/** Reads every store through the API, and resolves with the violations. */
export async function auditStores(run, deployment) {
  const now = await run.cluster.freezeClock();
  const snapshots = await Promise.all(run.sellers.map((seller) => readSnapshot(run, seller)));
  const stored = new Totals();
  for (const snapshot of snapshots) addStoredTotals(stored, snapshot);
  await addWebhookTotals(stored, deployment);

  const keys = [...new Set([...stored.keys(), ...run.expected.keys()])];
  const checks = [
    ...snapshots.flatMap((snapshot) => [...listInvariantChecks(snapshot, now)]),
    ...keys.map((key) => [key, stored.getTotal(key), run.expected.getTotal(key)]),
  ];
  run.counts.add('checks', checks.length);
  return checks
    .filter(([, actual, expected]) => actual !== expected)
    .map(([name, actual, expected]) => `${name}: expected ${expected}, got ${actual}`);
}
