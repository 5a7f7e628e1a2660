import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section, SectionCard } from '@/components/Card';
import { FormSwitch, FormTextField } from '@/components/form/FormFields';
import type { ParsedInput } from '@midmak/domain/contract/routes';

type WarehouseValues = ParsedInput<'createWarehouse'>;

export function WarehouseFields({
  control,
}: {
  control: Control<WarehouseValues, unknown, WarehouseValues>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section icon="business" title={t('warehouses.details')}>
        <FormTextField control={control} name="name" icon="business-outline" label={t('warehouses.name')} />
        <FormTextField control={control} name="city" icon="location-outline" label={t('common.city')} />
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
