import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { io } from 'socket.io-client';
import { LOCAL_PUSH_PATH } from '@midmak/dev/app/localPushProtocol';
import { NEW_SELLER_LOGIN, SELLER_LOGIN } from '@midmak/dev/demo/logins';
import { startDevServers } from '@midmak/dev/launcher/servers';
import { LEDGER_TYPES } from '@midmak/domain/contract/finance';
import { ORDER_STATUSES } from '@midmak/domain/contract/orders';
import { CATEGORIES, DISPLAY_STATUSES } from '@midmak/domain/contract/products';
import { getDisplayStatus } from '@midmak/domain/rules/products';
import { buildTransition } from '../support/actions';
import { createTestClient } from '../support/client';
import { createScratchDatabase } from '../support/database';

const SEED_TIMEOUT_MS = 180_000;
const NETWORK = {
  listenAddress: '127.0.0.1',
  publicHostname: 'localhost',
  ports: { app: 8081, api: 0, marketplace: 0 },
};

function collectValues(records, fieldName) {
  return new Set(records.map((record) => record[fieldName]));
}

describe.each(['server', 'fake'])('the demo store on the %s', (backendName) => {
  let database, dataDirectory, servers, anonymous, seller;

  async function signIn(login) {
    return createTestClient(`${servers.apiOrigin}/api`, await anonymous.callRoute('signIn', login));
  }

  async function connectDevice(client, token) {
    await client.callRoute('registerDevice', { token, platform: 'android' });
    const socket = io(servers.apiOrigin, {
      path: LOCAL_PUSH_PATH,
      transports: ['websocket'],
      auth: { token },
      reconnection: false,
    });
    await once(socket, 'connect');
    return socket;
  }

  function sendTestNotification() {
    const origin = servers.marketplaceOrigin;
    return fetch(`${origin}/notification`, { method: 'POST', headers: { origin } });
  }

  beforeAll(async () => {
    database = backendName === 'server' ? await createScratchDatabase() : null;
    dataDirectory = await mkdtemp(join(tmpdir(), 'midmak-test-'));
    servers = await startDevServers({ databaseUrl: database?.url ?? null, dataDirectory, network: NETWORK });
    anonymous = createTestClient(`${servers.apiOrigin}/api`);
    seller = await signIn(SELLER_LOGIN);
  }, SEED_TIMEOUT_MS);

  afterAll(async () => {
    await servers?.close();
    await database?.drop();
    await rm(dataDirectory, { recursive: true });
  });

  test('the second login has no store', async () => {
    expect((await anonymous.callRoute('signIn', NEW_SELLER_LOGIN)).store).toBeNull();
  });

  test('has the same counters and balances on every run', async () => {
    expect(await seller.callRoute('getHome')).toMatchObject({
      newOrders: 4,
      lowStockCount: 6,
      openTickets: 2,
      unreadReviews: 3,
      unreadNotifications: 7,
      finance: { balance: '107757.89', inWithdrawal: '0.00' },
    });
  });

  test('has 60 products, in every category and with every badge', async () => {
    const products = await seller.listAll('listProducts');
    expect(products).toHaveLength(60);
    expect(collectValues(products, 'category')).toEqual(new Set(CATEGORIES));
    expect(new Set(products.map(getDisplayStatus))).toEqual(new Set(DISPLAY_STATUSES));
  });

  test('serves the product pictures', async () => {
    const [product] = (await seller.callRoute('listProducts', { limit: 1 })).items;
    const response = await anonymous.sendRequest('downloadFile', {
      id: product.photoIds[0],
      variant: 'thumbnail',
    });
    expect((await response.blob()).type).toBe('image/jpeg');
  });

  test('has receipts, write-offs and a transfer across three warehouses', async () => {
    const movements = await seller.listAll('listStockMovements');
    expect(collectValues(movements, 'warehouseId').size).toBe(3);
    expect(collectValues(movements, 'reason')).toEqual(
      new Set(['created', 'received', 'written_off', 'transferred', 'shipped']),
    );
  });

  test('has orders in every status', async () => {
    expect(collectValues(await seller.listAll('listOrders'), 'status')).toEqual(new Set(ORDER_STATUSES));
  });

  test('has two months of orders, numbered in chronological order', async () => {
    const times = (await seller.listAll('listOrders')).map(({ createdAt }) => createdAt);
    expect(times).toEqual(times.toSorted().toReversed());
    expect((Date.parse(times[0]) - Date.parse(times.at(-1))) / 86_400_000).toBeGreaterThan(56);
  });

  test('has a new order that is short of stock', async () => {
    const [order] = await seller.listAll('listOrders', { status: 'new', q: 'هيفاء' });
    const error = await seller.captureError('transitionOrder', buildTransition(order, 'accepted'));
    expect(error.code).toBe('insufficient_stock');
  });

  test('has ledger entries of every type', async () => {
    expect(collectValues(await seller.listAll('listLedgerEntries'), 'type')).toEqual(new Set(LEDGER_TYPES));
  });

  test('has paid and rejected withdrawals, and allows another', async () => {
    const { iban } = await seller.callRoute('getBankAccount');
    await seller.callRoute('requestWithdrawal', { amount: '1000.00', iban });
    expect(collectValues(await seller.listAll('listWithdrawals'), 'status')).toEqual(
      new Set(['paid', 'rejected', 'requested']),
    );
  });

  test('has unread, read and replied reviews', async () => {
    const states = (await seller.listAll('listReviews')).map(({ reply, readBySeller }) =>
      reply ? 'replied' : readBySeller,
    );
    expect(new Set(states)).toEqual(new Set([false, true, 'replied']));
  });

  test('has tickets in every status', async () => {
    expect(collectValues(await seller.listAll('listTickets'), 'status')).toEqual(
      new Set(['open', 'awaiting_seller', 'resolved', 'closed']),
    );
  });

  test('has an image and a PDF attached to tickets', async () => {
    const tickets = await seller.listAll('listTickets');
    const details = await Promise.all(tickets.map(({ id }) => seller.callRoute('getTicket', { id })));
    const attachments = details.flatMap(({ messages }) => messages.flatMap((message) => message.attachments));
    expect(collectValues(attachments, 'contentType')).toEqual(new Set(['image/jpeg', 'application/pdf']));
  });

  test("a test notification does not reach another account's device", async () => {
    await connectDevice(await signIn(NEW_SELLER_LOGIN), 'other-device');
    expect(await (await sendTestNotification()).text()).toContain('No open app is signed in to this store.');
  });

  test("a test notification names the newest order on the seller's device", async () => {
    const socket = await connectDevice(seller, 'seller-device');
    const [[notification]] = await Promise.all([once(socket, 'notification'), sendTestNotification()]);
    socket.disconnect();
    const [order] = (await seller.callRoute('listOrders', { limit: 1 })).items;
    expect(notification.content).toMatchObject({ kind: 'new_order', recordId: order.id });
  });
});
