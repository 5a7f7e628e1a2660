import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Notification } from '@midmak/domain/contract/notifications';
import type { RouteOutput } from '@midmak/domain/contract/routes';
import type { PagedResource, Resource } from './resource';
import { getServerKey, useServerList, useServerQuery, useServerWrite, type Write } from './serverQueries';

export function useNotifications(): PagedResource<Notification> {
  return useServerList('notifications', 'listNotifications', {});
}

export function useMarkNotificationsRead(): Write<'markNotificationsRead'> {
  return useServerWrite('markNotificationsRead', ['notifications', 'home']);
}

/** For a record's screen: however she opened it, its recent notifications become read. */
export function useMarkRecordViewed(recordId: string): void {
  const markRead = useEffectEvent(useMarkNotificationsRead());
  const id = useNotifications().data?.find(
    ({ content, isRead }) => !isRead && content.recordId === recordId,
  )?.id;
  useEffect(() => {
    // Offline it stays unread.
    if (id) markRead({ id }).catch(() => undefined);
  }, [id]);
}

export function useNotificationSettings(): Resource<RouteOutput<'getNotificationSettings'>> {
  return useServerQuery('notifications', 'getNotificationSettings', {});
}

export function useSaveNotificationSettings(): Write<'saveNotificationSettings'> {
  const queryClient = useQueryClient();
  return useServerWrite('saveNotificationSettings', [], (settings) =>
    queryClient.setQueryData(getServerKey('notifications', 'getNotificationSettings', {}), settings),
  );
}
