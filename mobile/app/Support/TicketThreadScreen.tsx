import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SCROLL_TAB_INDEX } from '@/components/keyboardScrolling';
import { Notice } from '@/components/Notice';
import { PullToRefresh, RefreshButton } from '@/components/screen/Refresh';
import { PlaceholderScreen, Screen } from '@/components/screen/Screen';
import { GUTTER } from '@/constants/theme';
import { useMarkRecordViewed } from '@/hooks/queries/notifications';
import { useTicket } from '@/hooks/queries/tickets';
import { useDrafts } from '@/hooks/useDrafts';
import type { ScreenProps } from '../navigation/routes';
import { Composer } from './components/Composer';
import { MessageBubble } from './components/MessageBubble';
import { TicketBadges } from './components/TicketBadges';
import { getReplyDraftKey } from './messageForm';

export function TicketThreadScreen({ route, navigation }: ScreenProps<'TicketThread'>): ReactNode {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const scrollView = useRef<ScrollView>(null);
  const resource = useTicket(route.params.ticketId);
  useMarkRecordViewed(route.params.ticketId);
  const ticket = resource.data;
  if (!ticket) return <PlaceholderScreen title={t('support.ticket')} resource={resource} />;

  const { orderId } = ticket;
  const showLatestMessage = (): void => scrollView.current?.scrollToEnd({ animated: false });
  const closedFooter = (
    <>
      <Notice
        tone="grey"
        icon="lock-closed"
        message={t(
          drafts.getDraft(getReplyDraftKey(ticket.id)) ? 'support.closedWithDraft' : 'errors.ticket_closed',
        )}
      />
      <Button
        label={t('support.followUp')}
        onPress={() => navigation.replace('NewTicket', { closedTicketId: ticket.id })}
      />
    </>
  );

  return (
    <Screen
      title={t('support.ticket')}
      subtitle={t(`support.status.${ticket.status}`)}
      actions={<RefreshButton onRefresh={resource.refresh} />}
      footer={ticket.status === 'closed' ? closedFooter : <Composer ticket={ticket} />}
    >
      <ScrollView
        tabIndex={SCROLL_TAB_INDEX}
        ref={scrollView}
        contentContainerStyle={styles.messages}
        refreshControl={<PullToRefresh onRefresh={resource.refresh} />}
        onContentSizeChange={showLatestMessage}
        onLayout={showLatestMessage}
      >
        <Card testID="ticket-summary">
          <TicketBadges ticket={ticket} />
          <AppText variant="subtitle" direction="auto">
            {ticket.subject}
          </AppText>
          {orderId && (
            <Button
              compact
              variant="secondary"
              icon="receipt-outline"
              label={t('support.viewOrder')}
              onPress={() => navigation.navigate('OrderDetail', { orderId })}
            />
          )}
        </Card>
        {ticket.messages.map((message) => (
          <MessageBubble key={message.id} message={message} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ messages: { gap: GUTTER, padding: GUTTER } });
