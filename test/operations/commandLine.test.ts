import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createFundedSeller, createTicket, orderProduct, requestWithdrawal } from '../support/actions';
import { createDeployment } from '../support/deployment/deployment';
import { createStockedProduct, uploadImage, VALID_IBAN } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

let deployment, instance, seller;
beforeAll(async () => {
  deployment = await createDeployment();
  instance = await deployment.startInstance();
});
beforeEach(async () => {
  seller = await createFundedSeller(instance, '300.00');
});
afterAll(() => deployment.stop());

function runCommand(args, overrides = {}) {
  const env = {
    PUBLIC_URL: instance.origin,
    PLATFORM_API_KEY: deployment.environment.PLATFORM_API_KEY,
    ...overrides,
  };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['server/dist/platform.js', ...args],
      { cwd: deployment.directory, env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('sellers invite mails the link in the chosen language', async () => {
  const email = `${randomUUID()}@example.com`;

  await runCommand(['sellers', 'invite', email, '--language', 'en']);

  expect((await waitUntil(() => deployment.inbox.listMails(email)[0])).subject).toBe('Welcome to Midmak');
});

test('tickets list prints every page', async () => {
  const tickets = await Promise.all(Array.from({ length: 26 }, () => createTicket(seller)));

  const { stdout } = await runCommand(['tickets', 'list', '--status', 'open', '--store-id', seller.store.id]);

  expect(stdout.match(/^\S+/gm).sort()).toEqual(tickets.map(({ id }) => id).sort());
});

test("tickets show escapes a seller's control characters and quotes each of her lines", async () => {
  const { id } = await createTicket(seller);
  await deployment.runSql('update ticket_messages set body = $1 where ticket_id = $2', [
    '\u001b[2J\u009b\u202ea\rb\nagent',
    id,
  ]);

  const { stdout } = await runCommand(['tickets', 'show', id]);

  expect(stdout).toContain('\tseller\n  | \\u001b[2J\\u009b\\u202ea\\u000db\n  | agent\n');
});

test('tickets show prints a signed link to each attachment', async () => {
  const { id } = await createTicket(seller, { attachmentIds: [(await uploadImage(seller, 'ticket')).id] });

  const { stdout } = await runCommand(['tickets', 'show', id]);

  expect((await fetch(instance.origin + /\/api\/files\S+/.exec(stdout)[0])).status).toBe(200);
});

test('tickets answer adds the message and sets the status', async () => {
  const { id } = await createTicket(seller);

  await runCommand(['tickets', 'answer', id, 'تم الحل', '--status', 'resolved']);

  expect(await seller.callRoute('getTicket', { id })).toMatchObject({
    status: 'resolved',
    messages: [{ authorRole: 'seller' }, { authorRole: 'agent', body: 'تم الحل' }],
  });
});

test('withdrawals list prints what the bank transfer needs', async () => {
  const { id, createdAt } = await requestWithdrawal(seller, '200.00');

  const { stdout } = await runCommand(['withdrawals', 'list', '--store-id', seller.store.id]);

  expect(stdout).toBe(`${id}\t${createdAt}\trequested\t200.00\tSAR\t${VALID_IBAN}\tمؤسسة البناء\n`);
});

test('withdrawals process and pay debit the balance', async () => {
  const { id } = await requestWithdrawal(seller, '200.00');

  await runCommand(['withdrawals', 'process', id]);
  await runCommand(['withdrawals', 'pay', id]);

  expect(await seller.callRoute('getFinanceSummary')).toMatchObject({
    balance: '100.00',
    inWithdrawal: '0.00',
  });
});

test('of two staff members who process one withdrawal, only one succeeds', async () => {
  const args = ['withdrawals', 'process', (await requestWithdrawal(seller, '200.00')).id];

  const results = await Promise.all([runCommand(args), runCommand(args)]);

  expect(results.map(({ exitCode }) => exitCode).sort()).toEqual([0, 1]);
});

test('withdrawals reject records the reason', async () => {
  const { id } = await requestWithdrawal(seller, '200.00');

  await runCommand(['withdrawals', 'reject', id, 'الحساب مغلق']);

  expect(await seller.listAll('listWithdrawals')).toMatchObject([
    { status: 'rejected', reason: 'الحساب مغلق' },
  ]);
});

test('orders refund refunds once when it is repeated', async () => {
  const { id } = await orderProduct(seller, await createStockedProduct(seller), 100, 'delivered');
  const args = ['orders', 'refund', id, '١٠٠٫٥', '--external-id', 'return-1'];

  await runCommand(args);
  const { stdout } = await runCommand(args);

  expect(stdout).toContain('refunded: 100.50\n');
});

test('orders cancel ends an accepted order', async () => {
  const { id } = await orderProduct(seller, await createStockedProduct(seller), 100, 'accepted');

  await runCommand(['orders', 'cancel', id, 'طلب المشتري']);

  expect(await seller.callRoute('getOrder', { id })).toMatchObject({ status: 'cancelled' });
});

test.each([
  ['a missing key', undefined, 'error: Invalid settings:\n  PLATFORM_API_KEY: is not set\n'],
  ['a wrong key', 'x'.repeat(32), 'error: The server does not accept PLATFORM_API_KEY\n'],
])('%s is named, with exit code 1', async (_name, key, stderr) => {
  expect(await runCommand(['sellers', 'list'], { PLATFORM_API_KEY: key })).toEqual({
    exitCode: 1,
    stdout: '',
    stderr,
  });
});
