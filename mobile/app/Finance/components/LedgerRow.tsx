import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconDisc, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import type { Tone } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { LedgerEntry, LedgerType } from '@midmak/domain/contract/finance';
import { isPositive } from '@midmak/domain/rules/money';
import { describeEntry } from '../describeEntry';

const TYPE_ICONS: Record<LedgerType, { name: IconName; tone: Tone }> = {
  sale: { name: 'bag-check-outline', tone: 'green' },
  commission: { name: 'pie-chart-outline', tone: 'grey' },
  refund: { name: 'arrow-undo-outline', tone: 'red' },
  withdrawal: { name: 'cash-outline', tone: 'blue' },
  adjustment: { name: 'options-outline', tone: 'violet' },
};

export const LedgerRow = memo(function LedgerRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatSignedMoney, formatDate, formatDateTime } = useFormatter();
  const { navigate } = useNavigation();
  const { orderId, withdrawalId } = entry;
  const isHeld =
    isPositive(entry.amount) &&
    entry.availableAt > entry.createdAt &&
    new Date(entry.availableAt) > new Date();
  const openRecord = (): void => (orderId ? navigate('OrderDetail', { orderId }) : navigate('Withdrawals'));

  return (
    <Card testID="ledger-row" onPress={orderId || withdrawalId ? openRecord : undefined}>
      <Row gap={12}>
        <IconDisc {...TYPE_ICONS[entry.type]} />
        <Column grow gap={2}>
          <Row wrap gap={4} justify="space-between">
            <AppText variant="label">{describeEntry(t, entry)}</AppText>
            <AppText
              variant="label"
              color={isPositive(entry.amount) ? 'green' : 'text'}
              maxFontSizeMultiplier={1.75}
            >
              {formatSignedMoney(entry.amount)}
            </AppText>
          </Row>
          {entry.reason ? (
            <AppText variant="caption" direction="auto">
              {entry.reason}
            </AppText>
          ) : null}
          <Row wrap gap={4} justify="space-between">
            <AppText variant="caption" color="secondary">
              {formatDateTime(entry.createdAt)}
            </AppText>
            {isHeld && (
              <AppText variant="caption" color="amber">
                {t('finance.releasesOn', { date: formatDate(entry.availableAt) })}
              </AppText>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
