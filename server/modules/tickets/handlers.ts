import { createFieldError, requireRecord } from '@midmak/domain/contract/errors';
import { planAgentMessage, planSellerMessage } from '@midmak/domain/rules/tickets';
import type { ModuleHandlers } from '../../context';
import { writeStore } from '../../writes/storeWrite';
import { createNotifications } from '../notifications/save';
import { findOrder } from '../orders/queries';
import { requireOwnRecord } from '../ownership';
import { findTicket, listTickets } from './queries';
import { appendMessage, openTicket, saveTicketState } from './save';

export const ticketHandlers = {
  listTickets: (context, { input, caller }) => listTickets(context, { ...input, storeId: caller.storeId }),
  listPlatformTickets: (context, { input }) => listTickets(context, input),

  async getTicket(context, { input, caller }) {
    return requireOwnRecord(await findTicket(context, input.id), caller);
  },

  async getPlatformTicket(context, { input }) {
    return requireRecord(await findTicket(context, input.id));
  },

  async createTicket(context, request) {
    const { input, caller } = request;
    const id = await writeStore(context, request, caller, async (transaction) => {
      if (input.orderId && (await findOrder(transaction, input.orderId))?.storeId !== caller.storeId) {
        throw createFieldError('orderId', 'invalid');
      }
      await openTicket(transaction, input);
    });
    return requireOwnRecord(await findTicket(context, id), caller);
  },

  async addTicketMessage(context, request) {
    const { id, body, attachmentIds } = request.input;
    await writeStore(context, request, request.caller, async (transaction) => {
      const ticket = requireOwnRecord(await findTicket(transaction, id), request.caller);
      await saveTicketState(transaction, id, planSellerMessage(ticket, transaction.now));
      await appendMessage(transaction, { ticketId: id, authorRole: 'seller', body, attachmentIds });
    });
    return requireOwnRecord(await findTicket(context, id), request.caller);
  },

  async addAgentMessage(context, request) {
    const { id, externalId, body } = request.input;
    const { storeId, subject } = requireRecord(await findTicket(context, id));
    await writeStore(
      context,
      request,
      { storeId, externalKey: { parentId: id, externalId } },
      async (transaction) => {
        const ticket = requireRecord(await findTicket(transaction, id));
        await saveTicketState(transaction, id, planAgentMessage(ticket, request.input, transaction.now));
        if (body)
          await appendMessage(transaction, { ticketId: id, authorRole: 'agent', body, attachmentIds: [] });
        createNotifications(transaction, [{ kind: 'ticket_reply', recordId: id, subject }]);
      },
    );
    return requireRecord(await findTicket(context, id));
  },
} satisfies ModuleHandlers;
