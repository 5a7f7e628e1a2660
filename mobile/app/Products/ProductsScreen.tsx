import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FirstSyncProgress } from '@/components/FirstSyncProgress';
import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { Fab } from '@/components/screen/Fab';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState, NoResults } from '@/components/states/EmptyState';
import { useProductCount, useProducts } from '@/hooks/queries/products';
import { formatNumber } from '@/services/format';
import type { ProductFilter } from '@midmak/domain/contract/products';
import type { TabProps } from '../navigation/routes';
import { BulkActions } from './bulk/BulkActions';
import { useProductSelection } from './bulk/useProductSelection';
import { ProductFilters } from './components/ProductFilters';
import { ProductRow } from './components/ProductRow';

export function ProductsScreen({ route, navigation }: TabProps<'Products'>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { view, warehouseId, category } = route.params ?? {};
  const filter: ProductFilter = {
    q: query || undefined,
    warehouseId,
    category,
    ...(view === 'low_stock' ? { lowStock: true } : { status: view }),
  };
  const products = useProducts(filter);
  const matchCount = useProductCount(filter).data;
  const totalCount = useProductCount({}).data;
  const selection = useProductSelection(filter, matchCount ?? 0);
  const isStoreEmpty = totalCount === 0 && !query;
  const productScreen = view === 'low_stock' || view === 'out_of_stock' ? 'ProductStock' : 'EditProduct';
  const openProduct = useCallback(
    (productId: string) => navigation.navigate(productScreen, { productId }),
    [navigation, productScreen],
  );
  const clearFilters = (): void =>
    navigation.setParams({ view: undefined, warehouseId: undefined, category: undefined });
  const addProduct = (): void => navigation.navigate('NewProduct');
  const openSheets = (): void => navigation.navigate('ImportExport');

  return (
    <Screen
      isTab
      title={t('tabs.Products')}
      subtitle={
        matchCount === undefined
          ? '\u00A0'
          : t('products.count', { count: matchCount, number: formatNumber(matchCount) })
      }
      actions={
        selection.isActive ? (
          <Button compact variant="text" label={t('common.done')} onPress={selection.stop} />
        ) : (
          <>
            {Boolean(totalCount) && (
              <Button compact variant="text" label={t('common.select')} onPress={selection.start} />
            )}
            <IconButton icon="document-attach-outline" label={t('sheets.title')} onPress={openSheets} />
          </>
        )
      }
      toolbar={
        <>
          {!isStoreEmpty && (
            <>
              <SearchField label={t('products.search')} onSearch={setQuery} />
              <ProductFilters filters={route.params} onChange={navigation.setParams} />
            </>
          )}
          <FirstSyncProgress loadedCount={totalCount} />
        </>
      }
      footer={selection.isActive && <BulkActions selection={selection} />}
    >
      <PagedList
        hasFab
        hasThumbnails
        resource={products}
        scrollResetKey={JSON.stringify(filter)}
        renderItem={(product) => (
          <ProductRow
            product={product}
            isSelected={selection.isSelected(product.id)}
            onPress={selection.isActive ? selection.toggleId : openProduct}
            onLongPress={selection.startWith}
          />
        )}
        empty={
          totalCount ? (
            <NoResults>
              {(view || warehouseId || category) && (
                <Button
                  compact
                  variant="secondary"
                  label={t('products.clearFilters')}
                  onPress={clearFilters}
                />
              )}
            </NoResults>
          ) : (
            <EmptyState
              icon="cube-outline"
              title={t('products.emptyTitle')}
              message={t('products.emptyMessage')}
            >
              <Button compact icon="add" label={t('products.add')} onPress={addProduct} />
              <Button
                compact
                variant="text"
                icon="document-attach-outline"
                label={t('home.importSheet')}
                onPress={openSheets}
              />
            </EmptyState>
          )
        }
      />
      {!selection.isActive && !isStoreEmpty && <Fab label={t('products.add')} onPress={addProduct} />}
    </Screen>
  );
}
