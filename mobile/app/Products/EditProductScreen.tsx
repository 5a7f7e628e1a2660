import { StackActions, useNavigation } from '@react-navigation/native';
import { useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { PlaceholderScreen } from '@/components/screen/Screen';
import { Shortcuts } from '@/components/Shortcuts';
import { useProduct } from '@/hooks/queries/products';
import { useWarehouses } from '@/hooks/queries/warehouses';
import { useFormatter } from '@/hooks/useFormatter';
import type { LocalProduct } from '@/services/offline/edits';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import type { ScreenProps } from '../navigation/routes';
import { ProductEditor } from './editor/ProductEditor';
import { useEditForm } from './editor/useEditForm';
import { useProductActions } from './editor/useProductActions';

function EditProductForm({
  product,
  warehouses,
  onParked,
}: {
  product: LocalProduct;
  warehouses: Warehouse[];
  onParked: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate, goBack, dispatch } = useNavigation();
  const { getProductName } = useFormatter();
  const productId = product.id;
  const form = useEditForm(product, warehouses, onParked);
  const { changeStatus, deleteProduct } = useProductActions(product, () => {
    form.markSaved();
    goBack();
  });

  function saveAndPublish(): void {
    form.setValue('isPublished', true);
    form.submit();
  }

  const visibilityShortcuts = {
    published: [{ icon: 'eye-off', label: t('products.hide'), onPress: () => changeStatus.run('hidden') }],
    hidden: [{ icon: 'eye', label: t('products.show'), onPress: () => changeStatus.run('published') }],
    draft: [{ icon: 'storefront', label: t('bulk.publish'), onPress: saveAndPublish }],
  } as const;

  return (
    <ProductEditor
      title={t('products.editTitle')}
      subtitle={getProductName(product)}
      actions={
        <IconButton
          variant="danger"
          icon="trash-outline"
          label={t('products.delete')}
          onPress={deleteProduct.run}
        />
      }
      form={form}
      warehouses={warehouses}
      product={product}
    >
      <Shortcuts
        disabled={changeStatus.isPending}
        shortcuts={[
          { icon: 'layers', label: t('stock.title'), onPress: () => navigate('ProductStock', { productId }) },
          { icon: 'star', label: t('reviews.title'), onPress: () => navigate('Reviews', { productId }) },
          {
            icon: 'copy',
            label: t('products.duplicate'),
            onPress: () => dispatch(StackActions.replace('NewProduct', { copyOf: productId })),
          },
          ...visibilityShortcuts[product.status],
        ]}
      />
    </ProductEditor>
  );
}

export function EditProductScreen({ route }: ScreenProps<'EditProduct'>): ReactNode {
  const { t } = useTranslation();
  const product = useProduct(route.params.productId);
  const warehouses = useWarehouses();
  // A parked save is part of the product from then on, so the form opens anew on it, with its errors.
  const [formKey, reopenForm] = useReducer((key) => key + 1, 0);
  if (!product.data) return <PlaceholderScreen title={t('products.editTitle')} resource={product} />;
  if (!warehouses.data) return <PlaceholderScreen title={t('products.editTitle')} resource={warehouses} />;
  return (
    <EditProductForm
      key={formKey}
      onParked={reopenForm}
      product={product.data}
      warehouses={warehouses.data}
    />
  );
}
