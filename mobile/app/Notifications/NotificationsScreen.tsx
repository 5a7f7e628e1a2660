import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { useHome } from '@/hooks/queries/home';
import { useMarkNotificationsRead, useNotifications } from '@/hooks/queries/notifications';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import type { Notification } from '@midmak/domain/contract/notifications';
import type { ScreenProps } from '../navigation/routes';
import { getNotificationTone, KIND_ICONS, useNotificationText } from './useNotificationText';
import { useOpenNotification } from './useOpenNotification';

function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatter();
  const { title, message } = useNotificationText()(notification.content);
  const { icon } = KIND_ICONS[notification.content.kind];

  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <IconDisc name={icon} tone={getNotificationTone(notification.content)} />
        <Column grow gap={2}>
          <AppText variant={notification.isRead ? 'body' : 'label'}>{title}</AppText>
          <AppText color="secondary" direction="auto" numberOfLines={2}>
            {message}
          </AppText>
          <Row wrap justify="space-between">
            <AppText variant="caption" color="secondary">
              {formatRecentTime(notification.createdAt)}
            </AppText>
            {!notification.isRead && <Badge tone="amber" label={t('notifications.unread')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  const markRead = useMarkNotificationsRead();
  const markAllRead = useAction(() => markRead({}));
  const hasUnread = Boolean(useHome().data?.unreadNotifications);

  return (
    <Screen
      title={t('notifications.title')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('notifications.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      footer={
        hasUnread && (
          <Button
            compact
            variant="secondary"
            icon="checkmark-done"
            label={t('notifications.markAllRead')}
            isPending={markAllRead.isPending}
            onPress={markAllRead.run}
          />
        )
      }
    >
      <PagedList
        resource={useNotifications()}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
