import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@midmak/domain/contract/routes';
import type { TicketMessage } from '@midmak/domain/contract/tickets';
import type { TicketState } from '@midmak/domain/rules/tickets';
import { queueWebhook } from '../../jobs/webhooks';
import { markChanged, type StoreTransaction } from '../../writes/storeWrite';
import { claimUploads } from '../uploads/queries';

type NewMessage = Pick<TicketMessage, 'ticketId' | 'authorRole' | 'body'> & { attachmentIds: string[] };

export async function appendMessage(transaction: StoreTransaction, message: NewMessage): Promise<void> {
  const { db, storeId, now } = transaction;
  const messageId = randomUUID();
  await claimUploads(transaction, message.attachmentIds, 'ticket', 'attachmentIds');
  await db
    .insertInto('ticketMessages')
    .values({ ...message, id: messageId, storeId, at: now })
    .execute();
  if (message.authorRole === 'seller') {
    queueWebhook(transaction, 'ticket.message_created', { ticketId: message.ticketId, messageId });
  }
}

export async function saveTicketState(
  transaction: StoreTransaction,
  id: string,
  state: TicketState,
): Promise<void> {
  await transaction.db
    .updateTable('tickets')
    .set({ ...state, updatedAt: transaction.now })
    .where('id', '=', id)
    .execute();
  markChanged(transaction, 'tickets', 'home');
}

export async function openTicket(
  transaction: StoreTransaction,
  { body, attachmentIds, ...fields }: ParsedInput<'createTicket'>,
): Promise<void> {
  const { db, storeId, now, recordId } = transaction;
  await db
    .insertInto('tickets')
    .values({ ...fields, id: recordId, storeId, status: 'open', createdAt: now, updatedAt: now })
    .execute();
  await appendMessage(transaction, { ticketId: recordId, authorRole: 'seller', body, attachmentIds });
  markChanged(transaction, 'tickets', 'home');
}
