import { randomUUID } from 'node:crypto';
import { VALID_IBAN } from '../../support/factories';
import { formatCents, parseCents } from '../totals';
import { sendWrite } from '../transport';

const NEXT_STATUS = { requested: 'processing', processing: 'paid' };

export async function adjustBalance(run, seller, random) {
  const externalId = randomUUID();
  const cents = random.pickInteger(1, 50_000) * random.pickItem([1, 1, -1]);
  const input = { id: seller.store.id, externalId, amount: formatCents(cents), reason: externalId };
  if (!(await sendWrite(run, run.platform, 'createAdjustment', input))) return;
  run.expected.add(`ledger adjustment ${externalId}`, cents);
}

export async function requestWithdrawal(run, seller, random) {
  const cents = random.pickInteger(10_000, random.pickItem([30_000, 500_000]));
  const input = { amount: formatCents(cents), iban: VALID_IBAN };
  const withdrawal = await sendWrite(run, seller, 'requestWithdrawal', input, [
    'withdrawal_open',
    'exceeds_withdrawable',
  ]);
  if (!withdrawal) return;
  seller.withdrawals.push(withdrawal);
  run.expected.add(`withdrawal ${withdrawal.id}`, cents);
}

export async function settleWithdrawal(run, seller, random) {
  const withdrawal = seller.withdrawals.findLast(({ status }) => status in NEXT_STATUS);
  if (!withdrawal) return requestWithdrawal(run, seller, random);
  const to = random.pickInteger(1, 5) === 1 ? 'rejected' : NEXT_STATUS[withdrawal.status];
  const input = { id: withdrawal.id, expectedFrom: withdrawal.status, to, reason: 'سبب' };
  const allowedCodes = ['withdrawal_changed', 'withdrawable_negative'];
  if (!(await sendWrite(run, run.platform, 'transitionWithdrawal', input, allowedCodes))) return;
  withdrawal.status = to;
  if (to === 'paid') run.expected.add(`ledger withdrawal ${withdrawal.id}`, -parseCents(withdrawal.amount));
}
