import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { useSelectedValue } from '@/context/useObservable';
import type { SqlExecutor } from '@/services/database/localDatabase';
import type { MirrorTable } from '@/services/offline/changeFeed';
import { MIRROR_KEY } from '@/services/offline/queryCache';
import type { Page } from '@midmak/domain/contract/route';
import { flattenPages, getPaging, PAGING_OPTIONS, type PagedResource, type Resource } from './resource';

type MirrorKey = readonly [MirrorTable, ...unknown[]];

/** Whether the first sync has finished. Until then, a missing row may simply not have arrived. */
export function useIsMirrorComplete(): boolean {
  return useSelectedValue(useSession().feed.state, (state) => Boolean(state?.syncedAt));
}

/** Reports an empty result of an incomplete mirror as loading, or as the error that stopped the sync. */
function useMirrorResource<Data>(data: Data | undefined, queryError: unknown): Resource<Data> {
  const { sync } = useSession();
  const isEmpty = Array.isArray(data) ? data.length === 0 : !data;
  const isWaiting = !useIsMirrorComplete() && isEmpty;
  const syncError = useSelectedValue(sync.lastError, (error) => (isWaiting ? error : null));
  return { data: isWaiting ? undefined : data, error: queryError ?? syncError, refresh: sync.retryNow };
}

export function useMirrorQuery<Data>(
  key: MirrorKey,
  read: (sql: SqlExecutor) => Promise<Data>,
): Resource<Data> {
  const { database } = useSession();
  const query = useQuery<Data>({ queryKey: [MIRROR_KEY, ...key], queryFn: () => read(database) });
  return useMirrorResource(query.data, query.error);
}

export function useMirrorList<Item extends { id: string }>(
  key: MirrorKey,
  readPage: (sql: SqlExecutor, cursor?: string) => Promise<Page<Item>>,
): PagedResource<Item> {
  const { database } = useSession();
  const query = useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [MIRROR_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
  });
  return { ...useMirrorResource(query.data, query.error), ...getPaging(query) };
}
