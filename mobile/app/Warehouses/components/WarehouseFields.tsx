import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section, SectionCard } from '@/components/Card';
import { FormSwitch, FormTextField } from '@/components/form/FormFields';
import { getNextKeyProps } from '@/components/form/returnKey';
import type { ParsedInput } from '@midmak/domain/contract/routes';

type WarehouseValues = ParsedInput<'createWarehouse'>;

interface WarehouseFieldsProps {
  form: UseFormReturn<WarehouseValues, unknown, WarehouseValues>;
  autoFocus?: boolean;
}

export function WarehouseFields({ form: { control, setFocus }, autoFocus }: WarehouseFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section icon="business" title={t('warehouses.details')}>
        <FormTextField
          control={control}
          name="name"
          icon="business-outline"
          label={t('warehouses.name')}
          autoFocus={autoFocus}
          {...getNextKeyProps(setFocus, 'city')}
        />
        <FormTextField
          control={control}
          name="city"
          icon="location-outline"
          label={t('common.city')}
          {...getNextKeyProps(setFocus, 'addressText')}
        />
        <FormTextField
          multiline
          minLineCount={2}
          control={control}
          name="addressText"
          label={t('warehouses.address')}
          placeholder={t('form.optional')}
        />
      </Section>
      <SectionCard gap={0}>
        <FormSwitch
          control={control}
          name="active"
          title={t('warehouses.active')}
          detail={t('warehouses.activeHint')}
        />
      </SectionCard>
    </>
  );
}
