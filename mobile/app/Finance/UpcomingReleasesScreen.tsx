import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '@/components/AmountCard';
import { AppText } from '@/components/AppText';
import { SectionCard } from '@/components/Card';
import { PlaceholderScreen, Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SummaryLine } from '@/components/SummaryLine';
import { useUpcomingReleases } from '@/hooks/queries/finance';
import { useFormatter } from '@/hooks/useFormatter';
import { HOLD_DAYS } from '@midmak/domain/rules/ledger';
import { sumMoney, ZERO_MONEY } from '@midmak/domain/rules/money';

export function UpcomingReleasesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatCalendarDate } = useFormatter();
  const releases = useUpcomingReleases();
  if (!releases.data) return <PlaceholderScreen title={t('finance.upcoming')} resource={releases} />;
  const { days } = releases.data;

  return (
    <Screen title={t('finance.upcoming')}>
      <ScrollBody gap={12} onRefresh={releases.refresh}>
        <AmountCard
          isMain
          testID="upcoming-total"
          icon="calendar"
          tone="amber"
          label={t('finance.upcomingTotal', { days: HOLD_DAYS })}
          amount={sumMoney(days.map((day) => day.amount))}
        >
          <AppText variant="caption" color="secondary">
            {t('finance.holdExplanation', { days: HOLD_DAYS })}
          </AppText>
        </AmountCard>
        <SectionCard>
          {days.map(({ date, amount }) => (
            <SummaryLine
              key={date}
              label={formatCalendarDate(date, 'dddd D MMM')}
              value={formatMoney(amount)}
              color={amount === ZERO_MONEY ? 'secondary' : 'green'}
            />
          ))}
        </SectionCard>
      </ScrollBody>
    </Screen>
  );
}
