import { randomUUID } from 'node:crypto';
import { createAppPage } from '../support/appPage';
import { adjustBalance } from '../support/factories';
import { readPasswordToken, waitForMail } from '../support/mail';
import { expect, test } from './fixtures';
import { fillFields, getAlert, openScreen, pressButtons } from './steps';

test('the mailed link of a new account sets its password in a second tab', async ({
  app,
  server,
  context,
}) => {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await app.openPath('/sign-up');
  await fillFields(app, { 'auth.email': credentials.email });
  await pressButtons(app, 'auth.sendLink');
  await expect(app.getText(app.t('auth.checkMail'))).toBeVisible();

  const token = readPasswordToken(await waitForMail(server, credentials.email));
  const secondTab = createAppPage(await context.newPage(), server.origin);
  await secondTab.openPath(`/set-password?token=${token}`);
  await fillFields(secondTab, { 'auth.newPassword': credentials.password });
  await pressButtons(secondTab, 'auth.saveAndSignIn');
  await fillFields(secondTab, {
    'store.name': 'مؤسسة الأساس',
    'store.crNumber': '1010123456',
    'common.city': 'جدة',
  });
  await pressButtons(secondTab, 'store.create');

  await expect(secondTab.getButton(app.t('warehouses.add'))).toBeVisible();
  const { store } = await server.anonymous.callRoute('signIn', credentials);
  expect(store).toMatchObject({ name: 'مؤسسة الأساس', currency: 'SAR' });
});

test('an incorrect password shows its error at the field', async ({ app, seller }) => {
  await app.openPath('/');
  await fillFields(app, { 'auth.email': seller.credentials.email, 'auth.password': randomUUID() });
  await pressButtons(app, 'auth.signIn');

  await expect(getAlert(app, app.t('errors.invalid_credentials'))).toBeVisible();
  await expect(app.getField(app.t('auth.password'))).toHaveAttribute('aria-invalid', 'true');
});

test('a changed password keeps this device signed in', async ({ app, server, seller }) => {
  const password = randomUUID();
  await openScreen(app, seller, '/profile/password');
  await fillFields(app, {
    'profile.currentPassword': seller.credentials.password,
    'auth.newPassword': password,
  });
  await pressButtons(app, 'common.save');
  await expect(getAlert(app, app.t('profile.passwordChanged'))).toBeVisible();
  await app.getTab('Finance').click();

  await expect(app.getText(app.t('finance.emptyTitle'))).toBeVisible();
  const { user } = await server.anonymous.callRoute('signIn', { ...seller.credentials, password });
  expect(user.id).toBe(seller.user.id);
});

test('deleting the account names the remaining balance and signs out', async ({ app, server, seller }) => {
  await adjustBalance(seller, '42.50');
  await openScreen(app, seller, '/profile/delete');
  await expect(app.getText('42.50')).toBeVisible();
  await fillFields(app, { 'auth.password': seller.credentials.password });
  await pressButtons(app, 'deletion.confirm');

  await expect(app.getButton(app.t('auth.signIn'))).toBeVisible();
  await expect(app.getText(app.t('auth.sessionExpired'))).toBeHidden();
  const error = await server.anonymous.captureError('signIn', seller.credentials);
  expect(error.code).toBe('invalid_credentials');
});

test('the language switches without a reload', async ({ app, page, seller }) => {
  await app.signIn(seller.credentials);
  await app.getTab('More').click();
  await app.getControl('radio', 'English').click();

  await expect(page.getByRole('tab')).toContainText(['Home', 'Products', 'Orders', 'Finance', 'More']);
  await expect(page.getByRole('tablist')).toHaveCSS('direction', 'ltr');
  await expect.poll(() => seller.callRoute('getAccount')).toMatchObject({ user: { language: 'en' } });
});
