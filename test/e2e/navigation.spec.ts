import { createStockedProduct } from '../support/factories';
import { expect, test } from './fixtures';
import { fillFields, getQuantityField, pressButtons } from './steps';

test('the browser’s Back and reload keep to the inner screens', async ({ app, page, seller }) => {
  const product = await createStockedProduct(seller, { quantity: 100 });
  await app.signIn(seller.credentials);
  await pressButtons(app, 'warehouses.title');
  await app.getText(app.t('warehouses.totalUnits')).click();
  await app.getText(product.nameAr).click();
  await expect(page).toHaveURL(new RegExp(`/products/${product.id}/stock$`));

  await page.reload();
  await expect(app.getButton(app.t('stock.action.received'))).toBeVisible();

  await page.goBack();
  await expect(getQuantityField(app, product.nameAr)).toHaveValue('100');
});

test('the browser’s Back asks before it closes a changed form', async ({ app, page, seller }) => {
  await app.signIn(seller.credentials);
  await pressButtons(app, 'warehouses.add');
  await fillFields(app, { 'warehouses.name': 'السلي' });
  await page.goBack();
  await pressButtons(app, 'form.keepEditing');

  await expect(app.getField(app.t('warehouses.name'))).toHaveValue('السلي');
  await expect(page).toHaveURL(/\/warehouses\/new$/);
});
