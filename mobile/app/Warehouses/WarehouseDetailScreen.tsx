import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/screen/PagedList';
import { PlaceholderScreen, Screen } from '@/components/screen/Screen';
import { EmptyState, NoResults } from '@/components/states/EmptyState';
import { useProducts } from '@/hooks/queries/products';
import { findWarehouse, useWarehouses } from '@/hooks/queries/warehouses';
import type { ScreenProps } from '../navigation/routes';
import { WarehouseStockRow } from './components/WarehouseStockRow';

export function WarehouseDetailScreen({ route, navigation }: ScreenProps<'WarehouseDetail'>): ReactNode {
  const { t } = useTranslation();
  const { warehouseId } = route.params;
  const [query, setQuery] = useState('');
  const products = useProducts({ warehouseId, q: query });
  const warehouse = findWarehouse(useWarehouses(), warehouseId);
  if (!warehouse.data) return <PlaceholderScreen title={t('warehouses.warehouse')} resource={warehouse} />;
  const { name, city, addressText, active } = warehouse.data;

  return (
    <Screen
      title={name}
      subtitle={[city, addressText].filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon="create-outline"
          label={t('warehouses.edit')}
          onPress={() => navigation.navigate('EditWarehouse', { warehouseId })}
        />
      }
      toolbar={
        <Row gap={4}>
          <Column grow>
            <SearchField label={t('products.search')} onSearch={setQuery} />
          </Column>
          <IconButton
            icon="time-outline"
            label={t('stock.history')}
            onPress={() => navigation.navigate('StockMovements', { warehouseId })}
          />
        </Row>
      }
    >
      <PagedList
        hasThumbnails
        resource={products}
        scrollResetKey={query}
        header={!active && <Notice tone="amber" message={t('warehouses.inactiveHint')} />}
        renderItem={(product) => <WarehouseStockRow product={product} warehouseId={warehouseId} />}
        empty={
          query ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="layers-outline"
              title={t('warehouses.noStockTitle')}
              message={t('warehouses.noStockMessage')}
            >
              <Button
                compact
                icon="add"
                label={t('products.add')}
                onPress={() => navigation.navigate('NewProduct')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
