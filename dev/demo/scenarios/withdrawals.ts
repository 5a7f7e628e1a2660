import type { SeedContext } from '../seedContext';
import type { Scenario } from '../timeline';

/** The IBAN registry's example for Saudi Arabia. */
const IBAN = 'SA0380000000608010167519';

/** Oldest first. */
const WITHDRAWALS = [
  { daysAgo: 40 },
  { daysAgo: 26, rejectionReason: 'يلزم خطاب تأكيد الآيبان لتحويل هذا المبلغ' },
  { daysAgo: 22 },
  { daysAgo: 8 },
];

function roundDownToThousands(amount: string): string {
  return amount.replace(/\d{3}\.\d{2}$/, '000.00');
}

export async function* simulateWithdrawals(
  { seller, platform, getPastTime }: SeedContext,
  holder: string,
): Scenario {
  await seller.callRoute('saveBankAccount', { holder, iban: IBAN });

  for (const { daysAgo, rejectionReason } of WITHDRAWALS) {
    yield getPastTime(daysAgo, 9.2);
    const { withdrawable } = await seller.callRoute('getFinanceSummary', {});
    const amount = roundDownToThousands(withdrawable);
    const { id } = await seller.callRoute('requestWithdrawal', { amount, iban: IBAN });

    yield getPastTime(daysAgo, 13);
    await platform.callRoute('transitionWithdrawal', { id, expectedFrom: 'requested', to: 'processing' });

    yield getPastTime(daysAgo - 1, 10.4);
    const to = rejectionReason ? 'rejected' : 'paid';
    await platform.callRoute('transitionWithdrawal', {
      id,
      expectedFrom: 'processing',
      to,
      reason: rejectionReason,
    });
  }
}
