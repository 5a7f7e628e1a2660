import { createDeployment } from '../support/deployment/deployment';
import { startTcpProxy } from '../support/deployment/tcpProxy';
import { createProduct, createSeller } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

let deployment, smtpProxy;
beforeAll(async () => {
  deployment = await createDeployment();
  smtpProxy = await startTcpProxy(deployment.inbox.url);
});
afterEach(() => deployment.killInstances());
afterAll(() => {
  smtpProxy.stop();
  return deployment.stop();
});

test('a job held by a killed instance runs on another once its lock is two minutes old', async () => {
  const { receiver } = deployment;
  const instance = await deployment.startInstance();
  receiver.queuedStatuses.push(new Promise(() => undefined));
  const product = await createProduct(await createSeller(instance));
  const interrupted = await receiver.waitForDelivery(product.id);

  await instance.kill('SIGKILL');
  await deployment.runSql(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '2 minutes'",
  );
  await deployment.startInstance();

  const retry = await receiver.waitForDelivery(product.id, 1);
  expect(retry.headers['webhook-id']).toBe(interrupted.headers['webhook-id']);
});

test('a mail server that hangs delays mail and nothing else', async () => {
  smtpProxy.setMode('hang');
  const instance = await deployment.startInstance({ SMTP_URL: smtpProxy.url });
  const emails = Array.from({ length: 20 }, (_, index) => `seller-${index}@example.com`);
  for (const email of emails) await instance.platform.callRoute('inviteSeller', { email });
  await waitUntil(smtpProxy.getConnectionCount);

  const product = await createProduct(await createSeller(instance));
  await deployment.receiver.waitForDelivery(product.id);
  expect(emails.flatMap(deployment.inbox.listMails)).toEqual([]);

  smtpProxy.setMode('forward');
  await waitUntil(() => emails.flatMap(deployment.inbox.listMails).length === emails.length);
});
