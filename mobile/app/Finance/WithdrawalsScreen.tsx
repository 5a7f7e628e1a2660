import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { STATUS_TONES } from '@/constants/statusTones';
import { useWithdrawals } from '@/hooks/queries/withdrawals';
import { useFormatter } from '@/hooks/useFormatter';
import { isolateText } from '@/services/format';
import type { Withdrawal } from '@midmak/domain/contract/withdrawals';
import { groupIban } from '@midmak/domain/rules/iban';
import type { ScreenProps } from '../navigation/routes';

function WithdrawalRow({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const { status, reason } = withdrawal;
  return (
    <Card gap={4} testID="withdrawal-row">
      <Row wrap justify="space-between">
        <AppText variant="title">{formatMoney(withdrawal.amount)}</AppText>
        <Badge tone={STATUS_TONES[status]} label={t(`withdrawals.status.${status}`)} />
      </Row>
      <AppText variant="caption" color="secondary" direction="ltr">
        {groupIban(withdrawal.iban)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {formatDateTime(withdrawal.createdAt)}
      </AppText>
      {status === 'rejected' && reason ? (
        <AppText color="red">{t('withdrawals.rejectionReason', { reason: isolateText(reason) })}</AppText>
      ) : null}
    </Card>
  );
}

export function WithdrawalsScreen({ navigation }: ScreenProps<'Withdrawals'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('withdrawals.title')}>
      <PagedList
        resource={useWithdrawals()}
        renderItem={(withdrawal) => <WithdrawalRow withdrawal={withdrawal} />}
        empty={
          <EmptyState
            icon="cash-outline"
            title={t('withdrawals.emptyTitle')}
            message={t('withdrawals.emptyMessage')}
          >
            <Button
              compact
              label={t('withdrawals.request')}
              onPress={() => navigation.navigate('RequestWithdrawal')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
