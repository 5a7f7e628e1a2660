import { randomUUID } from 'node:crypto';
import { createFieldError } from '@midmak/domain/contract/errors';
import type { Page } from '@midmak/domain/contract/route';
import type { ParsedInput } from '@midmak/domain/contract/routes';
import type { Ticket, TicketDetail, TicketMessage } from '@midmak/domain/contract/tickets';
import { buildUploadUrl } from '@midmak/domain/contract/urls';
import { getTicketStatus, planAgentMessage, planSellerMessage } from '@midmak/domain/rules/tickets';
import { markChanged } from '@midmak/server/writes/storeWrite';
import type { FakeContext, FakeHandlers } from '../context';
import { cutPage } from '../table';
import { writeStore, type FakeWrite } from '../writes';
import { createNotifications } from './notifications';
import { requireUploads } from './uploads';

/** With no `storeId`, finds a ticket of any store. */
function getTicket(context: FakeContext, id: string, storeId?: string): TicketDetail {
  const ticket = context.db.tickets.getRow(id, { storeId });
  return { ...ticket, status: getTicketStatus(ticket, context.getNow()) };
}

function listTickets(context: FakeContext, filter: ParsedInput<'listPlatformTickets'>): Page<Ticket> {
  const tickets = context.db.tickets
    .listRows({ storeId: filter.storeId })
    .map(({ id }) => getTicket(context, id))
    .filter((ticket) => !filter.status || ticket.status === filter.status)
    .map(({ messages: _messages, ...ticket }) => ticket);
  return cutPage(tickets, filter);
}

function buildMessage(
  write: FakeWrite,
  ticketId: string,
  authorRole: TicketMessage['authorRole'],
  { body, attachmentIds = [] }: { body: string; attachmentIds?: string[] },
): TicketMessage {
  const uploads = requireUploads(write, attachmentIds, 'ticket', 'attachmentIds');
  const attachments = uploads.map(({ id, fileName, contentType }) => ({ id, fileName, contentType }));
  const attachmentUrls = attachmentIds.map((id) => buildUploadUrl(write.apiUrl, id));
  return { id: randomUUID(), ticketId, authorRole, body, attachments, attachmentUrls, at: write.now };
}

function saveTicket(write: FakeWrite, ticket: Omit<TicketDetail, 'updatedAt'>): void {
  write.db.tickets.saveRow({ ...ticket, updatedAt: write.now });
  markChanged(write, 'tickets', 'home');
}

export function openTicket(
  write: FakeWrite,
  { body, attachmentIds, ...fields }: ParsedInput<'createTicket'>,
): void {
  const { db, storeId, now, recordId } = write;
  const order = fields.orderId ? db.orders.findRow(fields.orderId, { storeId }) : undefined;
  if (fields.orderId && !order) throw createFieldError('orderId', 'invalid');

  saveTicket(write, {
    ...fields,
    id: recordId,
    storeId,
    sequence: db.tickets.takeSequence(),
    orderNumber: order?.number ?? null,
    status: 'open',
    createdAt: now,
    resolvedAt: null,
    messages: [buildMessage(write, recordId, 'seller', { body, attachmentIds })],
  });
}

export const ticketHandlers = {
  listTickets: (context, { input, caller }) => listTickets(context, { ...input, storeId: caller.storeId }),
  listPlatformTickets: (context, { input }) => listTickets(context, input),
  getTicket: (context, { input, caller }) => getTicket(context, input.id, caller.storeId),
  getPlatformTicket: (context, { input }) => getTicket(context, input.id),

  createTicket(context, request) {
    const id = writeStore(context, request, request.caller, (write) => openTicket(write, request.input));
    return getTicket(context, id);
  },

  addTicketMessage(context, request) {
    const { id } = request.input;
    writeStore(context, request, request.caller, (write) => {
      const ticket = getTicket(write, id, write.storeId);
      const state = planSellerMessage(ticket, write.now);
      const messages = [...ticket.messages, buildMessage(write, id, 'seller', request.input)];
      saveTicket(write, { ...ticket, ...state, messages });
    });
    return getTicket(context, id);
  },

  addAgentMessage(context, request) {
    const { id, externalId, body } = request.input;
    const ticket = getTicket(context, id);
    const externalKey = { parentId: id, externalId };
    writeStore(context, request, { storeId: ticket.storeId, externalKey }, (write) => {
      const state = planAgentMessage(ticket, request.input, write.now);
      const newMessages = body ? [buildMessage(write, id, 'agent', { body })] : [];
      saveTicket(write, { ...ticket, ...state, messages: [...ticket.messages, ...newMessages] });
      createNotifications(write, [{ kind: 'ticket_reply', recordId: id, subject: ticket.subject }]);
    });
    return getTicket(context, id);
  },
} satisfies FakeHandlers;
