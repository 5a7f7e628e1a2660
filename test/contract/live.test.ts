import { io } from 'socket.io-client';
import { LIVE_PATH } from '@midmak/domain/contract/live';
import { createTicket, orderProduct, startSession } from '../support/actions';
import { describeBackends } from '../support/backends';
import { adjustBalance, createSeller, createStockedProduct } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

describeBackends((server) => {
  const sockets = [];
  let seller;
  let product;
  beforeEach(async () => {
    seller = await createSeller(server);
    product = await createStockedProduct(seller);
  });
  afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

  async function connectSocket(token) {
    const socket = io(server.origin, {
      path: `/api${LIVE_PATH}`,
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
      reconnection: false,
    });
    sockets.push(socket);
    const hints = [];
    socket.on('changed', (hint) => hints.push(hint));
    await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
    const waitForHint = (topic) => waitUntil(() => hints.find((hint) => hint.topics.includes(topic)));
    return { socket, hints, waitForHint };
  }

  const connectClient = (client) => connectSocket(client.getTokens().accessToken);

  test('the hint of a new order carries its notification, and the order can be read by then', async () => {
    const { waitForHint } = await connectClient(seller);
    const readHintedOrder = async () =>
      seller.callRoute('getOrder', { id: (await waitForHint('orders')).notification.content.recordId });

    const [hintedOrder, order] = await Promise.all([readHintedOrder(), orderProduct(seller, product, 1)]);
    expect(hintedOrder).toEqual(order);
  });

  test("neither another store's write nor a refused write is hinted", async () => {
    const { hints, waitForHint } = await connectClient(seller);
    await createTicket(await createSeller(server));
    await expect(createTicket(seller, { attachmentIds: product.photoIds })).rejects.toMatchObject({
      status: 422,
    });
    await adjustBalance(seller, '1.00');
    await waitForHint('finance');

    expect(hints.flatMap((hint) => hint.topics)).not.toContain('tickets');
  });

  test('a write that changes the low-stock count hints Home', async () => {
    const { waitForHint } = await connectClient(seller);
    await createStockedProduct(seller, { quantity: 1 });

    expect((await waitForHint('home')).topics.sort()).toEqual(['catalogue', 'home']);
  });

  test('the platform key opens no socket', async () => {
    await expect(connectSocket(server.settings.platformApiKey)).rejects.toThrow('unauthorized');
  });

  test("signing out drops that sign-in's sockets and no others", async () => {
    const secondSession = await startSession(seller);
    const first = await connectClient(seller);
    const second = await connectClient(secondSession);
    await secondSession.callRoute('signOut', secondSession.getTokens());

    await waitUntil(() => second.socket.disconnected);
    await expect(connectClient(secondSession)).rejects.toThrow('unauthorized');
    expect(first.socket.connected).toBe(true);
  });

  test("a new password drops the other sign-ins' sockets", async () => {
    const own = await connectClient(seller);
    const other = await connectClient(await startSession(seller));
    await seller.callRoute('changePassword', { ...seller.credentials, newPassword: 'a new password' });

    await waitUntil(() => other.socket.disconnected);
    expect(own.socket.connected).toBe(true);
  });
});
