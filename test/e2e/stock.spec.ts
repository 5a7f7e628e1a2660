import { readProduct } from '../support/actions';
import { createStockedProduct, createWarehouse } from '../support/factories';
import { expect, test } from './fixtures';
import { fillFields, getQuantityField, openScreen, pressButtons } from './steps';

test('a receipt, a write-off and a transfer each leave their movements', async ({ app, seller }) => {
  const { t } = app;
  const source = await createWarehouse(seller, { name: 'السلي' });
  const destination = await createWarehouse(seller, { name: 'الخرج' });
  const product = await createStockedProduct(seller, { warehouse: source, quantity: 100 });
  await openScreen(app, seller, `/products/${product.id}/stock`);
  const sourceCard = app.getAllByTestId('warehouse-stock').filter({ hasText: source.name });

  await sourceCard.getByRole('button', { name: t('stock.action.received') }).click();
  await fillFields(app, { 'productFields.quantity': '50' });
  await pressButtons(app, 'common.save');
  await expect(getQuantityField(app, source.name)).toHaveValue('150');

  await sourceCard.getByRole('button', { name: t('stock.action.written_off') }).click();
  await fillFields(app, { 'productFields.quantity': '5' });
  await app.getControl('radio', t('stock.writeOffReason.damaged')).click();
  await pressButtons(app, 'common.save');
  await expect(getQuantityField(app, source.name)).toHaveValue('145');

  await sourceCard.getByRole('button', { name: t('stock.transfer') }).click();
  await fillFields(app, { 'productFields.quantity': '40' });
  await pressButtons(app, 'stock.transfer');
  await expect(getQuantityField(app, destination.name)).toHaveValue('40');

  await pressButtons(app, 'stock.history');
  await expect(app.getAllByTestId('movement-row')).toContainText([/[+-]40/, /[+-]40/, '-5', '+50', '+100']);
  const { stockLines } = await readProduct(seller, product);
  const quantities = Object.fromEntries(stockLines.map((line) => [line.warehouseId, line.quantity]));
  expect(quantities).toEqual({ [source.id]: 105, [destination.id]: 40 });
});

test('a product in the low-stock list opens on its stock', async ({ app, seller }) => {
  await createStockedProduct(seller, { quantity: 5 });
  await app.signIn(seller.credentials);
  await app.getButton(`1 ${app.t('home.lowStock')}`).click();
  await app.getAllByTestId('product-row').click();

  await expect(app.getButton(app.t('stock.action.received'))).toBeVisible();
});
