import { findWithdrawalBlocker, planWithdrawalRequest, planWithdrawalTransition } from '../withdrawals';
import { captureError } from './helpers';

const STATUSES = ['requested', 'processing', 'paid', 'rejected'];
const account = { holder: 'مؤسسة', iban: 'saved' };

test.each([
  ['withdrawal_open', '100.00', null, '60.00'],
  ['iban_required', '0.00', null, '60.00'],
  ['below_minimum_withdrawal', '0.00', account, '60.00'],
  ['exceeds_withdrawable', '0.00', account, '100.00'],
])('%s is reported before the later refusals', (code, inWithdrawal, bankAccount, amount) => {
  const summary = { withdrawable: '50.00', inWithdrawal };

  expect(
    captureError(() => planWithdrawalRequest(summary, bankAccount, { amount, iban: 'other' })),
  ).toMatchObject({ code });
});

test('a request must name the saved IBAN', () => {
  const summary = { withdrawable: '300.00', inWithdrawal: '0.00' };

  expect(
    captureError(() => planWithdrawalRequest(summary, account, { amount: '100.00', iban: 'other' })),
  ).toMatchObject({ code: 'iban_mismatch' });
});

test.each([
  ['99.99', 'below_minimum_withdrawal'],
  ['100.00', null],
])('with %s withdrawable the blocker is %s', (withdrawable, expected) => {
  expect(findWithdrawalBlocker({ withdrawable, inWithdrawal: '0.00' }, account)).toBe(expected);
});

describe('transitions', () => {
  const captureTransitionError = (from, to, reason) =>
    captureError(() =>
      planWithdrawalTransition(
        { status: from, amount: '100.00' },
        { withdrawable: '0.00' },
        { expectedFrom: from, to, reason },
      ),
    );

  test.each([
    ['requested', ['processing', 'rejected']],
    ['processing', ['paid', 'rejected']],
    ['paid', []],
    ['rejected', []],
  ])('%s leads to %j', (from, expected) => {
    expect(STATUSES.filter((to) => !captureTransitionError(from, to, 'سبب'))).toEqual(expected);
  });

  test('rejecting needs a reason', () => {
    expect(captureTransitionError('requested', 'rejected', null)).toMatchObject({ code: 'reason_required' });
  });
});
