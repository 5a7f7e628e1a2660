import { createStockedProduct, createWarehouse } from '../../support/factories';
import { test as base, expect } from '../fixtures';

const API_PATTERN = '**/api/**';

export const test = base.extend({
  async warehouse({ seller }, use) {
    await use(await createWarehouse(seller));
  },

  /** 100 bags at 15.00. */
  async product({ seller, warehouse }, use) {
    await use(await createStockedProduct(seller, { warehouse }));
  },

  async network({ app, context }, use) {
    const banner = app.getText(app.t('sync.offline'));
    await use({
      async disconnect() {
        await context.setOffline(true);
        await expect(banner).toBeVisible();
      },
      /** Reloads so that the page loads and the API does not. */
      async restartOffline(path) {
        await context.route(API_PATTERN, (route) => route.abort());
        await context.setOffline(false);
        await app.openPath(path);
        await expect(banner).toBeVisible();
      },
      async reconnect() {
        await context.unroute(API_PATTERN);
        await context.setOffline(false);
        await expect(banner).toBeHidden();
      },
    });
  },
});

export async function openEditor(app, product) {
  await app.getTab('Products').click();
  await app.getAllByTestId('product-row').filter({ hasText: product.sku }).click();
  await expect(app.getField(app.t('productFields.sku'))).toHaveValue(product.sku);
}

export async function saveField(app, product, name, text) {
  await openEditor(app, product);
  await app.getField(app.t(`productFields.${name}`)).fill(text);
  await app.getButton(app.t('common.save')).click();
  await expect(app.getButton(app.t('common.save'))).toBeHidden();
}

export async function openMenuItem(app, titleKey) {
  await app.getTab('More').click();
  await app.page
    .getByRole('button', { name: app.t(titleKey) })
    .last()
    .click();
}

export function goBack(app) {
  return app.getButton(app.t('common.back')).click();
}

export { expect };
