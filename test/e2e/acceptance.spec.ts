import { createUser } from '../support/factories';
import { expect, test } from './fixtures';

test('a new account sets up its store and sees an empty Home', async ({ app, server }) => {
  const { t } = app;
  await app.signIn((await createUser(server)).credentials);

  await app.getField(t('store.name')).fill('مؤسسة الأساس');
  await app.getField(t('store.crNumber')).fill('١٠١٠١٢٣٤٥٦');
  await app.getField(t('common.city')).fill('الرياض');
  await app.getButton(t('store.create')).click();

  await expect(app.getButton(t('warehouses.add'))).toBeVisible();
  await expect(app.getButton(`0 ${t('home.newOrdersToday')}`)).toBeVisible();
});
