import type { DeletionBlocker, DeletionCheck } from '../contract/accounts';
import { ApiError } from '../contract/errors';
import type { FinanceSummary } from '../contract/finance';
import { hasOpenWithdrawal, isBelowMinimumWithdrawal } from './withdrawals';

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
