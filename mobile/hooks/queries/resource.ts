import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@midmak/domain/contract/route';

/** What a screen needs of a query, whether it reads the server or the mirror. */
export interface Resource<Data> {
  /** Undefined until there is something to show. */
  data: Data | undefined;
  error: unknown;
  refresh: () => Promise<unknown>;
}

export interface PagedResource<Item> extends Resource<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

export const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

/** A row that changed its position between two requests is kept once. */
export function flattenPages<Item extends { id: string }>(data: InfiniteData<Page<Item>>): Item[] {
  const items = data.pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function getPaging(
  query: UseInfiniteQueryResult<unknown>,
): Pick<PagedResource<unknown>, 'hasMore' | 'isLoadingMore' | 'loadMore'> {
  return {
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    async loadMore() {
      if (!query.hasNextPage || query.isFetchingNextPage) return;
      // Fetching the next page would cancel a refetch, and leave the earlier pages stale.
      if (query.isFetching) await query.refetch({ cancelRefetch: false });
      await query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
