import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { createMarketplaceApp } from '@midmak/dev/marketplace/app';
import { startListening } from '@midmak/dev/server/listen';
import {
  createFundedSeller,
  createTicket,
  deliverSale,
  orderProduct,
  requestWithdrawal,
} from '../support/actions';
import { setUpFake } from '../support/backends';
import { createSeller, createStockedProduct, uploadImage } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

const backend = setUpFake();
let httpServer, origin, seller, product;

beforeAll(async () => {
  httpServer = createServer(createMarketplaceApp({ ...backend, mails: backend.mailer.mails }));
  origin = await startListening(httpServer);
  seller = await createSeller(backend);
  product = await createStockedProduct(seller);
});
afterAll(() => httpServer.close().closeAllConnections());

async function readPage(path, query = {}) {
  return (
    await fetch(`${origin}${path}?${new URLSearchParams({ store: seller.store.id, ...query })}`)
  ).text();
}

function submitForm(path, fields, headers = { origin }) {
  const body = new URLSearchParams({ store: seller.store.id, externalId: randomUUID(), ...fields });
  return fetch(origin + path, { method: 'POST', headers, body });
}

function buildOrderForm(quantity) {
  return {
    externalId: randomUUID(),
    productIds: product.id,
    [`price.${product.id}`]: product.price,
    [`qty.${product.id}`]: quantity,
    buyerName: randomUUID(),
    buyerCity: 'الرياض',
    addressText: 'حي النرجس',
    deliveryFee: '50',
  };
}

describe('access', () => {
  test.each([
    ['localhost', 200],
    ['example.com', 403],
    ['localhost.example.com', 403],
  ])('the Host %s gets status %i', async (host, expectedStatus) => {
    const [response] = await once(get(origin, { headers: { host } }), 'response');
    expect(response.resume().statusCode).toBe(expectedStatus);
  });

  test.each([{ origin: 'http://example.com' }, { origin: 'http://127.0.0.1:1' }, { origin: 'null' }, {}])(
    'a form with the headers %j is refused',
    async (headers) => {
      expect((await submitForm('/', buildOrderForm('1'), headers)).status).toBe(403);
    },
  );
});

describe('orders', () => {
  test('an order takes Arabic digits and a commission of 5%', async () => {
    const form = buildOrderForm('٣٠');
    await submitForm('/', form);
    expect(await seller.listAll('listOrders', { q: form.buyerName })).toMatchObject([
      { total: '500.00', commission: '22.50' },
    ]);
  });

  test('a form that is submitted twice places one order', async () => {
    const form = buildOrderForm('1');
    await Promise.all([submitForm('/', form), submitForm('/', form)]);
    expect(await seller.listAll('listOrders', { q: form.buyerName })).toHaveLength(1);
  });

  test('a refused form names the cause and keeps its input', async () => {
    const form = buildOrderForm('2.5');
    const page = await (await submitForm('/', form)).text();
    expect(page).toContain('is not a whole number');
    expect(page).toContain(`value="${form.buyerName}"`);
  });

  test('an accepted order is cancelled', async () => {
    const { id } = await orderProduct(seller, product, 1, 'accepted');
    await submitForm('/orders', { id, action: 'cancel', reason: 'تأجل المشروع' });
    expect((await seller.callRoute('getOrder', { id })).status).toBe('cancelled');
  });

  test('a delivered order is refunded', async () => {
    const { id } = await deliverSale(seller, '500.00');
    await submitForm('/orders', { id, action: 'refund', amount: '120.5' });
    expect((await seller.callRoute('getOrder', { id })).refundedAmount).toBe('120.50');
  });
});

describe('tickets', () => {
  test.each([
    [{ body: 'نراجع طلبكم' }, 'awaiting_seller'],
    [{ action: 'resolve' }, 'resolved'],
  ])('the form %j makes a ticket %s', async (fields, expectedStatus) => {
    const { id } = await createTicket(seller);
    await submitForm('/tickets', { id, ...fields });
    expect((await seller.callRoute('getTicket', { id })).status).toBe(expectedStatus);
  });

  test("markup in a seller's message stays text", async () => {
    const { id } = await createTicket(seller, { subject: '<i>subject', body: '<i>body' });
    const page = await readPage('/tickets', { id });
    expect(page).toContain('&#60;i&#62;body');
    expect(page).not.toContain('<i>');
  });

  test('an attachment opens', async () => {
    const { id } = await createTicket(seller, { attachmentIds: [(await uploadImage(seller, 'ticket')).id] });
    const [path] = /\/uploads\/[\w-]+/.exec(await readPage('/tickets', { id }));
    expect((await (await fetch(origin + path)).blob()).type).toBe('image/jpeg');
  });
});

test('a review reaches the seller', async () => {
  await submitForm('/reviews', { productId: product.id, stars: '4', buyerDisplay: 'خالد', text: 'جيد' });
  expect(await seller.listAll('listReviews')).toMatchObject([{ stars: 4, text: 'جيد' }]);
});

test.each([
  ['paid', ''],
  ['rejected', 'الاسم غير مطابق'],
])('a withdrawal is processed and then %s', async (status, reason) => {
  const fundedSeller = await createFundedSeller(backend, '300.00');
  const fields = { store: fundedSeller.store.id, id: (await requestWithdrawal(fundedSeller, '200.00')).id };
  await submitForm('/withdrawals', { ...fields, expectedFrom: 'requested', to: 'processing' });
  await submitForm('/withdrawals', { ...fields, expectedFrom: 'processing', to: status, reason });
  expect(await fundedSeller.listAll('listWithdrawals')).toMatchObject([{ status, reason: reason || null }]);
});

test('the mailbox shows a mailed address as a link', async () => {
  const email = 'mailbox@example.com';
  await backend.anonymous.callRoute('signUp', { email });
  const mail = await waitUntil(() => backend.mailer.mails.find(({ to }) => to === email));
  const [link] = /http\S+/.exec(mail.text);
  expect(await readPage('/mailbox')).toContain(`<a href="${link}"`);
});
