import { readProduct } from '../support/actions';
import { createProduct, createStockedProduct } from '../support/factories';
import { expect, test } from './fixtures';
import { fillFields, getAlert, openScreen, pressButtons } from './steps';

async function fillNewWarehouse(app, seller) {
  await app.signIn(seller.credentials);
  await pressButtons(app, 'warehouses.add');
  await fillFields(app, { 'warehouses.name': 'السلي' });
}

test('a 422 shows at its field', async ({ app, seller }) => {
  await createProduct(seller, { sku: 'CEM-50' });
  const product = await createStockedProduct(seller);
  await openScreen(app, seller, `/products/${product.id}`);
  await fillFields(app, { 'productFields.sku': 'cem-50' });
  await pressButtons(app, 'common.save');

  await expect(getAlert(app, app.t('errors.sku_taken'))).toBeInViewport();
  await expect(app.getField(app.t('productFields.sku'))).toHaveAttribute('aria-invalid', 'true');
  expect(await readProduct(seller, product)).toEqual(product);
});

test('a lost response keeps the form, and Retry saves it once', async ({ app, page, seller }) => {
  await fillNewWarehouse(app, seller);
  await page.route('**/api/warehouses', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pressButtons(app, 'common.save');
  await expect(getAlert(app, app.t('errors.network'))).toBeVisible();
  await expect(app.getField(app.t('warehouses.name'))).toHaveValue('السلي');
  await pressButtons(app, 'common.retry');

  await expect(app.getField(app.t('warehouses.name'))).toBeHidden();
  expect(await seller.listAll('listWarehouses')).toMatchObject([{ name: 'السلي' }]);
});

test('a form takes no text while its save is pending', async ({ app, page, seller }) => {
  await fillNewWarehouse(app, seller);
  await page.route('**/api/warehouses', () => undefined);
  await Promise.all([page.waitForRequest('**/api/warehouses'), pressButtons(app, 'common.save')]);
  await app.getField(app.t('warehouses.name')).pressSequentially(' 2');

  await expect(app.getField(app.t('warehouses.name'))).toHaveValue('السلي');
});

test('an expired access token is refreshed once', async ({ app, page, server, seller }) => {
  await fillNewWarehouse(app, seller);
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  server.clock.advanceBy({ hours: 1 });
  await pressButtons(app, 'common.save');

  await expect(app.getField(app.t('warehouses.name'))).toBeHidden();
  expect(requestUrls.filter((url) => url.endsWith('/auth/refresh'))).toHaveLength(1);
  expect(await seller.listAll('listWarehouses')).toMatchObject([{ name: 'السلي' }]);
});

test('the question about leaving closes when the pending save succeeds', async ({ app, page, seller }) => {
  await fillNewWarehouse(app, seller);
  const heldRoute = new Promise((resolve) => page.route('**/api/warehouses', resolve));
  await pressButtons(app, 'common.save', 'common.back');
  await expect(page.getByRole('alertdialog')).toBeVisible();

  await (await heldRoute).continue();

  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(app.getTab('Home')).toBeVisible();
});
