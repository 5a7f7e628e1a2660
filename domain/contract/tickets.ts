import { z } from 'zod';
import {
  createIdListField,
  createTextField,
  externalIdField,
  idField,
  labelField,
  timestampSchema,
} from './fields';
import { LIMITS } from './limits';
import { createPageSchema, idInput, pageInput, platformPageInput, type RouteTable } from './route';

export const TICKET_CATEGORIES = ['order', 'payment', 'product', 'account', 'other'] as const;

const statusField = z.enum(['open', 'awaiting_seller', 'resolved', 'closed']);
export type TicketStatus = z.output<typeof statusField>;

const attachmentSchema = z.object({ id: idField, fileName: z.string(), contentType: z.string() });
export type Attachment = z.output<typeof attachmentSchema>;

const ticketMessageSchema = z.object({
  id: idField,
  ticketId: idField,
  authorRole: z.enum(['seller', 'agent']),
  body: z.string(),
  attachments: z.array(attachmentSchema),
  attachmentUrls: z.array(z.string()),
  at: timestampSchema,
});
export type TicketMessage = z.output<typeof ticketMessageSchema>;

const ticketShape = {
  id: idField,
  storeId: idField,
  sequence: z.int(),
  subject: z.string(),
  category: z.enum(TICKET_CATEGORIES),
  orderId: idField.nullable(),
  orderNumber: z.string().nullable(),
  status: statusField,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
};

const ticketSchema = z.object(ticketShape).meta({ id: 'Ticket' });
export type Ticket = z.output<typeof ticketSchema>;

const ticketDetailSchema = z
  .object({ ...ticketShape, messages: z.array(ticketMessageSchema) })
  .meta({ id: 'TicketDetail' });
export type TicketDetail = z.output<typeof ticketDetailSchema>;

const bodyField = createTextField(1, LIMITS.messageLength);
const sellerMessageInput = z.object({
  body: bodyField,
  attachmentIds: createIdListField(LIMITS.ticketAttachments).default([]),
});

export const ticketRoutes = {
  listTickets: {
    method: 'GET',
    path: '/tickets',
    access: 'store',
    summary: 'List tickets, newest first',
    input: pageInput.extend({ status: statusField.optional() }),
    output: createPageSchema(ticketSchema),
  },
  createTicket: {
    method: 'POST',
    path: '/tickets',
    access: 'store',
    status: 201,
    summary: 'Open a ticket with its first message',
    input: sellerMessageInput.extend({
      subject: labelField,
      category: z.enum(TICKET_CATEGORIES),
      orderId: idField.nullable().default(null),
    }),
    output: ticketDetailSchema,
  },
  getTicket: {
    method: 'GET',
    path: '/tickets/{id}',
    access: 'store',
    summary: 'Read a ticket with its messages',
    input: idInput,
    output: ticketDetailSchema,
  },
  addTicketMessage: {
    method: 'POST',
    path: '/tickets/{id}/messages',
    access: 'store',
    status: 201,
    summary: 'Reply to a ticket, which makes it open',
    input: sellerMessageInput.extend(idInput.shape),
    output: ticketDetailSchema,
  },
  listPlatformTickets: {
    method: 'GET',
    path: '/platform/tickets',
    access: 'platform',
    summary: 'List tickets, newest first',
    input: platformPageInput.extend({ status: statusField.optional() }),
    output: createPageSchema(ticketSchema),
  },
  getPlatformTicket: {
    method: 'GET',
    path: '/platform/tickets/{id}',
    access: 'platform',
    summary: 'Read a ticket with its messages',
    input: idInput,
    output: ticketDetailSchema,
  },
  addAgentMessage: {
    method: 'POST',
    path: '/platform/tickets/{id}/messages',
    access: 'platform',
    status: 201,
    summary: 'Answer a ticket, change its status, or both',
    input: idInput.extend({
      externalId: externalIdField,
      body: bodyField.optional(),
      status: statusField.optional(),
    }),
    output: ticketDetailSchema,
  },
} satisfies RouteTable;
