import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '@/context/RuntimeContext';
import { useSession } from '@/context/SessionContext';
import { probeApi } from '@/services/api/httpClient';
import { connectLiveUpdates } from '@/services/api/liveUpdates';
import { MIRROR_KEY } from '@/services/offline/queryCache';
import type { UserSession } from '@/services/session/userSession';
import type { Notification } from '@midmak/domain/contract/notifications';
import { refreshAccount } from './queries/account';
import { refreshTopics } from './queries/serverQueries';

function refreshEverything(session: UserSession): void {
  refreshAccount(session);
  void session.sync.runSync();
  void session.queryClient.invalidateQueries({ predicate: (query) => query.queryKey[0] !== MIRROR_KEY });
}

/** Keeps the screens current: by the server's hints, and after a reconnection or a return to the foreground. */
export function useLiveUpdates(onNotification: (notification: Notification) => void): void {
  const runtime = useRuntime();
  const session = useSession();
  const showNotification = useEffectEvent(onNotification);

  useEffect(() => {
    const connection = connectLiveUpdates(runtime.services.apiUrl, session.api, {
      onConnect: () => refreshEverything(session),
      onHint({ topics, notification }) {
        void refreshTopics(session, topics);
        if (topics.includes('account')) refreshAccount(session);
        if (notification) showNotification(notification);
      },
    });

    function catchUp(): void {
      if (!runtime.isOnline.getValue()) return;
      connection.reconnect();
      refreshEverything(session);
    }
    const unsubscribeOnline = runtime.isOnline.subscribe(catchUp);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void probeApi(runtime.http);
      catchUp();
    });
    refreshEverything(session);

    return () => {
      connection.close();
      unsubscribeOnline();
      appStateSubscription.remove();
    };
  }, [runtime, session]);
}
