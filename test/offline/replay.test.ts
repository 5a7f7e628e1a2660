import { jest } from '@jest/globals';
import { readProduct } from '../support/actions';
import { waitUntil } from '../support/waitUntil';
import { addProduct, adjustStock, countStock, deleteProduct, editFields } from './support/edits';
import { buildErrorResponse, failRoute } from './support/faultProxy';
import { openStore, setUpOfflineServer } from './support/fixture';
import { captureRetryDelays } from './support/phone';

const server = setUpOfflineServer();

describe('an offline edit', () => {
  test('shows with its badge, also after a restart', async () => {
    const { phone, product } = await openStore(server);
    await phone.disconnect();

    expect(await countStock(phone, product, 150)).toBe('queued');
    await phone.restart();

    expect(await phone.readProduct(product)).toMatchObject({
      syncState: 'queued',
      stockLines: [{ quantity: 150 }],
    });
  });

  test('100 → 110 → 120 gives 120 with no question', async () => {
    const { phone, product, readQuantities } = await openStore(server);
    await phone.disconnect();
    await countStock(phone, product, 110);
    await countStock(phone, product, 120);

    await phone.reconnect();

    expect(await readQuantities()).toEqual([120]);
    expect(phone.listEntries()).toEqual([]);
  });

  test('of each kind is replayed in order, with the key that it was saved with', async () => {
    const { phone, seller, products } = await openStore(server, 2);
    await phone.disconnect();
    const added = await addProduct(phone);
    await editFields(phone, products[0], { status: 'hidden' });
    await deleteProduct(phone, products[1]);
    await editFields(phone, added, { price: '17.25' });
    await adjustStock(phone, products[0], 5);
    const savedKeys = phone.listEntries().map((entry) => entry.idempotencyKey);

    await phone.restart();
    await phone.reconnect();

    expect(phone.proxy.requests.map((request) => request.key).filter(Boolean)).toEqual(savedKeys);
    expect(await seller.listAll('listProducts')).toMatchObject([
      { id: added.id, price: '17.25' },
      { id: products[0].id, status: 'hidden', totalQuantity: 105 },
    ]);
  });

  test('that reuses a freed SKU waits for the dropped request that frees it', async () => {
    const { phone, seller, product } = await openStore(server);
    await phone.disconnect();
    await deleteProduct(phone, product);
    const added = await addProduct(phone, { sku: product.sku });

    await phone.reconnect(failRoute('deleteProduct', 'drop_request'));
    await phone.syncNow();

    expect(await seller.listAll('listProducts')).toMatchObject([{ id: added.id }]);
  });

  test('is known to be unsent', async () => {
    const { phone, product } = await openStore(server);
    await phone.disconnect();
    await adjustStock(phone, product, 50);

    await phone.syncNow();

    expect(phone.listEntries()[0].isSent).toBeUndefined();
  });
});

describe('a lost response', () => {
  test.each([
    ['counted', (phone, product) => countStock(phone, product, 150)],
    ['received', (phone, product) => adjustStock(phone, product, 50)],
  ])('leaves one %s movement', async (reason, editStock) => {
    const { phone, product, listMovements } = await openStore(server);
    phone.proxy.chooseFault = (request) => request.key && 'drop_response';
    await editStock(phone, product);

    await phone.restart();
    await phone.reconnect();

    expect(await listMovements()).toEqual([[reason, 150]]);
    expect(phone.listEntries()).toEqual([]);
  });

  test('does not show a receipt twice when the feed already includes it', async () => {
    const { phone, product } = await openStore(server);
    phone.proxy.chooseFault = (request) => request.key && 'drop_response';

    await adjustStock(phone, product, 50);
    await phone.syncNow();

    expect(phone.listEntries()).toMatchObject([{ isSent: true }]);
    expect((await phone.readProduct(product)).stockLines).toMatchObject([{ quantity: 150 }]);
  });

  test("completes the edit although the server's secret has changed since", async () => {
    const { phone, product, listMovements } = await openStore(server);
    phone.proxy.chooseFault = failRoute(
      'adjustStock',
      'drop_response',
      buildErrorResponse(422, 'idempotency_key_reused'),
    );

    await adjustStock(phone, product, 50);
    await phone.syncNow();

    expect(phone.listEntries()).toEqual([]);
    expect(await listMovements()).toEqual([['received', 150]]);
  });
});

