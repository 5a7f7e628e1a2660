import { listIds } from '../support/actions';
import { createSeller } from '../support/factories';
import { readPasswordToken, waitForMail } from '../support/mail';
import { waitUntil } from '../support/waitUntil';
import { addProduct, countStock } from './support/edits';
import { buildErrorResponse, failRoute } from './support/faultProxy';
import { openStore, setUpOfflineServer } from './support/fixture';

const server = setUpOfflineServer();

const expireAccessToken = () => server.clock.advanceBy({ hours: 2 });

async function listFilledTables({ runtime: { database } }) {
  const filledTables = [];
  for (const table of ['outbox', 'drafts', 'uploads', 'products', 'warehouses', 'query_cache']) {
    if ((await database.getAllAsync(`select 1 from ${table}`, [])).length > 0) filledTables.push(table);
  }
  return filledTables;
}

/** A phone that is offline with three queued counts, a draft and a cached response. */
async function queueThreeEdits() {
  const store = await openStore(server, 3);
  const { phone, products } = store;
  await phone.disconnect();
  phone.session.drafts.setDraft('ticket', { body: 'لم يصل المبلغ' });
  phone.session.queryClient.setQueryData(['server', 'finance'], { balance: '300.00' });
  for (const product of products) await countStock(phone, product, 150);
  return { ...store, tokens: await phone.storage.tokenStore.loadTokens() };
}

describe('three edits are queued, and after a restart the sign-in has expired', () => {
  async function expireSignIn() {
    const store = await queueThreeEdits();
    const { phone, tokens } = store;
    await server.anonymous.callRoute('signOut', tokens);
    await phone.restart();
    await phone.reconnect();
    await waitUntil(() => phone.runtime.auth.hasExpired.getValue());
    return store;
  }

  test('only what she wrote stays on the phone', async () => {
    const { phone } = await expireSignIn();

    expect(phone.session).toBeNull();
    expect(await listFilledTables(phone)).toEqual(['outbox', 'drafts']);
  });

  test('she signs in again: three sync, and her draft is back', async () => {
    const { phone, seller, readQuantities } = await expireSignIn();

    await phone.signIn(seller);
    await phone.syncNow();

    expect(await readQuantities()).toEqual([150, 150, 150]);
    expect(phone.session.drafts.getDraft('ticket')).toEqual({ body: 'لم يصل المبلغ' });
  });

  test('someone else signs in: nothing is sent or shown', async () => {
    const { phone } = await expireSignIn();
    phone.proxy.requests.length = 0;

    await phone.signIn(await createSeller(server));
    await phone.syncNow();

    expect(phone.proxy.listRequests('setStockLine')).toEqual([]);
    expect([...phone.listEntries(), ...(await phone.listProducts())]).toEqual([]);
    expect(phone.session.drafts.getDraft('ticket')).toBeUndefined();
    expect(phone.session.queryClient.getQueryData(['server', 'finance'])).toBeUndefined();
  });

  test("her edits outlast the other user's sign-out", async () => {
    const { phone, seller, readQuantities } = await expireSignIn();
    await phone.signIn(await createSeller(server));
    await phone.runtime.auth.signOut();

    await phone.signIn(seller);
    await phone.syncNow();

    expect(await readQuantities()).toEqual([150, 150, 150]);
  });
});

describe('a refresh', () => {
  test('is shared by concurrent requests', async () => {
    const { phone } = await openStore(server, 0);
    expireAccessToken();

    await Promise.all(Array.from({ length: 8 }, () => phone.session.api.callRoute('getHome', {})));

    expect(phone.proxy.listRequests('refreshTokens')).toHaveLength(1);
  });

  test.each([
    ['a dropped request', 'drop_request'],
    ['a lost response', 'drop_response'],
    ['429', buildErrorResponse(429, 'rate_limited')],
    ["a proxy's 401", { status: 401 }],
  ])('that meets %s signs nobody out', async (_name, fault) => {
    const { phone, seller } = await openStore(server, 0);
    expireAccessToken();
    phone.proxy.chooseFault = failRoute('refreshTokens', fault);
    await expect(phone.session.api.callRoute('getStore', {})).rejects.toThrow();

    await phone.restart();

    expect(await phone.session.api.callRoute('getStore', {})).toEqual(seller.store);
  });
});

describe('a sign-out made offline', () => {
  test('clears the phone at once', async () => {
    const { phone } = await queueThreeEdits();
    await addProduct(phone, { photoColours: ['red'] });

    await phone.runtime.auth.signOut();

    expect(await listFilledTables(phone)).toEqual([]);
    expect(phone.storage.files.size).toBe(0);
  });

  test('is remembered through a restart, and sent before the next sign-in', async () => {
    const { phone, seller, tokens } = await queueThreeEdits();
    await phone.runtime.auth.signOut();
    await phone.restart();
    expect(phone.session).toBeNull();

    phone.proxy.chooseFault = null;
    await phone.signIn(seller);

    const answered = phone.proxy.requests.filter(
      ({ text, status }) => status && text.startsWith('/api/auth/'),
    );
    expect(answered.map((request) => request.route)).toEqual(['signIn', 'signOut', 'signIn']);
    expect(await server.anonymous.captureError('refreshTokens', tokens)).toMatchObject({ status: 401 });
  });
});

test("a response that arrives after a change of user stays out of the new user's mirror", async () => {
  const { phone, seller, product } = await openStore(server);
  const other = await openStore(server);
  const oldSync = phone.session.sync;
  phone.proxy.chooseFault = (request) => request.route === 'setStockLine' && phone.signIn(other.seller);

  await countStock(phone, product, 150);
  await oldSync.runSync();
  await phone.syncNow();

  expect((await seller.callRoute('getProduct', { id: product.id })).totalQuantity).toBe(150);
  expect(listIds(await phone.listProducts())).toEqual([other.product.id]);
});

test('a mailed link signs in although the session that it ends expires meanwhile', async () => {
  const { phone, seller } = await openStore(server, 0);
  const { email } = seller.credentials;
  await server.anonymous.callRoute('requestPasswordReset', { email });
  await waitUntil(() => server.mailer.mails.filter((mail) => mail.to === email).length === 2);
  const token = readPasswordToken(await waitForMail(server, email));
  await server.anonymous.callRoute('signOut', await phone.storage.tokenStore.loadTokens());
  phone.proxy.chooseFault = (request) => request.route === 'confirmPasswordReset' && phone.syncNow();

  await phone.runtime.auth.signIn('confirmPasswordReset', { token, password: 'a new password' });
  await phone.syncNow();
  await phone.restart();

  expect(await phone.session.api.callRoute('getStore', {})).toEqual(seller.store);
});
