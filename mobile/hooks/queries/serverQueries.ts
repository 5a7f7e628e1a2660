import { useInfiniteQuery, useQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '@/context/RuntimeContext';
import { useSession } from '@/context/SessionContext';
import type { CallOptions } from '@/services/api/httpClient';
import { SERVER_KEY } from '@/services/offline/queryCache';
import { createWriteKeys } from '@/services/offline/writeKeys';
import type { Topic } from '@midmak/domain/contract/live';
import type { Page } from '@midmak/domain/contract/route';
import type { RequestInput, RouteName, RouteOutput } from '@midmak/domain/contract/routes';
import { flattenPages, getPaging, PAGING_OPTIONS, type PagedResource, type Resource } from './resource';

type PageItem<Name extends RouteName> =
  RouteOutput<Name> extends Page<infer Item extends { id: string }> ? Item : never;

export type Write<Name extends RouteName> = (
  input: RequestInput<Name>,
  options?: CallOptions,
) => Promise<RouteOutput<Name>>;

const MIRRORED_TOPICS: readonly Topic[] = ['catalogue', 'orders'];

export function getServerKey<Name extends RouteName>(
  topic: Topic,
  name: Name,
  input: RequestInput<Name>,
): QueryKey {
  return [SERVER_KEY, topic, name, input];
}

/** Refetches all that is shown of the topics. */
export async function refreshTopics(
  session: { queryClient: QueryClient; sync: { runSync(): Promise<void> } },
  topics: readonly Topic[],
): Promise<void> {
  await Promise.all([
    ...topics.map((topic) => session.queryClient.invalidateQueries({ queryKey: [SERVER_KEY, topic] })),
    topics.some((topic) => MIRRORED_TOPICS.includes(topic)) && session.sync.runSync(),
  ]);
}

/** Reads a route. The response is kept for offline use, and refetched when its topic changes. */
export function useServerQuery<Name extends RouteName>(
  topic: Topic,
  name: Name,
  input: RequestInput<Name>,
  enabled = true,
): Resource<RouteOutput<Name>> {
  const { api } = useSession();
  const query = useQuery<RouteOutput<Name>>({
    queryKey: getServerKey(topic, name, input),
    queryFn: () => api.callRoute(name, input),
    enabled,
  });
  return { data: query.data, error: query.error, refresh: () => query.refetch({ throwOnError: true }) };
}

export function useServerList<Name extends RouteName>(
  topic: Topic,
  name: Name,
  input: RequestInput<Name>,
  enabled = true,
): PagedResource<PageItem<Name>> {
  const { api } = useSession();
  const query = useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: getServerKey(topic, name, input),
    // The first page's undefined cursor comes back from SQLite as null.
    queryFn: ({ pageParam }) =>
      api.callRoute(name, { ...input, cursor: pageParam ?? undefined }) as Promise<Page<PageItem<Name>>>,
    select: flattenPages<PageItem<Name>>,
    enabled,
  });
  return {
    data: query.data,
    error: query.error,
    refresh: () => query.refetch({ throwOnError: true }),
    ...getPaging(query),
  };
}

/** Returns a function that sends a write, then refetches its topics. */
export function useServerWrite<Name extends RouteName>(
  name: Name,
  topics: readonly Topic[],
  onSuccess?: (output: RouteOutput<Name>) => unknown,
): Write<Name> {
  const session = useSession();
  const { createId } = useRuntime().services;
  const [writeKeys] = useState(() => createWriteKeys(name, session.drafts, createId));

  return async (input, options) => {
    // The input does not identify a file, so the same input may be another request.
    const idempotencyKey = options?.file ? createId() : writeKeys.getKey(input);
    try {
      const output = await session.api.callRoute(name, input, { ...options, idempotencyKey });
      writeKeys.clearKeys();
      await onSuccess?.(output);
      return output;
    } finally {
      void refreshTopics(session, topics);
    }
  };
}
