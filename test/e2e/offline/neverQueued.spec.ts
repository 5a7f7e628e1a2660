import { createFundedSeller, orderProduct } from '../../support/actions';
import { adjustBalance } from '../../support/factories';
import { expect, test } from './fixtures';

/** Fails the first POST to `pattern` with `failRequest`. Resolves with the list that collects every POST's key. */
async function failFirstPost(page, pattern, failRequest) {
  const keys = [];
  await page.route(pattern, (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    keys.push(route.request().headers()['idempotency-key']);
    return keys.length === 1 ? failRequest(route).then(() => route.abort()) : route.fallback();
  });
  return keys;
}

test('a transition is disabled offline, and Retry after a lost response uses the same key', async ({
  app,
  network,
  seller,
  product,
}) => {
  const { t, page } = app;
  const { id } = await orderProduct(seller, product, 30);
  await app.signIn(seller.credentials);
  await app.getTab('Orders').click();
  await app.getAllByTestId('order-row').click();
  const acceptButton = app.getButton(t('orders.action.accepted'));
  await expect(app.getAllByTestId('order-summary')).toBeVisible();

  await network.disconnect();
  await expect(acceptButton).toBeDisabled();
  await expect(app.getButton(t('orders.action.rejected'))).toBeDisabled();
  await expect(app.getText(t('common.needsConnection'))).toBeVisible();
  await network.reconnect();

  const keys = await failFirstPost(page, '**/transition', (route) => route.fetch());
  await acceptButton.click();
  await app.getButton(t('common.retry')).click();

  await expect.poll(() => keys).toEqual([keys[0], keys[0]]);
  expect(await seller.callRoute('getOrder', { id })).toMatchObject({ status: 'accepted', events: [{}] });
});

test('a withdrawal attempted as the connection drops is not sent when it returns', async ({
  app,
  network,
  server,
}) => {
  const { t, page } = app;
  const seller = await createFundedSeller(server, '300.00');
  await app.signIn(seller.credentials);
  await app.getTab('Finance').click();
  await app.getButton(t('withdrawals.request')).click();
  await app.getField(t('withdrawals.amount')).fill('200');
  const sendButton = app.getButton(t('withdrawals.send'));
  const keys = await failFirstPost(page, '**/api/withdrawals', network.disconnect);

  await sendButton.click();
  await expect(app.getText(t('errors.network'))).toBeVisible();
  await expect(sendButton).toBeDisabled();
  await expect(app.getText(t('common.needsConnection'))).toBeVisible();

  await adjustBalance(seller, '50.00');
  await network.reconnect();
  await expect(app.getText('350.00')).toBeVisible();
  await expect(sendButton).toBeEnabled();
  expect(keys).toHaveLength(1);
  expect(await seller.listAll('listWithdrawals')).toEqual([]);
});
