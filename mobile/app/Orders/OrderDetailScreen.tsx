import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { RefreshButton } from '@/components/screen/Refresh';
import { PlaceholderScreen, Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useStore } from '@/context/SessionContext';
import { useMarkRecordViewed } from '@/hooks/queries/notifications';
import { useOrder } from '@/hooks/queries/orders';
import { useAction } from '@/hooks/useAction';
import { useDraftValue } from '@/hooks/useDrafts';
import { useFormatter } from '@/hooks/useFormatter';
import { printDocument, shareDocument } from '@/services/device/documents';
import { formatOrderNumber } from '@/services/format';
import type { OrderDetail } from '@midmak/domain/contract/orders';
import { isOpenStatus } from '@midmak/domain/rules/orders';
import type { ScreenProps } from '../navigation/routes';
import { BuyerSection } from './components/BuyerSection';
import { ItemsSection } from './components/ItemsSection';
import { OrderActions } from './components/OrderActions';
import { ProofPicker, SavedProof } from './components/ProofSection';
import { Timeline } from './components/Timeline';
import { TotalsSection } from './components/TotalsSection';
import { renderDeliveryNote } from './deliveryNote';
import { useShortages } from './useShortages';

function OtherActions({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const print = useAction(() => printDocument(renderDeliveryNote(store, order)));
  const share = useAction(() =>
    shareDocument(renderDeliveryNote(store, order), `delivery-note-${order.number}`),
  );
  const hasDelivery = order.status !== 'rejected' && order.status !== 'cancelled';

  return (
    <SectionCard gap={0}>
      {hasDelivery && <MenuRow icon="print-outline" title={t('orders.printNote')} onPress={print.run} />}
      {hasDelivery && <MenuRow icon="share-outline" title={t('orders.shareNote')} onPress={share.run} />}
      <MenuRow
        icon="headset-outline"
        tone="violet"
        title={t('orders.contactSupport')}
        onPress={() => navigation.navigate('NewTicket', { orderId: order.id })}
      />
    </SectionCard>
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const resource = useOrder(route.params.orderId);
  useMarkRecordViewed(route.params.orderId);
  const order = resource.data;
  const shortages = useShortages(order);
  const [proofFileId, setProofFileId] = useDraftValue<string>(`proof:${route.params.orderId}`);
  if (!order) return <PlaceholderScreen title={t('orders.detailTitle')} resource={resource} />;

  return (
    <Screen
      title={t('orders.titleWithNumber', { number: formatOrderNumber(order.number) })}
      subtitle={`${t('orders.itemCount', { count: order.itemCount })} · ${formatMoney(order.total)}`}
      actions={<RefreshButton onRefresh={resource.refresh} />}
      footer={
        isOpenStatus(order.status) && (
          <OrderActions
            order={order}
            proofFileId={proofFileId}
            onAdvanced={() => setProofFileId(undefined)}
          />
        )
      }
    >
      <ScrollBody onRefresh={resource.refresh}>
        <BuyerSection order={order} />
        {shortages.length > 0 && <Notice tone="amber" message={t('orders.shortageHint')} />}
        {order.status === 'shipped' && <ProofPicker fileId={proofFileId} onChange={setProofFileId} />}
        <ItemsSection order={order} shortages={shortages} />
        <TotalsSection order={order} />
        <Timeline order={order} />
        {order.proofUploadId && <SavedProof uploadId={order.proofUploadId} />}
        <OtherActions order={order} />
      </ScrollBody>
    </Screen>
  );
}
