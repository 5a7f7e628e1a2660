import type { RequestInput } from '@midmak/domain/contract/routes';
import type { StockMovement } from '@midmak/domain/contract/stock';
import type { PagedResource } from './resource';
import { useServerList, useServerWrite, type Write } from './serverQueries';

export function useStockMovements(filter: RequestInput<'listStockMovements'>): PagedResource<StockMovement> {
  return useServerList('catalogue', 'listStockMovements', filter);
}

export function useTransferStock(): Write<'transferStock'> {
  return useServerWrite('transferStock', ['catalogue']);
}
