import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import { formatOrderNumber, isolateText } from '@/services/format';
import type { Order } from '@midmak/domain/contract/orders';
import { MenuRow } from './MenuRow';

export function OrderMenuRow({ order, onPress }: { order: Order; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <MenuRow
      icon="receipt-outline"
      title={t('orders.titleWithNumber', { number: formatOrderNumber(order.number) })}
      detail={`${formatMoney(order.total)} · ${isolateText(order.buyerName)}`}
      onPress={onPress}
    />
  );
}
