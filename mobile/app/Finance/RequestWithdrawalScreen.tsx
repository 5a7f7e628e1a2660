import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountCard } from '@/components/AmountCard';
import { Button } from '@/components/Button';
import { Section, SectionCard } from '@/components/Card';
import { FormNumberField } from '@/components/form/FormFields';
import { FormScreen } from '@/components/form/FormScreen';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { OfflineReason } from '@/components/screen/OfflineReason';
import { PlaceholderScreen, Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useIsOnline } from '@/context/RuntimeContext';
import { useStore } from '@/context/SessionContext';
import { typedAmount } from '@/hooks/form/typedFields';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useFinanceSummary } from '@/hooks/queries/finance';
import { useBankAccount, useRequestWithdrawal } from '@/hooks/queries/withdrawals';
import { useCloseWithSuccess } from '@/hooks/useCloseWithSuccess';
import { useFormatter } from '@/hooks/useFormatter';
import { isolateLtr } from '@/services/format';
import { signedAmountField } from '@midmak/domain/contract/fields';
import type { FinanceSummary } from '@midmak/domain/contract/finance';
import type { BankAccount } from '@midmak/domain/contract/withdrawals';
import { findBankId, groupIban } from '@midmak/domain/rules/iban';
import {
  findWithdrawalBlocker,
  MINIMUM_WITHDRAWAL,
  planWithdrawalRequest,
  type WithdrawalBlocker,
} from '@midmak/domain/rules/withdrawals';

const schema = z.object({ amount: typedAmount.pipe(signedAmountField) });

/** The screen on which each blocker is resolved or followed. */
const REMEDIES = {
  withdrawal_open: { screen: 'Withdrawals', labelKey: 'withdrawals.track' },
  iban_required: { screen: 'BankAccount', labelKey: 'bank.add' },
  below_minimum_withdrawal: { screen: 'UpcomingReleases', labelKey: 'withdrawals.seeUpcoming' },
} as const;

function WithdrawableCard({ withdrawable }: FinanceSummary): ReactNode {
  const { t } = useTranslation();
  return (
    <AmountCard isMain icon="cash" tone="green" label={t('finance.withdrawable')} amount={withdrawable} />
  );
}

function BlockedWithdrawal({
  summary,
  blocker,
}: {
  summary: FinanceSummary;
  blocker: WithdrawalBlocker;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { navigate } = useNavigation();
  const { screen, labelKey } = REMEDIES[blocker];
  return (
    <Screen
      title={t('withdrawals.request')}
      footer={<Button label={t(labelKey)} onPress={() => navigate(screen)} />}
    >
      <ScrollBody gap={12}>
        <WithdrawableCard {...summary} />
        <Notice
          tone="amber"
          message={t(`withdrawals.blocker.${blocker}`, {
            minimum: formatMoney(MINIMUM_WITHDRAWAL),
            amount: formatMoney(summary.inWithdrawal),
          })}
        />
      </ScrollBody>
    </Screen>
  );
}

function WithdrawalForm({
  summary,
  bankAccount,
}: {
  summary: FinanceSummary;
  bankAccount: BankAccount;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { navigate } = useNavigation();
  const { currency } = useStore();
  const isOnline = useIsOnline();
  const requestWithdrawal = useRequestWithdrawal();
  const bankId = findBankId(bankAccount.iban);
  const groupedIban = isolateLtr(groupIban(bankAccount.iban));
  const minimum = formatMoney(MINIMUM_WITHDRAWAL);
  const form = useAppForm({
    draftKey: 'withdrawal',
    schema,
    defaultValues: { amount: '' },
    onSubmit(values) {
      const { amount, iban } = planWithdrawalRequest(summary, bankAccount, {
        ...values,
        iban: bankAccount.iban,
      });
      return requestWithdrawal({ amount, iban });
    },
    onSuccess: useCloseWithSuccess(t('withdrawals.sent')),
  });

  return (
    <FormScreen
      title={t('withdrawals.request')}
      form={form}
      footer={<OfflineReason />}
      submitButton={{ label: t('withdrawals.send'), disabled: !isOnline }}
    >
      <WithdrawableCard {...summary} />
      <SectionCard gap={12}>
        <FormNumberField
          kind="amount"
          control={form.control}
          name="amount"
          icon="cash-outline"
          label={t('withdrawals.amount')}
          suffix={t(`currency.${currency}`)}
          hint={t('withdrawals.minimumHint', { minimum })}
        />
        <Button
          compact
          variant="secondary"
          label={t('withdrawals.all')}
          onPress={() => form.setValue('amount', summary.withdrawable, { shouldValidate: true })}
        />
      </SectionCard>
      <Section icon="card" title={t('withdrawals.destination')} gap={0}>
        <MenuRow
          icon="business-outline"
          title={bankAccount.holder}
          detail={bankId ? `${t(`bank.names.${bankId}`)}\n${groupedIban}` : groupedIban}
          onPress={() => navigate('BankAccount')}
        />
      </Section>
    </FormScreen>
  );
}

export function RequestWithdrawalScreen(): ReactNode {
  const { t } = useTranslation();
  const summary = useFinanceSummary();
  const bankAccount = useBankAccount();
  if (!summary.data) return <PlaceholderScreen title={t('withdrawals.request')} resource={summary} />;
  if (bankAccount.data === undefined)
    return <PlaceholderScreen title={t('withdrawals.request')} resource={bankAccount} />;
  const blocker = findWithdrawalBlocker(summary.data, bankAccount.data);
  if (blocker) return <BlockedWithdrawal summary={summary.data} blocker={blocker} />;
  return bankAccount.data && <WithdrawalForm summary={summary.data} bankAccount={bankAccount.data} />;
}
