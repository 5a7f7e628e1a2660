import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, SectionCard } from '@/components/Card';
import { Row } from '@/components/Layout';
import { MenuRow } from '@/components/MenuRow';
import { ProductStatusBadge, SyncBadge } from '@/components/ProductBadges';
import { PlaceholderScreen, Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StatGrid } from '@/components/StatGrid';
import { useProduct } from '@/hooks/queries/products';
import { useWarehouses } from '@/hooks/queries/warehouses';
import { useFormatter } from '@/hooks/useFormatter';
import { isolateLtr } from '@/services/format';
import type { LocalProduct } from '@/services/offline/edits';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { getAvailableQuantity, getTotalQuantity } from '@midmak/domain/rules/products';
import { findStockLine } from '@midmak/domain/rules/stockLines';
import type { ScreenProps } from '../navigation/routes';
import { AdjustmentSheet } from './components/AdjustmentSheet';
import { LineBadges } from './components/LineBadges';
import { QuantityStepper } from './components/QuantityStepper';
import { TransferSheet } from './components/TransferSheet';

interface WarehouseCardProps {
  product: LocalProduct;
  warehouse: Warehouse;
  warehouses: Warehouse[];
}

function WarehouseCard({ product, warehouse, warehouses }: WarehouseCardProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'received' | 'written_off' | 'transfer' | null>(null);
  const line = findStockLine(product, warehouse.id);
  const hasStock = Boolean(line?.quantity);
  const sheetProps = { product, warehouse, onClose: () => setOpenSheet(null) };

  return (
    <Card gap={12} testID="warehouse-stock">
      <Row wrap gap={4}>
        <AppText grow variant="subtitle" direction="auto">
          {warehouse.name}
        </AppText>
        {!warehouse.active && <Badge tone="grey" label={t('warehouses.inactive')} />}
        {line ? <LineBadges line={line} /> : <Badge tone="grey" label={t('products.notLinked')} />}
      </Row>
      {line && <QuantityStepper product={product} line={line} name={warehouse.name} />}
      <Row wrap>
        <Button
          grow
          compact
          variant="secondary"
          label={t('stock.action.received')}
          onPress={() => setOpenSheet('received')}
        />
        {hasStock && (
          <Button
            grow
            compact
            variant="secondary"
            label={t('stock.action.written_off')}
            onPress={() => setOpenSheet('written_off')}
          />
        )}
        {hasStock && warehouses.length > 1 && (
          <Button
            grow
            compact
            variant="secondary"
            label={t('stock.transfer')}
            onPress={() => setOpenSheet('transfer')}
          />
        )}
      </Row>
      {openSheet === 'transfer' ? (
        <TransferSheet {...sheetProps} warehouses={warehouses} />
      ) : (
        openSheet && <AdjustmentSheet {...sheetProps} reason={openSheet} />
      )}
    </Card>
  );
}

export function ProductStockScreen({ route, navigation }: ScreenProps<'ProductStock'>): ReactNode {
  const { t } = useTranslation();
  const { getProductName } = useFormatter();
  const { productId } = route.params;
  const resource = useProduct(productId);
  const warehouses = useWarehouses().data ?? [];
  const product = resource.data;
  if (!product) return <PlaceholderScreen title={t('stock.title')} resource={resource} />;

  return (
    <Screen title={t('stock.title')} subtitle={isolateLtr(product.sku)}>
      <ScrollBody gap={12} onRefresh={resource.refresh}>
        <Row wrap gap={4} justify="space-between">
          <AppText variant="title" direction="auto" numberOfLines={3}>
            {getProductName(product)}
          </AppText>
          <Row gap={4}>
            <SyncBadge state={product.syncState} />
            <ProductStatusBadge product={product} />
          </Row>
        </Row>
        <StatGrid
          stats={[
            { label: t('stock.onHand'), value: getTotalQuantity(product) },
            { label: t('stock.available'), value: getAvailableQuantity(product), color: 'green' },
          ]}
        />
        {warehouses.map((warehouse) => (
          <WarehouseCard key={warehouse.id} product={product} warehouse={warehouse} warehouses={warehouses} />
        ))}
        <SectionCard gap={0}>
          {warehouses.length === 0 && (
            <MenuRow
              icon="business-outline"
              title={t('warehouses.add')}
              onPress={() => navigation.navigate('NewWarehouse')}
            />
          )}
          <MenuRow
            icon="time-outline"
            title={t('stock.history')}
            onPress={() => navigation.navigate('StockMovements', { productId })}
          />
          <MenuRow
            icon="create-outline"
            title={t('products.editTitle')}
            onPress={() => navigation.navigate('EditProduct', { productId }, { pop: true })}
          />
        </SectionCard>
      </ScrollBody>
    </Screen>
  );
}
