import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '@/components/AmountCard';
import { AppText } from '@/components/AppText';
import { SectionCard } from '@/components/Card';
import { PlaceholderScreen, Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { EmptyState } from '@/components/states/EmptyState';
import { SummaryLine } from '@/components/SummaryLine';
import { useUpcomingReleases } from '@/hooks/queries/finance';
import { useFormatter } from '@/hooks/useFormatter';
import type { RouteOutput } from '@midmak/domain/contract/routes';
import { HOLD_DAYS } from '@midmak/domain/rules/ledger';
import { sumMoney, ZERO_MONEY } from '@midmak/domain/rules/money';

function Schedule({ days }: RouteOutput<'listUpcomingReleases'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatCalendarDate } = useFormatter();
  return (
    <>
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
            color="green"
          />
        ))}
      </SectionCard>
    </>
  );
}

export function UpcomingReleasesScreen(): ReactNode {
  const { t } = useTranslation();
  const releases = useUpcomingReleases();
  if (!releases.data) return <PlaceholderScreen title={t('finance.upcoming')} resource={releases} />;
  const days = releases.data.days.filter(({ amount }) => amount !== ZERO_MONEY);

  return (
    <Screen title={t('finance.upcoming')}>
      <ScrollBody gap={12} onRefresh={releases.refresh}>
        {days.length > 0 ? (
          <Schedule days={days} />
        ) : (
          <EmptyState
            icon="calendar-outline"
            title={t('finance.noUpcoming')}
            message={t('finance.holdExplanation', { days: HOLD_DAYS })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
