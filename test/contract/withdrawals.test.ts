import {
  advanceWithdrawal,
  buildTransition,
  createFundedSeller,
  readBalances,
  requestWithdrawal,
} from '../support/actions';
import { describeBackends } from '../support/backends';
import { adjustBalance, VALID_IBAN } from '../support/factories';
import { waitForMail } from '../support/mail';

const OTHER_IBAN = 'AE070331234567890123456';

describeBackends((server) => {
  let seller;
  beforeEach(async () => {
    seller = await createFundedSeller(server, '300.00');
  });

  const replaceIban = (password) =>
    seller.callRoute('saveBankAccount', { holder: 'مالك آخر', iban: OTHER_IBAN, password });
  const captureTransitionError = (withdrawal, to) =>
    server.platform.captureError('transitionWithdrawal', buildTransition(withdrawal, to));

  test('an open request counts in pending dues as being paid out', async () => {
    await requestWithdrawal(seller, '200.00');

    expect(await seller.callRoute('getFinanceSummary')).toEqual({
      balance: '300.00',
      pendingDues: '200.00',
      withdrawable: '100.00',
      onHold: '0.00',
      inWithdrawal: '200.00',
    });
  });

  test.each([
    [['processing'], ['300.00', '200.00', '100.00']],
    [
      ['processing', 'paid'],
      ['100.00', '0.00', '100.00'],
    ],
    [['rejected'], ['300.00', '0.00', '300.00']],
    [
      ['processing', 'rejected'],
      ['300.00', '0.00', '300.00'],
    ],
  ])('a request for 200 that becomes %j leaves %j', async (statuses, expected) => {
    await advanceWithdrawal(server, await requestWithdrawal(seller, '200.00'), statuses);

    expect(await readBalances(seller)).toEqual(expected);
  });

  test('paying writes one debit, available from the time of the request', async () => {
    const withdrawal = await requestWithdrawal(seller, '200.00');
    server.clock.advanceBy({ days: 2 });
    await advanceWithdrawal(server, withdrawal, ['processing', 'paid']);

    expect(await seller.listAll('listLedgerEntries', { type: 'withdrawal' })).toMatchObject([
      { amount: '-200.00', withdrawalId: withdrawal.id, availableAt: withdrawal.createdAt },
    ]);
  });

  test.each([
    ['-200', 'below_minimum_withdrawal'],
    ['0', 'below_minimum_withdrawal'],
    ['99.99', 'below_minimum_withdrawal'],
    ['300.01', 'exceeds_withdrawable'],
  ])('a request for %s is refused with %s and leaves no row', async (amount, code) => {
    await expect(requestWithdrawal(seller, amount)).rejects.toMatchObject({ status: 422, code });
    expect(await seller.listAll('listWithdrawals')).toEqual([]);
  });

  test.each(['100.00', '300.00'])('a request for %s is accepted', async (amount) => {
    expect(await requestWithdrawal(seller, amount)).toMatchObject({ amount, status: 'requested' });
  });

  test('a rejected request keeps its reason and lets the next one in', async () => {
    await advanceWithdrawal(server, await requestWithdrawal(seller, '100.00'), ['rejected']);
    await requestWithdrawal(seller, '300.00');

    expect(await seller.listAll('listWithdrawals')).toMatchObject([
      { status: 'requested', reason: null },
      { status: 'rejected', reason: 'الحساب مغلق' },
    ]);
  });

  test('a stale expectedFrom gets 409 with the current request', async () => {
    const withdrawal = await requestWithdrawal(seller, '200.00');
    const current = await advanceWithdrawal(server, withdrawal, ['processing']);

    expect(await captureTransitionError(withdrawal, 'processing')).toMatchObject({
      status: 409,
      code: 'withdrawal_changed',
      current,
    });
  });

  test('a request is not processed while withdrawable is negative', async () => {
    const withdrawal = await requestWithdrawal(seller, '200.00');
    await adjustBalance(seller, '-100.01');

    expect(await captureTransitionError(withdrawal, 'processing')).toMatchObject({
      code: 'withdrawable_negative',
    });
  });

  test('a typed IBAN is answered in its compact form', async () => {
    const account = await seller.callRoute('saveBankAccount', {
      holder: 'اسم جديد',
      iban: 'sa٠٣ 8000-0000 6080 1016 7519',
    });

    expect(account).toEqual({ storeId: seller.store.id, holder: 'اسم جديد', iban: VALID_IBAN });
  });

  test.each([
    [undefined, 'password_required'],
    ['another password', 'password_incorrect'],
  ])('replacing the IBAN with the password %p is refused with %s', async (password, code) => {
    await expect(replaceIban(password)).rejects.toMatchObject({
      status: 422,
      fields: [{ path: 'password', code }],
    });
    expect(await seller.callRoute('getBankAccount')).toMatchObject({ iban: VALID_IBAN });
  });

  test('replacing the IBAN mails its last four digits only', async () => {
    await replaceIban(seller.credentials.password);

    const mail = await waitForMail(server, seller.user.email, /الآيبان/);
    expect(mail.text.match(/\d+/g)).toEqual(['3456']);
  });

  test('a request keeps the IBAN and holder that it was made with', async () => {
    const withdrawal = await requestWithdrawal(seller, '200.00');
    await replaceIban(seller.credentials.password);

    expect(await advanceWithdrawal(server, withdrawal, ['processing', 'paid'])).toMatchObject({
      iban: VALID_IBAN,
      holder: 'مؤسسة البناء',
    });
  });
});
