import { createDeployment } from '../support/deployment/deployment';
import { routeToInstance } from '../support/deployment/instance';
import { closeLiveSockets, connectLiveSocket } from '../support/deployment/liveSocket';
import { startTcpProxy } from '../support/deployment/tcpProxy';
import {
  buildProductInput,
  createProduct,
  createSeller,
  createWarehouse,
  uploadImage,
} from '../support/factories';
import { waitUntil } from '../support/waitUntil';

/** More than the background pool's spare connections, so that leaking one per outage would exhaust it. */
const OUTAGE_COUNT = 4;

let deployment, proxy, instance, seller;
beforeAll(async () => {
  deployment = await createDeployment();
  proxy = await startTcpProxy(deployment.environment.DATABASE_URL);
});
beforeEach(async () => {
  proxy.setMode('forward');
  instance = await deployment.startInstance({ DATABASE_URL: proxy.url });
  seller = await createSeller(instance);
});
afterEach(() => {
  closeLiveSockets();
  return deployment.killInstances();
});
afterAll(() => {
  proxy.stop();
  return deployment.stop();
});

test('requests get 503 while the database is away, and succeed once it is back', async () => {
  const sendRequests = async () => {
    const responses = [
      await instance.anonymous.sendRequest('getHealth'),
      await instance.anonymous.sendRequest('signIn', seller.credentials),
      await instance.platform.sendRequest('listPlatformStores'),
      await seller.sendRequest('createProduct', buildProductInput()),
    ];
    return responses.map((response) => response.status);
  };

  proxy.setMode('reset');
  expect(await sendRequests()).toEqual([503, 503, 503, 503]);

  proxy.setMode('forward');
  expect(await sendRequests()).toEqual([200, 200, 200, 201]);
});

test('jobs run again after an outage during which one job succeeded and one failed', async () => {
  const { receiver } = deployment;
  let answerDeliveries;
  const answer = new Promise((resolve) => (answerDeliveries = resolve));
  for (const status of [204, 500]) {
    receiver.queuedStatuses.push(answer.then(() => status));
    await receiver.waitForDelivery((await createProduct(seller)).id);
  }

  proxy.setMode('reset');
  answerDeliveries();
  await waitUntil(() => instance.findLogEntry((entry) => entry.message === 'Job runner failed'));
  proxy.setMode('forward');

  const product = await createProduct(seller);
  await instance.platform.callRoute('inviteSeller', { email: 'after-outage@example.com' });
  expect((await receiver.waitForDelivery(product.id)).event.type).toBe('product.changed');
  expect((await waitUntil(() => deployment.inbox.listMails('after-outage@example.com')[0])).text).toContain(
    'token=',
  );
});

test('after each of many outages sockets reconnect, and updates from another instance arrive again', async () => {
  const otherInstance = await deployment.startInstance();
  const { socket, hints, disconnectReasons } = await connectLiveSocket(seller);

  for (let outage = 1; outage <= OUTAGE_COUNT; outage += 1) {
    proxy.setMode('forward');
    await waitUntil(() => disconnectReasons.length === outage && socket.connected);
  }
  await createWarehouse(routeToInstance(seller, otherInstance));

  await expect(waitUntil(() => hints.some((hint) => hint.topics.includes('catalogue')))).resolves.toBe(true);
});

test('an instance recovers when a migration by a newer one invalidates its prepared statements', async () => {
  const { id } = await uploadImage(seller);
  await deployment.runSql('alter table uploads add column added_later text');

  const statuses = [];
  await waitUntil(async () => {
    statuses.push((await seller.sendRequest('getUpload', { id })).status);
    return statuses.at(-1) !== 503;
  });

  expect(statuses.at(-1)).toBe(200);
});
