import { createStockedProduct, createWarehouse } from '../support/factories';
import { expect, test } from './fixtures';
import { chooseFile, chooseLibraryPhoto, downloadFile, getAlert, getStat, pressButtons } from './steps';

async function openSheets(app, seller) {
  await app.signIn(seller.credentials);
  await pressButtons(app, 'home.importSheet');
}

function chooseSheet(app, { name = 'products.csv', buffer }) {
  return chooseFile(app, 'sheets.chooseFile', { name, mimeType: 'application/octet-stream', buffer });
}

test('2,000 products go from a sheet to published', async ({ app, seller }) => {
  const warehouse = await createWarehouse(seller);
  const rows = Array.from({ length: 2000 }, (_, index) => `T-${index},بلاط ${index},42.00,م2,50`);
  await app.signIn(seller.credentials);
  await expect(app.getText(app.t('home.firstProductHint'))).toBeVisible();
  await pressButtons(app, 'home.importSheet');
  await chooseSheet(app, { buffer: Buffer.from(['الكود,الاسم,السعر,الوحدة,الكمية', ...rows].join('\n')) });
  await expect(app.getField(app.t('warehouses.warehouse'))).toHaveValue(warehouse.id);
  await pressButtons(app, 'common.preview');
  await expect(getStat(app, 'sheets.kind.create', '2,000')).toBeVisible();
  await pressButtons(
    app,
    'common.apply',
    'sheets.showDrafts',
    'common.select',
    'common.selectAll',
    'bulk.photo',
  );
  await chooseLibraryPhoto(app);
  await pressButtons(app, 'common.apply');
  await expect(getStat(app, 'bulk.changed.applied', '2,000')).toBeVisible();
  await pressButtons(app, 'common.done', 'bulk.publish', 'common.apply');

  await expect(getStat(app, 'bulk.changed.applied', '2,000')).toBeVisible();
  expect(await seller.listAll('listProducts', { status: 'published' })).toHaveLength(2000);
});

test('a Windows-1256 file is read after she chooses that encoding', async ({ app, seller }) => {
  await openSheets(app, seller);
  await chooseSheet(app, {
    buffer: Buffer.from('sku,name,price,unit\nRB-12,\xcd\xcf\xed\xcf,2450,ton', 'latin1'),
  });
  await expect(getAlert(app, app.t('errors.file_not_utf8'))).toBeVisible();
  await pressButtons(app, 'sheets.readAsWindowsArabic', 'common.preview', 'common.apply');

  await expect(app.getText(app.t('sheets.done'))).toBeVisible();
  expect(await seller.listAll('listProducts')).toMatchObject([{ nameAr: 'حديد', price: '2450.00' }]);
});

test('unknown headings are imported as the columns that she chooses', async ({ app, seller }) => {
  const { t } = app;
  await openSheets(app, seller);
  await chooseSheet(app, { buffer: Buffer.from('sku,Goods,Tariff\nRB-12,حديد 12,2450\nRB-14,حديد 14,اتصل') });
  await app.getField(t('productFields.nameAr')).selectOption('Goods');
  await app.getField(t('productFields.price')).selectOption('Tariff');
  await app.getField(t('sheets.defaultUnit')).selectOption('ton');
  await pressButtons(app, 'common.preview');
  await expect(app.getAllByTestId('import-problem')).toContainText(t('sheets.row', { row: 3 }));
  await pressButtons(app, 'common.apply');

  await expect(app.getText(t('sheets.done'))).toBeVisible();
  expect(await seller.listAll('listProducts')).toMatchObject([
    { nameAr: 'حديد 12', price: '2450.00', unit: 'ton' },
  ]);
});

test('a downloaded export comes back unchanged', async ({ app, seller }) => {
  await createStockedProduct(seller, { sku: '0017', nameAr: '=أسمنت' });
  await openSheets(app, seller);
  const workbook = await downloadFile(app, app.getButton(app.t('sheets.format.xlsx')));
  await chooseSheet(app, workbook);
  await pressButtons(app, 'common.preview');

  expect(workbook.name).toBe('products.xlsx');
  await expect(getStat(app, 'common.unchanged', 1)).toBeVisible();
});
