import { ApiError } from '@midmak/domain/contract/errors';
import { createReview, orderProduct } from '../support/actions';
import { createStockedProduct } from '../support/factories';
import { expect, test } from './fixtures';
import { getAlert, openScreen, pressButtons } from './steps';

/** The Socket.IO packet with which the server accepts a connection. */
const CONNECT_PACKET_PREFIX = '40';

async function signInAndConnect(app, seller) {
  const connection = app.page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith(CONNECT_PACKET_PREFIX)),
    );
  await Promise.all([connection, app.signIn(seller.credentials)]);
}

test('a new order raises a banner and the counters while the app is open', async ({ app, seller }) => {
  const product = await createStockedProduct(seller);
  await signInAndConnect(app, seller);
  const order = await orderProduct(seller, product, 30);

  await expect(getAlert(app, order.number)).toContainText('450.00');
  await expect(app.getButton(`1 ${app.t('home.newOrdersToday')}`)).toBeVisible();
  await expect(app.getTab('Orders')).toHaveAccessibleName(`${app.t('tabs.Orders')} 1`);
});

test("a new order's banner does not replace a failure's Retry", async ({ app, page, seller }) => {
  const product = await createStockedProduct(seller);
  await signInAndConnect(app, seller);
  await page.route('**/api/finance/summary', (route) =>
    route.fulfill({ status: 500, json: new ApiError('internal_error') }),
  );
  await app.getTab('Finance').click();
  await pressButtons(app, 'common.refresh');
  const failureToast = getAlert(app, app.t('errors.unexpected'));
  await expect(failureToast).toBeVisible();

  await orderProduct(seller, product, 30);

  await expect(app.getTab('Orders')).toHaveAccessibleName(`${app.t('tabs.Orders')} 1`);
  await expect(failureToast).toBeVisible();
});

test('a notification opens its record and is marked read', async ({ app, server, seller }) => {
  const review = await createReview(server, await createStockedProduct(seller), 4);
  await app.signIn(seller.credentials);
  await app.getButton(`${app.t('notifications.title')} 1`).click();
  await app.getText(app.t('notifications.review', { rating: 4 })).click();

  await expect(app.getAllByTestId('review')).toContainText(review.text);
  await expect.poll(() => seller.listAll('listNotifications')).toMatchObject([{ isRead: true }]);
});

test('a kind that is switched off raises no notification', async ({ app, seller }) => {
  const product = await createStockedProduct(seller);
  await openScreen(app, seller, '/notifications');
  await pressButtons(app, 'notifications.settings');
  const newOrderSwitch = app.getControl('switch', app.t('notifications.kind.new_order'));
  await newOrderSwitch.click();
  await expect.poll(() => seller.callRoute('getNotificationSettings')).toEqual({ mutedKinds: ['new_order'] });
  await orderProduct(seller, product, 1);

  await expect(newOrderSwitch).not.toBeChecked();
  expect(await seller.listAll('listNotifications')).toEqual([]);
});
