import type { FinanceSummary, LedgerEntry, LedgerType, Statement } from '@midmak/domain/contract/finance';
import type { RouteOutput } from '@midmak/domain/contract/routes';
import type { SalesPeriod, SalesReport } from '@midmak/domain/contract/sales';
import type { PagedResource, Resource } from './resource';
import { useServerList, useServerQuery } from './serverQueries';

export function useFinanceSummary(): Resource<FinanceSummary> {
  return useServerQuery('finance', 'getFinanceSummary', {});
}

export function useUpcomingReleases(): Resource<RouteOutput<'listUpcomingReleases'>> {
  return useServerQuery('finance', 'listUpcomingReleases', {});
}

export function useLedger(type?: LedgerType): PagedResource<LedgerEntry> {
  return useServerList('finance', 'listLedgerEntries', { type });
}

export function useStatement(month: string): Resource<Statement> {
  return useServerQuery('finance', 'getStatement', { month });
}

export function useSalesReport(days: SalesPeriod): Resource<SalesReport> {
  return useServerQuery('finance', 'getSalesReport', { days });
}
