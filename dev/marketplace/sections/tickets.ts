import type { Store } from '@midmak/domain/contract/stores';
import type { TicketDetail, TicketMessage } from '@midmak/domain/contract/tickets';
import {
  buildLink,
  formatTime,
  renderFacts,
  renderForm,
  renderList,
  renderRecordHeading,
  renderRecordLink,
  renderTextArea,
  renderUploadLink,
  renderUserText,
} from '../components';
import { html, type Html } from '../html';
import { FormError, getPageInput, type Section, type SectionContext } from '../section';

const AUTHOR_LABELS = { seller: 'Seller', agent: 'Support agent' };

function renderMessage(store: Store, { authorRole, at, body, attachments }: TicketMessage): Html {
  return html`<div class="bubble ${authorRole}">
    <small>${AUTHOR_LABELS[authorRole]} · ${formatTime(at, store)}</small>
    ${renderUserText(body)} ${attachments.map(({ id, fileName }) => renderUploadLink(id, fileName))}
  </div>`;
}

function renderTicket({ store, getField }: SectionContext, ticket: TicketDetail): Html {
  const facts = renderFacts({
    Category: ticket.category,
    Order:
      ticket.orderId &&
      html`<a href="/orders${buildLink(store, { id: ticket.orderId })}">${ticket.orderNumber}</a>`,
  });
  const form = renderForm(
    'stack',
    renderTextArea('Answer', 'body', getField('body')),
    html`<div class="inline">
      <button>Send answer</button><button class="secondary" name="action" value="resolve">Resolve</button>
    </div>`,
  );
  return html`<div class="card stack">
    ${renderRecordHeading(ticket.subject, ticket.status)} ${facts}
    ${ticket.messages.map((message) => renderMessage(store, message))} ${ticket.status !== 'closed' && form}
  </div>`;
}

export const ticketsSection: Section = {
  title: 'Tickets',

  async renderContent(context) {
    const { platform, store, getField } = context;
    const id = getField('id');
    if (id) return renderTicket(context, await platform.callRoute('getPlatformTicket', { id }));
    const page = await platform.callRoute('listPlatformTickets', getPageInput(context));
    return renderList(
      store,
      page,
      'No tickets yet. The seller opens them in the app, under More.',
      (ticket) => renderRecordLink(store, ticket, html`<bdi>${ticket.subject}</bdi>`),
    );
  },

  async submitForm({ platform, getField }) {
    const isResolving = getField('action') === 'resolve';
    const body = getField('body').trim() || undefined;
    if (!body && !isResolving) throw new FormError('Write an answer first.');
    await platform.callRoute('addAgentMessage', {
      id: getField('id'),
      externalId: getField('externalId'),
      body,
      status: isResolving ? 'resolved' : undefined,
    });
    return isResolving ? 'The ticket was resolved.' : 'The answer was sent.';
  },
};
