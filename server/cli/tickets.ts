import { randomUUID } from 'node:crypto';
import type { Command } from 'commander';
import { routes } from '@midmak/domain/contract/routes';
import { callPlatform, iterateItems } from './api';
import { createChoiceOption, createStoreOption } from './options';
import { printFields, printQuotation, printRow } from './output';

async function listTickets(filter: object): Promise<void> {
  const tickets = iterateItems((cursor) => callPlatform('listPlatformTickets', { ...filter, cursor }));
  for await (const ticket of tickets) {
    printRow(ticket.id, ticket.updatedAt, ticket.status, ticket.category, ticket.subject);
  }
}

async function showTicket(id: string): Promise<void> {
  const ticket = await callPlatform('getPlatformTicket', { id });
  const store = await callPlatform('getPlatformStore', { id: ticket.storeId });
  const { subject, category, status, orderNumber } = ticket;
  printFields({ subject, store: store.name, 'store id': store.id, category, status, order: orderNumber });

  for (const message of ticket.messages) {
    printRow();
    printRow(message.at, message.authorRole);
    printQuotation(message.body);
    for (const attachment of message.attachments) {
      const { url } = await callPlatform('getPlatformUpload', { id: attachment.id });
      printRow('  attachment', url, attachment.fileName);
    }
  }
}

async function answerTicket(id: string, body: string | undefined, options: object): Promise<void> {
  const ticket = await callPlatform('addAgentMessage', { id, body, externalId: randomUUID(), ...options });
  printFields({ subject: ticket.subject, status: ticket.status });
}

export function addTicketCommands(tickets: Command): void {
  const statusField = routes.listPlatformTickets.input.shape.status;
  tickets
    .command('list')
    .description('print id, last change, status, category and subject')
    .addOption(createChoiceOption('status', 'only those with this status', statusField))
    .addOption(createStoreOption())
    .action(listTickets);
  tickets
    .command('show <id>')
    .description('print the messages and links to the attachments')
    .action(showTicket);
  tickets
    .command('answer <id> [message]')
    .description('send a message, change the status, or both')
    .addOption(createChoiceOption('status', 'the new status, awaiting_seller if unset', statusField))
    .action(answerTicket);
}
