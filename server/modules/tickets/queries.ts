import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page } from '@midmak/domain/contract/route';
import type { ParsedInput } from '@midmak/domain/contract/routes';
import type { Attachment, Ticket, TicketDetail, TicketMessage } from '@midmak/domain/contract/tickets';
import { buildUploadUrl } from '@midmak/domain/contract/urls';
import { getClosingCutoff, getTicketStatus } from '@midmak/domain/rules/tickets';
import type { Context } from '../../context';
import { fetchPage, mapPage } from '../../db/pagination';
import type { DB } from '../../db/schema.generated';

const messageAttachments = sql<Attachment[]>`array_to_json(array(
  select json_build_object('id', id, 'fileName', file_name, 'contentType', content_type)
  from uploads where id = any(attachment_ids)
  order by array_position(attachment_ids, id)
))`;

function selectTickets({ db }: Context): SelectQueryBuilder<DB, 'tickets', Ticket> {
  return db
    .selectFrom('tickets')
    .selectAll()
    .select((eb) =>
      eb.selectFrom('orders').select('number').whereRef('orders.id', '=', 'orderId').as('orderNumber'),
    );
}

async function listMessages(context: Context, ticketId: string): Promise<TicketMessage[]> {
  const messages = await context.db
    .selectFrom('ticketMessages')
    .select(['id', 'ticketId', 'authorRole', 'body', 'at', messageAttachments.as('attachments')])
    .where('ticketId', '=', ticketId)
    .orderBy('sequence')
    .execute();
  return messages.map((message) => ({
    ...message,
    attachmentUrls: message.attachments.map(({ id }) => buildUploadUrl(context.apiUrl, id)),
  }));
}

/** Finds a ticket of any store. */
export async function findTicket(context: Context, id: string): Promise<TicketDetail | undefined> {
  const ticket = await selectTickets(context).where('id', '=', id).executeTakeFirst();
  return (
    ticket && {
      ...ticket,
      status: getTicketStatus(ticket, context.getNow()),
      messages: await listMessages(context, id),
    }
  );
}

export async function listTickets(
  context: Context,
  filter: ParsedInput<'listPlatformTickets'>,
): Promise<Page<Ticket>> {
  const now = context.getNow();
  let query = selectTickets(context);
  if (filter.storeId) query = query.where('storeId', '=', filter.storeId);
  if (filter.status) {
    query = query.where(
      sql`case when resolved_at < ${getClosingCutoff(now)} then 'closed' else status end`,
      '=',
      filter.status,
    );
  }
  return mapPage(await fetchPage(query, 'tickets', filter), (ticket) => ({
    ...ticket,
    status: getTicketStatus(ticket, now),
  }));
}
