import { readSheet } from 'read-excel-file/node';
import { ApiError } from '@midmak/domain/contract/errors';
import { deliverSale } from '../support/actions';
import { adjustBalance, VALID_IBAN } from '../support/factories';
import { expect, test } from './fixtures';
import { downloadFile, fillFields, getAlert, getPrintedDocument, openScreen, pressButtons } from './steps';

test('an IBAN is grouped as it is typed, and saved in its compact form', async ({ app, seller }) => {
  await openScreen(app, seller, '/bank');
  await fillFields(app, { 'bank.holder': 'مؤسسة البناء' });
  const ibanField = app.getField(app.t('bank.iban'));
  await ibanField.pressSequentially(VALID_IBAN.toLowerCase());
  await expect(ibanField).toHaveValue('SA03 8000 0000 6080 1016 7519');
  await expect(app.getText(app.t('bank.names.alrajhi'))).toBeVisible();
  await pressButtons(app, 'common.save');

  await expect(ibanField).toBeHidden();
  expect(await seller.callRoute('getBankAccount')).toMatchObject({ iban: VALID_IBAN });
});

test('the statement has the same closing balance on screen, in XLSX and in print', async ({
  app,
  seller,
}) => {
  const closingLabel = app.t('statement.closing');
  await deliverSale(seller, '500.00', '25.00');
  await openScreen(app, seller, '/statement');
  await expect(app.getAllByTestId('statement-summary')).toContainText(`${closingLabel}475.00`);

  const workbook = await downloadFile(app, app.getButton(app.t('statement.download')));
  expect(await readSheet(workbook.buffer)).toContainEqual(expect.arrayContaining([closingLabel, 475]));

  await pressButtons(app, 'statement.print');
  await expect(getPrintedDocument(app).locator('tr', { hasText: closingLabel })).toContainText('475.00');
});

test('a first withdrawal leads through the bank form and back to the amount', async ({ app, seller }) => {
  await adjustBalance(seller, '300.00');
  await openScreen(app, seller, '/withdrawals');
  await pressButtons(app, 'withdrawals.request', 'bank.add');
  await fillFields(app, { 'bank.holder': 'مؤسسة البناء', 'bank.iban': VALID_IBAN });
  await pressButtons(app, 'common.save', 'withdrawals.all', 'withdrawals.send');

  await expect(app.getAllByTestId('withdrawal-row')).toContainText(app.t('withdrawals.status.requested'));
  expect(await seller.listAll('listWithdrawals')).toMatchObject([{ amount: '300.00', iban: VALID_IBAN }]);
});

test('a failed refresh keeps the balance and offers Retry', async ({ app, page, seller }) => {
  await adjustBalance(seller, '300.00');
  await openScreen(app, seller, '/finance');
  await expect(app.getAllByTestId('balance')).toContainText('300.00');
  await page.route('**/api/finance/summary', (route) =>
    route.fulfill({ status: 500, json: new ApiError('internal_error') }),
  );
  await pressButtons(app, 'common.refresh');

  await expect(getAlert(app, app.t('errors.unexpected'))).toContainText(app.t('common.retry'));
  await expect(app.getAllByTestId('balance')).toContainText('300.00');
});
