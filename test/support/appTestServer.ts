// The backend of the app's Jest tests, which fork this file: React Native's presets cannot load the server.
import { createServer } from 'node:http';
import { startListening } from '@midmak/dev/server/listen';
import {
  advanceWithdrawal,
  createFundedSeller,
  createReview,
  createTicket,
  orderProduct,
  requestWithdrawal,
} from './actions';
import {
  createImage,
  createSeller,
  createStockedProduct,
  createUser,
  createWarehouse,
  placeOrder,
} from './factories';
import { startTestServer } from './server';

const server = await startTestServer();

async function describeUser(client) {
  const account = { user: client.user, store: client.store ?? null };
  return { account, credentials: client.credentials, tokens: client.getTokens() };
}

const fixtureFactories = {
  '/user': async () => describeUser(await createUser(server)),
  '/invitation': () =>
    server.platform.callRoute('inviteSeller', { email: `${crypto.randomUUID()}@example.com` }),
  '/image': async () => [...(await createImage())],
  /** A store with an accepted and two new orders of one buyer, and a new order of another. */
  async '/sellerWithNewOrders'() {
    const seller = await createSeller(server);
    const product = await createStockedProduct(seller);
    for (const status of ['accepted', 'new', 'new']) await orderProduct(seller, product, 1, status);
    await placeOrder(seller, [{ productId: product.id, qty: 1 }], { buyerName: 'خالد' });
    return describeUser(seller);
  },
  /** A store with one record of each kind. It has sold 20 bags at 15.00, and 80 are left. */
  async '/seller'() {
    const seller = await createFundedSeller(server, '900.00');
    const warehouse = await createWarehouse(seller);
    const product = await createStockedProduct(seller, { warehouse });
    await orderProduct(seller, product, 20, 'delivered');
    await advanceWithdrawal(server, await requestWithdrawal(seller, '150.00'), ['processing', 'paid']);
    return {
      ...(await describeUser(seller)),
      warehouse,
      product,
      order: await orderProduct(seller, product, 3),
      review: await createReview(server, product, 2),
      ticket: await createTicket(seller),
    };
  },
};

const fixtureServer = createServer(async (request, response) => {
  response.end(JSON.stringify(await fixtureFactories[request.url]()));
});

process.send({ apiUrl: server.apiUrl, fixtureUrl: await startListening(fixtureServer) });
process.on('disconnect', () => server.stop().finally(() => process.exit()));
// On Ctrl-C the parent exits, and the disconnection then drops the scratch database.
process.on('SIGINT', () => undefined);
