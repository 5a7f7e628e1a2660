import { useNavigation } from '@react-navigation/native';
import { useMarkNotificationsRead } from '@/hooks/queries/notifications';
import type { Notification, NotificationKind } from '@midmak/domain/contract/notifications';

/** Returns a function that opens a notification's record and marks the notification as read. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const markRead = useMarkNotificationsRead();
  const openRecord: Record<NotificationKind, (recordId: string) => void> = {
    new_order: (orderId) => navigation.navigate('OrderDetail', { orderId }),
    order_cancelled: (orderId) => navigation.navigate('OrderDetail', { orderId }),
    low_stock: (productId) => navigation.navigate('ProductStock', { productId }),
    review: (reviewId) => navigation.navigate('ReviewDetail', { reviewId }),
    ticket_reply: (ticketId) => navigation.navigate('TicketThread', { ticketId }),
    withdrawal_result: () => navigation.navigate('Withdrawals'),
  };

  return ({ id, content, isRead }) => {
    openRecord[content.kind](content.recordId);
    // Offline it stays unread, which is no reason to interrupt her.
    if (!isRead) markRead({ id }).catch(() => undefined);
  };
}
