import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import { OrderMenuRow } from '@/components/OrderMenuRow';
import { useOrders } from '@/hooks/queries/orders';

const SHOWN_ORDER_COUNT = 3;

/** The newest orders that wait for her answer. It renders nothing when there are none. */
export function WaitingOrders(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const orders = useOrders({ status: 'new' }).data;
  if (!orders?.length) return null;

  return (
    <Section icon="time" title={t('home.waitingOrders')} gap={0}>
      {orders.slice(0, SHOWN_ORDER_COUNT).map((order) => (
        <OrderMenuRow
          key={order.id}
          order={order}
          onPress={() => navigate('OrderDetail', { orderId: order.id })}
        />
      ))}
    </Section>
  );
}
