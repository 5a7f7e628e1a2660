import type { OrderDetail } from '@midmak/domain/contract/orders';
import { isPositive, subtractMoney } from '@midmak/domain/rules/money';
import { getNextStatus } from '@midmak/domain/rules/orders';
import {
  formatMoney,
  formatTime,
  renderFacts,
  renderForm,
  renderInput,
  renderList,
  renderRecordHeading,
  renderRecordLink,
  renderUploadLink,
} from '../components';
import { html, type Html } from '../html';
import { getPageInput, requireAmount, type Section, type SectionContext } from '../section';

function renderAction({ getField }: SectionContext, order: OrderDetail): Html | null {
  if (getNextStatus(order.status, 'abort')) {
    return renderForm(
      'inline',
      renderInput('Reason', 'reason', getField('reason')),
      html`<button class="danger" name="action" value="cancel">Cancel order</button>`,
    );
  }
  const refundableAmount = subtractMoney(order.total, order.refundedAmount);
  if (order.status !== 'delivered' || !isPositive(refundableAmount)) return null;
  return renderForm(
    'inline',
    renderInput('Amount to refund', 'amount', getField('amount') || refundableAmount),
    html`<button name="action" value="refund">Refund</button>`,
  );
}

function renderOrder(context: SectionContext, order: OrderDetail): Html {
  const { store } = context;
  const items = order.items.map(
    (item) =>
      html`<div class="panel row">
        <span class="grow"><bdi>${item.nameSnapshot}</bdi></span
        >${item.qty} ${item.unit} × ${formatMoney(item.unitPrice, store)}
      </div>`,
  );
  const facts = renderFacts({
    Placed: formatTime(order.createdAt, store),
    Buyer: order.buyerName,
    Phone: order.buyerPhone,
    City: order.buyerCity,
    Address: order.addressText,
    Note: order.note,
    Reason: order.events.at(-1)?.reason,
    'Proof of delivery': order.proofUploadId && renderUploadLink(order.proofUploadId, 'Open the photo'),
    'Delivery fee': formatMoney(order.deliveryFee, store),
    Commission: formatMoney(order.commission, store),
    Refunded: isPositive(order.refundedAmount) && formatMoney(order.refundedAmount, store),
    Total: html`<span class="total">${formatMoney(order.total, store)}</span>`,
  });
  return html`<div class="card stack">
    ${renderRecordHeading(`Order ${order.number}`, order.status)} ${items} ${facts}
    ${renderAction(context, order)}
  </div>`;
}

export const ordersSection: Section = {
  title: 'Orders',

  async renderContent(context) {
    const { platform, store, getField } = context;
    const id = getField('id');
    if (id) return renderOrder(context, await platform.callRoute('getPlatformOrder', { id }));
    const page = await platform.callRoute('listPlatformOrders', getPageInput(context));
    return renderList(store, page, 'No orders yet. Place one under New order.', (order) =>
      renderRecordLink(store, order, html`${order.number} · <bdi>${order.buyerName}</bdi>`, order.total),
    );
  },

  async submitForm({ platform, store, getField }) {
    const id = getField('id');
    if (getField('action') === 'cancel') {
      const order = await platform.callRoute('cancelPlatformOrder', { id, reason: getField('reason') });
      return `Order ${order.number} was ${order.status}.`;
    }
    const amount = requireAmount(getField('amount'), 'Amount to refund');
    await platform.callRoute('refundOrder', { id, amount, externalId: getField('externalId') });
    return `${formatMoney(amount, store)} was refunded.`;
  },
};
