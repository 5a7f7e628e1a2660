import { randomUUID } from 'node:crypto';
import { SELLER_LOGIN } from '@midmak/dev/demo/logins';
import { seedDemoStore } from '@midmak/dev/demo/seedDemoStore';
import { ApiError } from '@midmak/domain/contract/errors';
import { expect, test } from '../e2e/fixtures';
import { chooseLibraryPhoto, fillFields } from '../e2e/steps';
import {
  createFundedSeller,
  createTicket,
  orderProduct,
  requestWithdrawal,
  updateProduct,
} from '../support/actions';
import { createAppPage } from '../support/appPage';
import { createTestClient } from '../support/client';
import { createProduct, createStockedProduct, createUser, createWarehouse } from '../support/factories';
import { capturePrintedDocument, captureScenes } from './capture';
import { createExtremeStore } from './extremeStore';
import { findSceneRecords, LIST_SCENES, listFormScenes, listRecordScenes, scrollToEnd } from './scenes';

const DATA_ROUTES = /\/api\/(?!auth|health)/;
const STATE_SCENES = LIST_SCENES.filter(([name]) =>
  ['home', 'products', 'orders', 'finance', 'sales', 'tickets'].includes(name),
);

/** The app then follows the colour scheme that each capture emulates. */
async function signInWithSystemAppearance(app, credentials) {
  await app.signIn(credentials);
  await app.getTab('More').click();
  const systemOption = app.getControl('radio', app.t('more.appearances.system'));
  // The preference is written behind the first sync, and must be stored before a scene reloads the page.
  await expect(async () => {
    await systemOption.click();
    await app.page.waitForTimeout(3000);
    await app.page.reload();
    expect(await systemOption.isChecked()).toBe(true);
  }).toPass();
}

test('the demo store, online and offline', async ({ app, server, language }) => {
  await seedDemoStore({
    apiUrl: server.apiUrl,
    platformApiKey: server.settings.platformApiKey,
    clock: server.clock,
  });
  server.clock.reset();
  const seller = createTestClient(server.apiUrl, await server.anonymous.callRoute('signIn', SELLER_LOGIN));
  const records = await findSceneRecords(seller);
  await signInWithSystemAppearance(app, SELLER_LOGIN);

  const problems = await captureScenes(app, language, 'demo', [
    ...LIST_SCENES,
    ...listRecordScenes(app, records),
    ...listFormScenes(app, records),
  ]);
  await app.page.route('**/api/**', (route) => route.abort());
  const offlineScenes = [...STATE_SCENES.slice(0, 4), ['order', `/orders/${records.getOrderId('accepted')}`]];
  problems.push(...(await captureScenes(app, language, 'offline', offlineScenes)));

  expect(problems).toEqual([]);
});

test('a store with the longest names and amounts', async ({ app, server, language }) => {
  const seller = await createExtremeStore(server);
  await signInWithSystemAppearance(app, seller.credentials);
  const scenes = [...LIST_SCENES, ...listRecordScenes(app, await findSceneRecords(seller))];

  expect(await captureScenes(app, language, 'extreme', scenes)).toEqual([]);
});

test('the printed documents, with the longest names and amounts', async ({ app, server, language }) => {
  const seller = await createExtremeStore(server);
  const [order] = await seller.listAll('listOrders');
  await app.signIn(seller.credentials);

  const overflows = [
    await capturePrintedDocument(app, language, ['delivery-note', `/orders/${order.id}`, 'orders.printNote']),
    await capturePrintedDocument(app, language, ['statement', '/statement', 'statement.print']),
  ];

  expect(overflows).toEqual([0, 0]);
});

test('a local database that fails to open', async ({ page, server, language }) => {
  await page.route('**/*.wasm', (route) => route.abort());
  const app = createAppPage(page, server.origin, language);

  expect(await captureScenes(app, language, 'auth', [['storage-failure', '/']])).toEqual([]);
});

test('a new store while loading, after a failure and when empty', async ({ app, seller, language }) => {
  await app.page.route(DATA_ROUTES, () => undefined);
  await signInWithSystemAppearance(app, seller.credentials);
  const problems = await captureScenes(app, language, 'loading', STATE_SCENES);

  await app.page.route(DATA_ROUTES, (route) =>
    route.fulfill({ status: 500, json: new ApiError('internal_error') }),
  );
  problems.push(...(await captureScenes(app, language, 'error', STATE_SCENES)));

  await app.page.unroute(DATA_ROUTES);
  problems.push(
    ...(await captureScenes(app, language, 'empty', [
      ...LIST_SCENES,
      ['sync', '/sync'],
      ['delete-account', '/profile/delete'],
      ['product-new-end', '/products/new', scrollToEnd(app)],
    ])),
  );

  const { id } = await createWarehouse(seller, { active: false });
  problems.push(
    ...(await captureScenes(app, language, 'empty', [
      ['warehouse', `/warehouses/${id}`],
      ['warehouse-edit', `/warehouses/${id}/edit`],
      ['warehouse-delete', `/warehouses/${id}/edit`, app.t('warehouses.delete')],
    ])),
  );

  expect(problems).toEqual([]);
});

