import type { DailySales, SalesReport, SalesTotal } from '../contract/sales';
import { isPositive, prorateMoney, subtractMoney, sumMoney, ZERO_MONEY } from './money';
import { addDays, listDates } from './time';

/** The first date of a period of `dayCount` days that ends today. */
export function getFirstDate(today: string, dayCount: number): string {
  return addDays(today, 1 - dayCount);
}

function sumSales(days: readonly DailySales[]): SalesTotal {
  return {
    amount: sumMoney(days.map((day) => day.amount)),
    orderCount: days.reduce((sum, day) => sum + day.orderCount, 0),
  };
}

/** `sales` holds the days with deliveries in the period and in the one before it. */
export function compareSalesPeriods(
  today: string,
  dayCount: number,
  sales: readonly DailySales[],
): Pick<SalesReport, 'current' | 'previous' | 'daily'> {
  const salesByDate = new Map(sales.map((day) => [day.date, day]));
  const days = listDates(getFirstDate(today, 2 * dayCount), 2 * dayCount).map(
    (date) => salesByDate.get(date) ?? { date, amount: ZERO_MONEY, orderCount: 0 },
  );
  const daily = days.slice(dayCount);
  return { current: sumSales(daily), previous: sumSales(days.slice(0, dayCount)), daily };
}

/** The change in whole percent, or null when the previous period had no sales. */
export function getPercentChange(current: string, previous: string): number | null {
  if (!isPositive(previous)) return null;
  const percent = Math.round(Number(prorateMoney('100', subtractMoney(current, previous), previous)));
  // A small fall rounds to -0, which number formatters print with its sign.
  return percent === 0 ? 0 : percent;
}

export function getDaysOfStock(availableQuantity: number, soldQuantity: number, dayCount: number): number {
  return Math.floor((availableQuantity * dayCount) / soldQuantity);
}
