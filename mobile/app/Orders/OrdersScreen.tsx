import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/ChipRow';
import { SearchField } from '@/components/form/SearchField';
import { PagedList } from '@/components/screen/PagedList';
import { RefreshButton } from '@/components/screen/Refresh';
import { Screen } from '@/components/screen/Screen';
import { EmptyState, NoResults } from '@/components/states/EmptyState';
import { useOpenOrderCounts, useOrders } from '@/hooks/queries/orders';
import { useSelection } from '@/hooks/useSelection';
import { ORDER_STATUSES, type OrderStatus } from '@midmak/domain/contract/orders';
import type { TabProps } from '../navigation/routes';
import { AcceptSeveral } from './components/AcceptSeveral';
import { OrderRow } from './components/OrderRow';

export function OrdersScreen({ route, navigation }: TabProps<'Orders'>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const status = route.params?.status;
  const orders = useOrders({ status, q: query || undefined });
  const counts = useOpenOrderCounts();
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  const selection = status === 'new' ? selectedIds : null;
  // The previous tab's rows stay until the new orders load, and must not be selectable.
  const shownOrders = selection ? orders.data?.filter((order) => order.status === 'new') : orders.data;
  const openOrder = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );

  // "Select all" must include the oldest orders, which are on the last page.
  useEffect(() => {
    if (selection && orders.hasMore && !orders.error) orders.loadMore();
  });

  function showStatus(nextStatus: OrderStatus | undefined, nextSelection: Set<string> | null = null): void {
    navigation.setParams({ status: nextStatus });
    setSelectedIds(nextSelection);
  }

  return (
    <Screen
      isTab
      title={t('tabs.Orders')}
      subtitle={counts.new ? t('orders.waitingCount', { count: counts.new }) : t('orders.subtitle')}
      actions={
        selection ? (
          <Button compact variant="text" label={t('common.done')} onPress={() => setSelectedIds(null)} />
        ) : (
          <>
            {(counts.new ?? 0) > 1 && (
              <Button
                compact
                variant="text"
                label={t('orders.acceptSeveral')}
                onPress={() => showStatus('new', new Set())}
              />
            )}
            <RefreshButton onRefresh={orders.refresh} />
          </>
        )
      }
      toolbar={
        <>
          <SearchField label={t('orders.search')} onSearch={setQuery} />
          <ChipRow>
            <Chip label={t('common.all')} isSelected={!status} onPress={() => showStatus(undefined)} />
            {ORDER_STATUSES.map((value) => (
              <Chip
                key={value}
                label={t(`orders.status.${value}`) + (counts[value] ? ` (${counts[value]})` : '')}
                isSelected={status === value}
                onPress={() => showStatus(value)}
              />
            ))}
          </ChipRow>
        </>
      }
      footer={
        selection && (
          <AcceptSeveral orders={shownOrders ?? []} selectedIds={selection} onSelect={setSelectedIds} />
        )
      }
    >
      <PagedList
        resource={{ ...orders, data: shownOrders }}
        scrollResetKey={`${status} ${query}`}
        renderItem={(order) => (
          <OrderRow
            order={order}
            isSelected={selection?.has(order.id)}
            onPress={selection ? toggleId : openOrder}
          />
        )}
        empty={
          query ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title={t(status ? 'orders.emptyStatusTitle' : 'orders.emptyTitle')}
              message={t('orders.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
