import { ApiError, createFieldError } from '../contract/errors';
import type { Ticket, TicketStatus } from '../contract/tickets';
import { addHours } from './time';

const REOPEN_HOURS = 168;

export const OPEN_TICKET_STATUSES: readonly TicketStatus[] = ['open', 'awaiting_seller'];

export type TicketState = Pick<Ticket, 'status' | 'resolvedAt'>;

export function getReopenDeadline(resolvedAt: string): string {
  return addHours(resolvedAt, REOPEN_HOURS);
}

/** A ticket resolved before this time reads as closed. */
export function getClosingCutoff(now: string): string {
  return addHours(now, -REOPEN_HOURS);
}

export function getTicketStatus({ status, resolvedAt }: TicketState, now: string): TicketStatus {
  return status === 'resolved' && resolvedAt && resolvedAt < getClosingCutoff(now) ? 'closed' : status;
}

function assertNotClosed(ticket: TicketState, now: string): void {
  if (getTicketStatus(ticket, now) === 'closed') throw new ApiError('ticket_closed');
}

export function planSellerMessage(ticket: TicketState, now: string): TicketState {
  assertNotClosed(ticket, now);
  return { status: 'open', resolvedAt: null };
}

export function planAgentMessage(
  ticket: TicketState,
  message: { body?: string; status?: TicketStatus },
  now: string,
): TicketState {
  if (!message.body && !message.status) throw createFieldError('body', 'required');
  assertNotClosed(ticket, now);
  const status = message.status ?? 'awaiting_seller';
  if (OPEN_TICKET_STATUSES.includes(status)) return { status, resolvedAt: null };
  return { status, resolvedAt: ticket.resolvedAt ?? now };
}