describe('a temporary failure', () => {
  test.each([
    ['a network error', 'drop_request'],
    ['429', buildErrorResponse(429, 'rate_limited')],
    ['500', buildErrorResponse(500, 'internal_error')],
    ['503', buildErrorResponse(503, 'unavailable')],
  ])('%s backs off and never gives up', async (_name, fault) => {
    const { phone, product, readQuantities } = await openStore(server);
    const delays = captureRetryDelays();
    phone.proxy.chooseFault = failRoute('setStockLine', ...Array(6).fill(fault));

    await countStock(phone, product, 150);
    while (phone.listEntries().some((entry) => !entry.error)) await phone.syncNow();

    expect(delays).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
    expect(await readQuantities()).toEqual([150]);
  });

  test('is retried with no action of the seller', async () => {
    const { phone, product, readQuantities } = await openStore(server);
    phone.proxy.chooseFault = failRoute('setStockLine', 'drop_request');

    await countStock(phone, product, 150);
    await waitUntil(() => phone.listEntries().length === 0);

    expect(await readQuantities()).toEqual([150]);
  });

  test('429 holds every edit until Retry-After has passed', async () => {
    const { phone, products } = await openStore(server, 2);
    const delays = captureRetryDelays();
    phone.proxy.chooseFault = failRoute(
      'setStockLine',
      buildErrorResponse(429, 'rate_limited', { 'retry-after': 40 }),
    );

    for (const product of products) await countStock(phone, product, 150);

    expect(delays).toEqual([40_000]);
    expect(phone.proxy.listRequests('setStockLine')).toHaveLength(1);
  });

  test('that repeats for one entry does not block the other products', async () => {
    const { phone, products, readQuantities } = await openStore(server, 2);
    phone.proxy.chooseFault = (request) =>
      request.text.includes(products[0].id) && buildErrorResponse(500, 'internal_error');
    for (const product of products) await countStock(phone, product, 150);

    await phone.syncNow();
    await phone.syncNow();

    expect(await readQuantities()).toEqual([100, 150]);
  });

  test('of one route does not take the app offline', async () => {
    const { phone, product } = await openStore(server);
    const onConnectivityChange = jest.fn();
    phone.runtime.isOnline.subscribe(onConnectivityChange);
    phone.proxy.chooseFault = failRoute('setStockLine', { status: 502 });

    await countStock(phone, product, 150);
    await waitUntil(() => phone.proxy.listRequests('getHealth')[0]?.status);

    expect(onConnectivityChange).not.toHaveBeenCalled();
  });

  test.each([
    [200, 'text/html', '<html>Sign in to the Wi-Fi</html>'],
    [200, 'application/json', '{"captive":true}'],
    [401, 'text/html', '<html>Unauthorized</html>'],
    [404, 'application/json', '{"error":"not found"}'],
  ])('a captive portal that answers %i %s counts as offline', async (status, contentType, body) => {
    const { phone, seller, product } = await openStore(server);
    phone.proxy.chooseFault = () => ({ status, headers: { 'content-type': contentType }, body });

    expect(await countStock(phone, product, 150)).toBe('queued');
    await waitUntil(() => !phone.runtime.isOnline.getValue());
    await phone.reconnect();

    expect(await readProduct(seller, product)).toMatchObject({ totalQuantity: 150 });
  });
});

test('a kill at any statement leaves a receipt either in its draft or applied once', async () => {
  const { phone, seller, product } = await openStore(server);
  const outcomes = new Set();

  for (let statementCount = 0, wasKilled = true; wasKilled; statementCount += 1) {
    const note = `receipt ${statementCount}`;
    phone.session.drafts.setDraft(note, { quantity: '1' });
    await phone.listProducts();
    const kill = phone.killAfter(statementCount).then(() => true);
    const save = adjustStock(phone, product, 1, { note, draftKey: note, responseTimeoutMs: 0 })
      .then(phone.session.sync.runSync)
      .then(() => false);
    wasKilled = await Promise.race([kill, save]);

    await phone.restart();
    await phone.syncNow();
    const movements = (await seller.listAll('listStockMovements')).filter(
      (movement) => movement.note === note,
    );
    outcomes.add(`${phone.session.drafts.getDraft(note) ? 1 : 0} draft, ${movements.length} movement`);
  }

  expect([...outcomes]).toEqual(['1 draft, 0 movement', '0 draft, 1 movement']);
});
