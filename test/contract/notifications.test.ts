import { randomUUID } from 'node:crypto';
import {
  advanceWithdrawal,
  answerTicket,
  createFundedSeller,
  createReview,
  createTicket,
  orderProduct,
  requestWithdrawal,
  startSession,
} from '../support/actions';
import { describeBackends } from '../support/backends';
import { createSeller, createStockedProduct, createUser } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

const pushes = [];
const pushSender = {
  async sendPush(device, notification, language) {
    pushes.push({ device, notification, language });
  },
};

describeBackends(
  (server) => {
    let seller;
    let product;
    beforeEach(async () => {
      seller = await createFundedSeller(server, '300.00');
      product = await createStockedProduct(seller, { quantity: 40, price: '15.00' });
    });

    const listContents = async (kind) =>
      (await seller.listAll('listNotifications'))
        .map(({ content }) => content)
        .filter((content) => content.kind === kind);

    describe('kinds', () => {
      test('a new order', async () => {
        const order = await orderProduct(seller, product, 2);

        expect(await listContents('new_order')).toMatchObject([
          { recordId: order.id, orderNumber: '1001', amount: '30.00' },
        ]);
      });

      test('an order that the marketplace cancels', async () => {
        const { id } = await orderProduct(seller, product, 2);
        await server.platform.callRoute('cancelPlatformOrder', { id, reason: 'طلب المشتري' });

        expect(await listContents('order_cancelled')).toMatchObject([
          { recordId: id, reason: 'طلب المشتري' },
        ]);
      });

      test('stock that turns low, once', async () => {
        await orderProduct(seller, product, 29, 'accepted');
        expect(await listContents('low_stock')).toEqual([]);

        await orderProduct(seller, product, 1, 'shipped');
        await orderProduct(seller, product, 1, 'accepted');
        expect(await listContents('low_stock')).toMatchObject([
          { recordId: product.id, nameAr: product.nameAr },
        ]);
      });

      test('a review', async () => {
        const review = await createReview(server, product, 2);

        expect(await listContents('review')).toMatchObject([{ recordId: review.id, stars: 2 }]);
      });

      test("an agent's reply", async () => {
        const ticket = await answerTicket(server, await createTicket(seller), { body: 'نتابع' });

        expect(await listContents('ticket_reply')).toMatchObject([
          { recordId: ticket.id, subject: ticket.subject },
        ]);
      });

      test('the result of a withdrawal', async () => {
        await advanceWithdrawal(server, await requestWithdrawal(seller, '100'), ['rejected']);
        await advanceWithdrawal(server, await requestWithdrawal(seller, '200'), ['processing', 'paid']);

        expect(await listContents('withdrawal_result')).toMatchObject([
          { amount: '200.00', isPaid: true },
          { amount: '100.00', isPaid: false },
        ]);
      });
    });

    test('a kind that is switched off is not stored', async () => {
      await seller.callRoute('saveNotificationSettings', { mutedKinds: ['new_order'] });
      await orderProduct(seller, product, 1);
      await createReview(server, product, 5);

      expect(await seller.callRoute('getNotificationSettings')).toEqual({ mutedKinds: ['new_order'] });
      expect(await seller.listAll('listNotifications')).toMatchObject([{ content: { kind: 'review' } }]);
    });

    describe('marking as read', () => {
      beforeEach(() => Promise.all([4, 5].map((stars) => createReview(server, product, stars))));

      test('with an id marks that notification', async () => {
        const [{ id }] = await seller.listAll('listNotifications');
        await seller.callRoute('markNotificationsRead', { id });

        expect(await seller.listAll('listNotifications')).toMatchObject([
          { isRead: true },
          { isRead: false },
        ]);
        expect(await seller.callRoute('getHome')).toMatchObject({ unreadNotifications: 1 });
      });

      test('with no id marks all', async () => {
        await seller.callRoute('markNotificationsRead');

        expect(await seller.listAll('listNotifications')).toMatchObject([{ isRead: true }, { isRead: true }]);
      });
    });

    describe('push', () => {
      const registerDevice = (client, token = randomUUID()) =>
        client.callRoute('registerDevice', { token, platform: 'android' });

      /** Resolves with the pushes of a new review, once `lastDevice` has received it. */
      async function pushReview(lastDevice) {
        const review = await createReview(server, product, 5);
        const listPushes = () => pushes.filter((push) => push.notification.content.recordId === review.id);
        await waitUntil(() => listPushes().some((push) => push.device.token === lastDevice.token));
        return listPushes();
      }

      test("goes to the owner's devices alone, in her language", async () => {
        await registerDevice(await createSeller(server));
        await seller.callRoute('updateProfile', { language: 'en' });
        const device = await registerDevice(seller);

        expect(await pushReview(device)).toMatchObject([{ device, language: 'en' }]);
      });

      test('stops for a sign-in that has signed out', async () => {
        const secondSession = await startSession(seller);
        await registerDevice(secondSession);
        const device = await registerDevice(seller);
        await secondSession.callRoute('signOut', secondSession.getTokens());

        expect(await pushReview(device)).toMatchObject([{ device }]);
      });

      test('stops for a device that another user has registered since', async () => {
        const { token } = await registerDevice(await startSession(seller));
        const device = await registerDevice(seller);
        await registerDevice(await createUser(server), token);

        expect(await pushReview(device)).toMatchObject([{ device }]);
      });
    });
  },
  { services: { pushSender } },
);
