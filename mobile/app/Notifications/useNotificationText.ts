import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { formatOrderNumber } from '@/services/format';
import type { NotificationContent, NotificationKind } from '@midmak/domain/contract/notifications';

export const KIND_ICONS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  new_order: { icon: 'receipt-outline', tone: 'blue' },
  order_cancelled: { icon: 'close-circle-outline', tone: 'grey' },
  low_stock: { icon: 'trending-down-outline', tone: 'amber' },
  review: { icon: 'star-outline', tone: 'amber' },
  ticket_reply: { icon: 'headset-outline', tone: 'violet' },
  withdrawal_result: { icon: 'cash-outline', tone: 'green' },
};

export function getNotificationTone(content: NotificationContent): Tone {
  return content.kind === 'withdrawal_result' && !content.isPaid ? 'red' : KIND_ICONS[content.kind].tone;
}

/** Returns a function that words a notification in the app's language. */
export function useNotificationText(): (content: NotificationContent) => { title: string; message: string } {
  const { t } = useTranslation();
  const { formatMoney, getProductName } = useFormatter();

  return (content) => {
    switch (content.kind) {
      case 'new_order':
        return {
          title: t('notifications.newOrder', { number: formatOrderNumber(content.orderNumber) }),
          message: formatMoney(content.amount),
        };
      case 'order_cancelled':
        return {
          title: t('notifications.orderCancelled', { number: formatOrderNumber(content.orderNumber) }),
          message: content.reason,
        };
      case 'low_stock':
        return { title: t('notifications.lowStock'), message: getProductName(content) };
      case 'review':
        return {
          title: t('notifications.review', { rating: content.stars }),
          message: getProductName(content),
        };
      case 'ticket_reply':
        return { title: t('notifications.ticketReply'), message: content.subject };
      case 'withdrawal_result':
        return {
          title: t(content.isPaid ? 'notifications.withdrawalPaid' : 'notifications.withdrawalRejected'),
          message: formatMoney(content.amount),
        };
    }
  };
}
