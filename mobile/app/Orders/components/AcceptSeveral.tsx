import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { MenuRow } from '@/components/MenuRow';
import { Sheet } from '@/components/overlays/Sheet';
import { OfflineReason } from '@/components/screen/OfflineReason';
import { SelectionSummary } from '@/components/Selection';
import { useIsOnline } from '@/context/RuntimeContext';
import { useMarkRecordViewed } from '@/hooks/queries/notifications';
import { useOrderWrite } from '@/hooks/queries/orders';
import { useAction } from '@/hooks/useAction';
import { isRejection } from '@/services/api/errors';
import { describeError } from '@/services/errorText';
import { formatOrderNumber } from '@/services/format';
import type { Order } from '@midmak/domain/contract/orders';

interface AcceptResult {
  order: Order;
  /** Null for an order that was accepted. */
  error: unknown;
}

function ResultRow({ order, error, onPress }: AcceptResult & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  useMarkRecordViewed(order.id);
  return (
    <MenuRow
      icon={error ? 'close' : 'checkmark'}
      tone={error ? 'red' : 'green'}
      title={t('orders.titleWithNumber', { number: formatOrderNumber(order.number) })}
      detail={error ? describeError(t, error) : t('orders.status.accepted')}
      onPress={onPress}
    />
  );
}

interface AcceptSeveralProps {
  /** Newest first. */
  orders: Order[];
  selectedIds: ReadonlySet<string>;
  onSelect: (ids: ReadonlySet<string> | null) => void;
}

export function AcceptSeveral({ orders, selectedIds, onSelect }: AcceptSeveralProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const transitionOrder = useOrderWrite('transitionOrder');
  const [results, setResults] = useState<AcceptResult[]>([]);
  const selectedOrders = orders.filter((order) => selectedIds.has(order.id));
  const isAllSelected = orders.length > 0 && selectedOrders.length === orders.length;
  const endSelection = (): void => onSelect(null);

  // Oldest first, so that scarce stock goes to the buyer who ordered first. Retry resumes with the same queue.
  const acceptance = useAction(async (queue: Order[]) => {
    for (const order of [...queue]) {
      const error = await transitionOrder({ id: order.id, expectedFrom: 'new', to: 'accepted' }).then(
        () => null,
        (failure: unknown) => failure,
      );
      if (error && !isRejection(error)) throw error;
      queue.shift();
      setResults((current) => [...current, { order, error }]);
    }
  });

  function openOrder(orderId: string): void {
    endSelection();
    navigation.navigate('OrderDetail', { orderId });
  }

  return (
    <>
      <SelectionSummary
        count={selectedOrders.length}
        isAllSelected={isAllSelected}
        onToggleAll={() => onSelect(new Set(isAllSelected ? [] : orders.map((order) => order.id)))}
      />
      <OfflineReason />
      <Button
        icon="checkmark-done"
        label={t('orders.acceptSelected')}
        disabled={!isOnline || selectedOrders.length === 0}
        isPending={acceptance.isPending}
        onPress={() => acceptance.run([...selectedOrders].reverse())}
      />
      {results.length > 0 && (
        <Sheet
          title={t('orders.acceptResults')}
          onClose={endSelection}
          footer={<Button label={t('common.done')} isPending={acceptance.isPending} onPress={endSelection} />}
        >
          <Column>
            {results.map(({ order, error }) => (
              <ResultRow key={order.id} order={order} error={error} onPress={() => openOrder(order.id)} />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
