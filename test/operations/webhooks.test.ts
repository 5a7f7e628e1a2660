import { Webhook } from 'standardwebhooks';
import {
  createFundedSeller,
  createReview,
  createTicket,
  orderProduct,
  requestWithdrawal,
  updateProduct,
} from '../support/actions';
import { runSql } from '../support/database';
import { startWebhookReceiver } from '../support/deployment/webhookReceiver';
import { buildProductInput, createProduct, createStockedProduct } from '../support/factories';
import { assertDocumentedWebhook } from '../support/openApi';
import { startTestServer } from '../support/server';

let server, receiver, seller;
beforeAll(async () => {
  receiver = await startWebhookReceiver();
  server = await startTestServer({ settings: { webhook: receiver } });
  server.context.logger.silent = true;
});
beforeEach(async () => {
  seller = await createFundedSeller(server, '300.00');
});
afterAll(async () => {
  await server.stop();
  receiver.stop();
});

/** Resolves with the event, once its signature and its shape have been verified. */
async function receiveEvent(recordId, index) {
  const { body, headers } = await receiver.waitForDelivery(recordId, index);
  const event = new Webhook(receiver.secret).verify(body, headers);
  assertDocumentedWebhook(event);
  expect(event.data.storeId).toBe(seller.store.id);
  return event;
}

test('a delivery that fails is retried with the same id and body', async () => {
  receiver.queuedStatuses.push(500);

  const product = await createProduct(seller);
  await receiveEvent(product.id, 1);

  const [failure, retry] = receiver.listDeliveries(product.id);
  expect([retry.headers['webhook-id'], retry.body]).toEqual([failure.headers['webhook-id'], failure.body]);
});

test("an order's transition is announced", async () => {
  const product = await createStockedProduct(seller);

  const order = await orderProduct(seller, product, 1, 'accepted');

  expect(await receiveEvent(order.id)).toMatchObject({
    type: 'order.status_changed',
    data: { orderId: order.id, externalId: order.externalId, status: 'accepted' },
  });
});

test.each([
  ['a reservation', (product) => orderProduct(seller, product, 1, 'accepted')],
  [
    'a deactivated warehouse',
    ({ stockLines }) => seller.callRoute('updateWarehouse', { id: stockLines[0].warehouseId, active: false }),
  ],
  ['a new price', (product) => updateProduct(seller, product, { price: '22.00' })],
  ['a deletion', ({ id }) => seller.callRoute('deleteProduct', { id })],
])('%s is announced as a change of the product', async (_name, changeProduct) => {
  const product = await createStockedProduct(seller);
  await receiveEvent(product.id, 0);

  await changeProduct(product);

  expect(await receiveEvent(product.id, 1)).toMatchObject({
    type: 'product.changed',
    data: { productIds: [product.id] },
  });
});

test('a withdrawal request is announced', async () => {
  const { id } = await requestWithdrawal(seller, '200.00');

  expect(await receiveEvent(id)).toMatchObject({
    type: 'withdrawal.requested',
    data: { withdrawalId: id, amount: '200.00' },
  });
});

test("a seller's ticket message is announced", async () => {
  const ticket = await createTicket(seller);

  expect(await receiveEvent(ticket.id)).toMatchObject({
    type: 'ticket.message_created',
    data: { ticketId: ticket.id, messageId: ticket.messages[0].id },
  });
});

test('a reply to a review is announced', async () => {
  const { id: productId } = await createStockedProduct(seller);
  const review = await createReview(server, { id: productId }, 2);

  await seller.callRoute('replyToReview', { id: review.id, reply: 'نعتذر عن التأخير' });

  expect(await receiveEvent(review.id)).toMatchObject({
    type: 'review.replied',
    data: { reviewId: review.id, productId },
  });
});

test('a write whose commit fails announces nothing', async () => {
  const { databaseUrl } = server.settings;
  await runSql(
    databaseUrl,
    `create constraint trigger fail_at_commit after insert on products initially deferred
     for each row when (new.sku = 'FAILS') execute function reject_modification()`,
  );

  await seller.captureError('createProduct', buildProductInput({ sku: 'FAILS' }));
  await receiveEvent((await createProduct(seller)).id);

  expect(receiver.listDeliveries(seller.store.id)).toHaveLength(1);
});
