import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Section } from '@/components/Card';
import { FormPasswordField, FormTextField } from '@/components/form/FormFields';
import { FormScreen } from '@/components/form/FormScreen';
import { getNextKeyProps } from '@/components/form/returnKey';
import { Notice } from '@/components/Notice';
import { PlaceholderScreen } from '@/components/screen/Screen';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useBankAccount, useSaveBankAccount } from '@/hooks/queries/withdrawals';
import { useCloseWithSuccess } from '@/hooks/useCloseWithSuccess';
import { routes } from '@midmak/domain/contract/routes';
import type { BankAccount } from '@midmak/domain/contract/withdrawals';
import { findBankId, groupIban, isIbanReplacement } from '@midmak/domain/rules/iban';

const schema = routes.saveBankAccount.input.extend({ password: z.string() });

function BankAccountForm({ savedAccount }: { savedAccount: BankAccount | null }): ReactNode {
  const { t } = useTranslation();
  const saveBankAccount = useSaveBankAccount();
  const form = useAppForm({
    draftKey: 'bankAccount',
    schema,
    defaultValues: {
      holder: savedAccount?.holder ?? '',
      iban: groupIban(savedAccount?.iban ?? ''),
      password: '',
    },
    onSubmit: ({ password, ...account }) =>
      saveBankAccount({
        ...account,
        password: (isIbanReplacement(savedAccount, account.iban) && password) || undefined,
      }),
    onSuccess: useCloseWithSuccess(t('common.saved')),
  });
  const { control } = form;
  const iban = useWatch({ control, name: 'iban' });
  const bankId = findBankId(iban);

  // Regrouping after an edit in the middle would move the caret to the end, so that waits until she leaves the field.
  function changeIban(text: string): void {
    form.setValue('iban', text.startsWith(iban) ? groupIban(text) : text);
    form.clearErrors('iban');
  }

  return (
    <FormScreen title={t('bank.title')} form={form}>
      <Section icon="card" title={t('bank.section')}>
        <FormTextField
          control={control}
          name="holder"
          icon="person-outline"
          label={t('bank.holder')}
          hint={t('bank.holderHint')}
          {...getNextKeyProps(form.setFocus, 'iban')}
        />
        <FormTextField
          isCode
          isWrapping
          control={control}
          name="iban"
          label={t('bank.iban')}
          autoCapitalize="characters"
          hint={bankId ? t(`bank.names.${bankId}`) : t('bank.ibanHint')}
          onChangeText={changeIban}
          formatOnBlur={groupIban}
        />
        {isIbanReplacement(savedAccount, iban) && (
          <>
            <Notice message={t('bank.replacementHint')} />
            <FormPasswordField control={control} name="password" label={t('auth.password')} />
          </>
        )}
      </Section>
    </FormScreen>
  );
}

export function BankAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const bankAccount = useBankAccount();
  if (bankAccount.data === undefined)
    return <PlaceholderScreen title={t('bank.title')} resource={bankAccount} />;
  return <BankAccountForm savedAccount={bankAccount.data} />;
}
