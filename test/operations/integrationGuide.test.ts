import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { webhookDataSchemas } from '@midmak/domain/contract/webhooks';
import { createFundedSeller, createTicket, orderProduct, requestWithdrawal } from '../support/actions';
import { createDeployment } from '../support/deployment/deployment';
import { createStockedProduct, VALID_IBAN } from '../support/factories';
import { assertDocumentedWebhook } from '../support/openApi';
import { waitUntil } from '../support/waitUntil';

const guide = await readFile(new URL('../../docs/integration.md', import.meta.url), 'utf8');

let deployment, instance, seller, product;
beforeAll(async () => {
  deployment = await createDeployment();
  instance = await deployment.startInstance();
});
beforeEach(async () => {
  seller = await createFundedSeller(instance, '300.00');
  product = await createStockedProduct(seller);
});
afterAll(() => deployment.stop());

/** The first code block in `language` after `heading`. */
function readExample(heading, language = 'js') {
  return guide.split(`# ${heading}\n`)[1].split(`\`\`\`${language}\n`)[1].split('```')[0];
}

async function runProgram(file, args, variables) {
  const env = { ...process.env, ...deployment.environment, PUBLIC_URL: instance.origin, ...variables };
  return (await promisify(execFile)(file, args, { cwd: deployment.directory, env })).stdout;
}

/** Runs the guide's client and the example, with `constants` in scope and `epilogue` after it. */
async function runExample(heading, constants = {}, epilogue = '') {
  const declarations = Object.entries(constants).map(
    ([name, value]) => `const ${name} = ${JSON.stringify(value)};`,
  );
  const source = [...declarations, readExample('Calling the API'), readExample(heading), epilogue].join('\n');
  await writeFile(join(deployment.directory, 'example.mjs'), source);
  return runProgram(process.execPath, ['example.mjs']);
}

function createOrder(status) {
  return orderProduct(seller, product, 30, status);
}

test('Invite a seller', async () => {
  await runExample('Invite a seller');

  expect((await waitUntil(() => deployment.inbox.listMails('owner@example.com')[0])).text).toContain(
    '/set-password',
  );
});

test('Read the catalogue', async () => {
  expect(await runExample('Read the catalogue')).toContain(`${product.sku} 15.00 100\n`);
});

test('Place an order', async () => {
  await runExample('Place an order', { productId: product.id });

  expect(await seller.listAll('listOrders')).toMatchObject([
    { status: 'new', total: '500.00', commission: '25.00' },
  ]);
});

test('Cancel an order', async () => {
  await runExample('Cancel an order', { orderId: (await createOrder('accepted')).id });

  expect(await seller.listAll('listOrders')).toMatchObject([{ status: 'cancelled' }]);
});

test('Refund an order or adjust a balance', async () => {
  await runExample('Refund an order or adjust a balance', { orderId: (await createOrder('delivered')).id });

  expect(await seller.callRoute('getFinanceSummary')).toMatchObject({ balance: '635.00' });
});

test('Pay a withdrawal', async () => {
  const epilogue = 'function sendBankTransfer({ iban, amount }) { console.log(iban, amount); }';

  const output = await runExample(
    'Pay a withdrawal',
    { withdrawalId: (await requestWithdrawal(seller, '200.00')).id },
    epilogue,
  );

  expect(output).toBe(`${VALID_IBAN} 200.00\n`);
  expect(await seller.listAll('listWithdrawals')).toMatchObject([{ status: 'paid' }]);
});

test('Add a review', async () => {
  await runExample('Add a review', { productId: product.id });

  expect(await seller.listAll('listReviews')).toMatchObject([{ stars: 4 }]);
});

test('Answer a ticket', async () => {
  await runExample('Answer a ticket', { ticketId: (await createTicket(seller)).id });

  expect(await seller.listAll('listTickets')).toMatchObject([{ status: 'resolved' }]);
});

describe('Webhooks', () => {
  const epilogue = 'console.log(verifyEvent(body, headers).type);';

  test('the example accepts a real delivery', async () => {
    const { body, headers } = await deployment.receiver.waitForDelivery(product.id);

    expect(await runExample('Webhooks', { body, headers }, epilogue)).toBe('product.changed\n');
  });

  test('the example rejects an altered delivery', async () => {
    const { body, headers } = await deployment.receiver.waitForDelivery(product.id);

    await expect(runExample('Webhooks', { body: `${body} `, headers }, epilogue)).rejects.toThrow(
      'No matching signature',
    );
  });

  test('the sample event matches the OpenAPI document', () => {
    assertDocumentedWebhook(JSON.parse(readExample('Webhooks', 'json')));
  });

  test('every event type is listed', () => {
    expect(Object.keys(webhookDataSchemas).filter((type) => !guide.includes(`| \`${type}\``))).toEqual([]);
  });
});

test('Command line for staff', async () => {
  const ids = {
    TICKET_ID: (await createTicket(seller)).id,
    WITHDRAWAL_ID: (await requestWithdrawal(seller, '200.00')).id,
    DELIVERED_ORDER_ID: (await createOrder('delivered')).id,
    NEW_ORDER_ID: (await createOrder('new')).id,
  };

  const output = await runProgram('sh', ['-ec', readExample('Command line for staff', 'sh')], {
    ...ids,
    npm_config_update_notifier: 'false',
  });

  expect(output.match(/(?<=^status: ).+/gm)).toEqual([
    'open',
    'resolved',
    'processing',
    'paid',
    'rejected',
    'delivered',
  ]);
});
