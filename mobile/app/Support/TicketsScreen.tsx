import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { useTickets } from '@/hooks/queries/tickets';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '../navigation/routes';
import { TicketBadges } from './components/TicketBadges';

export function TicketsScreen({ navigation }: ScreenProps<'Tickets'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <Screen
      title={t('support.title')}
      footer={
        <Button icon="add" label={t('support.newTicket')} onPress={() => navigation.navigate('NewTicket')} />
      }
    >
      <PagedList
        resource={useTickets()}
        renderItem={(ticket) => (
          <Card gap={4} onPress={() => navigation.navigate('TicketThread', { ticketId: ticket.id })}>
            <TicketBadges ticket={ticket} />
            <AppText variant="subtitle" direction="auto" numberOfLines={2}>
              {ticket.subject}
            </AppText>
            <AppText variant="caption" color="secondary">
              {t('support.updatedAt', { time: formatDateTime(ticket.updatedAt) })}
            </AppText>
          </Card>
        )}
        empty={
          <EmptyState
            icon="headset-outline"
            title={t('support.emptyTitle')}
            message={t('support.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
