import type { Notification, NotificationContent, NotificationKind } from '../contract/notifications';
import type { Withdrawal } from '../contract/withdrawals';
import { hasTurnedLow, type ProductChange } from './products';
import { OPEN_WITHDRAWAL_STATUSES } from './withdrawals';

/** A sheet may lower thousands of lines at once. Home's tile counts them all. */
const MAX_LOW_STOCK_NOTIFICATIONS = 20;

export function describeLowStock(changes: readonly ProductChange[]): NotificationContent[] {
  return changes
    .filter(hasTurnedLow)
    .slice(0, MAX_LOW_STOCK_NOTIFICATIONS)
    .map(({ after: { id, nameAr, nameEn } }) => ({ kind: 'low_stock', recordId: id, nameAr, nameEn }));
}

/** A withdrawal that is still open has no result. */
export function describeWithdrawalResult({ id, amount, status }: Withdrawal): NotificationContent[] {
  if (OPEN_WITHDRAWAL_STATUSES.includes(status)) return [];
  return [{ kind: 'withdrawal_result', recordId: id, amount, isPaid: status === 'paid' }];
}

/** Leaves out the kinds that the seller has switched off. */
export function planNotifications(
  contents: readonly NotificationContent[],
  mutedKinds: readonly NotificationKind[],
  now: string,
  createId: () => string,
): Notification[] {
  return contents
    .filter((content) => !mutedKinds.includes(content.kind))
    .map((content) => ({ id: createId(), content, isRead: false, createdAt: now }));
}
