import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
import { get, useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/Card';
import { FieldError } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';
import type { ScreenProps } from '@/components/screen/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import type { LocalProduct } from '@/services/offline/edits';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { DetailsSection, PriceSection } from './FieldSections';
import { PhotosSection } from './PhotosSection';
import type { ProductForm } from './productForm';
import { StockSection } from './StockSection';

interface ProductEditorProps extends ScreenProps {
  form: ProductForm;
  warehouses: Warehouse[];
  /** The product as it stands now, or null for a new one. */
  product: LocalProduct | null;
}

const PUBLISH_ERROR_FIELDS = ['stockLines', 'photoIds'] as const;

/** The causes that block publishing stand by the Save button, where she sees them at any scroll position. */
function PublishErrors({ control }: Pick<ProductForm, 'control'>): ReactNode {
  const { errors } = useFormState({ control });
  return PUBLISH_ERROR_FIELDS.map((name) => <FieldError key={name} error={get(errors, `${name}.message`)} />);
}

function PublishSwitch({
  control,
  isPublishedNow,
}: Pick<ProductForm, 'control'> & { isPublishedNow: boolean }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({
    control,
    name: 'isPublished',
    rules: { deps: [...PUBLISH_ERROR_FIELDS] },
  }).field;
  const isOn = value ?? isPublishedNow;
  return (
    <SectionCard gap={0}>
      <SwitchRow
        icon="storefront-outline"
        tone="green"
        title={t('products.publish')}
        detail={t(isOn ? 'products.publishedHint' : 'products.draftHint')}
        value={isOn}
        onChange={(next) => onChange(next === isPublishedNow ? null : next)}
      />
    </SectionCard>
  );
}

/** One page for adding and editing. `children` stand above the fields. */
export function ProductEditor({
  form,
  warehouses,
  product,
  children,
  ...screen
}: PropsWithChildren<ProductEditorProps>): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  // The stock lines lie below the first screenful, so they render just after it.
  const isFirstScreenShown = useDeferredValue(true, false);
  return (
    <FormScreen {...screen} form={form} footer={<PublishErrors control={control} />}>
      {children}
      {product?.status === 'hidden' && (
        <Notice tone="amber" icon="eye-off" message={t('products.hiddenHint')} />
      )}
      <PhotosSection control={control} />
      {/* Most edits change the price, whereas a new product starts with its name. */}
      {product && <PriceSection control={control} />}
      <DetailsSection control={control} setFocus={setFocus} />
      {!product && <PriceSection control={control} />}
      {isFirstScreenShown && <StockSection form={form} warehouses={warehouses} product={product} />}
      {product?.status !== 'hidden' && (
        <PublishSwitch control={control} isPublishedNow={product?.status === 'published'} />
      )}
    </FormScreen>
  );
}
