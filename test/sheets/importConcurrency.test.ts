import pg from 'pg';
import { orderProduct } from '../support/actions';
import { setUpServer } from '../support/backends';
import { createSeller, createStockedProduct } from '../support/factories';
import { waitUntil } from '../support/waitUntil';
import { applyImport, buildCsv, previewImport } from './support';

const PRICE_UPDATE = buildCsv('SKU,Price', 'CEM,16');

const server = setUpServer();

let seller;
let product;
let lockClient;
beforeEach(async () => {
  seller = await createSeller(server);
  product = await createStockedProduct(seller, { sku: 'CEM', price: '15.00' });
  lockClient = new pg.Client(server.settings.databaseUrl);
  await lockClient.connect();
});
afterEach(() => lockClient.end());

function waitForBlockedQueries(queryCount) {
  return waitUntil(async () => {
    await lockClient.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await lockClient.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount >= queryCount;
  });
}

/** Until `lockClient` commits, a preview or an apply stops just before it saves its own record. */
function pauseImports() {
  return lockClient.query('begin; lock table imports in share mode');
}

test("a buyer's order is placed while a preview is in progress", async () => {
  await pauseImports();
  const pendingPreview = previewImport(seller, PRICE_UPDATE);
  await waitForBlockedQueries(1);

  const order = await orderProduct(seller, product, 1);
  await lockClient.query('commit');

  expect(order.total).toBe('15.00');
  expect((await pendingPreview).counts.update).toBe(1);
});

test("a buyer's order that arrives during an apply is placed after it, at the new price", async () => {
  const preview = await previewImport(seller, PRICE_UPDATE);
  await pauseImports();
  const pendingApply = applyImport(seller, preview);
  await waitForBlockedQueries(1);
  const pendingOrder = orderProduct(seller, product, 1);
  await waitForBlockedQueries(2);

  await lockClient.query('commit');

  expect((await pendingApply).counts.update).toBe(1);
  expect((await pendingOrder).total).toBe('16.00');
});
