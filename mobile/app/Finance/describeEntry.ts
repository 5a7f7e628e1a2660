import type { TFunction } from 'i18next';
import { formatOrderNumber } from '@/services/format';
import type { LedgerEntry } from '@midmak/domain/contract/finance';

/** An adjustment that belongs to an order is commission that came back with a refund. */
export function describeEntry(t: TFunction, { type, orderNumber }: LedgerEntry): string {
  if (!orderNumber) return t(`finance.type.${type}`);
  return `${t(type === 'adjustment' ? 'finance.returnedCommission' : `finance.type.${type}`)} ${formatOrderNumber(orderNumber)}`;
}
