import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/form/SearchField';
import { IconDisc } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { OrderMenuRow } from '@/components/OrderMenuRow';
import { Sheet } from '@/components/overlays/Sheet';
import { NoResults } from '@/components/states/EmptyState';
import { Placeholder } from '@/components/states/Placeholder';
import { useOrder, useOrders } from '@/hooks/queries/orders';
import { formatOrderNumber } from '@/services/format';

function OrderSearchSheet({
  onSelect,
  onClose,
}: {
  onSelect: (orderId: string) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const orders = useOrders({ q: query || undefined });

  return (
    <Sheet title={t('support.linkOrder')} onClose={onClose}>
      <SearchField label={t('orders.search')} onSearch={setQuery} />
      {!orders.data && <Placeholder resource={orders} />}
      {orders.data?.length === 0 && <NoResults />}
      <Column>
        {orders.data?.map((order) => (
          <OrderMenuRow key={order.id} order={order} onPress={() => onSelect(order.id)} />
        ))}
      </Column>
    </Sheet>
  );
}

function LinkedOrder({ orderId, onRemove }: { orderId: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const order = useOrder(orderId).data;
  return (
    <Row gap={12}>
      <IconDisc name="receipt-outline" />
      <AppText grow variant="label">
        {t('orders.titleWithNumber', { number: order ? formatOrderNumber(order.number) : '' })}
      </AppText>
      <IconButton variant="muted" icon="close" label={t('support.unlinkOrder')} onPress={onRemove} />
    </Row>
  );
}

export function OrderLinkField({
  orderId,
  onChange,
}: {
  orderId: string | null | undefined;
  onChange: (orderId: string | null) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);

  function selectOrder(selectedId: string): void {
    setIsSearching(false);
    onChange(selectedId);
  }

  if (orderId) return <LinkedOrder orderId={orderId} onRemove={() => onChange(null)} />;
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="link-outline"
        label={t('support.linkOrder')}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && <OrderSearchSheet onSelect={selectOrder} onClose={() => setIsSearching(false)} />}
    </>
  );
}
