import type { ReactNode } from 'react';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useMailLanguageSync } from '../Account/useMailLanguageSync';
import { useNotificationBanner } from '../Notifications/useNotificationBanner';
import { usePushGateway } from '../Notifications/usePushGateway';
import { OfflineCopies } from '../Sync/OfflineCopies';

/** The work that goes on for as long as a store is open, whichever screen is shown. */
export function BackgroundTasks(): ReactNode {
  const showNotification = useNotificationBanner();
  useLiveUpdates(showNotification);
  usePushGateway(showNotification);
  useMailLanguageSync();
  return <OfflineCopies />;
}
