import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import { FormPicker, FormTextField } from '@/components/form/FormFields';
import { getNextKeyProps } from '@/components/form/returnKey';
import { SummaryLine } from '@/components/SummaryLine';
import { CURRENCIES, type StoreInput } from '@midmak/domain/contract/stores';

interface StoreFieldsProps {
  form: UseFormReturn<StoreInput, unknown, StoreInput>;
  isCurrencyFixed?: boolean;
}

export function StoreFields({ form: { control, setFocus }, isCurrencyFixed }: StoreFieldsProps): ReactNode {
  const { t } = useTranslation();
  const currency = useWatch({ control, name: 'currency' });
  return (
    <Section icon="storefront" title={t('store.section')}>
      <FormTextField
        control={control}
        name="name"
        icon="storefront-outline"
        label={t('store.name')}
        {...getNextKeyProps(setFocus, 'crNumber')}
      />
      <FormTextField
        isCode
        control={control}
        name="crNumber"
        icon="document-text-outline"
        label={t('store.crNumber')}
        inputMode={currency === 'SAR' ? 'numeric' : 'text'}
        {...getNextKeyProps(setFocus, 'city')}
      />
      <FormTextField control={control} name="city" icon="location-outline" label={t('common.city')} />
      {isCurrencyFixed && currency ? (
        <SummaryLine label={t('store.currency')} value={t(`currencyName.${currency}`)} />
      ) : (
        <FormPicker
          control={control}
          name="currency"
          label={t('store.currency')}
          hint={t('store.currencyHint')}
          options={CURRENCIES.map((value) => ({ value, label: t(`currencyName.${value}`) }))}
        />
      )}
    </Section>
  );
}
