import { createDeployment } from '../support/deployment/deployment';
import { routeToInstance } from '../support/deployment/instance';
import { closeLiveSockets, connectLiveSocket } from '../support/deployment/liveSocket';
import { createProduct, createSeller, createUser, createWarehouse, uploadImage } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

let deployment, first, second;
beforeAll(async () => {
  deployment = await createDeployment();
  [first, second] = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
});
afterEach(closeLiveSockets);
afterAll(() => deployment.stop());

test('instances that start together on an empty database both serve the migrated schema', async () => {
  const pages = await Promise.all(
    [first, second].map(({ platform }) => platform.callRoute('listPlatformOrders')),
  );

  expect(pages.map((page) => page.items)).toEqual([[], []]);
  expect([...first.stderrLines, ...second.stderrLines]).toEqual([]);
});

test('each job runs on exactly one instance', async () => {
  const seller = await createSeller(first);

  await Promise.all(Array.from({ length: 30 }, () => createProduct(seller)));
  await waitUntil(async () => (await deployment.runSql('select from graphile_worker.jobs')).length === 0);

  expect(deployment.receiver.listDeliveries(seller.store.id)).toHaveLength(30);
  expect(deployment.inbox.listMails(seller.credentials.email)).toHaveLength(1);
});

test('a write on one instance reaches a socket on the other', async () => {
  const seller = await createSeller(first);
  const { hints } = await connectLiveSocket(routeToInstance(seller, second));

  await createWarehouse(seller);

  await expect(waitUntil(() => hints.some((hint) => hint.topics.includes('catalogue')))).resolves.toBe(true);
});

test('a sign-out on one instance invalidates the access token on the other at once', async () => {
  const seller = routeToInstance(await createSeller(first), second);
  await seller.callRoute('getStore');

  await first.anonymous.callRoute('signOut', seller.getTokens());

  expect(await seller.captureError('getStore')).toMatchObject({ code: 'unauthorized' });
});

test('a sign-out on one instance disconnects the socket on the other', async () => {
  const seller = await createSeller(first);
  const { disconnectReasons } = await connectLiveSocket(routeToInstance(seller, second));

  await first.anonymous.callRoute('signOut', seller.getTokens());

  expect(await waitUntil(() => disconnectReasons[0])).toBe('io server disconnect');
});

test('failed sign-ins on one instance count on the other', async () => {
  const { credentials } = await createUser(first);

  for (let attempt = 0; attempt < 10; attempt += 1) {
    await first.anonymous.captureError('signIn', { ...credentials, password: 'incorrect' });
  }

  expect(await second.anonymous.captureError('signIn', credentials)).toMatchObject({ code: 'rate_limited' });
});

test('a file uploaded to one instance is served by the other', async () => {
  const { id } = await uploadImage(await createSeller(first));

  const file = await second.anonymous.callRoute('downloadFile', { id, variant: 'full' });

  expect(file).toEqual(await first.anonymous.callRoute('downloadFile', { id, variant: 'full' }));
  expect(file.content.subarray(-2).toString('hex')).toBe('ffd9');
});
