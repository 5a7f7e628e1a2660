import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { PlaceholderScreen } from '@/components/screen/Screen';
import { useRuntime } from '@/context/RuntimeContext';
import { useProductsById } from '@/hooks/queries/products';
import { useWarehouses } from '@/hooks/queries/warehouses';
import type { ProductState } from '@midmak/domain/contract/products';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { applyProductCreation } from '@midmak/domain/rules/productUpdates';
import type { ScreenProps } from '../navigation/routes';
import { ProductEditor } from './editor/ProductEditor';
import { buildCreation, copyProduct, getFormValues } from './editor/productForm';
import { useProductForm } from './editor/useProductForm';

function NewProductForm({
  original,
  warehouses,
}: {
  original: ProductState | undefined;
  warehouses: Warehouse[];
}): ReactNode {
  const { t } = useTranslation();
  const { createId } = useRuntime().services;
  const form = useProductForm({
    draftKey: `newProduct:${original?.id ?? ''}`,
    defaultValues: getFormValues(original ? copyProduct(original) : null, warehouses),
    buildEdit(values) {
      const input = buildCreation(createId(), values, warehouses);
      return { product: applyProductCreation(input, warehouses), edit: { route: 'createProduct', input } };
    },
  });

  return (
    <ProductEditor title={t('products.newTitle')} form={form} warehouses={warehouses} product={null}>
      {original && <Notice icon="copy-outline" message={t('products.copyHint')} />}
    </ProductEditor>
  );
}

export function NewProductScreen({ route }: ScreenProps<'NewProduct'>): ReactNode {
  const { t } = useTranslation();
  const copyOf = route.params?.copyOf;
  const originals = useProductsById(copyOf ? [copyOf] : []);
  const warehouses = useWarehouses();
  if (!warehouses.data) return <PlaceholderScreen title={t('products.newTitle')} resource={warehouses} />;
  if (copyOf && !originals.data)
    return <PlaceholderScreen title={t('products.newTitle')} resource={originals} />;
  return <NewProductForm original={originals.data?.[0]} warehouses={warehouses.data} />;
}
