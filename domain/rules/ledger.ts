import { ApiError, createFieldError } from '../contract/errors';
import {
  LEDGER_TYPES,
  type DailyRelease,
  type FinanceSummary,
  type LedgerEntry,
  type Statement,
} from '../contract/finance';
import type { Order } from '../contract/orders';
import {
  isGreaterThan,
  isNegative,
  isPositive,
  negateMoney,
  normalizeMoney,
  prorateMoney,
  subtractMoney,
  sumMoney,
  ZERO_MONEY,
} from './money';
import { addHours, listDates } from './time';

export const HOLD_DAYS = 7;

export type NewLedgerEntry = Pick<LedgerEntry, 'type' | 'amount' | 'availableAt'> &
  Partial<Pick<LedgerEntry, 'id' | 'orderId' | 'withdrawalId' | 'reason'>>;

type OrderAmounts = Pick<Order, 'id' | 'total' | 'commission'>;

function getReleaseTime(deliveredAt: string): string {
  return addHours(deliveredAt, HOLD_DAYS * 24);
}

export function createSaleEntries(order: OrderAmounts, deliveredAt: string): NewLedgerEntry[] {
  const availableAt = getReleaseTime(deliveredAt);
  return [
    { type: 'sale', amount: order.total, orderId: order.id, availableAt },
    { type: 'commission', amount: negateMoney(order.commission), orderId: order.id, availableAt },
  ];
}

/** The commission that has come back once `refundedAmount` is refunded in all. */
export function getReturnedCommission(order: OrderAmounts, refundedAmount: string): string {
  return prorateMoney(order.commission, refundedAmount, order.total);
}

/** What the seller keeps of an order after commission and refunds. */
export function getNetAmount(order: OrderAmounts & Pick<Order, 'refundedAmount'>): string {
  const credits = sumMoney([order.total, getReturnedCommission(order, order.refundedAmount)]);
  return subtractMoney(credits, sumMoney([order.commission, order.refundedAmount]));
}

export function planRefund(
  order: OrderAmounts & Pick<Order, 'refundedAmount' | 'deliveredAt'>,
  amount: string,
  now: string,
): { refundedAmount: string; ledgerEntries: NewLedgerEntry[] } {
  if (!order.deliveredAt) throw new ApiError('order_not_delivered');
  const refundedAmount = sumMoney([order.refundedAmount, amount]);
  if (isGreaterThan(refundedAmount, order.total)) throw createFieldError('amount', 'refund_exceeds_total');

  const releaseTime = getReleaseTime(order.deliveredAt);
  const availableAt = releaseTime > now ? releaseTime : now;
  const ledgerEntries: NewLedgerEntry[] = [
    { type: 'refund', amount: negateMoney(amount), orderId: order.id, availableAt },
  ];
  const commission = subtractMoney(
    getReturnedCommission(order, refundedAmount),
    getReturnedCommission(order, order.refundedAmount),
  );
  if (isPositive(commission))
    ledgerEntries.push({ type: 'adjustment', amount: commission, orderId: order.id, availableAt });
  return { refundedAmount, ledgerEntries };
}

export function summarizeFinance(
  totals: Pick<FinanceSummary, 'balance' | 'onHold' | 'inWithdrawal'>,
): FinanceSummary {
  const unavailableAmount = sumMoney([totals.onHold, totals.inWithdrawal]);
  return {
    balance: normalizeMoney(totals.balance),
    pendingDues: isNegative(unavailableAmount) ? ZERO_MONEY : unavailableAmount,
    withdrawable: subtractMoney(totals.balance, unavailableAmount),
    onHold: normalizeMoney(totals.onHold),
    inWithdrawal: normalizeMoney(totals.inWithdrawal),
  };
}

/** One row for today and for each day of the hold, so that the rows add up to the amount on hold. */
export function listDailyReleases(today: string, releases: readonly DailyRelease[]): DailyRelease[] {
  return listDates(today, HOLD_DAYS + 1).map((date) => ({
    date,
    amount: sumMoney(releases.filter((release) => release.date === date).map((release) => release.amount)),
  }));
}

export function buildStatement(month: string, openingBalance: string, entries: LedgerEntry[]): Statement {
  const totals = LEDGER_TYPES.map((type) => ({
    type,
    amount: sumMoney(entries.filter((entry) => entry.type === type).map((entry) => entry.amount)),
  }));
  const closingBalance = sumMoney([openingBalance, ...totals.map((total) => total.amount)]);
  return { month, openingBalance: normalizeMoney(openingBalance), closingBalance, totals, entries };
}
