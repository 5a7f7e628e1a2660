import { useIsMirrorComplete } from '@/hooks/queries/mirrorQueries';
import { useProductsById } from '@/hooks/queries/products';
import type { OrderDetail } from '@midmak/domain/contract/orders';
import { findShortages, type Shortage } from '@midmak/domain/rules/orders';

/** What a new order lacks, by the phone's own copy of the stock. */
export function useShortages(order: OrderDetail | null | undefined): Shortage[] {
  const items = order?.status === 'new' ? order.items : [];
  const products = useProductsById(items.map((item) => item.productId)).data;
  return useIsMirrorComplete() && products ? findShortages(items, products) : [];
}
