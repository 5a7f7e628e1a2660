import type { Command } from 'commander';
import { routes } from '@midmak/domain/contract/routes';
import { callPlatform, iterateItems } from './api';
import { createChoiceOption } from './options';
import { printFields, printRow } from './output';

async function inviteSeller(email: string, options: object): Promise<void> {
  const { userId } = await callPlatform('inviteSeller', { email, ...options });
  printFields({ invited: email, 'user id': userId });
}

async function listStores(): Promise<void> {
  const stores = iterateItems((cursor) => callPlatform('listPlatformStores', { cursor }));
  for await (const store of stores) {
    printRow(store.id, store.closedAt ? 'closed' : 'open', store.crNumber, store.currency, store.name);
  }
}

export function addSellerCommands(sellers: Command): void {
  sellers
    .command('invite <email>')
    .description('create an account and mail its password link')
    .addOption(
      createChoiceOption('language', 'the language of the mail', routes.inviteSeller.input.shape.language),
    )
    .action(inviteSeller);
  sellers
    .command('list')
    .description('print store id, status, CR number, currency and name')
    .action(listStores);
}
