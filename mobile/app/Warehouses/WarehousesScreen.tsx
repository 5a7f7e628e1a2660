import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, IconDisc } from '@/components/Icon';
import { Column, Divider, Row } from '@/components/Layout';
import { Fab } from '@/components/screen/Fab';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { SummaryLine } from '@/components/SummaryLine';
import { useWarehousesWithTotals } from '@/hooks/queries/warehouses';
import { formatNumber } from '@/services/format';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import type { ScreenProps } from '../navigation/routes';

function WarehouseRow({ warehouse, onPress }: { warehouse: Warehouse; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <IconDisc name="business" tone={warehouse.active ? 'blue' : 'grey'} />
        <Column grow>
          <AppText variant="subtitle" direction="auto" numberOfLines={2}>
            {warehouse.name}
          </AppText>
          <AppText variant="caption" color="secondary" direction="auto" numberOfLines={1}>
            {warehouse.city}
          </AppText>
        </Column>
        {!warehouse.active && <Badge tone="grey" label={t('warehouses.inactive')} />}
        <Icon name="chevron-forward" color="secondary" />
      </Row>
      <Divider />
      <SummaryLine label={t('warehouses.productCount')} value={formatNumber(warehouse.productCount)} />
      <SummaryLine label={t('warehouses.totalUnits')} value={formatNumber(warehouse.totalUnits)} />
    </Card>
  );
}

export function WarehousesScreen({ navigation }: ScreenProps<'Warehouses'>): ReactNode {
  const { t } = useTranslation();
  const warehouses = useWarehousesWithTotals();
  const addAction = { label: t('warehouses.add'), onPress: () => navigation.navigate('NewWarehouse') };
  return (
    <Screen title={t('warehouses.title')}>
      <PagedList
        hasFab
        resource={warehouses}
        renderItem={(warehouse) => (
          <WarehouseRow
            warehouse={warehouse}
            onPress={() => navigation.navigate('WarehouseDetail', { warehouseId: warehouse.id })}
          />
        )}
        empty={
          <EmptyState
            icon="business-outline"
            title={t('warehouses.emptyTitle')}
            message={t('warehouses.emptyMessage')}
          >
            <Button compact icon="add" {...addAction} />
          </EmptyState>
        }
      />
      {warehouses.data?.length !== 0 && <Fab {...addAction} />}
    </Screen>
  );
}
