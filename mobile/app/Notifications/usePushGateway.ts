import { useEffect, useEffectEvent } from 'react';
import { useIsOnline, useRuntime } from '@/context/RuntimeContext';
import { useSession } from '@/context/SessionContext';
import type { Notification } from '@midmak/domain/contract/notifications';

/** Registers the device and listens for messages, if the entry point passed a gateway. */
export function usePushGateway(onNotification: (notification: Notification) => void): void {
  const { pushGateway } = useRuntime().services;
  const { api } = useSession();
  const isOnline = useIsOnline();
  const showNotification = useEffectEvent(onNotification);

  useEffect(() => pushGateway?.onMessage((notification) => showNotification(notification)), [pushGateway]);

  useEffect(() => {
    if (!isOnline) return;
    // A failed registration is repeated at the next reconnection or start.
    pushGateway
      ?.register()
      .then((device) => api.callRoute('registerDevice', device))
      .catch(() => undefined);
  }, [pushGateway, api, isOnline]);
}
