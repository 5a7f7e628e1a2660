import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, Panel } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { STATUS_TONES } from '@/constants/statusTones';
import { useWithdrawals } from '@/hooks/queries/withdrawals';
import { useFormatter } from '@/hooks/useFormatter';
import { isolateText } from '@/services/format';
import type { Withdrawal } from '@midmak/domain/contract/withdrawals';
import { groupIban } from '@midmak/domain/rules/iban';
import { OPEN_WITHDRAWAL_STATUSES } from '@midmak/domain/rules/withdrawals';
import { RequestWithdrawalButton } from './components/RequestWithdrawalButton';

function WithdrawalRow({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const { status, reason } = withdrawal;
  return (
    <Card testID="withdrawal-row">
      <Row gap={12}>
        <IconDisc name="cash-outline" tone={STATUS_TONES[status]} />
        <Column grow gap={2}>
          <Row wrap gap={4} justify="space-between">
            <AppText variant="subtitle">{formatMoney(withdrawal.amount)}</AppText>
            <Badge tone={STATUS_TONES[status]} label={t(`withdrawals.status.${status}`)} />
          </Row>
          <AppText variant="caption" color="secondary" direction="ltr">
            {groupIban(withdrawal.iban)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {formatDateTime(withdrawal.createdAt)}
          </AppText>
        </Column>
      </Row>
      {status === 'rejected' && reason ? (
        <Panel>
          <AppText>{t('withdrawals.rejectionReason', { reason: isolateText(reason) })}</AppText>
        </Panel>
      ) : null}
    </Card>
  );
}

export function WithdrawalsScreen(): ReactNode {
  const { t } = useTranslation();
  const withdrawals = useWithdrawals();
  const canRequest = withdrawals.data?.every(({ status }) => !OPEN_WITHDRAWAL_STATUSES.includes(status));
  return (
    <Screen title={t('withdrawals.title')} footer={canRequest && <RequestWithdrawalButton />}>
      <PagedList
        resource={withdrawals}
        renderItem={(withdrawal) => <WithdrawalRow withdrawal={withdrawal} />}
        empty={
          <EmptyState
            icon="cash-outline"
            title={t('withdrawals.emptyTitle')}
            message={t('withdrawals.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
