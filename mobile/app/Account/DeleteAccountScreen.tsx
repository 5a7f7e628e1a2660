import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/Card';
import { FormPasswordField } from '@/components/form/FormFields';
import { FormScreen } from '@/components/form/FormScreen';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { PlaceholderScreen, Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useRuntime } from '@/context/RuntimeContext';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useAccountWrite, useDeletionCheck } from '@/hooks/queries/account';
import { useFormatter } from '@/hooks/useFormatter';
import { showSuccess } from '@/services/feedback';
import type { DeletionBlocker, DeletionCheck } from '@midmak/domain/contract/accounts';
import { routes } from '@midmak/domain/contract/routes';
import { ZERO_MONEY } from '@midmak/domain/rules/money';

const schema = routes.deleteAccount.input.pick({ password: true });

function Blockers({ blockers, balance }: DeletionCheck): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const openRemedy: Record<DeletionBlocker, () => void> = {
    open_orders: () => navigation.navigate('Tabs', { screen: 'Orders' }, { pop: true }),
    open_withdrawal: () => navigation.navigate('Withdrawals'),
    balance: () => navigation.navigate('RequestWithdrawal'),
  };

  return (
    <Screen title={t('deletion.title')}>
      <ScrollBody>
        <Notice tone="amber" message={t('errors.account_deletion_blocked')} />
        <SectionCard gap={0}>
          {blockers.map((blocker) => (
            <MenuRow
              key={blocker}
              icon="alert-circle-outline"
              tone="amber"
              title={t(`deletion.blockers.${blocker}`, { amount: formatMoney(balance) })}
              onPress={openRemedy[blocker]}
            />
          ))}
        </SectionCard>
      </ScrollBody>
    </Screen>
  );
}

function RemainingBalance({ balance }: { balance: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="amber"
      message={t('deletion.remainingBalance', { amount: useFormatter().formatMoney(balance) })}
    />
  );
}

function DeletionForm({ balance }: DeletionCheck): ReactNode {
  const { t } = useTranslation();
  const { auth } = useRuntime();
  const deleteAccount = useAccountWrite('deleteAccount');
  const form = useAppForm({
    draftKey: 'deleteAccount',
    schema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await deleteAccount({ password, expectedBalance: balance });
      await auth.signOut();
    },
    onSuccess: () => showSuccess(t('deletion.done')),
  });

  return (
    <FormScreen
      title={t('deletion.title')}
      form={form}
      submitButton={{ variant: 'danger', icon: 'trash-outline', label: t('deletion.confirm') }}
    >
      {balance !== ZERO_MONEY && <RemainingBalance balance={balance} />}
      <Notice tone="red" message={t('deletion.explanation')} />
      <SectionCard>
        <FormPasswordField control={form.control} name="password" label={t('auth.password')} />
      </SectionCard>
    </FormScreen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const check = useDeletionCheck();
  if (!check.data) return <PlaceholderScreen title={t('deletion.title')} resource={check} />;
  return check.data.blockers.length > 0 ? <Blockers {...check.data} /> : <DeletionForm {...check.data} />;
}
