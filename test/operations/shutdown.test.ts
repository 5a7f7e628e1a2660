import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { connect } from 'node:net';
import { createDeployment } from '../support/deployment/deployment';
import { closeLiveSockets, connectLiveSocket } from '../support/deployment/liveSocket';
import { createProduct, createSeller } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

let deployment, instance;
beforeAll(async () => {
  deployment = await createDeployment();
});
beforeEach(async () => {
  instance = await deployment.startInstance();
});
afterEach(closeLiveSockets);
afterAll(() => deployment.stop());

function beginShutdown() {
  instance.kill('SIGTERM');
  return waitUntil(() => instance.findLogEntry((entry) => entry.message === 'Server stopping'));
}

/** A shutdown that reaches its timeout logs a warning. */
async function expectCleanExit() {
  expect(await instance.exitCode).toBe(0);
  expect(instance.findLogEntry((entry) => entry.level !== 'info')).toBeUndefined();
}

test('SIGTERM lets a request in flight finish, and closes its keep-alive connection', async () => {
  const request = createRequest(`${instance.apiUrl}/auth/sign-up`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  await beginShutdown();
  const [response] = await once(request.end('{"email": "seller@example.com"}'), 'response');

  expect([response.statusCode, response.headers.connection]).toEqual([202, 'close']);
  await expectCleanExit();
});

test('SIGTERM lets a job in flight finish', async () => {
  let acknowledgeDelivery;
  deployment.receiver.queuedStatuses.push(new Promise((resolve) => (acknowledgeDelivery = resolve)));
  const product = await createProduct(await createSeller(instance));
  await deployment.receiver.waitForDelivery(product.id);

  await beginShutdown();
  acknowledgeDelivery(204);

  await expectCleanExit();
  expect(
    await deployment.runSql("select from graphile_worker.jobs where task_identifier = 'sendWebhook'"),
  ).toEqual([]);
});

test('SIGTERM does not wait for idle connections or live sockets', async () => {
  await connectLiveSocket(await createSeller(instance));
  const unusedConnection = connect(instance.port, '127.0.0.1').on('error', () => undefined);
  await once(unusedConnection, 'connect');

  await beginShutdown();

  await expectCleanExit();
});
