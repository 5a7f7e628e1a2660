import { buildCsv, importProducts } from '../sheets/support';
import { readProduct } from '../support/actions';
import { createProduct } from '../support/factories';
import { expect, test } from './fixtures';
import { fillFields, getStat, pressButtons } from './steps';

async function importRebar(seller, productCount) {
  const rows = Array.from({ length: productCount }, (_, index) => `RB-${index},حديد تسليح ${index},2450`);
  await importProducts(seller, buildCsv('sku,name,price', ...rows), {
    defaultUnit: 'ton',
    defaultCategory: 'steel',
  });
}

test('150 rebar prices rise by 50.00 in 8 taps from Home', async ({ app, page, seller }) => {
  const cement = await createProduct(seller);
  await importRebar(seller, 150);
  await app.signIn(seller.credentials);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate(() => document.addEventListener('pointerdown', () => window.countTap(), true));

  await app.getTab('Products').click();
  await pressButtons(app, 'productFields.category');
  await app.getControl('radio', app.t('category.steel')).click();
  await pressButtons(app, 'common.select', 'common.selectAll', 'bulk.prices');
  await expect(app.getField(app.t('bulk.value'))).toBeFocused();
  await page.keyboard.type('50');
  await pressButtons(app, 'common.preview', 'common.apply');

  await expect(getStat(app, 'bulk.changed.applied', 150)).toBeVisible();
  expect(tapCount).toBe(8);
  const rebar = await seller.listAll('listProducts', { q: 'حديد' });
  expect(rebar.map((product) => product.price)).toEqual(Array(150).fill('2500.00'));
  expect(await readProduct(seller, cement)).toEqual(cement);
});

test('a price change over 50% needs a second confirmation, and can be undone', async ({ app, seller }) => {
  const product = await createProduct(seller, { price: '15.00', compareAtPrice: '20.00' });
  await app.signIn(seller.credentials);
  await app.getTab('Products').click();
  await pressButtons(app, 'common.select');
  await app.getAllByTestId('product-row').click();
  await pressButtons(app, 'bulk.prices');
  await app.getControl('radio', app.t('bulk.percent')).click();
  await fillFields(app, { 'bulk.value': '60' });

  await pressButtons(app, 'common.preview', 'common.apply', 'bulk.applyAnyway');
  await expect(app.getAllByTestId('product-row')).toContainText('24.00');
  expect(await readProduct(seller, product)).toMatchObject({ price: '24.00', compareAtPrice: null });

  await pressButtons(app, 'bulk.undo');
  await expect(app.getAllByTestId('product-row')).toContainText('15.00');
  expect(await readProduct(seller, product)).toMatchObject({ price: '15.00', compareAtPrice: '20.00' });
});
