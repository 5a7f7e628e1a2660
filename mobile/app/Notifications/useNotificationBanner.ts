import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showBanner } from '@/services/feedback';
import type { Notification } from '@midmak/domain/contract/notifications';
import { getNotificationTone, useNotificationText } from './useNotificationText';
import { useOpenNotification } from './useOpenNotification';

/** Returns a function that shows a notification once, although it may come both by socket and by push. */
export function useNotificationBanner(): (notification: Notification) => void {
  const { t } = useTranslation();
  const getText = useNotificationText();
  const openNotification = useOpenNotification();
  const navigation = useNavigation();
  const shownIds = useRef(new Set<string>());

  function isThreadOpen(ticketId: string): boolean {
    const params = navigation.getState()?.routes.at(-1)?.params ?? {};
    return 'ticketId' in params && params.ticketId === ticketId;
  }

  return (notification) => {
    if (shownIds.current.has(notification.id)) return;
    shownIds.current.add(notification.id);
    // The reply appears in the open thread, so its notification is only marked as read.
    if (isThreadOpen(notification.content.recordId)) return openNotification(notification);
    showBanner({
      ...getText(notification.content),
      tone: getNotificationTone(notification.content),
      action: { label: t('notifications.view'), onPress: () => openNotification(notification) },
    });
  };
}
