import { readdir } from 'node:fs/promises';
import {
  createFundedSeller,
  createTicket,
  deliverSale,
  orderProduct,
  requestWithdrawal,
} from '../support/actions';
import { setUpServer } from '../support/backends';
import { dumpTables } from '../support/database';
import {
  createImage,
  createSeller,
  createStockedProduct,
  createUser,
  placeOrder,
  VALID_IBAN,
} from '../support/factories';

const server = setUpServer();

function deleteAccount(client, expectedBalance, password = client.credentials.password) {
  return client.callRoute('deleteAccount', { password, expectedBalance });
}

function listForPlatform(name, seller) {
  return server.platform.listAll(name, { storeId: seller.store.id });
}

test('deletion needs the password', async () => {
  await expect(deleteAccount(await createSeller(server), '0.00', 'wrong')).rejects.toMatchObject({
    code: 'password_incorrect',
  });
});

test('a refusal lists everything that blocks the deletion', async () => {
  const seller = await createFundedSeller(server, '100.00');
  await orderProduct(seller, await createStockedProduct(seller), 1);
  await requestWithdrawal(seller, '100.00');
  const expected = { blockers: ['open_orders', 'open_withdrawal', 'balance'], balance: '100.00' };

  await expect(deleteAccount(seller, '100.00')).rejects.toMatchObject({
    status: 422,
    code: 'account_deletion_blocked',
    current: expected,
  });
  expect(await seller.callRoute('checkAccountDeletion')).toEqual(expected);
});

test('a balance other than the one that the seller saw gets 409', async () => {
  await expect(deleteAccount(await createFundedSeller(server, '50.00'), '0.00')).rejects.toMatchObject({
    status: 409,
    current: { balance: '50.00' },
  });
});

test.each(['99.99', '-190.00'])('a balance of %s opens a ticket for the marketplace', async (balance) => {
  const seller = await createFundedSeller(server, balance);
  await deleteAccount(seller, balance);

  const [{ id }] = await listForPlatform('listPlatformTickets', seller);
  expect(await server.platform.callRoute('getPlatformTicket', { id })).toMatchObject({
    status: 'open',
    messages: [{ body: expect.stringContaining(`${balance} SAR`) }],
  });
});

test('an account with no store is deleted', async () => {
  const user = await createUser(server);
  await deleteAccount(user, '0.00');

  expect(await server.anonymous.captureError('signIn', user.credentials)).toMatchObject({ status: 401 });
});

describe('after deletion', () => {
  const personalText = 'personal-text';
  let seller;
  let order;
  let attachment;

  beforeAll(async () => {
    seller = await createFundedSeller(server, '-475.00');
    await seller.callRoute('updateProfile', { name: personalText });
    await seller.callRoute('saveBankAccount', { holder: personalText, iban: VALID_IBAN });
    await seller.callRoute('registerDevice', { token: personalText, platform: 'ios' });
    attachment = await seller.callRoute(
      'createUpload',
      { purpose: 'ticket' },
      { file: new File([await createImage()], personalText) },
    );
    await createTicket(seller, { subject: personalText, body: personalText, attachmentIds: [attachment.id] });
    order = await deliverSale(seller, '500.00', '25.00');
    await deleteAccount(seller, '0.00');
  });

  test('the tokens and the password no longer work', async () => {
    expect(await seller.captureError('getAccount')).toMatchObject({ status: 401 });
    expect(await server.anonymous.captureError('signIn', seller.credentials)).toMatchObject({ status: 401 });
  });

  test('no table holds personal data', async () => {
    const dump = await dumpTables(server.settings.databaseUrl);

    expect([personalText, seller.credentials.email].filter((text) => dump.includes(text))).toEqual([]);
  });

  test('the files of attachments are gone', async () => {
    const paths = await readdir(server.filesDirectory, { recursive: true });

    expect(paths.filter((path) => path.includes(attachment.id))).toEqual([]);
  });

  test('the store is closed and sells nothing', async () => {
    expect(await listForPlatform('listPlatformStores', seller)).toMatchObject([
      { closedAt: expect.any(String) },
    ]);
    expect(await listForPlatform('listPlatformProducts', seller)).toEqual([]);
    await expect(placeOrder(seller, order.items)).rejects.toMatchObject({ code: 'product_unavailable' });
  });

  test('the books are kept', async () => {
    expect(await server.platform.callRoute('getPlatformOrder', { id: order.id })).toEqual(order);
    expect(
      await server.platform.callRoute('getPlatformFinanceSummary', { id: seller.store.id }),
    ).toMatchObject({ balance: '0.00', onHold: '475.00' });
  });

  test('a balance of 0 opens no ticket', async () => {
    expect(await listForPlatform('listPlatformTickets', seller)).toEqual([]);
  });
});

test('the address of a deleted account starts again with no store', async () => {
  const seller = await createSeller(server);
  await deleteAccount(seller, '0.00');
  const { token } = await server.platform.callRoute('inviteSeller', seller.credentials);

  expect(
    await server.anonymous.callRoute('confirmPasswordReset', { ...seller.credentials, token }),
  ).toMatchObject({ store: null });
});
