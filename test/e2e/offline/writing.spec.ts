import { orderProduct, readProduct, updateProduct } from '../../support/actions';
import { createImage, createProduct } from '../../support/factories';
import { chooseFile } from '../steps';
import { expect, openEditor, openMenuItem, saveField, test } from './fixtures';

function expectOnServer(seller, product, fields) {
  return expect.poll(() => readProduct(seller, product)).toMatchObject(fields);
}

/** Resolves with the inline quantity of the warehouse's only product. */
async function openQuantityField(app, warehouse) {
  await openMenuItem(app, 'warehouses.title');
  await app.getText(warehouse.name).click();
  const field = app.getAllByTestId('stock-row').getByRole('textbox');
  await expect(field).toHaveValue('100');
  return field;
}

async function enterQuantity(field, text) {
  await field.fill(text);
  await field.press('Enter');
}

async function fixRejectedEdit(app) {
  await app.getText(app.t('sync.failedCount', { count: 1 })).click();
  await app.getButton(app.t('sync.fix')).click();
}

test('a quantity edited offline shows a queued badge, and syncs after reconnecting', async ({
  app,
  network,
  seller,
  warehouse,
  product,
}) => {
  await app.signIn(seller.credentials);
  const field = await openQuantityField(app, warehouse);
  const badge = app.getText(app.t('sync.state.queued'));
  await network.disconnect();

  await enterQuantity(field, '110');
  await enterQuantity(field, '120');
  await expect(badge).toBeVisible();
  expect(await readProduct(seller, product)).toMatchObject({ totalQuantity: 100 });

  await network.reconnect();
  await expect(badge).toBeHidden();
  await expect(field).toHaveValue('120');
  await expectOnServer(seller, product, { totalQuantity: 120 });
});

test('100 → 150 offline while 30 ship offers 70, 120 and 150', async ({
  app,
  network,
  seller,
  warehouse,
  product,
}) => {
  await app.signIn(seller.credentials);
  const field = await openQuantityField(app, warehouse);
  await network.disconnect();
  await enterQuantity(field, '150');
  await orderProduct(seller, product, 30, 'shipped');

  await network.reconnect();
  const quantities = app.getControl('dialog', app.t('conflict.quantityTitle')).getByText(/^\W*\d+\W* كيس/);
  await expect(quantities).toContainText(['70', '120', '150']);
  await quantities.nth(1).click();

  await expect(field).toHaveValue('120');
  await expectOnServer(seller, product, { totalQuantity: 120 });
});

test('a field conflict shows both values, and can be put off', async ({ app, network, seller, product }) => {
  const { t } = app;
  await app.signIn(seller.credentials);
  await openEditor(app, product);
  await network.disconnect();
  await app.getField(t('productFields.price')).fill('16');
  await app.getButton(t('common.save')).click();
  await updateProduct(seller, product, { price: '18.00' });

  await network.reconnect();
  await app.getButton(t('conflict.later')).click();
  await fixRejectedEdit(app);
  const getChoice = (key) => app.page.getByRole('button', { name: t(key) });
  await expect(getChoice('conflict.keepCurrent')).toContainText('18.00');
  await expect(getChoice('conflict.useMine')).toContainText('16.00');
  await getChoice('conflict.useMine').click();

  await expectOnServer(seller, product, { price: '16.00' });
});

test('Fix opens the editor with its field error, until a correction syncs', async ({
  app,
  network,
  seller,
  product,
}) => {
  const { t } = app;
  for (const sku of ['TAKEN-1', 'TAKEN-2']) await createProduct(seller, { sku });
  await app.signIn(seller.credentials);
  await app.getTab('Products').click();
  await expect(app.getAllByTestId('product-row')).toHaveCount(3);
  await network.disconnect();
  await saveField(app, product, 'sku', 'TAKEN-1');
  await network.reconnect();

  await fixRejectedEdit(app);
  const skuField = app.getField(t('productFields.sku'));
  await expect(skuField).toHaveValue('TAKEN-1');
  await expect(skuField).toHaveAttribute('aria-invalid', 'true');

  await skuField.fill('TAKEN-2');
  await app.getButton(t('common.save')).click();
  await expect(app.getText(t('sync.parked'))).toBeVisible();
  await expect(skuField).toHaveValue('TAKEN-2');
  await expect(app.getText(t('errors.sku_taken'))).toBeVisible();

  await skuField.fill('FREE-1');
  await app.getButton(t('common.save')).click();
  await expect(app.getText(t('sync.emptyTitle'))).toBeVisible();
  await expectOnServer(seller, product, { sku: 'FREE-1' });
});

test('Fix corrects a write-off that exceeds what is left', async ({ app, network, seller, product }) => {
  const { t } = app;
  await app.signIn(seller.credentials);
  await openEditor(app, product);
  await network.disconnect();
  await app.getButton(t('stock.title')).click();
  await app.getButton(t('stock.action.written_off')).click();
  const sheet = app.page.getByRole('dialog');
  await sheet.getByLabel(t('productFields.quantity')).fill('90');
  await sheet.getByLabel(t('common.reason')).fill('تالف');
  await app.getButton(t('common.save')).click();
  await orderProduct(seller, product, 30, 'shipped');
  await network.reconnect();

  await fixRejectedEdit(app);
  await sheet.getByLabel(t('productFields.quantity')).fill('60');
  await app.getButton(t('common.save')).click();

  await expectOnServer(seller, product, { totalQuantity: 10 });
});

test("a new product's photos survive a reload, and sync with it", async ({
  app,
  network,
  seller,
  product,
}) => {
  const { t } = app;
  await app.signIn(seller.credentials);
  await openEditor(app, product);
  await network.disconnect();
  await app.getButton(t('products.duplicate')).click();
  await expect(app.getText(t('products.copyHint'))).toBeVisible();
  await app.getField(t('productFields.sku')).fill('NEW-1');
  await app.getText(t('media.addPhoto')).click();
  const buffer = await createImage();
  await chooseFile(
    app,
    'media.chooseFromLibrary',
    ['1.png', '2.png'].map((name) => ({ name, mimeType: 'image/png', buffer })),
  );
  await app.getButton(t('products.makeMainPhoto', { number: 3 })).click();
  await app.getButton(t('common.save')).click();
  await expect(app.getText(t('sync.savedLocally'))).toBeVisible();

  await network.restartOffline('/products');
  const row = app.getAllByTestId('product-row').filter({ hasText: 'NEW-1' });
  await expect(row).toContainText(t('sync.state.queued'));
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 64);

  await network.reconnect();
  await expect(row).not.toContainText(t('sync.state.queued'));
  const created = await seller.listAll('listProducts', { q: 'NEW-1' });
  expect(created.map(({ photoIds }) => photoIds.length)).toEqual([3]);
});
