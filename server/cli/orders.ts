import type { Command } from 'commander';
import { createFieldError } from '@midmak/domain/contract/errors';
import type { Order } from '@midmak/domain/contract/orders';
import { routes } from '@midmak/domain/contract/routes';
import { parseAmount } from '@midmak/domain/rules/numbers';
import { callPlatform, iterateItems } from './api';
import { createChoiceOption, createStoreOption } from './options';
import { printFields, printRow } from './output';

function printOrder({ number, status, total, refundedAmount }: Order): void {
  printFields({ order: number, status, total, refunded: refundedAmount });
}

async function listOrders({ search, ...filter }: { search?: string }): Promise<void> {
  const orders = iterateItems((cursor) =>
    callPlatform('listPlatformOrders', { ...filter, q: search, cursor }),
  );
  for await (const order of orders) {
    printRow(order.id, order.createdAt, order.status, order.number, order.total, order.buyerName);
  }
}

async function cancelOrder(id: string, reason: string): Promise<void> {
  printOrder(await callPlatform('cancelPlatformOrder', { id, reason }));
}

async function refundOrder(id: string, amountText: string, options: { externalId: string }): Promise<void> {
  const amount = parseAmount(amountText);
  if (!amount.ok) throw createFieldError('amount', amount.code);
  printOrder(await callPlatform('refundOrder', { id, amount: amount.value, ...options }));
}

export function addOrderCommands(orders: Command): void {
  const statusField = routes.listPlatformOrders.input.shape.status;
  orders
    .command('list')
    .description('print id, time, status, number, total and buyer')
    .addOption(createChoiceOption('status', 'only those with this status', statusField))
    .addOption(createStoreOption())
    .option('--search <text>', "words of the order number or the buyer's name")
    .action(listOrders);
  orders
    .command('cancel <id> <reason>')
    .description('reject a new order or cancel an accepted one; the seller reads the reason')
    .action(cancelOrder);
  orders
    .command('refund <id> <amount>')
    .description('refund all or part of a delivered order')
    .requiredOption(
      '--external-id <id>',
      'your reference for this refund; a repeat with it refunds nothing more',
    )
    .action(refundOrder);
}
