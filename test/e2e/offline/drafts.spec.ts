import { randomUUID } from 'node:crypto';
import { orderProduct, readProduct } from '../../support/actions';
import { createAppPage } from '../../support/appPage';
import { expect, goBack, openEditor, test } from './fixtures';

const DESCRIPTION = 'مقاوم للكبريتات';

const getDescriptionField = (app) => app.getField(app.t('productFields.description'));

test.beforeEach(async ({ app, seller, product }) => {
  await app.signIn(seller.credentials);
  await openEditor(app, product);
  await getDescriptionField(app).fill(DESCRIPTION);
});

test('a draft outlasts a 401 and a reload, and brings no shipped stock back', async ({
  app,
  seller,
  product,
}) => {
  const newPassword = randomUUID();
  await seller.callRoute('changePassword', { password: seller.credentials.password, newPassword });
  await expect(app.getText(app.t('auth.sessionExpired'))).toBeVisible();
  await orderProduct(seller, product, 30, 'shipped');
  await app.submitSignIn({ ...seller.credentials, password: newPassword });

  await app.openPath(`/products/${product.id}`);
  await expect(getDescriptionField(app)).toHaveValue(DESCRIPTION);
  await app.getButton(app.t('common.save')).click();

  await expect
    .poll(() => readProduct(seller, product))
    .toMatchObject({ description: DESCRIPTION, totalQuantity: 70 });
});

test('a draft kept for later outlasts a change of language', async ({ app, server, product }) => {
  await goBack(app);
  await app.getButton(app.t('form.keepForLater')).click();
  await app.getTab('More').click();
  await app.getText(app.t('languages.en')).click();

  const englishApp = createAppPage(app.page, server.origin, 'en');
  await openEditor(englishApp, product);

  await expect(getDescriptionField(englishApp)).toHaveValue(DESCRIPTION);
  await expect(englishApp.getText(englishApp.t('form.restored'))).toBeVisible();
});

test('leaving a changed form asks first', async ({ app, product }) => {
  await goBack(app);
  await app.getButton(app.t('form.keepEditing')).click();
  await expect(getDescriptionField(app)).toHaveValue(DESCRIPTION);

  await app.page.goBack();
  await app.getButton(app.t('form.discard')).click();
  await openEditor(app, product);

  await expect(getDescriptionField(app)).toHaveValue('');
});
