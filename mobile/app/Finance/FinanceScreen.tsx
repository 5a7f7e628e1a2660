import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/Card';
import { Chip, ChipRow } from '@/components/ChipRow';
import { Column } from '@/components/Layout';
import { PagedList } from '@/components/screen/PagedList';
import { RefreshButton } from '@/components/screen/Refresh';
import { Screen } from '@/components/screen/Screen';
import { Shortcuts } from '@/components/Shortcuts';
import { EmptyState } from '@/components/states/EmptyState';
import { Placeholder } from '@/components/states/Placeholder';
import { SECTION_GAP } from '@/constants/theme';
import { useFinanceSummary, useLedger } from '@/hooks/queries/finance';
import { LEDGER_TYPES, type LedgerType } from '@midmak/domain/contract/finance';
import { hasOpenWithdrawal } from '@midmak/domain/rules/withdrawals';
import type { TabProps } from '../navigation/routes';
import { LedgerRow } from './components/LedgerRow';
import { RequestWithdrawalButton } from './components/RequestWithdrawalButton';
import { SummaryCards } from './components/SummaryCards';

export function FinanceScreen({ navigation: { navigate } }: TabProps<'Finance'>): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<LedgerType>();
  const summary = useFinanceSummary();
  const ledger = useLedger(type);
  const refreshAll = (): Promise<unknown> => Promise.all([summary.refresh(), ledger.refresh()]);
  // The list's error state then stands for both requests.
  const hasNothingLoaded = Boolean(summary.error) && !summary.data && !ledger.data;

  const header = (
    <Column gap={SECTION_GAP}>
      <Column gap={12}>
        {summary.data ? (
          <SummaryCards summary={summary.data} />
        ) : (
          <Placeholder resource={summary} rowCount={3} />
        )}
        {summary.data && hasOpenWithdrawal(summary.data) ? (
          <Button
            variant="secondary"
            icon="time-outline"
            label={t('withdrawals.track')}
            onPress={() => navigate('Withdrawals')}
          />
        ) : (
          <RequestWithdrawalButton />
        )}
      </Column>
      <Shortcuts
        shortcuts={[
          { icon: 'list', label: t('withdrawals.title'), onPress: () => navigate('Withdrawals') },
          { icon: 'calendar', label: t('finance.upcoming'), onPress: () => navigate('UpcomingReleases') },
          { icon: 'document-text', label: t('statement.title'), onPress: () => navigate('Statement') },
          { icon: 'card', label: t('bank.title'), onPress: () => navigate('BankAccount') },
        ]}
      />
      <Column gap={4}>
        <SectionHeading icon="swap-vertical" title={t('finance.ledger')} />
        <ChipRow>
          <Chip label={t('common.all')} isSelected={!type} onPress={() => setType(undefined)} />
          {LEDGER_TYPES.map((value) => (
            <Chip
              key={value}
              label={t(`finance.type.${value}`)}
              isSelected={type === value}
              onPress={() => setType(value)}
            />
          ))}
        </ChipRow>
      </Column>
    </Column>
  );

  return (
    <Screen
      isTab
      title={t('tabs.Finance')}
      subtitle={t('finance.subtitle')}
      actions={<RefreshButton onRefresh={refreshAll} />}
    >
      <PagedList
        resource={{ ...ledger, refresh: refreshAll }}
        header={!hasNothingLoaded && header}
        renderItem={(entry) => <LedgerRow entry={entry} />}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t(type ? 'finance.emptyTypeTitle' : 'finance.emptyTitle')}
            message={t('finance.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
