import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { useSelectedValue } from '@/context/useObservable';
import type { SqlExecutor } from '@/services/database/localDatabase';
import type { MirrorTable } from '@/services/offline/changeFeed';
import { MIRROR_KEY, type MirrorResult } from '@/services/offline/queryCache';
import type { Page } from '@midmak/domain/contract/route';
import { flattenPages, getPaging, PAGING_OPTIONS, type PagedResource, type Resource } from './resource';

type MirrorKey = readonly [MirrorTable, ...unknown[]];

function isFeedComplete(state: { syncedAt: string | null } | null): boolean {
  return Boolean(state?.syncedAt);
}

/** Whether the first sync has finished. Until then, a missing row may simply not have arrived. */
export function useIsMirrorComplete(): boolean {
  return useSelectedValue(useSession().feed.state, isFeedComplete);
}

/** Reports an empty result of an incomplete mirror as loading, or as the error that stopped the sync. */
function useMirrorResource<Data>(
  data: Data | undefined,
  queryError: unknown,
  isComplete: boolean,
): Resource<Data> {
  const { sync } = useSession();
  const isEmpty = Array.isArray(data) ? data.length === 0 : !data;
  const isWaiting = !isComplete && isEmpty;
  const syncError = useSelectedValue(sync.lastError, (error) => (isWaiting ? error : null));
  return { data: isWaiting ? undefined : data, error: queryError ?? syncError, refresh: sync.retryNow };
}

/** `knownValue` is shown until the first read has finished. */
export function useMirrorQuery<Data>(
  key: MirrorKey,
  read: (sql: SqlExecutor) => Promise<Data>,
  knownValue?: Data,
): Resource<Data> {
  const { database, feed } = useSession();
  const { data, error } = useQuery<MirrorResult<Data>>({
    queryKey: [MIRROR_KEY, ...key],
    // A result that was read during the first sync stays incomplete until it is read again.
    queryFn: async () => ({ isComplete: isFeedComplete(feed.state.getValue()), value: await read(database) }),
    initialData: knownValue === undefined ? undefined : { isComplete: true, value: knownValue },
    refetchOnMount: knownValue === undefined || 'always',
  });
  return useMirrorResource(data?.value, error, data?.isComplete ?? false);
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
  return { ...useMirrorResource(query.data, query.error, useIsMirrorComplete()), ...getPaging(query) };
}
