import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '@/components/AmountCard';
import { AppText } from '@/components/AppText';
import { Column, Divider } from '@/components/Layout';
import { SummaryLine } from '@/components/SummaryLine';
import { useFormatter } from '@/hooks/useFormatter';
import type { FinanceSummary } from '@midmak/domain/contract/finance';
import { HOLD_DAYS } from '@midmak/domain/rules/ledger';
import { isNegative } from '@midmak/domain/rules/money';

export function SummaryCards({ summary }: { summary: FinanceSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Column gap={8}>
      <AmountCard
        isMain
        testID="balance"
        icon="wallet"
        tone="blue"
        label={t('finance.balance')}
        amount={summary.balance}
      />
      <AmountCard
        testID="pending-dues"
        icon="hourglass"
        tone="amber"
        label={t('finance.pendingDues')}
        amount={summary.pendingDues}
      >
        <Divider />
        <SummaryLine label={t('finance.onHold', { days: HOLD_DAYS })} value={formatMoney(summary.onHold)} />
        <SummaryLine label={t('finance.inWithdrawal')} value={formatMoney(summary.inWithdrawal)} />
      </AmountCard>
      <AmountCard
        testID="withdrawable"
        icon="cash"
        tone="green"
        label={t('finance.withdrawable')}
        amount={summary.withdrawable}
      >
        {isNegative(summary.withdrawable) && (
          <AppText variant="caption" color="secondary">
            {t('finance.shortfall')}
          </AppText>
        )}
      </AmountCard>
    </Column>
  );
}
