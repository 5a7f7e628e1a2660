import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { STATUS_TONES } from '@/constants/statusTones';
import type { OrderStatus } from '@midmak/domain/contract/orders';

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`orders.status.${status}`)} />;
}
