import type { ErrorCode } from '../contract/errorCodes';
import { ApiError, createFieldError } from '../contract/errors';
import type { FinanceSummary } from '../contract/finance';
import type {
  BankAccount,
  Withdrawal,
  WithdrawalStatus,
  WithdrawalTransition,
} from '../contract/withdrawals';
import type { NewLedgerEntry } from './ledger';
import { isGreaterThan, isNegative, isPositive, negateMoney } from './money';

export const MINIMUM_WITHDRAWAL = '100.00';
export const OPEN_WITHDRAWAL_STATUSES: readonly WithdrawalStatus[] = ['requested', 'processing'];

const NEXT_STATUSES: Record<WithdrawalStatus, readonly WithdrawalStatus[]> = {
  requested: ['processing', 'rejected'],
  processing: ['paid', 'rejected'],
  paid: [],
  rejected: [],
};

export type WithdrawalBlocker = Extract<
  ErrorCode,
  'withdrawal_open' | 'iban_required' | 'below_minimum_withdrawal'
>;

export function hasOpenWithdrawal(summary: FinanceSummary): boolean {
  return isPositive(summary.inWithdrawal);
}

export function isBelowMinimumWithdrawal(amount: string): boolean {
  return isGreaterThan(MINIMUM_WITHDRAWAL, amount);
}

/** Why no amount at all can be requested now, or null. */
export function findWithdrawalBlocker(
  summary: FinanceSummary,
  bankAccount: BankAccount | null,
): WithdrawalBlocker | null {
  if (hasOpenWithdrawal(summary)) return 'withdrawal_open';
  if (!bankAccount) return 'iban_required';
  return isBelowMinimumWithdrawal(summary.withdrawable) ? 'below_minimum_withdrawal' : null;
}

export function planWithdrawalRequest(
  summary: FinanceSummary,
  bankAccount: BankAccount | null,
  { amount, iban }: Pick<Withdrawal, 'amount' | 'iban'>,
): Pick<Withdrawal, 'amount' | 'iban' | 'holder' | 'status'> {
  if (hasOpenWithdrawal(summary)) throw new ApiError('withdrawal_open');
  if (!bankAccount) throw createFieldError('iban', 'iban_required');
  if (isBelowMinimumWithdrawal(amount)) throw createFieldError('amount', 'below_minimum_withdrawal');
  if (isGreaterThan(amount, summary.withdrawable)) throw createFieldError('amount', 'exceeds_withdrawable');
  if (iban !== bankAccount.iban) throw createFieldError('iban', 'iban_mismatch');
  return { amount, iban, holder: bankAccount.holder, status: 'requested' };
}

/** Returns the ledger entries of the transition: the debit when it pays, else none. */
export function planWithdrawalTransition(
  withdrawal: Withdrawal,
  summary: FinanceSummary,
  command: WithdrawalTransition,
): NewLedgerEntry[] {
  if (withdrawal.status !== command.expectedFrom)
    throw new ApiError('withdrawal_changed', { current: withdrawal });
  if (!NEXT_STATUSES[withdrawal.status].includes(command.to))
    throw createFieldError('to', 'invalid_transition');
  if (command.to === 'rejected' && !command.reason) throw createFieldError('reason', 'reason_required');
  if (command.to === 'processing' && isNegative(summary.withdrawable))
    throw new ApiError('withdrawable_negative');
  if (command.to !== 'paid') return [];
  return [
    {
      type: 'withdrawal',
      amount: negateMoney(withdrawal.amount),
      withdrawalId: withdrawal.id,
      availableAt: withdrawal.createdAt,
    },
  ];
}
