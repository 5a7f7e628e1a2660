import { readSheet } from 'read-excel-file/node';
import { deliverSale } from '../support/actions';
import { expect, test } from './fixtures';
import { downloadFile, getPrintedDocument, openScreen, pressButtons } from './steps';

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
