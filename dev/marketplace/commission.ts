import type { OrderItem } from '@midmak/domain/contract/orders';
import { multiplyMoney, prorateMoney, sumMoney } from '@midmak/domain/rules/money';

export const COMMISSION_PERCENT = '5';

export function calculateCommission(items: readonly Pick<OrderItem, 'unitPrice' | 'qty'>[]): string {
  const subtotal = sumMoney(items.map(({ unitPrice, qty }) => multiplyMoney(unitPrice, qty)));
  return prorateMoney(subtotal, COMMISSION_PERCENT, '100');
}
