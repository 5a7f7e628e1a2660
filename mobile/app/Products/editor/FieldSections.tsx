import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import { FormNumberField, FormPicker, FormTextField } from '@/components/form/FormFields';
import { getNextKeyProps } from '@/components/form/returnKey';
import { Row } from '@/components/Layout';
import { useStore } from '@/context/SessionContext';
import { LIMITS } from '@midmak/domain/contract/limits';
import { CATEGORIES, UNITS } from '@midmak/domain/contract/products';
import type { ProductForm } from './productForm';

export const DetailsSection = memo(function DetailsSection({
  control,
  setFocus,
}: Pick<ProductForm, 'control' | 'setFocus'>): ReactNode {
  const { t } = useTranslation();
  const noChoice = { value: '', label: t('form.choose') };
  const optional = t('form.optional');

  return (
    <Section icon="information-circle" title={t('products.details')}>
      <FormTextField
        control={control}
        name="nameAr"
        label={t('productFields.nameAr')}
        placeholder={t('products.nameExample')}
        lengthLimit={LIMITS.nameLength}
        {...getNextKeyProps(setFocus, 'nameEn')}
      />
      <FormTextField
        control={control}
        name="nameEn"
        label={t('productFields.nameEn')}
        placeholder={optional}
        lengthLimit={LIMITS.nameLength}
        {...getNextKeyProps(setFocus, 'sku')}
      />
      <Row gap={12} align="flex-start">
        <FormPicker
          grow
          control={control}
          name="category"
          label={t('productFields.category')}
          options={[noChoice, ...CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))]}
        />
        <FormPicker
          grow
          control={control}
          name="unit"
          label={t('productFields.unit')}
          options={[noChoice, ...UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))]}
        />
      </Row>
      <FormTextField
        isCode
        isWrapping
        control={control}
        name="sku"
        icon="barcode-outline"
        label={t('productFields.sku')}
        placeholder={t('products.skuExample')}
        autoCapitalize="characters"
        {...getNextKeyProps(setFocus, 'description')}
      />
      <FormTextField
        multiline
        minLineCount={3}
        control={control}
        name="description"
        label={t('productFields.description')}
        placeholder={optional}
      />
    </Section>
  );
});

export const PriceSection = memo(function PriceSection({ control }: Pick<ProductForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const currency = t(`currency.${useStore().currency}`);
  return (
    <Section icon="pricetag" title={t('products.pricing')}>
      <FormNumberField
        kind="amount"
        control={control}
        name="price"
        icon="cash-outline"
        label={t('productFields.price')}
        suffix={currency}
      />
      <FormNumberField
        kind="amount"
        control={control}
        name="compareAtPrice"
        icon="pricetags-outline"
        label={t('productFields.compareAtPrice')}
        placeholder={t('form.optional')}
        hint={t('products.compareAtHint')}
        suffix={currency}
      />
    </Section>
  );
});
