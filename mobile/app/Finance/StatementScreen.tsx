import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SectionCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Divider, Row } from '@/components/Layout';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { SummaryLine } from '@/components/SummaryLine';
import { useLocale } from '@/context/LocaleContext';
import { useSession, useStore } from '@/context/SessionContext';
import { useStatement } from '@/hooks/queries/finance';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { printDocument, shareFile } from '@/services/device/documents';
import type { Statement } from '@midmak/domain/contract/finance';
import { addMonths, getStoreMonth } from '@midmak/domain/rules/time';
import { LedgerRow } from './components/LedgerRow';
import { renderStatement } from './statementDocument';

function StatementSummary({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter();
  return (
    <SectionCard gap={8} testID="statement-summary">
      <SummaryLine label={t('statement.opening')} value={formatMoney(statement.openingBalance)} />
      <Divider />
      {statement.totals.map(({ type, amount }) => (
        <SummaryLine
          key={type}
          label={t(`statement.total.${type}`)}
          value={formatSignedMoney(amount)}
          variant="body"
        />
      ))}
      <Divider />
      <SummaryLine
        label={t('statement.closing')}
        value={formatMoney(statement.closingBalance)}
        variant="figure"
        color="gold"
      />
    </SectionCard>
  );
}

function StatementActions({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { api } = useSession();
  const store = useStore();
  const { month } = statement;
  const download = useAction(async () =>
    shareFile(await api.callRoute('exportStatement', { month, language }), `statement-${month}.xlsx`),
  );
  const print = useAction(() => printDocument(renderStatement(store, statement, language)));

  return (
    <Row wrap>
      <Button
        grow
        icon="download-outline"
        label={t('statement.download')}
        isPending={download.isPending}
        onPress={download.run}
      />
      <Button
        grow
        variant="secondary"
        icon="print-outline"
        label={t('statement.print')}
        onPress={print.run}
      />
    </Row>
  );
}

export function StatementScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const { createdAt, currency } = useStore();
  const [currentMonth] = useState(() => getStoreMonth(new Date().toISOString(), currency));
  const [month, setMonth] = useState(currentMonth);
  const statement = useStatement(month);

  return (
    <Screen
      title={t('statement.title')}
      toolbar={
        <Row>
          <IconButton
            icon="chevron-back"
            label={t('statement.previousMonth')}
            disabled={month <= getStoreMonth(createdAt, currency)}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <AppText grow variant="title" align="center" aria-live="polite">
            {formatCalendarDate(month, 'MMMM YYYY')}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={t('statement.nextMonth')}
            disabled={month >= currentMonth}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </Row>
      }
      footer={statement.data && <StatementActions statement={statement.data} />}
    >
      <PagedList
        resource={{ ...statement, data: statement.data?.entries }}
        scrollResetKey={month}
        header={statement.data && <StatementSummary statement={statement.data} />}
        renderItem={(entry) => <LedgerRow entry={entry} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('statement.emptyTitle')}
            message={t('finance.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
