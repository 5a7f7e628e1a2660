import type { Command } from 'commander';
import { routes } from '@midmak/domain/contract/routes';
import type { Store } from '@midmak/domain/contract/stores';
import type { WithdrawalStatus } from '@midmak/domain/contract/withdrawals';
import { callPlatform, iterateItems } from './api';
import { createChoiceOption, createStoreOption } from './options';
import { printFields, printRow } from './output';

async function listWithdrawals(filter: object): Promise<void> {
  const stores = new Map<string, Store>();
  const withdrawals = iterateItems((cursor) =>
    callPlatform('listPlatformWithdrawals', { ...filter, cursor }),
  );
  for await (const { id, storeId, createdAt, status, amount, iban, holder } of withdrawals) {
    const store = stores.get(storeId) ?? (await callPlatform('getPlatformStore', { id: storeId }));
    stores.set(storeId, store);
    printRow(id, createdAt, status, amount, store.currency, iban, holder);
  }
}

async function transitionWithdrawal(
  id: string,
  allowedStatuses: WithdrawalStatus[],
  change: { to: WithdrawalStatus; reason?: string },
): Promise<void> {
  const { status, storeId, amount, iban, holder } = await callPlatform('getPlatformWithdrawal', { id });
  if (!allowedStatuses.includes(status)) {
    throw new Error(
      `The withdrawal is ${status}, and must be ${allowedStatuses.join(' or ')} to become ${change.to}`,
    );
  }
  const store = await callPlatform('getPlatformStore', { id: storeId });
  await callPlatform('transitionWithdrawal', { id, expectedFrom: status, ...change });
  printFields({ status: change.to, amount: `${amount} ${store.currency}`, iban, holder, store: store.name });
}

export function addWithdrawalCommands(withdrawals: Command): void {
  const statusField = routes.listPlatformWithdrawals.input.shape.status;
  withdrawals
    .command('list')
    .description('print id, time, status, amount, currency, IBAN and holder')
    .addOption(createChoiceOption('status', 'only those with this status', statusField))
    .addOption(createStoreOption())
    .action(listWithdrawals);
  withdrawals
    .command('process <id>')
    .description('claim a request before making its bank transfer')
    .action((id: string) => transitionWithdrawal(id, ['requested'], { to: 'processing' }));
  withdrawals
    .command('pay <id>')
    .description("record that the transfer was made, which debits the store's balance")
    .action((id: string) => transitionWithdrawal(id, ['processing'], { to: 'paid' }));
  withdrawals
    .command('reject <id> <reason>')
    .description('make the amount withdrawable again; the seller reads the reason')
    .action((id: string, reason: string) =>
      transitionWithdrawal(id, ['requested', 'processing'], { to: 'rejected', reason }),
    );
}
