import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, Section } from '@/components/Card';
import { Divider } from '@/components/Layout';
import { SummaryLine } from '@/components/SummaryLine';
import { useFormatter } from '@/hooks/useFormatter';
import type { Order } from '@midmak/domain/contract/orders';
import { getNetAmount, getReturnedCommission } from '@midmak/domain/rules/ledger';
import { isPositive, negateMoney } from '@midmak/domain/rules/money';

export function TotalsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter();
  const isPayable = order.status !== 'rejected' && order.status !== 'cancelled';

  return (
    <Section icon="card" title={t('orders.totals')} gap={8}>
      <SummaryLine label={t('orders.subtotal')} value={formatMoney(order.subtotal)} />
      <SummaryLine label={t('orders.deliveryFee')} value={formatMoney(order.deliveryFee)} />
      <Divider />
      <SummaryLine
        label={t('orders.total')}
        value={formatMoney(order.total)}
        variant="display"
        color={isPayable ? 'gold' : 'secondary'}
      />
      {isPayable && (
        <Panel gap={4}>
          <SummaryLine label={t('orders.commission')} value={formatMoney(negateMoney(order.commission))} />
          {isPositive(order.refundedAmount) && (
            <>
              <SummaryLine
                label={t('orders.refunded')}
                value={formatMoney(negateMoney(order.refundedAmount))}
              />
              <SummaryLine
                label={t('finance.returnedCommission')}
                value={formatSignedMoney(getReturnedCommission(order, order.refundedAmount))}
              />
            </>
          )}
          <SummaryLine label={t('orders.net')} value={formatMoney(getNetAmount(order))} />
        </Panel>
      )}
    </Section>
  );
}
