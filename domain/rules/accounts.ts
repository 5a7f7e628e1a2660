import type { DeletionBlocker, DeletionCheck, Language } from '../contract/accounts';
import { ApiError } from '../contract/errors';
import type { FinanceSummary } from '../contract/finance';
import type { ParsedInput } from '../contract/routes';
import type { Currency } from '../contract/stores';
import { ZERO_MONEY } from './money';
import { addHours } from './time';
import { hasOpenWithdrawal, isBelowMinimumWithdrawal } from './withdrawals';

const PASSWORD_TOKEN_HOURS = { welcome: 72, password_reset: 2 };

/** A mail with a single-use link that sets the password. */
export interface PasswordMail {
  email: string;
  language: Language;
  kind: keyof typeof PASSWORD_TOKEN_HOURS;
}

export function checkAccountDeletion(summary: FinanceSummary, hasOpenOrders: boolean): DeletionCheck {
  const blockers: DeletionBlocker[] = [];
  if (hasOpenOrders) blockers.push('open_orders');
  if (hasOpenWithdrawal(summary)) blockers.push('open_withdrawal');
  if (!isBelowMinimumWithdrawal(summary.balance)) blockers.push('balance');
  return { blockers, balance: summary.balance };
}

export function assertAccountDeletable(check: DeletionCheck, expectedBalance: string): void {
  if (check.blockers.length > 0) throw new ApiError('account_deletion_blocked', { current: check });
  if (check.balance !== expectedBalance) throw new ApiError('balance_changed', { current: check });
}

/** The ticket that asks the marketplace to settle what a deleted account leaves, or null. */
export function planSettlementTicket(
  balance: string,
  currency: Currency,
): ParsedInput<'createTicket'> | null {
  if (balance === ZERO_MONEY) return null;
  return {
    subject: 'تسوية رصيد حساب محذوف | Settle the balance of a deleted account',
    category: 'payment',
    orderId: null,
    body: `حُذف حساب البائع وبقي رصيد يحتاج إلى تسوية.\nThe seller deleted the account. The balance to settle is ${balance} ${currency}.`,
    attachmentIds: [],
  };
}

/** Returns null for a reset of an unknown address, which sends nothing. */
export function planPasswordMail(
  routeName: 'signUp' | 'requestPasswordReset',
  { email, language }: ParsedInput<typeof routeName>,
  user: { language: Language; passwordHash: string | null } | undefined,
): PasswordMail | null {
  if (!user && routeName !== 'signUp') return null;
  const kind = user?.passwordHash ? 'password_reset' : 'welcome';
  return { email, language: language ?? user?.language ?? 'ar', kind };
}

export function getPasswordTokenExpiry(kind: PasswordMail['kind'], now: string): string {
  return addHours(now, PASSWORD_TOKEN_HOURS[kind]);
}
