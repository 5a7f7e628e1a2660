import fc from 'fast-check';
import { addHours } from '@midmak/domain/rules/time';
import {
  advanceWithdrawal,
  buildRefund,
  createFundedSeller,
  deliverSale,
  orderProduct,
  requestWithdrawal,
} from '../support/actions';
import { setUpServer } from '../support/backends';
import { adjustBalance, createSeller, createStockedProduct } from '../support/factories';

const server = setUpServer();

describe('statements', () => {
  test.each([
    ['SAR', '2026-12-31T21:30:00.000Z', '2027-01'],
    ['SAR', '2026-12-31T21:00:00.000Z', '2027-01'],
    ['SAR', '2026-12-31T20:59:59.999Z', '2026-12'],
    ['AED', '2026-12-31T20:00:00.000Z', '2027-01'],
  ])('a sale in %s delivered at %s belongs to %s', async (currency, deliveredAt, month) => {
    server.clock.freezeAt(deliveredAt);
    const seller = await createSeller(server, { currency });
    await deliverSale(seller, '500.00', '25.00');

    expect(await seller.callRoute('getStatement', { month })).toMatchObject({
      openingBalance: '0.00',
      closingBalance: '475.00',
      entries: [
        { type: 'sale', orderNumber: '1001' },
        { type: 'commission', orderNumber: '1001' },
      ],
    });
  });

  test("totals by type cover the month's entries alone", async () => {
    server.clock.freezeAt('2026-12-15T10:00:00.000Z');
    const seller = await createFundedSeller(server, '300.00');
    server.clock.advanceBy({ days: 30 });
    await server.platform.callRoute(
      'refundOrder',
      buildRefund(await deliverSale(seller, '500.00', '25.00'), '100'),
    );
    await advanceWithdrawal(server, await requestWithdrawal(seller, '200'), ['processing', 'paid']);
    server.clock.advanceBy({ days: 30 });
    await adjustBalance(seller, '7.00');

    expect(await seller.callRoute('getStatement', { month: '2027-01' })).toMatchObject({
      openingBalance: '300.00',
      closingBalance: '480.00',
      totals: [
        { type: 'sale', amount: '500.00' },
        { type: 'commission', amount: '-25.00' },
        { type: 'refund', amount: '-100.00' },
        { type: 'withdrawal', amount: '-200.00' },
        { type: 'adjustment', amount: '5.00' },
      ],
    });
  });

  test("each month's closing balance is the next one's opening, and the last is the balance", async () => {
    const months = ['2026-11', '2026-12', '2027-01', '2027-02'];
    const timeNearMonthStart = fc
      .tuple(fc.constantFrom(...months.slice(1)), fc.integer({ min: -6, max: 1 }))
      .map(([month, hours]) => addHours(month, hours));
    const amount = fc
      .integer({ min: -99_999, max: 99_999 })
      .filter((cents) => cents !== 0)
      .map((cents) => (cents / 100).toFixed(2));
    const entryList = fc.array(fc.record({ time: timeNearMonthStart, amount }), {
      minLength: 3,
      maxLength: 10,
    });

    const property = fc.asyncProperty(fc.constantFrom('SAR', 'AED'), entryList, async (currency, entries) => {
      server.clock.freezeAt('2026-11-29T00:00:00.000Z');
      const seller = await createSeller(server, { currency });
      for (const entry of entries.toSorted((first, second) => first.time.localeCompare(second.time))) {
        server.clock.freezeAt(entry.time);
        await adjustBalance(seller, entry.amount);
      }

      const { balance } = await seller.callRoute('getFinanceSummary');
      const statements = await Promise.all(
        months.map((month) => seller.callRoute('getStatement', { month })),
      );
      const openingBalances = statements.map((statement) => statement.openingBalance);
      const closingBalances = statements.map((statement) => statement.closingBalance);
      expect([...openingBalances, balance]).toEqual(['0.00', ...closingBalances]);
    });
    await fc.assert(property, { seed: 20_270_108, numRuns: 8 });
  });
});

describe('the sales report of 7 days', () => {
  let report;

  beforeAll(async () => {
    server.clock.freezeAt('2026-12-31T00:00:00.000Z');
    const seller = await createSeller(server);
    const cement = await createStockedProduct(seller, { nameAr: 'أسمنت', price: '10.00', quantity: 100 });
    const rebar = await createStockedProduct(seller, { nameAr: 'حديد', price: '1000.00', quantity: 100 });
    const deliveries = [
      ['2026-12-31T20:59:00.000Z', cement, 1],
      ['2026-12-31T21:00:00.000Z', cement, 2],
      ['2027-01-07T20:59:00.000Z', cement, 7],
      ['2027-01-07T21:00:00.000Z', cement, 30],
      ['2027-01-14T08:00:00.000Z', cement, 40],
      ['2027-01-14T09:00:00.000Z', rebar, 2],
    ];
    for (const [time, product, qty] of deliveries) {
      server.clock.freezeAt(time);
      await orderProduct(seller, product, qty, 'delivered');
    }
    await orderProduct(seller, rebar, 8, 'shipped');
    report = await seller.callRoute('getSalesReport', { days: '7' });
  });

  test('compares the delivered orders with the 7 days before', () => {
    expect(report).toMatchObject({
      current: { amount: '2700.00', orderCount: 3 },
      previous: { amount: '90.00', orderCount: 2 },
    });
  });

  test("has a row for each date in the store's time zone", () => {
    expect(report.daily[0].date).toBe('2027-01-08');
    expect(report.daily.map((day) => day.amount)).toEqual(['300.00', ...Array(5).fill('0.00'), '2400.00']);
  });

  test('ranks best sellers by amount', () => {
    expect(report.bestSellers).toMatchObject([
      { nameAr: 'حديد', soldQuantity: 2, amount: '2000.00' },
      { nameAr: 'أسمنت', soldQuantity: 70, amount: '700.00' },
    ]);
  });

  test('ranks what runs out soonest at the present rate', () => {
    expect(report.runningOut).toMatchObject([
      { nameAr: 'أسمنت', availableQuantity: 20, daysOfStock: 2 },
      { nameAr: 'حديد', availableQuantity: 90, daysOfStock: 315 },
    ]);
  });
});
