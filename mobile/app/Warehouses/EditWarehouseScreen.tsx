import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { PlaceholderScreen } from '@/components/screen/Screen';
import { useAppForm } from '@/hooks/form/useAppForm';
import { pickChanges } from '@/hooks/form/useDraftForm';
import { findWarehouse, useWarehousesWithTotals, useWarehouseWrite } from '@/hooks/queries/warehouses';
import { useAction } from '@/hooks/useAction';
import { useCloseWithSuccess } from '@/hooks/useCloseWithSuccess';
import { showDialog, showSuccess } from '@/services/feedback';
import { formatNumber, isolateText } from '@/services/format';
import { warehouseInput, type Warehouse } from '@midmak/domain/contract/warehouses';
import { isWarehouseDeletable } from '@midmak/domain/rules/warehouses';
import type { ScreenProps } from '../navigation/routes';
import { WarehouseFields } from './components/WarehouseFields';

function EditWarehouseForm({ warehouse }: { warehouse: Warehouse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, city, addressText, active } = warehouse;
  const [seenValues] = useState({ name, city, addressText, active });
  const updateWarehouse = useWarehouseWrite('updateWarehouse');
  const deleteWarehouse = useWarehouseWrite('deleteWarehouse');
  const form = useAppForm({
    draftKey: `warehouse:${id}`,
    schema: warehouseInput,
    defaultValues: seenValues,
    onSubmit: (values) => updateWarehouse({ id, ...pickChanges(values, seenValues) }),
    onSuccess: useCloseWithSuccess(t('common.saved')),
  });

  const deletion = useAction(async () => {
    if (!isWarehouseDeletable(warehouse)) {
      const message = t('warehouses.notEmpty', { number: formatNumber(warehouse.totalUnits) });
      return showDialog({
        title: t('warehouses.cannotDelete'),
        message,
        choices: [],
        cancelLabel: t('common.close'),
      });
    }
    const choice = await showDialog({
      title: t('warehouses.deleteTitle', { name: isolateText(name) }),
      message: t('warehouses.deleteMessage'),
      choices: [{ id: 'delete', label: t('common.delete'), variant: 'danger' }],
    });
    if (!choice) return;
    await deleteWarehouse({ id });
    form.markSaved();
    showSuccess(t('warehouses.deleted'));
    navigation.dispatch(StackActions.popTo('Warehouses'));
  });

  return (
    <FormScreen title={t('warehouses.edit')} form={form}>
      <WarehouseFields form={form} />
      <Button variant="danger" icon="trash-outline" label={t('warehouses.delete')} onPress={deletion.run} />
    </FormScreen>
  );
}

export function EditWarehouseScreen({ route }: ScreenProps<'EditWarehouse'>): ReactNode {
  const { t } = useTranslation();
  const warehouse = findWarehouse(useWarehousesWithTotals(), route.params.warehouseId);
  if (!warehouse.data) return <PlaceholderScreen title={t('warehouses.edit')} resource={warehouse} />;
  return <EditWarehouseForm warehouse={warehouse.data} />;
}
