import fc from 'fast-check';
import { createSaleEntries, getNetAmount, planRefund, summarizeFinance } from '../ledger';
import { multiplyMoney, prorateMoney, sumMoney } from '../money';
import { assertProperty, formatCents } from './helpers';

const MAX_CENTS = 10n ** 14n - 1n;
const signedCents = fc.bigInt(-MAX_CENTS, MAX_CENTS);
const positiveCents = fc.bigInt(1n, MAX_CENTS);
const sumCents = (values) => values.reduce((sum, value) => sum + value, 0n);

test('sums equal integer arithmetic on cents', () => {
  assertProperty(fc.array(signedCents), (values) => {
    expect(sumMoney(values.map(formatCents))).toBe(formatCents(sumCents(values)));
  });
});

test('products equal integer arithmetic on cents', () => {
  assertProperty(positiveCents, fc.nat(1_000_000), (cents, quantity) => {
    expect(multiplyMoney(formatCents(cents), quantity)).toBe(formatCents(cents * BigInt(quantity)));
  });
});

test('a share rounds half up', () => {
  expect(prorateMoney('0.05', '1', '2')).toBe('0.03');
});

test('a JavaScript number is refused as an amount', () => {
  expect(() => sumMoney([0.1])).toThrow('Invalid value');
});

test('pending dues are the balance less withdrawable, and not below 0', () => {
  assertProperty(signedCents, signedCents, positiveCents, (balance, onHold, inWithdrawal) => {
    const withdrawable = balance - onHold - inWithdrawal;
    const summary = summarizeFinance({
      balance: formatCents(balance),
      onHold: formatCents(onHold),
      inWithdrawal: formatCents(inWithdrawal),
    });

    expect(summary.withdrawable).toBe(formatCents(withdrawable));
    expect(summary.pendingDues).toBe(formatCents(balance > withdrawable ? balance - withdrawable : 0n));
  });
});

test("an order's entries add up to its net amount after each refund, and to 0 after the last", () => {
  const deliveredAt = '2027-01-01T10:00:00.000Z';

  assertProperty(
    fc.array(fc.bigInt(1n, 100_000n), { minLength: 1 }),
    fc.bigInt(0n, 100n),
    (refunds, percent) => {
      const total = sumCents(refunds);
      const order = {
        id: 'order',
        total: formatCents(total),
        commission: formatCents((total * percent) / 100n),
        refundedAmount: '0.00',
        deliveredAt,
      };
      const entries = createSaleEntries(order, deliveredAt);

      for (const refund of refunds) {
        const plan = planRefund(order, formatCents(refund), deliveredAt);
        order.refundedAmount = plan.refundedAmount;
        entries.push(...plan.ledgerEntries);
        expect(sumMoney(entries.map((entry) => entry.amount))).toBe(getNetAmount(order));
      }
      expect(getNetAmount(order)).toBe('0.00');
    },
  );
});
