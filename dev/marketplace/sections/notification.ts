import { randomUUID } from 'node:crypto';
import { renderForm } from '../components';
import { html } from '../html';
import { FormError, type Section } from '../section';

export const notificationSection: Section = {
  title: 'Test notification',

  async renderContent() {
    return renderForm(
      'card stack',
      html`<p>
          Announces the store's newest order through the local push gateway, in every open app that is signed
          in to this store. A tap opens the order. Nothing is stored.
        </p>
        <div class="inline"><button>Send test notification</button></div>`,
    );
  },

  async submitForm({ platform, store, sendNotification }) {
    const [order] = (await platform.callRoute('listPlatformOrders', { storeId: store.id, limit: 1 })).items;
    if (!order) throw new FormError('The store has no order for the notification to open. Place one first.');

    const deviceCount = await sendNotification(store.ownerUid, {
      id: randomUUID(),
      content: { kind: 'new_order', recordId: order.id, orderNumber: order.number, amount: order.total },
      isRead: false,
      createdAt: new Date().toISOString(),
    });
    if (deviceCount === 0) throw new FormError('No open app is signed in to this store.');
    return `The notification was sent to ${deviceCount} ${deviceCount === 1 ? 'device' : 'devices'}.`;
  },
};
