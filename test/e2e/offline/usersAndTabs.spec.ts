import { randomUUID } from 'node:crypto';
import { readProduct } from '../../support/actions';
import { createAppPage } from '../../support/appPage';
import { createSeller } from '../../support/factories';
import { expect, openEditor, saveField, test } from './fixtures';

const getUseHereButton = (app) => app.page.getByRole('button', { name: 'Use here' });

async function openTab(app, server, path) {
  const tab = createAppPage(await app.page.context().newPage(), server.origin);
  await tab.openPath(path);
  return tab;
}

test.describe('signing out with a queued edit', () => {
  test.beforeEach(async ({ app, seller, product }) => {
    await app.signIn(seller.credentials);
    await app.page.route(`**/api/products/${product.id}`, (route) => route.abort());
    await saveField(app, product, 'price', '16');
    await app.getTab('More').click();
    await app.getButton(app.t('more.signOut')).click();
    await expect(app.page.getByRole('alertdialog')).toContainText(product.nameAr);
  });

  test('can sync it first, and stays signed in until that succeeds', async ({ app, seller, product }) => {
    const { t } = app;
    await app.getButton(t('more.syncAndSignOut')).click();
    await expect(app.getText(t('more.syncIncomplete'))).toBeVisible();

    await app.getButton(t('more.signOut')).click();
    await app.page.unrouteAll();
    await app.getButton(t('more.syncAndSignOut')).click();

    await expect(app.getButton(t('auth.signIn'))).toBeVisible();
    expect(await readProduct(seller, product)).toMatchObject({ price: '16.00' });
  });

  test('can discard it', async ({ app, seller, product }) => {
    await app.getButton(app.t('more.discardAndSignOut')).click();
    await app.submitSignIn(seller.credentials);

    await openEditor(app, product);
    await expect(app.getField(app.t('productFields.price'))).toHaveValue('15.00');
  });
});

test("another user's cookie ends the session instead of continuing it", async ({ app, server, seller }) => {
  await app.signIn(seller.credentials);
  const { credentials } = await createSeller(server);
  await app.page.request.post(`${server.apiUrl}/auth/sign-in`, { data: { ...credentials, cookie: true } });

  await app.page.reload();

  await expect(app.getText(app.t('auth.sessionExpired'))).toBeVisible();
});

test('a second tab offers "Use here", and takes over with what was typed', async ({
  app,
  server,
  seller,
  product,
}) => {
  const label = app.t('productFields.description');
  await app.signIn(seller.credentials);
  await openEditor(app, product);
  await app.getField(label).fill('من التبويب الأول');

  const secondTab = await openTab(app, server, `/products/${product.id}`);
  await expect(secondTab.getText('Midmak is open in another tab')).toBeVisible();
  await getUseHereButton(secondTab).click();

  await expect(secondTab.getField(label)).toHaveValue('من التبويب الأول');
  await expect(getUseHereButton(app)).toBeVisible();
});

test('the app waits for a closing page that is slow to release the database', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.locks.request('midmak.db', () => new Promise((resolve) => setTimeout(resolve, 3000)));
  });

  await app.openPath('/');

  await expect(app.getButton(app.t('auth.signIn'))).toBeVisible();
});

test('a mailed link works in a second tab, even if the first shows the same link', async ({
  app,
  server,
}) => {
  const { t } = app;
  const { token } = await server.platform.callRoute('inviteSeller', { email: `${randomUUID()}@example.com` });
  const path = `/set-password?token=${token}`;
  await app.openPath(path);
  await expect(app.getField(t('auth.newPassword'))).toBeVisible();

  const secondTab = await openTab(app, server, path);
  await expect(getUseHereButton(app)).toBeVisible();
  await secondTab.getField(t('auth.newPassword')).fill(randomUUID());
  await secondTab.getButton(t('auth.saveAndSignIn')).click();

  await expect(secondTab.getButton(t('store.create'))).toBeVisible();
});
