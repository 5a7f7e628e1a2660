import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { SelectionMark } from '@/components/Selection';
import { useOpenOrder } from '@/hooks/queries/orders';
import { useFormatter } from '@/hooks/useFormatter';
import { formatOrderNumber, isolateText } from '@/services/format';
import type { Order } from '@midmak/domain/contract/orders';
import { useShortages } from '../useShortages';
import { OrderAge } from './OrderAge';
import { OrderStatusBadge } from './OrderStatusBadge';

interface OrderRowProps {
  order: Order;
  isSelected: boolean | undefined;
  onPress: (id: string) => void;
}

function ShortageBadge({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const shortages = useShortages(useOpenOrder(orderId));
  return shortages.length > 0 ? <Badge tone="red" label={t('orders.shortage')} /> : null;
}

export const OrderRow = memo(function OrderRow({ order, isSelected, onPress }: OrderRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const isNew = order.status === 'new';

  return (
    <Card testID="order-row" isSelected={isSelected} onPress={() => onPress(order.id)}>
      <Row gap={12}>
        <SelectionMark isSelected={isSelected} />
        <Column grow gap={4}>
          <Row wrap gap={4} justify="space-between">
            <AppText variant="subtitle">{formatOrderNumber(order.number)}</AppText>
            <Row wrap gap={4}>
              {isNew && <ShortageBadge orderId={order.id} />}
              <OrderStatusBadge status={order.status} />
            </Row>
          </Row>
          <Column>
            <AppText variant="label" direction="auto" numberOfLines={1}>
              {order.buyerName}
            </AppText>
            <AppText
              variant="caption"
              color="secondary"
              numberOfLines={1}
            >{`${t('orders.itemCount', { count: order.itemCount })} · ${isolateText(order.buyerCity)}`}</AppText>
          </Column>
          <Row wrap gap={4} justify="space-between">
            {isNew ? (
              <OrderAge createdAt={order.createdAt} />
            ) : (
              <AppText variant="caption" color="secondary">
                {formatDateTime(order.createdAt)}
              </AppText>
            )}
            <AppText variant="subtitle" color="accent">
              {formatMoney(order.total)}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
