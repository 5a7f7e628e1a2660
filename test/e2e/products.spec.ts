import { orderProduct, readProduct } from '../support/actions';
import { createStockedProduct } from '../support/factories';
import { expect, test } from './fixtures';
import { fillFields, getQuantityField, pressButtons } from './steps';

async function openEditor(app, seller, fields = {}) {
  const product = await createStockedProduct(seller, { quantity: 100, ...fields });
  await app.signIn(seller.credentials);
  await app.getTab('Products').click();
  await app.getAllByTestId('product-row').click();
  await expect(getQuantityField(app, 'المستودع الرئيسي')).toHaveValue('100');
  return product;
}

test('saving a description keeps the 70 left by a shipment made meanwhile', async ({ app, seller }) => {
  const product = await openEditor(app, seller);
  await orderProduct(seller, product, 30, 'shipped');
  await fillFields(app, { 'productFields.description': 'مقاوم للأملاح' });
  await pressButtons(app, 'common.save');

  await expect(app.getAllByTestId('product-row')).toContainText(`70 ${app.t('unitAfterMany.bag')}`);
  await expect
    .poll(() => readProduct(seller, product))
    .toMatchObject({ description: 'مقاوم للأملاح', totalQuantity: 70 });
});

test('a product is hidden and shown again', async ({ app, seller }) => {
  const product = await openEditor(app, seller);

  await pressButtons(app, 'products.hide');
  await expect(app.getText(app.t('products.hiddenHint'))).toBeVisible();
  await expect.poll(() => readProduct(seller, product)).toMatchObject({ status: 'hidden' });

  await pressButtons(app, 'products.show');
  await expect(app.getControl('switch', app.t('products.publish'))).toBeChecked();
  await expect.poll(() => readProduct(seller, product)).toMatchObject({ status: 'published' });
});

test('a duplicate is a draft with the same photos and no stock', async ({ app, seller }) => {
  const original = await openEditor(app, seller);
  await pressButtons(app, 'products.duplicate');
  await expect(app.getText(app.t('products.copyHint'))).toBeVisible();
  await fillFields(app, { 'productFields.sku': 'CEM-25' });
  await pressButtons(app, 'common.save');

  await expect(app.getAllByTestId('product-row')).toHaveCount(2);
  await expect
    .poll(() => seller.listAll('listProducts'))
    .toMatchObject([
      { sku: 'CEM-25', status: 'draft', totalQuantity: 0, photoIds: original.photoIds },
      original,
    ]);
});

test('deleting a product names its stock first', async ({ app, page, seller }) => {
  await openEditor(app, seller);
  await pressButtons(app, 'products.delete');
  await expect(page.getByRole('alertdialog')).toContainText(`100 ${app.t('unitAfterMany.bag')}`);
  await pressButtons(app, 'common.delete');

  await expect(app.getText(app.t('products.emptyTitle'))).toBeVisible();
  await expect.poll(() => seller.listAll('listProducts')).toEqual([]);
});

test('Publish on a draft also saves what was typed', async ({ app, seller }) => {
  const product = await openEditor(app, seller, { status: 'draft' });
  await fillFields(app, { 'productFields.price': '18' });
  await pressButtons(app, 'bulk.publish');

  await expect
    .poll(() => readProduct(seller, product))
    .toMatchObject({ status: 'published', price: '18.00' });
});

test('the return key moves to the next field and adds no line break', async ({ app, seller }) => {
  const product = await openEditor(app, seller);
  const nameField = app.getField(app.t('productFields.nameAr'));

  await nameField.press('Enter');

  await expect(app.getField(app.t('productFields.nameEn'))).toBeFocused();
  await expect(nameField).toHaveValue(product.nameAr);
});
