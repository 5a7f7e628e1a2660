import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Panel, SectionCard } from '@/components/Card';
import { Icon, IconDisc, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { isolateLtr } from '@/services/format';
import type { Order } from '@midmak/domain/contract/orders';
import { normalizeDigits } from '@midmak/domain/rules/text';
import { OrderAge } from './OrderAge';
import { OrderStatusBadge } from './OrderStatusBadge';

function Detail({ icon, label, text }: { icon: IconName; label: string; text: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={16} color="secondary" />
      <Column grow>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <AppText direction="auto" selectable>
          {text}
        </AppText>
      </Column>
    </Row>
  );
}

export function BuyerSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  // Only digits and a plus sign reach the dialler, whatever else the buyer typed.
  const phoneNumber = normalizeDigits(order.buyerPhone ?? '').replace(/[^\d+]/g, '');
  const call = useAction(() => openURL(`tel:${phoneNumber}`));

  return (
    <SectionCard gap={12} testID="order-summary">
      <Row wrap justify="space-between">
        <OrderStatusBadge status={order.status} />
        {order.status === 'new' ? (
          <OrderAge createdAt={order.createdAt} />
        ) : (
          <AppText variant="caption" color="secondary">
            {formatDateTime(order.createdAt)}
          </AppText>
        )}
      </Row>
      <Row gap={12}>
        <IconDisc name="person" size={44} />
        <Column grow>
          <AppText variant="subtitle" direction="auto">
            {order.buyerName}
          </AppText>
          <AppText variant="caption" color="secondary" direction="auto">
            {order.buyerCity}
          </AppText>
        </Column>
      </Row>
      <Panel>
        <Detail icon="location-outline" label={t('orders.address')} text={order.addressText} />
        {order.note ? (
          <Detail icon="chatbox-ellipses-outline" label={t('orders.buyerNote')} text={order.note} />
        ) : null}
      </Panel>
      {phoneNumber !== '' && (
        <Button
          compact
          variant="secondary"
          icon="call"
          label={t('orders.call', { number: isolateLtr(phoneNumber) })}
          onPress={call.run}
        />
      )}
    </SectionCard>
  );
}
