import { useQueryClient } from '@tanstack/react-query';
import { useIsOnline } from '@/context/RuntimeContext';
import { useSession } from '@/context/SessionContext';
import { countOpenOrders, findOpenOrder, listOpenOrders } from '@/services/offline/mirrorReads';
import type { Order, OrderDetail, OrderFilter, OrderStatus } from '@midmak/domain/contract/orders';
import { isOpenStatus } from '@midmak/domain/rules/orders';
import { useMirrorList, useMirrorQuery } from './mirrorQueries';
import type { PagedResource, Resource } from './resource';
import { getServerKey, useServerList, useServerQuery, useServerWrite, type Write } from './serverQueries';

/** The mirror holds the open orders. It also answers a search while offline. */
export function useOrders(filter: OrderFilter): PagedResource<Order> {
  const isOnline = useIsOnline();
  const isMirrored = filter.status ? isOpenStatus(filter.status) : !isOnline && Boolean(filter.q);
  const mirrored = useMirrorList<Order>(['orders', 'list', filter], (sql, cursor) =>
    listOpenOrders(sql, filter, cursor),
  );
  const fetched = useServerList('orders', 'listOrders', filter, !isMirrored);
  return isMirrored ? mirrored : fetched;
}

export function useOpenOrderCounts(): Partial<Record<OrderStatus, number>> {
  return useMirrorQuery(['orders', 'counts'], countOpenOrders).data ?? {};
}

/** Undefined while loading, and null if the mirror has no such order, also during the first sync. */
export function useOpenOrder(id: string): OrderDetail | null | undefined {
  return useMirrorQuery(['orders', 'byId', id], async (sql) => ({ order: await findOpenOrder(sql, id) })).data
    ?.order;
}

/** The newer of the mirror's copy and the last response. */
export function useOrder(id: string): Resource<OrderDetail> {
  const { sync } = useSession();
  const openOrder = useOpenOrder(id);
  const fetched = useServerQuery('orders', 'getOrder', { id }, openOrder === null);
  return openOrder && openOrder.revision >= (fetched.data?.revision ?? 0)
    ? { data: openOrder, error: null, refresh: sync.retryNow }
    : fetched;
}

export function useOrderWrite<Name extends 'transitionOrder' | 'moveOrderItem'>(name: Name): Write<Name> {
  const queryClient = useQueryClient();
  return useServerWrite(name, ['orders', 'home', 'finance'], (order: OrderDetail) =>
    queryClient.setQueryData(getServerKey('orders', 'getOrder', { id: order.id }), order),
  );
}