test('queued, rejected and conflicting edits', async ({ app, seller, language }) => {
  const { t, page } = app;
  const product = await createStockedProduct(seller, { sku: 'CEM-50' });
  const draft = await createProduct(seller, { sku: 'RB-12', nameAr: 'حديد تسليح 12 مم' });
  const [line] = product.stockLines;
  const blocks = await createStockedProduct(seller, {
    sku: 'BLK-20',
    nameAr: 'بلك مفرغ 20 سم',
    unit: 'piece',
    warehouse: { id: line.warehouseId },
  });
  await signInWithSystemAppearance(app, seller.credentials);

  await page.route('**/api/**', (route) => route.abort());
  const problems = await captureScenes(app, language, 'sync', [
    [
      'stock',
      `/warehouses/${line.warehouseId}`,
      () => app.getField(`${t('productFields.quantity')}: ${product.nameAr}`).fill('150'),
      () => page.keyboard.press('Enter'),
    ],
    [
      'saved',
      `/products/${draft.id}`,
      () => app.getField(t('productFields.sku')).fill('CEM-50'),
      t('common.save'),
      () => app.getTab('Products').click(),
    ],
    [
      'write-off',
      `/products/${blocks.id}/stock`,
      t('stock.action.written_off'),
      () => app.getField(t('productFields.quantity')).fill('80'),
      () => app.getField(t('common.reason')).fill(t('stock.writeOffReason.damaged')),
      t('common.save'),
    ],
    ['queued', '/sync'],
    ['sign-out', '/more', t('more.signOut')],
    ['discard', '/sync', t('sync.discard')],
  ]);

  for (const { id } of [product, blocks]) {
    await seller.callRoute('setStockLine', {
      productId: id,
      warehouseId: line.warehouseId,
      quantity: 70,
      expectedQuantity: 100,
    });
  }
  await page.unroute('**/api/**');
  problems.push(
    ...(await captureScenes(app, language, 'sync', [
      ['conflict', '/products', () => page.getByRole('dialog').waitFor()],
      ['rejected', '/sync', t('conflict.later')],
      ['fix-write-off', '/sync', t('conflict.later'), t('sync.fix')],
    ])),
  );

  expect(problems).toEqual([]);
});

test('a field that was changed on both sides', async ({ app, seller, language }) => {
  const product = await createStockedProduct(seller);
  await signInWithSystemAppearance(app, seller.credentials);
  const scene = [
    'field-conflict',
    `/products/${product.id}`,
    () => fillFields(app, { 'productFields.price': '16' }),
    () => updateProduct(seller, product, { price: '18.00' }),
    app.t('common.save'),
    () => app.page.getByRole('dialog').waitFor(),
  ];

  expect(await captureScenes(app, language, 'sync', [scene])).toEqual([]);
});

test('field errors, notices and toasts', async ({ app, server, language }) => {
  const { t, page } = app;
  const seller = await createFundedSeller(server, '300.00');
  const product = await createStockedProduct(seller);
  const ticket = await createTicket(seller);
  await signInWithSystemAppearance(app, seller.credentials);

  const problems = await captureScenes(app, language, 'feedback', [
    [
      'withdrawal-error',
      '/withdrawals/new',
      () => fillFields(app, { 'withdrawals.amount': '350' }),
      t('withdrawals.send'),
    ],
    ['withdrawals', '/withdrawals', () => requestWithdrawal(seller, '200.00')],
    ['finance', '/finance'],
    ['withdrawal-open', '/withdrawals/new'],
    ['bank-error', '/bank', () => fillFields(app, { 'bank.iban': 'SA03 8000' }), t('common.save')],
    ['bank-replace', '/bank', () => fillFields(app, { 'bank.iban': 'SA4420000001234567891234' })],
    ['ticket-errors', '/support/new', t('support.send')],
    [
      'ticket-reply',
      `/support/${ticket.id}`,
      () => fillFields(app, { 'support.reply': 'هذه صورة من كشف البنك، ولا يظهر فيها أي تحويل.' }),
      t('support.attach'),
      () => chooseLibraryPhoto(app),
    ],
    ['not-found', `/support/${randomUUID()}`],
    [
      'notification-banner',
      '/notifications',
      () => page.waitForTimeout(2000),
      () => orderProduct(seller, product, 30),
    ],
    [
      'session-expired',
      '/finance',
      () =>
        seller.callRoute('changePassword', {
          password: seller.credentials.password,
          newPassword: randomUUID(),
        }),
      () => page.reload(),
      () => app.getButton(t('auth.signIn')).waitFor(),
    ],
  ]);

  expect(problems).toEqual([]);
});

test('the screens before a store exists', async ({ app, server, seller, language, context }) => {
  const { t } = app;
  await signInWithSystemAppearance(app, seller.credentials);
  await app.getButton(t('more.signOut')).click();
  await app.page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('more.signOut') })
    .click();
  await app.getButton(t('auth.signIn')).waitFor();

  const problems = await captureScenes(app, language, 'auth', [
    ['sign-in', '/sign-in'],
    ['sign-in-errors', '/sign-in', t('auth.signIn')],
    ['forgot-password', '/forgot-password'],
    ['sign-up', '/sign-up'],
    ['link-sent', '/sign-up?email=name@example.com', t('auth.sendLink')],
    ['set-password', '/set-password?token=example'],
    [
      'link-expired',
      '/set-password?token=example',
      () => fillFields(app, { 'auth.newPassword': randomUUID() }),
      t('auth.saveAndSignIn'),
    ],
    [
      'sign-in-refused',
      '/sign-in',
      () => fillFields(app, { 'auth.email': 'name@example.com', 'auth.password': 'incorrect' }),
      t('auth.signIn'),
    ],
  ]);
  await app.openPath('/');
  await app.submitSignIn((await createUser(server)).credentials);
  problems.push(...(await captureScenes(app, language, 'auth', [['store-setup', '/']])));

  const secondTab = createAppPage(await context.newPage(), server.origin, language);
  problems.push(...(await captureScenes(secondTab, language, 'auth', [['second-tab', '/']])));

  expect(problems).toEqual([]);
});
