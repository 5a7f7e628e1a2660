import { createDeployment } from '../support/deployment/deployment';
import { adjustBalance, createSeller, uploadImage, VALID_IBAN } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

let deployment, instance;
beforeAll(async () => {
  deployment = await createDeployment();
  instance = await deployment.startInstance();
});
afterAll(() => deployment.stop());

function waitForLogEntry(response, message) {
  const requestId = response.headers.get('x-request-id');
  return waitUntil(() =>
    instance.findLogEntry((entry) => entry.requestId === requestId && entry.message === message),
  );
}

async function readAllOutput() {
  await waitForLogEntry(await instance.anonymous.sendRequest('getHealth'), 'Request');
  return [...instance.stdoutLines, ...instance.stderrLines].join('\n');
}

test("a request is logged as JSON, with the id in its response's header", async () => {
  const response = await instance.anonymous.sendRequest('listProducts', { q: 'cement' });

  expect(await waitForLogEntry(response, 'Request')).toMatchObject({
    level: 'info',
    method: 'GET',
    path: '/api/products',
    status: 401,
  });
});

test('the logs hold no token, password, signature or IBAN', async () => {
  const seller = await createSeller(instance);
  const { email, password } = seller.credentials;
  const mail = await waitUntil(() => deployment.inbox.listMails(email)[0]);
  const passwordLink = new URL(/https:\S+/.exec(mail.text)[0]);
  const fileLink = new URL((await uploadImage(seller, 'proof')).url);
  for (const link of [passwordLink, fileLink]) await fetch(instance.origin + link.pathname + link.search);
  await instance.anonymous.callRoute('signIn', seller.credentials);
  await instance.anonymous.callRoute('refreshTokens', seller.getTokens());
  await seller.callRoute('saveBankAccount', { holder: 'مؤسسة البناء', iban: VALID_IBAN, password });
  await adjustBalance(seller, '300.00');
  await seller.callRoute('requestWithdrawal', { amount: '200.00', iban: VALID_IBAN });

  const output = await readAllOutput();

  const secrets = [
    password,
    VALID_IBAN,
    ...Object.values(seller.getTokens()),
    passwordLink.searchParams.get('token'),
    fileLink.searchParams.get('signature'),
    deployment.environment.PLATFORM_API_KEY,
  ];
  expect(output).toContain('/api/bank-account');
  expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
});

test('a database error is logged without the row that it quotes', async () => {
  const seller = await createSeller(instance);
  await deployment.runSql("alter table bank_accounts add constraint injected check (holder <> 'Refused')");

  const response = await seller.sendRequest('saveBankAccount', { holder: 'Refused', iban: VALID_IBAN });

  expect((await waitForLogEntry(response, 'Request failed')).error).toContain('injected');
  expect(await readAllOutput()).not.toContain(VALID_IBAN);
});
