import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Layout';
import { STATUS_TONES } from '@/constants/statusTones';
import { formatOrderNumber } from '@/services/format';
import type { Ticket } from '@midmak/domain/contract/tickets';

export function TicketBadges({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap justify="space-between">
      <AppText variant="captionStrong" color="secondary">
        {t(`support.category.${ticket.category}`)}
        {ticket.orderNumber && ` · ${formatOrderNumber(ticket.orderNumber)}`}
      </AppText>
      <Badge tone={STATUS_TONES[ticket.status]} label={t(`support.status.${ticket.status}`)} />
    </Row>
  );
}
